import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';

const LARGE_WINDOW_SIDE = 1200;

/** The padding of the two panes. Each clears only the insets of the edges that it touches. */
export function usePanePadding() {
  const { gutter, isCompact, isPortrait } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLarge = Math.max(width, height) >= LARGE_WINDOW_SIDE;
  const inner = isLarge ? SPACE.section + SPACE.sm : gutter;
  const outer = Math.max(inner, insets.left, insets.right);
  const vertical = isCompact ? SPACE.sm : inner - SPACE.sm;
  const top = vertical + insets.top;
  const bottom = Math.max(vertical, SPACE.md, insets.bottom);
  return {
    hero: {
      paddingStart: outer,
      paddingEnd: isPortrait ? outer : inner,
      paddingTop: top,
      paddingBottom: isPortrait ? gutter : bottom + SPACE.sm,
    },
    form: {
      paddingStart: isPortrait ? outer : inner,
      paddingEnd: outer,
      paddingTop: isPortrait ? SPACE.lg : top,
      paddingBottom: bottom,
    },
  };
}
