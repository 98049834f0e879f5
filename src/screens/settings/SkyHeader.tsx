import { View } from 'react-native';
import { Moon } from '../../components/sky/Moon';
import { SkyPanel } from '../../components/sky/SkyPanel';
import { AppText } from '../../components/ui/AppText';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';

/** The text, then the moon. */
const AREAS_WITHOUT_STARS = [
  { x: 0, y: 0.12, width: 0.6, height: 0.76 },
  { x: 0.85, y: 0.12, width: 0.15, height: 0.76 },
];

interface SkyHeaderProps {
  title: string;
  subtitle: string;
  /** Replaces the moon's current phase. */
  moonElongationDeg?: number;
  testID?: string;
}

/** The first row of a card: two lines of text and the moon, on the theme's night sky. */
export function SkyHeader({
  title,
  subtitle,
  moonElongationDeg,
  testID,
}: SkyHeaderProps) {
  const styles = useStyles();
  const radius = useTheme().isCompact ? 20 : 30;
  return (
    <SkyPanel phase="night" textAreas={AREAS_WITHOUT_STARS}>
      <View style={styles.row}>
        <View style={styles.texts} testID={testID}>
          <AppText variant="title" tone="sky">
            {title}
          </AppText>
          <AppText variant="caption" tone="sky">
            {subtitle}
          </AppText>
        </View>
        <View style={{ width: 2 * radius, height: 2 * radius }}>
          <Moon
            x={radius}
            y={radius}
            radius={radius}
            elongationDeg={moonElongationDeg}
          />
        </View>
      </View>
    </SkyPanel>
  );
}

const useStyles = createThemedStyles(({ isCompact }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: isCompact ? SPACE.lg : SPACE.xl,
    paddingEnd: SPACE.xxl,
    paddingVertical: isCompact ? SPACE.sm : SPACE.xl,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
}));
