import { Migrator } from 'kysely';
import * as createMosques from './migrations/001-createMosques';
import type { Database } from './openDatabase';

const MIGRATIONS = { '001-createMosques': createMosques };

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
  return results.map(result => result.migrationName);
}
