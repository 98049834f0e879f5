import moment from 'moment-timezone';
import readXlsxFile from 'read-excel-file/node';
import { getErrorMessage, InputError } from '../../inputError';
import { checkXlsxSize } from './checkXlsxSize';
import { normalizeCell, type Sheet } from './sheet';

const ZIP_SIGNATURE = '504b0304';
/** A time cell is a date on the workbook's day zero, in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

export function isXlsx(bytes: Buffer): boolean {
  return bytes.toString('hex', 0, 4) === ZIP_SIGNATURE;
}

function formatDateCell(value: Date): string {
  // The cell is a fraction of a day, so 13:30 can arrive as 13:29:59.999.
  const dateTime = moment.utc(Math.round(value.getTime() / 1000) * 1000);
  if (dateTime.year() <= LAST_EPOCH_YEAR) {
    return dateTime.format('H:mm');
  }
  return dateTime.format('YYYY-MM-DD HH:mm').replace(' 00:00', '');
}

function formatCell(value: unknown): string {
  if (moment.isDate(value)) {
    return formatDateCell(value);
  }
  // A spreadsheet shows 15 significant digits and can store 1.3 as 1.3000000000000003.
  return typeof value === 'number'
    ? String(Number(value.toPrecision(15)))
    : normalizeCell(String(value ?? ''));
}

/** A merged range has its value in its first cell, and its other cells are empty. */
export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    checkXlsxSize(bytes);
    const sheets = await readXlsxFile(bytes);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(cells => cells.map(formatCell)),
    }));
  } catch (error) {
    throw error instanceof InputError
      ? error
      : new InputError('The file is not a readable XLSX workbook.', [
          getErrorMessage(error),
        ]);
  }
}
