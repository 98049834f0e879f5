import type { ColumnName } from './options';
import type { Column } from './readHeader';
import type { SelectedColumns } from './selectColumns';
import { toColumnLetters } from './sheet';

const MAX_QUOTED_LENGTH = 40;

/** The columns under one header. */
export interface Layout {
  selected: SelectedColumns;
  weekdayColumns: Column[];
  monthColumn: Column | undefined;
  yearColumn: Column | undefined;
  columnCount: number;
}

/** A row of the file that holds one day. */
export interface DayRow {
  /** For example `sheet "March", row 5`. */
  position: string;
  cells: string[];
  layout: Layout;
  /** The texts between the previous day and this one, which can name a month. */
  titles: string[];
  /** Each parsing step appends to this, so that errors come out in the file's order. */
  problems: string[];
}

export function getCell(row: DayRow, name: ColumnName): string {
  return row.cells[row.layout.selected[name].index] ?? '';
}

/** Records `problem`, a predicate such as "is not a date", with the cell's row, column and value. */
export function reportProblem(
  row: DayRow,
  name: ColumnName,
  problem: string,
): void {
  const { index, heading } = row.layout.selected[name];
  const text = getCell(row, name);
  const value =
    text.length > MAX_QUOTED_LENGTH
      ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
      : text;
  row.problems.push(
    `${row.position}, column ${toColumnLetters(index)} (${heading || name}): ${JSON.stringify(value)} ${problem}`,
  );
}
