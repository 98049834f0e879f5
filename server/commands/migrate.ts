import { readConfig } from '../config';
import { migrateDatabase } from '../database/migrateDatabase';
import { runWithDatabase } from '../database/openDatabase';
import { runCommand } from './runCommand';

runCommand(async () => {
  const names = await runWithDatabase(
    readConfig().databaseUrl,
    migrateDatabase,
  );
  console.log(
    names.length > 0
      ? `Applied ${names.join(', ')}.`
      : 'The database is up to date.',
  );
});
