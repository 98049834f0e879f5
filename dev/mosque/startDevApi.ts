import { runCommand } from '../../server/commands/runCommand';
import { readConfig } from '../../server/config';
import { migrateDatabase } from '../../server/database/migrateDatabase';
import { runWithDatabase } from '../../server/database/openDatabase';
import { createServer } from '../../server/http/createServer';
import { hasMosques } from '../../server/mosques/readMosque';
import { createFakeServer } from './createFakeServer';
import {
  DEV_API_HOST,
  DEV_API_PORT,
  DEV_API_URL,
  DEV_AUDIO_URL,
} from './devAddress';
import { createFakeMosqueApi } from './fakeMosqueApi';
import { registerSampleAudio } from './sampleAudio';
import { createSampleMosques } from './sampleMosques';
import { saveMosques } from './saveMosques';

function getMosques() {
  return createSampleMosques(Date.now(), DEV_AUDIO_URL);
}

async function createSeededServer() {
  const config = readConfig();
  await runWithDatabase(config.databaseUrl, async database => {
    await migrateDatabase(database);
    if (!(await hasMosques(database))) {
      await saveMosques(database, getMosques());
    }
  });
  return createServer(config);
}

runCommand(async () => {
  const usesDatabase = Boolean(process.env.DATABASE_URL);
  const server = usesDatabase
    ? await createSeededServer()
    : createFakeServer(createFakeMosqueApi({ getMosques }));
  registerSampleAudio(server);
  await server.listen({ host: DEV_API_HOST, port: DEV_API_PORT });
  console.log(
    usesDatabase
      ? `Mosque API at ${DEV_API_URL}: the real server, on DATABASE_URL.`
      : `Mosque API at ${DEV_API_URL}: the fake. Set DATABASE_URL for the real server.`,
  );
});
