import type { TFunction } from 'i18next';
import type { AdhanPrayer } from '../../prayer/prayerDay';

/** Turkish calls the start of Fajr "İmsak", but the prayer itself "Sabah". */
export function getIqamahName(t: TFunction, prayer: AdhanPrayer): string {
  return prayer === 'Fajr'
    ? t('mosque.iqamah.fajr')
    : t(`common.prayers.${prayer}`);
}
