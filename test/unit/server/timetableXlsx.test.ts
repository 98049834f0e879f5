import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import range from 'lodash-es/range';
import writeXlsxFile from 'write-excel-file/universal';
import { formatWallTime } from '../../../server/import/timetable/parsePrayerTime';
import { parseTimetable } from '../../../server/import/timetable/parseTimetable';
import { HEADER, ONE_DAY, ROW, TIME_CELLS } from './timetableSupport';

const HEADINGS = HEADER.split(',');
const TIME_TEXTS = TIME_CELLS.split(',');
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

async function createWorkbook(content) {
  const blob = await writeXlsxFile(content).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

const createDateCell = day => ({
  value: new Date(Date.UTC(2027, 0, day)),
  format: 'dd/mm/yyyy',
});
const createTimeCell = minutes => ({ value: minutes / 1440, format: 'h:mm' });

/** Returns a one-day workbook whose sheet XML has passed through `editXml`. */
async function createEditedWorkbook(editXml) {
  const entries = unzipSync(await createWorkbook([HEADINGS, ROW.split(',')]));
  entries[SHEET_PATH] = strToU8(editXml(strFromU8(entries[SHEET_PATH])));
  return Buffer.from(zipSync(entries));
}

test('reads date cells and time cells', async () => {
  const times = [420, 810, 885, 984, 1170].map(createTimeCell);
  const workbook = await createWorkbook([
    HEADINGS,
    [createDateCell(15), ...times],
  ]);
  expect(await parseTimetable(workbook)).toEqual(ONE_DAY);
});

test('loses no minute of a time cell to rounding', async () => {
  const ishaMinutes = range(17 * 60, 26 * 60);
  const rows = ishaMinutes.map((minutes, index) => [
    createDateCell(index + 1),
    ...TIME_TEXTS.slice(0, 4),
    createTimeCell(minutes % 1440),
  ]);
  const days = await parseTimetable(await createWorkbook([HEADINGS, ...rows]));
  expect(days.map(day => day.times.Isha)).toEqual(
    ishaMinutes.map(formatWallTime),
  );
});

test('reads afternoon times that the spreadsheet stored as morning times', async () => {
  const times = [420, 90, 165, 264, 450].map(createTimeCell);
  expect(
    await parseTimetable(
      await createWorkbook([HEADINGS, ['2027-01-15', ...times]]),
    ),
  ).toEqual(ONE_DAY);
});

test('reads times that were typed as decimal numbers', async () => {
  const workbook = await createWorkbook([
    HEADINGS,
    ['2027-01-15', 7, 1.3, 2.45, 4.24, 7.3],
  ]);
  expect(await parseTimetable(workbook)).toEqual(ONE_DAY);
});

test('reads merged header cells', async () => {
  const prayers = HEADINGS.slice(1);
  const workbook = await createWorkbook([
    [
      { value: 'Date', rowSpan: 2 },
      ...prayers.flatMap(value => [{ value, columnSpan: 2 }, null]),
    ],
    [null, ...prayers.flatMap(() => ['Adhan', 'Iqamah'])],
    ['2027-01-15', ...TIME_TEXTS.flatMap(time => ['12:00', time])],
  ]);
  expect(await parseTimetable(workbook)).toEqual(ONE_DAY);
});

describe('a workbook with a sheet for each month', () => {
  const createMonthlyWorkbook = day =>
    createWorkbook([
      { sheet: 'Notes', data: [['Prepared by the committee']] },
      { sheet: 'January 2027', data: [HEADINGS, [day, ...TIME_TEXTS]] },
      { sheet: 'February', data: [HEADINGS, [day, ...TIME_TEXTS]] },
    ]);

  test('is read whole', async () => {
    const days = await parseTimetable(await createMonthlyWorkbook(15));
    expect(days.map(day => day.date)).toEqual(['2027-01-15', '2027-02-15']);
  });

  test('is narrowed by --sheet', async () => {
    expect(
      await parseTimetable(await createMonthlyWorkbook(15), {
        sheetName: 'January 2027',
      }),
    ).toEqual(ONE_DAY);
  });

  test('names the sheet in an error', async () => {
    await expect(
      parseTimetable(await createMonthlyWorkbook(30)),
    ).rejects.toThrow('sheet "February", row 2, column A (Date): "30"');
  });
});

test('refuses a small workbook that expands past the limit', async () => {
  const workbook = await createEditedWorkbook(
    xml => xml + ' '.repeat(21 * 1024 * 1024),
  );
  await expect(parseTimetable(workbook)).rejects.toThrow('limit of 20 MB');
});

test('refuses a workbook with a value in the last cell of the grid', async () => {
  const workbook = await createEditedWorkbook(xml =>
    xml.replace(
      '</sheetData>',
      '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
    ),
  );
  await expect(parseTimetable(workbook)).rejects.toThrow(
    'limit of 1000000 cells',
  );
});

test('accepts a workbook that only styles the last cell of the grid', async () => {
  const workbook = await createEditedWorkbook(xml =>
    xml.replace(
      '</sheetData>',
      '<row r="1048576"><c r="XFD1048576" s="0"/></row></sheetData>',
    ),
  );
  expect(await parseTimetable(workbook)).toEqual(ONE_DAY);
});

test('refuses a truncated workbook', async () => {
  const workbook = await createWorkbook([HEADINGS, ROW.split(',')]);
  await expect(
    parseTimetable(workbook.subarray(0, workbook.length / 2)),
  ).rejects.toThrow('not a readable XLSX workbook');
});
