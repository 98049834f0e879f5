// Month and weekday names in the app's languages.
import { splitWords } from '../../../contract/searchKeys';

const LANGUAGES = ['en', 'ar', 'ur', 'fr', 'tr', 'id'];

/** Pairs the name of each of `dates` with its index. */
function listNames(
  languages: string[],
  options: Intl.DateTimeFormatOptions,
  dates: number[],
): [string, number][] {
  return languages.flatMap(language => {
    const { format } = new Intl.DateTimeFormat(language, {
      ...options,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return dates.map((date, index): [string, number] => [
      splitWords(format(date)).join(''),
      index,
    ]);
  });
}

// 2023 starts on a Sunday.
const MONTHS = Array.from({ length: 12 }, (_, index) => Date.UTC(2023, index));
const WEEKDAYS = Array.from({ length: 7 }, (_, index) =>
  Date.UTC(2023, 0, index + 1),
);

const MONTH_INDEXES = new Map([
  ...listNames(LANGUAGES, { month: 'long' }, MONTHS),
  ...listNames(LANGUAGES, { month: 'short' }, MONTHS),
]);

// Only English abbreviations, because the French "mar." is also a month.
const WEEKDAY_INDEXES = new Map([
  ...listNames(LANGUAGES, { weekday: 'long' }, WEEKDAYS),
  ...listNames(['en'], { weekday: 'short' }, WEEKDAYS),
  ...Object.entries({ tues: 2, weds: 3, thur: 4, thurs: 4 }),
]);

/** Returns 1 for January. `word` is a result of `splitWords`. */
export function findMonth(word: string): number | undefined {
  const index = MONTH_INDEXES.get(word);
  return index === undefined ? undefined : index + 1;
}

/** Returns 0 for Sunday. `word` is a result of `splitWords`. */
export function findWeekday(word: string): number | undefined {
  return WEEKDAY_INDEXES.get(word);
}

export function listMonths(text: string): number[] {
  // In a title, "des" is the French article and not the Indonesian December.
  return splitWords(text)
    .filter(word => word !== 'des')
    .flatMap(word => findMonth(word) ?? []);
}

export function listWeekdays(text: string): number[] {
  return splitWords(text).flatMap(word => findWeekday(word) ?? []);
}
