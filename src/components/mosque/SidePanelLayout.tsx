import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { SkyPhase } from '../../theme/skyPalettes';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACE } from '../../theme/tokens';
import { SkyPanel } from '../sky/SkyPanel';
import { AppText } from '../ui/AppText';

/** At the default font scale. */
const MIN_WINDOW_WIDTH = 920;
const CRESCENT = { x: 0.68, y: 0.2, radius: 38 };
const TEXT_AREAS = [{ x: 0, y: 0.42, width: 1, height: 0.58 }];

interface SidePanelLayoutProps extends PropsWithChildren {
  phase: SkyPhase;
  title: string;
  message: string;
}

/** Puts a captioned sky beside `children` on a tablet in landscape. Elsewhere they fill the width. */
export function SidePanelLayout({
  phase,
  title,
  message,
  children,
}: SidePanelLayoutProps) {
  const { isCompact, isPortrait, fontScale } = useTheme();
  const isWide = useWindowDimensions().width >= MIN_WINDOW_WIDTH * fontScale;
  const styles = useStyles();
  return (
    <View style={styles.layout}>
      {isWide && !isCompact && !isPortrait && (
        <SkyPanel
          phase={phase}
          body={CRESCENT}
          textAreas={TEXT_AREAS}
          style={styles.panel}
        >
          <AppText variant="title" tone="sky" numberOfLines={4} isUserText>
            {title}
          </AppText>
          <AppText tone="sky">{message}</AppText>
        </SkyPanel>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ gutter, isCompact }) => ({
  layout: { flex: 1, flexDirection: 'row', gap: gutter },
  panel: {
    width: '32%',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    marginBottom: gutter,
    padding: SPACE.xxl,
    borderRadius: RADII.sky,
  },
  content: { flex: 1, gap: isCompact ? SPACE.sm : SPACE.lg },
}));
