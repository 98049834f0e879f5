import type { TFunction } from 'i18next';
import type { AdhanPrayer } from '../prayer/prayerDay';

/** The name for an adhan or an iqamah. Turkish calls the time of Fajr "İmsak", but its prayer "Sabah". */
export function getSalahName(t: TFunction, prayer: AdhanPrayer): string {
  return t(prayer === 'Fajr' ? 'common.fajrSalah' : `common.prayers.${prayer}`);
}
