import { runCommand } from '../../server/commands/runCommand';
import { readConfig } from '../../server/config';
import { migrateDatabase } from '../../server/database/migrateDatabase';
import { runWithDatabase } from '../../server/database/openDatabase';
import { DEV_AUDIO_URL } from './devAddress';
import { createSampleMosques } from './sampleMosques';
import { saveMosques } from './saveMosques';

runCommand(async () => {
  const mosques = createSampleMosques(Date.now(), DEV_AUDIO_URL);
  await runWithDatabase(readConfig().databaseUrl, async database => {
    await migrateDatabase(database);
    await saveMosques(database, mosques);
  });
  console.log(`Saved ${mosques.length} sample mosques.`);
});
