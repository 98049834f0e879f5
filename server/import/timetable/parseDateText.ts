import moment from 'moment-timezone';
import { splitWords } from '../../../contract/searchKeys';
import { findMonth, findWeekday } from './calendarNames';
import type { DateOrder } from './options';

/** The parts that a date cell states. They need not form a real date. */
export interface DateParts {
  year?: number;
  /** 1 is January. */
  month?: number;
  day: number;
}

const MIDNIGHT_SUFFIX =
  /[ T](0?0:00(:00(\.0+)?)?|12:00(:00)? ?AM) ?(Z|UTC|[+-]\d\d:?\d\d)?$/i;
/** As in "1st", "1er" and "1.0". */
const DAY_SUFFIX = /(?<=\d)((st|nd|rd|th|er)\b|\.0$)/i;
/** As in "22-28 Jan", whose second number would read as a year. */
const DAY_RANGE_PATTERN = /(?<![\d–—-])\d{1,2} ?[&–—-] ?\d{1,2}(?![\d–—-])/;
const SPREADSHEET_EPOCH = '1899-12-30';

function toYear(digits: string | undefined): number | undefined {
  if (digits === undefined) {
    return undefined;
  }
  return Number(digits) + (digits.length === 2 ? 2000 : 0);
}

function toParts(
  day = '',
  month: string | number = '',
  year?: string,
): DateParts {
  return { day: Number(day), month: Number(month), year: toYear(year) };
}

/** A day number, a spreadsheet's serial date, or YYYYMMDD. */
function parseSingleNumber(digits: string): DateParts | null {
  if (digits.length === 8) {
    return toParts(digits.slice(6), digits.slice(4, 6), digits.slice(0, 4));
  }
  if (digits.length === 5) {
    const date = moment.utc(SPREADSHEET_EPOCH).add(Number(digits), 'days');
    return { year: date.year(), month: date.month() + 1, day: date.date() };
  }
  return digits.length <= 2 ? { day: Number(digits) } : null;
}

function parseNumericDate(
  numbers: string[],
  order: DateOrder,
): DateParts | null {
  const [first, second, third] = numbers;
  if (first === undefined || numbers.length > 3) {
    return null;
  }
  if (second === undefined) {
    return parseSingleNumber(first);
  }
  if (second.length > 2) {
    return null;
  }
  if (first.length > 2) {
    return third === undefined ? null : toParts(third, second, first);
  }
  return order === 'dmy'
    ? toParts(first, second, third)
    : toParts(second, first, third);
}

function parseNamedMonthDate(
  numbers: string[],
  month: number,
): DateParts | null {
  const [first, second] = numbers;
  const [day, year] = first?.length === 4 ? [second, first] : [first, second];
  return day === undefined || numbers.length > 2
    ? null
    : toParts(day, month, year);
}

/** Returns null unless all of `text` is a date. `order` applies to a date such as 01/02/2027. */
export function parseDateText(
  text: string,
  order: DateOrder,
): DateParts | null {
  const dateText = text.replace(MIDNIGHT_SUFFIX, '').replace(DAY_SUFFIX, '');
  if (DAY_RANGE_PATTERN.test(dateText)) {
    return null;
  }
  const tokens = splitWords(dateText)
    .flatMap(word => word.match(/\d+|\D+/g) ?? [])
    .filter(token => token !== 'of' && findWeekday(token) === undefined);
  const numbers = tokens.filter(token => /^\d/.test(token));
  const [word, ...otherWords] = tokens.filter(token => /^\D/.test(token));
  if (word === undefined) {
    return parseNumericDate(numbers, order);
  }
  const month = findMonth(word);
  return month === undefined || otherWords.length > 0
    ? null
    : parseNamedMonthDate(numbers, month);
}
