import { splitWords } from '../../../contract/searchKeys';
import { listMonths } from './calendarNames';
import type { DayRow } from './dayRow';
import { listMeanings } from './headings';

export interface PartialMonth {
  year?: number;
  month?: number;
}

function listYears(title: string): number[] {
  return splitWords(title)
    .filter(word => /^20\d\d$/.test(word))
    .map(Number);
}

/** Excludes a sentence such as "Times may change". */
function isMonthTitle(title: string): boolean {
  const monthCount = listMonths(title).length;
  return (
    monthCount > 0 &&
    (listYears(title).length > 0 || monthCount === splitWords(title).length)
  );
}

function getOnlyValue(values: number[]): number | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

/** Under a Ramadan title, a "Day" column can count the fasts. */
function canCountRamadanDays({ titles, layout }: DayRow): boolean {
  return (
    titles.some(title => /rama[dz]h?an|رمضان/i.test(title)) &&
    listMeanings(layout.selected.Date.heading).every(
      meaning => meaning === 'day',
    )
  );
}

/** Returns the month and the year in the titles above `row`, each only if there is exactly one. */
export function readTitleMonth(row: DayRow): PartialMonth {
  // A text with a day number, such as "Printed 15 December 2026", is about something else.
  const candidates = row.titles.filter(
    title => !/(?<!\d)\d{1,2}(?!\d)/.test(title),
  );
  const monthTitles = candidates.filter(isMonthTitle);
  return {
    month: canCountRamadanDays(row)
      ? undefined
      : getOnlyValue(monthTitles.flatMap(listMonths)),
    year:
      getOnlyValue(monthTitles.flatMap(listYears)) ??
      getOnlyValue(candidates.flatMap(listYears)),
  };
}
