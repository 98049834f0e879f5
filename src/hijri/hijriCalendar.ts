// The Umm al-Qura calendar, corrected by a household's settings. Confirmed month
// lengths apply first; `hijriOffset` then shifts every month alike, so it changes no length.
import { clamp, sortedLastIndex } from 'lodash-es';
import hijriTable from '../../assets/data/hijriTable.json';
import type { Settings } from '../settings/settings';
import { fromEpochDay, toEpochDay } from '../time/calendarDates';
import { padTwoDigits } from '../time/durations';

export type HijriSettings = Pick<Settings, 'hijriOffset' | 'hijriMonthLengths'>;
type ConfirmedLengths = HijriSettings['hijriMonthLengths'];

export interface HijriMonth {
  hijriYear: number;
  /** From 1 to 12. */
  hijriMonth: number;
}

export interface HijriDate extends HijriMonth {
  hijriDay: number;
}

export const SHABAN = 8;
export const RAMADAN = 9;
export const DHUL_QADAH = 11;
export const MONTHS_PER_YEAR = 12;

const TABLE_MONTH_LENGTHS = hijriTable.monthLengthsByYear.flat();

/** Settings are immutable, so the identity of `hijriMonthLengths` is a valid key. */
const monthStartsCache = new WeakMap<ConfirmedLengths, number[]>();

/** Returns the key of a month in `hijriMonthLengths`, such as "1448-09". */
export function getMonthKey(hijriYear: number, hijriMonth: number): string {
  return `${hijriYear}-${padTwoDigits(hijriMonth)}`;
}

function toMonthIndex(hijriYear: number, hijriMonth: number): number {
  return (hijriYear - hijriTable.firstYear) * MONTHS_PER_YEAR + hijriMonth - 1;
}

function fromMonthIndex(monthIndex: number): HijriMonth {
  return {
    hijriMonth: (monthIndex % MONTHS_PER_YEAR) + 1,
    hijriYear: hijriTable.firstYear + Math.floor(monthIndex / MONTHS_PER_YEAR),
  };
}

/**
 * A confirmed month has its confirmed length. Any other ends on its table date, clamped
 * to a length of 29 or 30 days, so the calendar rejoins the table as soon as it can.
 */
function computeMonthStarts(confirmedLengths: ConfirmedLengths): number[] {
  let tableStart = toEpochDay(hijriTable.firstDate);
  let monthStart = tableStart;
  const monthStarts = [monthStart];
  TABLE_MONTH_LENGTHS.forEach((tableLength, monthIndex) => {
    const { hijriYear, hijriMonth } = fromMonthIndex(monthIndex);
    tableStart += tableLength;
    monthStart +=
      confirmedLengths[getMonthKey(hijriYear, hijriMonth)] ??
      clamp(tableStart - monthStart, 29, 30);
    monthStarts.push(monthStart);
  });
  return monthStarts;
}

/** Returns the epoch day on which each month starts, then the day after the table's last. */
function getMonthStarts({ hijriMonthLengths }: HijriSettings): number[] {
  let monthStarts = monthStartsCache.get(hijriMonthLengths);
  if (!monthStarts) {
    monthStarts = computeMonthStarts(hijriMonthLengths);
    monthStartsCache.set(hijriMonthLengths, monthStarts);
  }
  return monthStarts;
}

/** Returns null for a `monthIndex` outside the table. `start` is an epoch day. */
function getMonthRange(monthIndex: number, settings: HijriSettings) {
  const monthStarts = getMonthStarts(settings);
  const start = monthStarts[monthIndex];
  const end = monthStarts[monthIndex + 1];
  return start === undefined || end === undefined
    ? null
    : { start: start - settings.hijriOffset, length: end - start };
}

/** Returns the hijri date of the daytime of `date`, or null outside the table. */
export function toHijriDate(
  date: string,
  settings: HijriSettings,
): HijriDate | null {
  return convertEpochDayToHijri(toEpochDay(date), settings);
}

export function convertEpochDayToHijri(
  epochDay: number,
  settings: HijriSettings,
): HijriDate | null {
  const monthIndex =
    sortedLastIndex(getMonthStarts(settings), epochDay + settings.hijriOffset) -
    1;
  const month = getMonthRange(monthIndex, settings);
  return (
    month && {
      hijriDay: epochDay - month.start + 1,
      ...fromMonthIndex(monthIndex),
    }
  );
}

/** Returns null outside the table, and for a day that the month does not have. */
export function toGregorianDate(
  { hijriDay, hijriMonth, hijriYear }: HijriDate,
  settings: HijriSettings,
): string | null {
  const month = getMonthRange(toMonthIndex(hijriYear, hijriMonth), settings);
  return month && hijriDay >= 1 && hijriDay <= month.length
    ? fromEpochDay(month.start + hijriDay - 1)
    : null;
}

/** Returns null outside the table. */
export function getMonthLength(
  hijriYear: number,
  hijriMonth: number,
  settings: HijriSettings,
): 29 | 30 | null {
  const month = getMonthRange(toMonthIndex(hijriYear, hijriMonth), settings);
  if (!month) {
    return null;
  }
  return month.length === 29 ? 29 : 30;
}
