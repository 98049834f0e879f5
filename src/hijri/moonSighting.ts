import {
  DHUL_QADAH,
  getMonthLength,
  MONTHS_PER_YEAR,
  RAMADAN,
  SHABAN,
  type HijriDate,
  type HijriMonth,
  type HijriSettings,
} from './hijriCalendar';

/** The months whose length decides the start of Ramadan and the two Eids. */
const PROMPTED_MONTHS = [SHABAN, RAMADAN, DHUL_QADAH];

/**
 * Returns the month whose length a household can set. On the 1st that is still the
 * previous month, so that a wrong first day can be undone.
 */
export function getEndingMonth({
  hijriDay,
  hijriMonth,
  hijriYear,
}: HijriDate): HijriMonth {
  if (hijriDay > 1) {
    return { hijriYear, hijriMonth };
  }
  return hijriMonth > 1
    ? { hijriYear, hijriMonth: hijriMonth - 1 }
    : { hijriYear: hijriYear - 1, hijriMonth: MONTHS_PER_YEAR };
}

/** True on the 29th of a prompted month and on the next day, which is a 30th or a 1st. */
export function isSightingPromptDue(
  currentHijriDate: HijriDate,
  settings: HijriSettings,
): boolean {
  const { hijriYear, hijriMonth } = getEndingMonth(currentHijriDate);
  if (!PROMPTED_MONTHS.includes(hijriMonth)) {
    return false;
  }
  return currentHijriDate.hijriDay === 1
    ? getMonthLength(hijriYear, hijriMonth, settings) === 29
    : currentHijriDate.hijriDay >= 29;
}
