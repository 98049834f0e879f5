import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

/** From this width, at the default font scale, the hijri date has a column of its own. */
const WIDE_TABLE_WIDTH = 1180;
/** The window width that a date and six estimated times need, in multiples of the font size. */
const ROW_WIDTH_EM = 41;

export function useTableLayout() {
  const { fontScale, fontSizes } = useTheme();
  const { width } = useWindowDimensions();
  const isWide = width >= WIDE_TABLE_WIDTH * fontScale;
  const fit = Math.min(1, width / ROW_WIDTH_EM / fontSizes.body);
  return {
    isWide,
    titleSize: fontSizes.caption * fit,
    dateSize: fontSizes.body * fit,
    detailSize: (isWide ? fontSizes.body : fontSizes.caption) * fit,
    timeSize: (isWide ? fontSizes.heading : fontSizes.body) * fit,
  };
}

export type TableLayout = ReturnType<typeof useTableLayout>;
