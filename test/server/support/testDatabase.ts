import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { readConfig } from '../../../server/config';
import { migrateDatabase } from '../../../server/database/migrateDatabase';
import {
  openDatabase,
  runWithDatabase,
  type Database,
} from '../../../server/database/openDatabase';
import { getErrorMessage } from '../../../server/inputError';

export interface TestDatabase {
  url: string;
  database: Database;
  /** With false, closes the database's connections and refuses new ones. */
  setAvailable(isAvailable: boolean): Promise<void>;
  drop(): Promise<void>;
}

async function runAdminStatement(statement: string): Promise<void> {
  await runWithDatabase(readConfig().databaseUrl, database =>
    sql.raw(statement).execute(database),
  ).catch(error => {
    throw new Error(
      `DATABASE_URL must name a running PostgreSQL whose user can create databases. "${statement}" failed: ${getErrorMessage(error)}`,
    );
  });
}

/** Creates a database without tables on the PostgreSQL of DATABASE_URL. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
  const name = `manazil_test_${randomUUID().slice(0, 8)}`;
  await runAdminStatement(`create database ${name}`);
  const url = new URL(readConfig().databaseUrl);
  url.pathname = name;
  const database = openDatabase(url.href);
  return {
    url: url.href,
    database,
    async setAvailable(isAvailable) {
      await runAdminStatement(
        `alter database ${name} allow_connections ${isAvailable}`,
      );
      if (!isAvailable) {
        await runAdminStatement(
          `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}' and usename = current_user`,
        );
      }
    },
    async drop() {
      await database.destroy();
      await runAdminStatement(`drop database ${name} with (force)`);
    },
  };
}

/** Creates a migrated database without mosques. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const testDatabase = await createEmptyDatabase();
  await migrateDatabase(testDatabase.database);
  return testDatabase;
}
