import moment, { type Moment } from 'moment-timezone';
import { listMonths, listWeekdays } from './calendarNames';
import { getCell, reportProblem, type DayRow } from './dayRow';
import type { DateOrder, TimetableOptions } from './options';
import { parseDateText, type DateParts } from './parseDateText';
import type { Column } from './readHeader';
import { readTitleMonth, type PartialMonth } from './readTitleMonth';

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;
/** Allows rows in descending order. */
const MAX_BACKWARD_STEP_DAYS = 7;

/** Returns the order in which fewer of the dates have an impossible month, or null for a tie. */
function inferDateOrder(rows: DayRow[]): DateOrder | null {
  const countImpossibleMonths = (order: DateOrder) =>
    rows.filter(
      row => (parseDateText(getCell(row, 'Date'), order)?.month ?? 0) > 12,
    ).length;
  const difference =
    countImpossibleMonths('dmy') - countImpossibleMonths('mdy');
  if (difference === 0) {
    return null;
  }
  return difference < 0 ? 'dmy' : 'mdy';
}

function dependsOnOrder(row: DayRow): boolean {
  const text = getCell(row, 'Date');
  return parseDateText(text, 'dmy')?.day !== parseDateText(text, 'mdy')?.day;
}

/** Reads the date cell, and the Month and Year columns where the table has them. */
function readStatedParts(row: DayRow, order: DateOrder): DateParts | null {
  const readNumber = (column: Column | undefined) => {
    const text = column && row.cells[column.index];
    return text ? (listMonths(text)[0] ?? Number(text)) : undefined;
  };
  const parts = parseDateText(getCell(row, 'Date'), order);
  return (
    parts && {
      day: parts.day,
      month: parts.month ?? readNumber(row.layout.monthColumn),
      year: parts.year ?? readNumber(row.layout.yearColumn),
    }
  );
}

/**
 * Returns the month of `day`, which follows `previous`. Where day numbers start again, a
 * title can name either of the two months, so only --month carries over.
 */
function continueMonth(
  day: number,
  previous: DateParts | undefined,
  { firstMonth }: TimetableOptions,
): number | undefined {
  if (
    previous?.month === undefined ||
    day >= previous.day - MAX_BACKWARD_STEP_DAYS
  ) {
    return previous?.month;
  }
  return firstMonth && (previous.month % 12) + 1;
}

/** Takes the month and the year that `stated` lacks from `title`, or else from the previous row. */
function completeParts(
  stated: DateParts,
  title: PartialMonth,
  previous: DateParts | undefined,
  options: TimetableOptions,
): DateParts {
  const month =
    stated.month ?? title.month ?? continueMonth(stated.day, previous, options);

  const startsNextYear = previous?.month === 12 && month === 1;
  const continuedYear =
    previous?.year && previous.year + (startsNextYear ? 1 : 0);
  // A table titled "January 2027" can begin with the last days of December.
  const precedesTitleYear = title.month === 1 && month === 12;
  const titleYear = title.year && title.year - (precedesTitleYear ? 1 : 0);
  return {
    day: stated.day,
    month,
    year: stated.year ?? titleYear ?? continuedYear,
  };
}

/** A weekday that disagrees reveals a wrong month, year or date order. */
function checkWeekday(row: DayRow, date: Moment): void {
  const otherWeekday = row.layout.weekdayColumns
    .flatMap(({ index }) => listWeekdays(row.cells[index] ?? ''))
    .find(weekday => weekday !== date.day());
  if (otherWeekday !== undefined) {
    reportProblem(
      row,
      'Date',
      `is ${date.format('dddd YYYY-MM-DD')}, but the row says ${moment.weekdays(otherWeekday)}`,
    );
  }
}

function toIsoDate(
  row: DayRow,
  { year, month, day }: Required<DateParts>,
): string | undefined {
  const isoDate = [year, month, day]
    .map(value => String(value).padStart(2, '0'))
    .join('-');
  const date = moment.utc([year, month - 1, day]);
  if (!date.isValid() || year < MIN_YEAR || year > MAX_YEAR) {
    reportProblem(
      row,
      'Date',
      `reads as ${isoDate}, which is not a date in ${MIN_YEAR} to ${MAX_YEAR}`,
    );
    return undefined;
  }
  checkWeekday(row, date);
  return isoDate;
}

/** Returns the date of each of `rows`. Where one is missing, a row has the problem. */
export function readDates(
  rows: DayRow[],
  options: TimetableOptions,
): (string | undefined)[] {
  const orderDependentRows = rows.filter(dependsOnOrder);
  const order = options.dateOrder ?? inferDateOrder(orderDependentRows);
  if (order === null && orderDependentRows[0]) {
    reportProblem(
      orderDependentRows[0],
      'Date',
      'is ambiguous: day/month or month/day; pass --date-order dmy or --date-order mdy',
    );
    return [];
  }

  const dates: (string | undefined)[] = [];
  let previous: DateParts | undefined;
  for (const row of rows) {
    const stated = readStatedParts(row, order ?? 'dmy');
    const title = (!previous && options.firstMonth) || readTitleMonth(row);
    // An unreadable row still passes its title on to the next one.
    previous = completeParts(
      stated ?? { day: previous?.day ?? 0 },
      title,
      previous,
      options,
    );
    const { year, month, day } = previous;
    if (!stated) {
      reportProblem(
        row,
        'Date',
        'is not a date such as 2027-01-31 or 31 Jan 2027',
      );
      dates.push(undefined);
    } else if (year === undefined || month === undefined) {
      reportProblem(
        row,
        'Date',
        `has no ${month === undefined ? 'month' : 'year'}, and the titles do not settle it; pass the first row's month as --month YYYY-MM`,
      );
      break;
    } else {
      dates.push(toIsoDate(row, { year, month, day }));
    }
  }
  return dates;
}
