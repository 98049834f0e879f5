import { execFileSync } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { Client } from 'pg';
import { createSampleMosques } from '../../dev/mosque/sampleMosques';
import { saveMosques } from '../../dev/mosque/saveMosques';
import { startServerProcess } from './support/commands';
import { NOW } from './support/fixtures';
import {
  createEmptyDatabase,
  createTestDatabase,
} from './support/testDatabase';
import { startTestServer } from './support/testServer';

const MOSQUES = createSampleMosques(NOW, 'https://audio.test');
const SEARCH_PATH = '/mosques?q=birmingham&lat=52.4813&lng=-1.8997';

let testDatabase;
const cleanups = [];

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  await saveMosques(testDatabase.database, MOSQUES);
});
afterAll(() => testDatabase?.drop());
afterEach(async () => {
  jest.restoreAllMocks();
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
  await testDatabase.setAvailable(true);
});

async function startServer(environment = {}, databaseUrl = testDatabase.url) {
  const server = await startTestServer(databaseUrl, {
    getNow: () => NOW,
    environment,
  });
  cleanups.push(server.close);
  return server;
}

async function waitUntil(isDone) {
  while (!(await isDone())) {
    await setTimeout(20);
  }
}

/** Fetches `url`, and runs `action` while the request's query waits for a table lock. */
async function fetchDuring(url, action) {
  let response;
  await testDatabase.database.transaction().execute(async transaction => {
    await sql`lock table mosques`.execute(transaction);
    response = fetch(url);
    const selectWaiters = sql`select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await waitUntil(
      async () => (await selectWaiters.execute(transaction)).rows.length > 0,
    );
    await action({
      terminateQuery: () =>
        sql`select pg_terminate_backend(pid, 5000) from (${selectWaiters}) as waiters`.execute(
          transaction,
        ),
    });
  });
  return response;
}

describe('with the database down, the server', () => {
  test.each(['/health', SEARCH_PATH, '/mosques/riverside-masjid'])(
    'answers %s with a 503, then recovers',
    async path => {
      const server = await startServer();
      expect((await server.get(path)).status).toBe(200);
      await testDatabase.setAvailable(false);
      expect((await server.get(path)).status).toBe(503);
      await testDatabase.setAvailable(true);
      expect((await server.get(path)).status).toBe(200);
    },
  );

  test('still starts', async () => {
    await testDatabase.setAvailable(false);
    const server = await startServer();
    expect((await server.get('/health')).status).toBe(503);
  });
});

test('the health check fails on a database without migrations', async () => {
  const emptyDatabase = await createEmptyDatabase();
  cleanups.push(emptyDatabase.drop);
  const server = await startServer({}, emptyDatabase.url);
  expect((await server.get('/health')).status).toBe(503);
});

describe('the server process', () => {
  async function startProcess() {
    const server = await startServerProcess('server/commands/serve.ts', {
      DATABASE_URL: testDatabase.url,
    });
    cleanups.push(server.stop);
    return server;
  }

  test('survives losing its connection during a query', async () => {
    const { url } = await startProcess();
    const response = await fetchDuring(
      url + SEARCH_PATH,
      ({ terminateQuery }) => terminateQuery(),
    );
    expect(response.status).toBe(503);
    expect((await fetch(url + SEARCH_PATH)).status).toBe(200);
  });

  test('finishes a request in progress before it exits on SIGTERM', async () => {
    const server = await startProcess();
    let exitCode;
    const response = await fetchDuring(server.url + SEARCH_PATH, () => {
      exitCode = server.stop();
      return waitUntil(() => server.getOutput().includes('Shutting down'));
    });
    expect(response.status).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

describe('the rate limit', () => {
  async function listStatuses(environment, forwardedAddresses) {
    const server = await startServer({
      RATE_LIMIT_PER_MINUTE: '1',
      ...environment,
    });
    const statuses = [];
    for (const address of forwardedAddresses) {
      statuses.push(
        (await server.get(SEARCH_PATH, { 'X-Forwarded-For': address })).status,
      );
    }
    return statuses;
  }

  test('answers 429 with the time to wait', async () => {
    const server = await startServer({ RATE_LIMIT_PER_MINUTE: '1' });
    await server.get(SEARCH_PATH);
    const response = await server.get(SEARCH_PATH);
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('counts each client of a trusted proxy separately', async () => {
    const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.1'];
    expect(
      await listStatuses({ TRUSTED_PROXIES: '127.0.0.1' }, addresses),
    ).toEqual([200, 200, 429]);
  });

  test('ignores X-Forwarded-For from any other peer', async () => {
    expect(await listStatuses({}, ['192.0.2.1', '192.0.2.2'])).toEqual([
      200, 429,
    ]);
  });

  test('lets 200 clocks behind one address sync in the same minute', async () => {
    const server = await startServer();
    const statuses = new Set();
    for (let index = 0; index < 200; index += 1) {
      statuses.add((await server.get('/mosques/riverside-masjid')).status);
    }
    expect([...statuses]).toEqual([200]);
  });

  test('exempts the health check', async () => {
    const server = await startServer({ RATE_LIMIT_PER_MINUTE: '1' });
    await server.get('/health');
    expect((await server.get('/health')).status).toBe(200);
  });
});

describe('the log', () => {
  test('has no line for a served or refused request', async () => {
    const server = await startServer({ RATE_LIMIT_PER_MINUTE: '3' });
    server.logLines.length = 0;
    const statuses = [];
    for (const path of [
      SEARCH_PATH,
      '/mosques?lat=52',
      '/mosques/unknown',
      '/unknown?q=nur',
      '/mosques/%E0',
      SEARCH_PATH,
    ]) {
      statuses.push((await server.get(path)).status);
    }
    expect(statuses).toEqual([200, 400, 404, 404, 400, 429]);
    expect(server.logLines).toEqual([]);
  });

  test('reports a failure without its address, query or coordinates', async () => {
    const server = await startServer({ TRUSTED_PROXIES: '127.0.0.1' });
    await server.get('/health');
    const error = Object.assign(
      new Error(`127.0.0.1 refused\n    at ${SEARCH_PATH}`),
      { code: '22P02', detail: SEARCH_PATH },
    );
    jest.spyOn(Client.prototype, 'query').mockRejectedValueOnce(error);

    await server.get(SEARCH_PATH, { 'X-Forwarded-For': '192.0.2.1' });

    expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
      req: { route: '/mosques' },
      err: { code: '22P02' },
    });
    expect(server.logLines.join('')).not.toMatch(
      /127\.0\.0\.1|192\.0\.2\.1|birmingham|52\.48|1\.89/,
    );
  });
});

test('a restored dump serves the same responses', async () => {
  const restoredDatabase = await createEmptyDatabase();
  cleanups.push(restoredDatabase.drop);
  const dump = execFileSync('pg_dump', ['--format=custom', testDatabase.url]);
  execFileSync(
    'pg_restore',
    ['--no-owner', '--exit-on-error', '--dbname', restoredDatabase.url],
    { input: dump },
  );

  const original = await startServer();
  const restored = await startServer({}, restoredDatabase.url);
  for (const path of [
    SEARCH_PATH,
    '/mosques?lat=0&lng=0',
    '/mosques/masjid-an-nur',
  ]) {
    const response = await restored.get(path);
    expect(response.status).toBe(200);
    expect(await response.json()).toEqual(
      await (await original.get(path)).json(),
    );
  }
});
