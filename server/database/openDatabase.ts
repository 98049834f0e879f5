import { Kysely, PostgresDialect } from 'kysely';
import { Pool, type PoolConfig } from 'pg';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 3000;

// A lost connection rejects its own query and leaves the pool. It also emits an
// "error" event, which would end the process without a listener.
function ignoreConnectionError() {}

/** Connects on the first query, and again after a connection is lost. */
export function openDatabase(
  databaseUrl: string,
  poolConfig: PoolConfig = {},
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...poolConfig,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** Runs `task` on a database that is closed afterwards. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = openDatabase(databaseUrl);
  try {
    return await task(database);
  } finally {
    await database.destroy();
  }
}
