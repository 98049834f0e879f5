import { parseArgs } from 'node:util';
import { readConfig } from '../config';
import { runWithDatabase } from '../database/openDatabase';
import { InputError } from '../inputError';
import { deleteMosque } from '../mosques/writeMosque';
import { DRY_RUN_OPTION, runCommand } from './runCommand';

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'dry-run': DRY_RUN_OPTION },
  });
  const [id] = positionals;
  if (id === undefined || positionals.length > 1 || values['dry-run']) {
    throw new InputError('Usage: npm run mosque:remove -- <id>');
  }
  const name = await runWithDatabase(readConfig().databaseUrl, database =>
    deleteMosque(database, id),
  );
  console.log(`Removed ${id} (${name}).`);
});
