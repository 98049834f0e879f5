import { Unzip, UnzipInflate } from 'fflate';
import { InputError } from '../../inputError';
import { MEGABYTE } from '../readInputFile';
import { toColumnIndex } from './sheet';

const MAX_EXPANDED_SIZE_MB = 20;
const MAX_CELL_COUNT = 1_000_000;
/** The last row of a spreadsheet, which some programs write for its style alone. */
const MAX_ROW_NUMBER = 1_048_576;
/** Deflate expands at most about a thousandfold, so one chunk yields at most 4 MB. */
const CHUNK_SIZE_BYTES = 4096;

const ROW_TAG_PATTERN = /<(?:\w+:)?row\s[^<>]*?\br=["'](\d+)/g;
/** Excludes a self-closing tag, which is a cell with a style and no value. */
const CELL_TAG_PATTERN =
  /<(?:\w+:)?c\s(?=[^<>/]*>)[^<>]*?\br=["']([A-Z]+)(\d+)/g;

/** Counts the inflated bytes, because the sizes that an archive declares can be false. */
function inflateEntries(bytes: Uint8Array): string[] {
  const entries: Uint8Array[][] = [];
  let expandedSize = 0;
  const unzip = new Unzip(file => {
    const chunks: Uint8Array[] = [];
    entries.push(chunks);
    file.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      chunks.push(chunk);
      expandedSize += chunk.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const end = offset + CHUNK_SIZE_BYTES;
    unzip.push(bytes.subarray(offset, end), end >= bytes.length);
    if (expandedSize > MAX_EXPANDED_SIZE_MB * MEGABYTE) {
      throw new InputError(
        `The workbook expands to more than the limit of ${MAX_EXPANDED_SIZE_MB} MB.`,
      );
    }
  }
  return entries.map(chunks => Buffer.concat(chunks).toString());
}

/** Returns the size of the grid from A1 to the last value, which the reader allocates. */
function countCells(xml: string): number {
  for (const [, rowNumber] of xml.matchAll(ROW_TAG_PATTERN)) {
    if (Number(rowNumber) > MAX_ROW_NUMBER) {
      return Infinity;
    }
  }
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', rowNumber] of xml.matchAll(CELL_TAG_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, toColumnIndex(letters) + 1);
  }
  return rowCount * columnCount;
}

/** Refuses a small file that would exhaust memory, since read-excel-file has no limits. */
export function checkXlsxSize(bytes: Uint8Array): void {
  const cellCount = inflateEntries(bytes).reduce(
    (total, xml) => total + countCells(xml),
    0,
  );
  if (cellCount > MAX_CELL_COUNT) {
    throw new InputError(
      `The workbook spans more than the limit of ${MAX_CELL_COUNT} cells. Delete any value far from the table.`,
    );
  }
}
