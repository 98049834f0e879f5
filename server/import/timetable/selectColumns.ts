import { listMonths } from './calendarNames';
import { listMeanings, PRAYERS, type Meaning, type Prayer } from './headings';
import type { ColumnName, TimetableOptions } from './options';
import { isTimeText } from './parsePrayerTime';
import type { Column } from './readHeader';
import { toColumnLetters } from './sheet';

export type SelectedColumns = Record<ColumnName, Column>;

/** Returns the columns whose heading has `meaning`, except for prayer and hijri columns. */
export function filterByMeaning(columns: Column[], meaning: Meaning): Column[] {
  return columns.filter(({ heading, prayer }) => {
    const meanings = listMeanings(heading);
    return !prayer && meanings.includes(meaning) && !meanings.includes('hijri');
  });
}

function listDateCandidates(
  columns: Column[],
  sampleRows: string[][],
): Column[] {
  // "Day" can head either weekdays or day numbers.
  const numbered = columns.filter(({ index }) =>
    sampleRows.some(cells => /\d/.test(cells[index] ?? '')),
  );
  const candidateLists = [
    filterByMeaning(numbered, 'date'),
    numbered.filter(({ heading }) => listMonths(heading).length > 0),
    filterByMeaning(numbered, 'day'),
    numbered.filter(({ heading }) => heading === ''),
    filterByMeaning(columns, 'date'),
  ];
  return candidateLists.find(candidates => candidates.length > 0) ?? [];
}

function listIqamahCandidates(columns: Column[], prayer: Prayer): Column[] {
  const filterByRole = (name: Prayer, role: Column['role']) =>
    columns.filter(column => column.prayer === name && column.role === role);
  // In "Fajr, Iqamah, Dhuhr, Iqamah", a prayer's bare name heads its start time.
  const areBareNamesStartTimes = PRAYERS.some(
    name =>
      filterByRole(name, 'iqamah').length > 0 &&
      filterByRole(name, undefined).length > 0,
  );
  const labelled = filterByRole(prayer, 'iqamah');
  return labelled.length > 0 || areBareNamesStartTimes
    ? labelled
    : filterByRole(prayer, undefined);
}

function describeAmbiguity(name: ColumnName, candidates: Column[]): string {
  const subject = name === 'Date' ? 'the date' : `the ${name} iqamah`;
  const letters = candidates.map(({ index }) => toColumnLetters(index));
  const problem =
    candidates.length === 0
      ? `no column is headed as ${subject}`
      : `columns ${letters.join(' and ')} can each be ${subject}`;
  return `${problem}; pass --column ${name}=<letter>`;
}

/** Selects the date and iqamah columns. `sampleRows` are the first rows under the header. */
export function selectColumns(
  columns: Column[],
  sampleRows: string[][],
  { columnIndexes = {} }: TimetableOptions,
): { selected: SelectedColumns } | { problems: string[] } {
  // An unheaded column of times beside a prayer can be its iqamah; any other is a spacer.
  const timeColumns = columns.filter(
    ({ index, heading }) =>
      heading !== '' ||
      sampleRows.some(cells => isTimeText(cells[index] ?? '')),
  );
  const listCandidates = (name: ColumnName) => {
    if (name in columnIndexes) {
      return columns.filter(({ index }) => index === columnIndexes[name]);
    }
    return name === 'Date'
      ? listDateCandidates(columns, sampleRows)
      : listIqamahCandidates(timeColumns, name);
  };

  const selected: Partial<SelectedColumns> = {};
  const problems: string[] = [];
  for (const name of ['Date', ...PRAYERS] as const) {
    const candidates = listCandidates(name);
    selected[name] = candidates[0];
    if (candidates.length !== 1) {
      problems.push(describeAmbiguity(name, candidates));
    }
  }
  return problems.length > 0
    ? { problems }
    : { selected: selected as SelectedColumns };
}
