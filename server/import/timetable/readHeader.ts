import {
  findPrayer,
  findRole,
  listMeanings,
  type Prayer,
  type Role,
} from './headings';
import { isDittoMark, isTimeText } from './parsePrayerTime';

export interface Column {
  index: number;
  heading: string;
  prayer: Prayer | undefined;
  role: Role | undefined;
}

const MAX_SUBHEADER_DISTANCE = 3;

function hasContent(cells: string[]): boolean {
  return cells.some(cell => /[\p{L}\d]/u.test(cell));
}

/** A row such as "Begins, Jamaat, Begins, Jamaat" under the prayers' names. */
function isSubheaderRow(cells: string[]): boolean {
  return (
    cells.some(findRole) &&
    !cells.some(cell => isTimeText(cell) || isDittoMark(cell))
  );
}

/** A heading such as "Iqamah" belongs to the prayer on its left. */
function isRoleOnly(heading: string): boolean {
  const meanings = listMeanings(heading);
  return (
    meanings.length > 0 &&
    meanings.every(meaning => meaning === 'iqamah' || meaning === 'start')
  );
}

/**
 * Reads the header whose prayer names are in `rows[rowIndex]`. A column's role is in its
 * own cell, in the row below, or in a merged cell such as "Jamaat times" in the row above.
 */
export function readHeader(rows: string[][], rowIndex: number): Column[] {
  const groupCells = rows[rowIndex - 1] ?? [];
  const cells = rows[rowIndex] ?? [];
  const nextCells =
    rows
      .slice(rowIndex + 1, rowIndex + 1 + MAX_SUBHEADER_DISTANCE)
      .find(hasContent) ?? [];
  const subheaderCells = isSubheaderRow(nextCells) ? nextCells : [];
  const firstPrayerIndex = cells.findIndex(findPrayer);
  const columnCount = Math.max(cells.length, subheaderCells.length);

  const columns: Column[] = [];
  let groupHeading = '';
  for (let index = 0; index < columnCount; index += 1) {
    // A cell to the left of the prayers is a title.
    if (index >= firstPrayerIndex) {
      groupHeading = groupCells[index] || groupHeading;
    }
    const cell = cells[index] ?? '';
    const heading = `${cell} ${subheaderCells[index] ?? ''}`.trim();
    const continuesPrayer = cell === '' || isRoleOnly(cell);
    columns.push({
      index,
      // A heading that is merged downwards has its text in the row above.
      heading: heading || (groupCells[index] ?? ''),
      prayer:
        findPrayer(heading) ??
        (continuesPrayer ? columns.at(-1)?.prayer : undefined),
      role: findRole(heading) ?? findRole(groupHeading),
    });
  }
  return columns;
}
