import { View } from 'react-native';
import { SkyPanel } from '../../components/sky/SkyPanel';
import { AppText } from '../../components/ui/AppText';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';

const TEXT_AREAS = [{ x: 0, y: 0.12, width: 0.62, height: 0.76 }];

interface SkyHeaderProps {
  title: string;
  subtitle: string;
  testID?: string;
}

/** The first row of a card: two lines of text on the theme's night sky. */
export function SkyHeader({ title, subtitle, testID }: SkyHeaderProps) {
  const { isCompact } = useTheme();
  const styles = useStyles();
  return (
    <SkyPanel
      phase="night"
      body={{ x: 0.9, y: 0.5, radius: isCompact ? 20 : 30 }}
      textAreas={TEXT_AREAS}
    >
      <View style={styles.texts} testID={testID}>
        <AppText variant="title" tone="sky">
          {title}
        </AppText>
        <AppText variant="caption" tone="sky">
          {subtitle}
        </AppText>
      </View>
    </SkyPanel>
  );
}

const useStyles = createThemedStyles(({ isCompact }) => ({
  texts: {
    maxWidth: '84%',
    alignItems: 'flex-start',
    paddingHorizontal: isCompact ? SPACE.lg : SPACE.xl,
    paddingVertical: isCompact ? SPACE.sm : SPACE.xl,
  },
}));
