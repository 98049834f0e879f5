import { InputError } from '../../inputError';
import { getCell, type DayRow, type Layout } from './dayRow';
import { isHeaderRow, listMeanings, PRAYERS } from './headings';
import type { TimetableOptions } from './options';
import { parseDateText } from './parseDateText';
import { isDecimalNumber, isDittoMark, isTimeText } from './parsePrayerTime';
import { readHeader } from './readHeader';
import { filterByMeaning, selectColumns } from './selectColumns';
import type { Sheet } from './sheet';

const SAMPLE_ROW_COUNT = 10;

function formatPosition(sheet: Sheet, rowIndex: number): string {
  const row = `row ${rowIndex + 1}`;
  return sheet.name ? `sheet "${sheet.name}", ${row}` : row;
}

/** Excludes a bare "2027", which is a title although it also reads as 20:27. */
function isTimeCell(text: string): boolean {
  return (
    (isTimeText(text) && !/^20\d\d$/.test(text)) ||
    isDecimalNumber(text) ||
    isDittoMark(text)
  );
}

function readLayout(
  sheet: Sheet,
  rowIndex: number,
  options: TimetableOptions,
): Layout {
  const columns = readHeader(sheet.rows, rowIndex);
  const sampleRows = sheet.rows
    .slice(rowIndex + 1, rowIndex + 1 + SAMPLE_ROW_COUNT)
    .filter(cells => cells.some(isTimeCell));
  const selection = selectColumns(columns, sampleRows, options);
  if ('problems' in selection) {
    throw new InputError(
      `The header in ${formatPosition(sheet, rowIndex)} is incomplete or ambiguous. Nothing was saved.`,
      selection.problems,
    );
  }
  const { selected } = selection;
  const otherColumns = columns.filter(column => column !== selected.Date);
  return {
    selected,
    weekdayColumns: [
      selected.Date,
      ...filterByMeaning(otherColumns, 'day'),
      ...filterByMeaning(otherColumns, 'weekday'),
    ],
    monthColumn: filterByMeaning(otherColumns, 'month')[0],
    yearColumn: filterByMeaning(otherColumns, 'year')[0],
    columnCount: columns.length,
  };
}

/** A row with a date or a time is a day, so that a fault in it is reported and not skipped. */
function isDay(row: DayRow): boolean {
  if (parseDateText(getCell(row, 'Date'), 'dmy')) {
    return true;
  }
  const timeCount = PRAYERS.filter(prayer =>
    isTimeCell(getCell(row, prayer)),
  ).length;
  const isOccasionNote = listMeanings(row.cells.find(Boolean) ?? '').includes(
    'occasion',
  );
  return isOccasionNote ? timeCount === PRAYERS.length : timeCount > 0;
}

/** Returns the days of `sheet`, which can hold several tables, each under its own header. */
export function listDayRows(sheet: Sheet, options: TimetableOptions): DayRow[] {
  const dayRows: DayRow[] = [];
  let layout: Layout | undefined;
  let titleRows = [[sheet.name]];
  for (const [rowIndex, cells] of sheet.rows.entries()) {
    if (!cells.some(Boolean)) {
      continue;
    }
    if (isHeaderRow(cells)) {
      layout = readLayout(sheet, rowIndex, options);
    }
    const position = formatPosition(sheet, rowIndex);
    const row = layout && { position, cells, layout, titles: [], problems: [] };
    if (row && isDay(row)) {
      dayRows.push({ ...row, titles: titleRows.flat() });
      titleRows = [];
    } else {
      titleRows.push(cells);
    }
  }
  return dayRows;
}
