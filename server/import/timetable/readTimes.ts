import type { IqamahDay } from '../../../contract/mosque';
import { getCell, reportProblem, type DayRow } from './dayRow';
import { PRAYERS, type Prayer } from './headings';
import type { TimetableOptions } from './options';
import {
  formatWallTime,
  isDecimalNumber,
  isDittoMark,
  padDecimalTime,
  parsePrayerTime,
} from './parsePrayerTime';

/** Minutes after the date's midnight. A faulty cell has no entry. */
type RowMinutes = Partial<Record<Prayer, number>>;

interface CellFormat {
  shouldFillBlanks: boolean;
  hasDecimalTimes: boolean;
}

function readMinutes(
  row: DayRow,
  prayer: Prayer,
  previous: RowMinutes | undefined,
  { shouldFillBlanks, hasDecimalTimes }: CellFormat,
): number | undefined {
  const text = getCell(row, prayer);
  if (text === '' && !shouldFillBlanks) {
    reportProblem(
      row,
      prayer,
      'is empty; if that means the time above, pass --fill-blanks',
    );
    return undefined;
  }
  if (text === '' || isDittoMark(text)) {
    if (!previous) {
      reportProblem(row, prayer, 'has no time above it to repeat');
    }
    return previous?.[prayer];
  }
  const time = parsePrayerTime(
    hasDecimalTimes ? padDecimalTime(text) : text,
    prayer,
  );
  if ('problem' in time) {
    reportProblem(row, prayer, time.problem);
    return undefined;
  }
  return time.minutes;
}

/** Equal times are valid, because a mosque can combine two prayers. */
function checkOrder(row: DayRow, rowMinutes: RowMinutes): void {
  let earlier: { prayer: Prayer; minutes: number } | undefined;
  for (const prayer of PRAYERS) {
    const minutes = rowMinutes[prayer];
    if (minutes === undefined) {
      continue;
    }
    if (earlier && minutes < earlier.minutes) {
      reportProblem(
        row,
        prayer,
        `reads as ${formatWallTime(minutes)}, which is before ${earlier.prayer} at ${formatWallTime(earlier.minutes)}`,
      );
    }
    earlier = { prayer, minutes };
  }
}

function formatTimes({
  Fajr,
  Dhuhr,
  Asr,
  Maghrib,
  Isha,
}: RowMinutes): IqamahDay['times'] | undefined {
  if (!(Fajr && Dhuhr && Asr && Maghrib && Isha)) {
    return undefined;
  }
  return {
    Fajr: formatWallTime(Fajr),
    Dhuhr: formatWallTime(Dhuhr),
    Asr: formatWallTime(Asr),
    Maghrib: formatWallTime(Maghrib),
    Isha: formatWallTime(Isha),
  };
}

/** Returns the times of each of `rows`. Where they are missing, a row has the problem. */
export function readTimes(
  rows: DayRow[],
  { shouldFillBlanks = false }: TimetableOptions,
): (IqamahDay['times'] | undefined)[] {
  // Only a table of decimal times has "7" for 7.00. In any other, a "5" under Maghrib
  // can mean five minutes after sunset.
  const hasDecimalTimes = rows.some(row =>
    isDecimalNumber(getCell(row, 'Maghrib')),
  );
  let previous: RowMinutes | undefined;
  return rows.map(row => {
    const rowMinutes: RowMinutes = {};
    for (const prayer of PRAYERS) {
      rowMinutes[prayer] = readMinutes(row, prayer, previous, {
        shouldFillBlanks,
        hasDecimalTimes,
      });
    }
    checkOrder(row, rowMinutes);
    previous = rowMinutes;
    return formatTimes(rowMinutes);
  });
}
