import { splitWords } from '../../../contract/searchKeys';
import { listMonths } from './calendarNames';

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

/** Returns the month and the year that `titles` name, each only if they name exactly one. */
export function readTitleMonth(titles: string[]): PartialMonth {
  // A text with a day number, such as "Printed 15 December 2026", is about something else.
  const candidates = titles.filter(
    title => !/(?<!\d)\d{1,2}(?!\d)/.test(title),
  );
  const monthTitles = candidates.filter(isMonthTitle);
  return {
    month: getOnlyValue(monthTitles.flatMap(listMonths)),
    year:
      getOnlyValue(monthTitles.flatMap(listYears)) ??
      getOnlyValue(candidates.flatMap(listYears)),
  };
}
