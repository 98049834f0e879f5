import isEqual from 'lodash-es/isEqual';
import sortBy from 'lodash-es/sortBy';
import { InputError } from '../../inputError';
import type { TimetableDay } from '../../mosques/writeMosque';
import { reportProblem, type DayRow } from './dayRow';
import { listDayRows } from './listDayRows';
import type { TimetableOptions } from './options';
import { readCsv } from './readCsv';
import { readDates } from './readDates';
import { readTimes } from './readTimes';
import { isXlsx, readXlsx } from './readXlsx';
import type { Sheet } from './sheet';

async function readSheets(
  bytes: Buffer,
  { sheetName }: TimetableOptions,
): Promise<Sheet[]> {
  const sheets = isXlsx(bytes) ? await readXlsx(bytes) : [readCsv(bytes)];
  if (sheetName === undefined) {
    return sheets;
  }
  const sheet = sheets.find(({ name }) => name === sheetName);
  if (!sheet) {
    throw new InputError(
      `The file has no sheet "${sheetName}". Its sheets are:`,
      sheets.map(({ name }) => name || '(unnamed)'),
    );
  }
  return [sheet];
}

/** An unquoted delimiter shifts a row, which would put start times under iqamah headings. */
function checkColumnCount({ position, cells, layout, problems }: DayRow): void {
  const extraCell = cells.slice(layout.columnCount).find(Boolean);
  if (extraCell) {
    problems.push(
      `${position}: ${JSON.stringify(extraCell)} is beyond the header's ${layout.columnCount} columns; quote any value that contains the delimiter`,
    );
  }
}

function readDays(rows: DayRow[], options: TimetableOptions): TimetableDay[] {
  const dates = readDates(rows, options);
  const rowTimes = readTimes(rows, options);
  const entries = new Map<string, { row: DayRow; day: TimetableDay }>();
  rows.forEach((row, index) => {
    const date = dates[index];
    const times = rowTimes[index];
    if (!date || !times) {
      return;
    }
    const duplicate = entries.get(date);
    if (duplicate && !isEqual(duplicate.day.times, times)) {
      reportProblem(
        row,
        'Date',
        `repeats ${date} of ${duplicate.row.position} with other times`,
      );
    }
    entries.set(date, { row, day: { date, times } });
  });
  return [...entries.values()].map(({ day }) => day);
}

/**
 * Reads a CSV or XLSX timetable into days in date order, or throws an `InputError` that
 * lists every faulty cell.
 */
export async function parseTimetable(
  bytes: Buffer,
  options: TimetableOptions = {},
): Promise<TimetableDay[]> {
  const sheets = await readSheets(bytes, options);
  const rows = sheets.flatMap(sheet => listDayRows(sheet, options));
  if (rows.length === 0) {
    throw new InputError(
      'The file has no timetable. Expected CSV or XLSX with a header such as "Date, Fajr, Dhuhr, Asr, Maghrib, Isha" and one row for each day.',
    );
  }
  rows.forEach(checkColumnCount);
  const days = readDays(rows, options);
  const problems = rows.flatMap(row => row.problems);
  if (problems.length > 0) {
    throw new InputError(
      'The timetable has errors. Nothing was saved.',
      problems,
    );
  }
  return sortBy(days, 'date');
}
