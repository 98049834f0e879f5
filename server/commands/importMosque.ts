import { parseArgs } from 'node:util';
import { readConfig } from '../config';
import { runWithDatabase } from '../database/openDatabase';
import { parseMosqueFile } from '../import/parseMosqueFile';
import { readInputFile } from '../import/readInputFile';
import { InputError } from '../inputError';
import { saveMosque } from '../mosques/writeMosque';
import { DRY_RUN_OPTION, runCommand } from './runCommand';

const USAGE = 'Usage: npm run mosque:import -- <file.json> [--dry-run]';

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'dry-run': DRY_RUN_OPTION },
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new InputError(USAGE);
  }

  const mosque = parseMosqueFile(await readInputFile(filePath));
  if (values['dry-run']) {
    console.log(JSON.stringify(mosque, null, 2));
    return;
  }
  await runWithDatabase(readConfig().databaseUrl, database =>
    saveMosque(database, mosque),
  );
  console.log(`Saved ${mosque.id} (${mosque.name}).
  Jumu'ah sessions: ${mosque.jumuahSessions.length}
  Announcements:    ${mosque.announcements.length}
  Recordings:       ${mosque.recordings.length}
  Donation options: ${mosque.donationOptions.length}`);
});
