import { parseArgs } from 'node:util';
import { readConfig } from '../config';
import { runWithDatabase } from '../database/openDatabase';
import { readInputFile } from '../import/readInputFile';
import { PRAYERS } from '../import/timetable/headings';
import { timetableOptionsSchema } from '../import/timetable/options';
import { parseTimetable } from '../import/timetable/parseTimetable';
import { InputError, parseInput } from '../inputError';
import { saveTimetable, type TimetableDay } from '../mosques/writeMosque';
import { DRY_RUN_OPTION, runCommand } from './runCommand';

const USAGE = `Usage: npm run timetable:import -- <id> <file.csv|file.xlsx> [options]
  --dry-run             Print the parsed rows and save nothing
  --date-order dmy|mdy  Order of day and month in a date such as 01/02/2027
  --month YYYY-MM       Month of the first row, where dates lack a month or a year
  --fill-blanks         Read an empty time cell as the time above it
  --column NAME=LETTER  Column of Date or of a prayer, such as Maghrib=H; repeatable
  --sheet NAME          Read only this sheet of a workbook`;

function formatDays(days: TimetableDay[]): string {
  const formatLine = (date: string, cells: readonly string[]) =>
    (date.padEnd(12) + cells.map(cell => cell.padEnd(9)).join('')).trimEnd();
  const lines = days.map(({ date, times }) =>
    formatLine(
      date,
      PRAYERS.map(prayer => times[prayer]),
    ),
  );
  return [formatLine('Date', PRAYERS), ...lines].join('\n');
}

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      'dry-run': DRY_RUN_OPTION,
      'date-order': { type: 'string' },
      month: { type: 'string' },
      'fill-blanks': { type: 'boolean' },
      column: { type: 'string', multiple: true },
      sheet: { type: 'string' },
    },
  });
  const [id, filePath] = positionals;
  if (id === undefined || filePath === undefined || positionals.length > 2) {
    throw new InputError(USAGE);
  }
  const options = parseInput(
    timetableOptionsSchema,
    values,
    'Invalid options:',
  );

  const days = await parseTimetable(await readInputFile(filePath), options);
  const range = `${days.length} days from ${days[0]?.date} to ${days.at(-1)?.date}`;
  if (values['dry-run']) {
    console.log(`${formatDays(days)}\n\nRead ${range}. Nothing was saved.`);
    return;
  }
  await runWithDatabase(readConfig().databaseUrl, database =>
    saveTimetable(database, id, days),
  );
  console.log(`Saved ${range} for ${id}.`);
});
