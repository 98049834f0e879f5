import type { PrayerName } from '../prayer/prayerDay';
import type { Settings } from './settings';

export type ColorScheme = 'light' | 'dark';

const DARK_PERIODS: PrayerName[] = ['Maghrib', 'Isha', 'Fajr'];

/** Automatic is light from Sunrise to Maghrib, and while there are no times. */
export function resolveColorScheme(
  appearance: Settings['appearance'],
  currentPrayer: PrayerName | undefined,
): ColorScheme {
  if (appearance === 'AUTOMATIC') {
    return currentPrayer && DARK_PERIODS.includes(currentPrayer)
      ? 'dark'
      : 'light';
  }
  return appearance === 'DARK' ? 'dark' : 'light';
}
