import type { TFunction } from 'i18next';
import { getSalahName } from '../../i18n/salahName';
import type { IqamahEntry } from '../../mosque/iqamah';

/** "Dhuhr iqamah in", to stand before a duration. */
export function getIqamahHeading(
  t: TFunction,
  { prayer, jumuah }: IqamahEntry,
): string {
  return t('clock.countdown.iqamah', {
    prayer: jumuah ? t('common.jumuah') : getSalahName(t, prayer),
  });
}
