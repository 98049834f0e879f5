import { useRecoilValue } from 'recoil';
import { minuteAtom } from '../../state/atoms';
import { prayerPeriodSelector } from '../../state/selectors';
import { getSkyColors } from '../../theme/sky';
import { SKY_PALETTES, type SkyColors } from '../../theme/skyPalettes';
import { useTheme } from '../../theme/ThemeProvider';

/** The theme's sky at the current minute. */
export function useSkyColors(): SkyColors {
  const { themeId } = useTheme();
  const period = useRecoilValue(prayerPeriodSelector);
  const minute = useRecoilValue(minuteAtom);
  return period
    ? getSkyColors(themeId, period, minute)
    : SKY_PALETTES[themeId].dawn;
}
