import { omit } from 'lodash-es';
import {
  DHUL_QADAH,
  getMonthKey,
  MONTHS_PER_YEAR,
  RAMADAN,
  SHABAN,
  type HijriMonth,
  type HijriSettings,
} from '../../../hijri/hijriCalendar';
import {
  ISLAMIC_EVENTS,
  type IslamicEvent,
} from '../../../hijri/islamicEvents';

export const MONTH_LENGTHS = [29, 30] as const;
export type MonthLength = (typeof MONTH_LENGTHS)[number];

const DEPENDENT_EVENT_IDS: Record<number, IslamicEvent['id']> = {
  [SHABAN]: 'ramadanStart',
  [RAMADAN]: 'eidAlFitr',
  [DHUL_QADAH]: 'eidAlAdha',
};

export function addHijriMonths(
  { hijriYear, hijriMonth }: HijriMonth,
  monthCount: number,
): HijriMonth {
  const monthIndex = hijriYear * MONTHS_PER_YEAR + hijriMonth - 1 + monthCount;
  return {
    hijriYear: Math.floor(monthIndex / MONTHS_PER_YEAR),
    hijriMonth: (monthIndex % MONTHS_PER_YEAR) + 1,
  };
}

/** Returns null for a month that follows the calendar. */
export function getConfirmedLength(
  { hijriYear, hijriMonth }: HijriMonth,
  settings: HijriSettings,
): MonthLength | null {
  return settings.hijriMonthLengths[getMonthKey(hijriYear, hijriMonth)] ?? null;
}

/** Returns the settings with the month's `length` confirmed. Null returns it to the calendar. */
export function applyMonthLength(
  { hijriYear, hijriMonth }: HijriMonth,
  length: MonthLength | null,
  { hijriOffset, hijriMonthLengths }: HijriSettings,
): HijriSettings {
  const key = getMonthKey(hijriYear, hijriMonth);
  return {
    hijriOffset,
    hijriMonthLengths: length
      ? { ...hijriMonthLengths, [key]: length }
      : omit(hijriMonthLengths, key),
  };
}

/** The day that the length of `month` decides: Ramadan's start, an Eid, or else the next month's 1st. */
export function getDependentDay(month: HijriMonth) {
  const event = ISLAMIC_EVENTS.find(
    ({ id }) => id === DEPENDENT_EVENT_IDS[month.hijriMonth],
  );
  return {
    ...addHijriMonths(month, 1),
    hijriDay: event?.hijriDay ?? 1,
    eventId: event?.id,
  };
}
