import { parse } from 'csv-parse/sync';
import { getErrorMessage, InputError } from '../../inputError';
import { isHeaderRow } from './headings';
import { normalizeCell, type Sheet } from './sheet';

const DELIMITERS = ['\t', ';', '|', ','];
const HEADER_SEARCH_LENGTH = 20_000;

/** Returns the delimiter that separates the prayers of the header row. */
function findDelimiter(text: string): string {
  // A quoted heading can span lines.
  const lines = text
    .slice(0, HEADER_SEARCH_LENGTH)
    .replace(/"[^"]*"/g, field => field.replace(/[\r\n]/g, ' '))
    .split(/[\r\n]/);
  const delimiters = lines.flatMap(line =>
    DELIMITERS.filter(delimiter => isHeaderRow(line.split(delimiter))),
  );
  return delimiters[0] ?? ',';
}

/** Quotes each lone `"`, which is a ditto mark typed in a text editor and would open a field. */
function quoteDittoMarks(text: string, delimiter: string): string {
  const dittoMark = `( *" *)(?=[${delimiter}]|$)`;
  const quotedField = '"[^"]*(?:""[^"]*)*"';
  return text.replace(
    new RegExp(`(?<=^|[${delimiter}])(?:${dittoMark}|${quotedField})`, 'gm'),
    (field, mark?: string) => (mark ? '""""' : field),
  );
}

export function readCsv(bytes: Uint8Array): Sheet {
  // Excel's "Unicode Text" is UTF-16 with this byte-order mark.
  const isUtf16 = bytes[0] === 0xff && bytes[1] === 0xfe;
  const text = new TextDecoder(isUtf16 ? 'utf-16le' : 'utf-8')
    .decode(bytes)
    // Excel's delimiter hint would read as a title that names September.
    .replace(/^sep=./, '');
  const delimiter = findDelimiter(text);
  try {
    const records = parse(quoteDittoMarks(text, delimiter), {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
    });
    return { name: '', rows: records.map(cells => cells.map(normalizeCell)) };
  } catch (error) {
    throw new InputError('The file is neither XLSX nor valid CSV.', [
      getErrorMessage(error),
    ]);
  }
}
