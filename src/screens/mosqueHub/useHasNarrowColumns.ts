import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

/** At the default font scale, with the column's share of the gutters. */
const MIN_WIDE_COLUMN_WIDTH = 500;

export function useHasNarrowColumns(): boolean {
  const { isPortrait, fontScale } = useTheme();
  const columnWidth = useWindowDimensions().width / (isPortrait ? 1 : 2);
  return columnWidth < MIN_WIDE_COLUMN_WIDTH * fontScale;
}
