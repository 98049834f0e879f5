import { act, screen } from '@testing-library/react-native';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getLocalDate } from '../../../src/time/zones';
import {
  runNpmScript,
  startServerProcess,
} from '../../server/support/commands';
import { createTestDatabase } from '../../server/support/testDatabase';
import { createHouseholdServices } from '../../support/households';
import {
  advanceTimers,
  pressTestIds,
  renderApp,
} from '../../support/renderApp';
import { typeQuery } from './mosqueApp';

const SETUP_TIMEOUT_MS = 180_000;

// The server's process reads the real clock, so the timetable is for the real date.
const TODAY = getLocalDate(Date.now(), 'Europe/London');
const TIMETABLE = `Date,Fajr,Dhuhr,Asr,Maghrib,Isha\n${TODAY},06:10,13:20,16:05,18:40,20:25\n`;
const MOSQUE_FILE = JSON.stringify({
  id: 'wharf-road',
  name: 'Wharf Road Masjid',
  city: 'London',
  lat: 51.53,
  lng: -0.09,
  timezone: 'Europe/London',
  announcements: [{ text: 'Open day on Sunday', startsAt: TODAY }],
});

let inputDirectory;
let testDatabase;
let server;

async function importFile(commandLine, fileName, content) {
  const filePath = path.join(inputDirectory, fileName);
  await writeFile(filePath, content);
  expect(
    await runNpmScript([...commandLine, filePath], testDatabase.url),
  ).toMatchObject({ exitCode: 0, stderr: '' });
}

beforeAll(async () => {
  inputDirectory = await mkdtemp(path.join(tmpdir(), 'manazil-import-'));
  testDatabase = await createTestDatabase();
  await importFile(['mosque:import'], 'mosque.json', MOSQUE_FILE);
  await importFile(['timetable:import', 'wharf-road'], 'times.csv', TIMETABLE);
  server = await startServerProcess('server/commands/serve.ts', {
    DATABASE_URL: testDatabase.url,
  });
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
  jest.useRealTimers();
  await server?.stop();
  await testDatabase?.drop();
  await rm(inputDirectory, { recursive: true });
});

/** Reads the body before it resolves, so that one promise covers the whole request. */
const fetchFromServer = jest.fn(async (url, options) => {
  const response = await fetch(url, options);
  const body = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    text: async () => body,
  };
});

async function waitForResponse() {
  const response = await act(() => fetchFromServer.mock.results.at(-1).value);
  await advanceTimers();
  return response;
}

async function linkImportedMosque() {
  const services = createHouseholdServices({
    now: `${TODAY}T10:00:00Z`,
    fetch: fetchFromServer,
  });
  services.build.mosqueApiUrl = server.url;
  await renderApp(services, [{ name: 'MosqueSearch' }]);
  await typeQuery('wharf');
  await waitForResponse();
  await pressTestIds('mosque-result-wharf-road');
  await waitForResponse();
  await pressTestIds('mosque-link');
}

test('acceptance check 5: a mosque imported into the real server appears on the Clock', async () => {
  await linkImportedMosque();
  expect(screen.getByTestId('iqamah-time-Fajr')).toHaveTextContent('06:10');
  expect(screen.getByTestId('iqamah-time-Isha')).toHaveTextContent('20:25');
  expect(screen.getByTestId('announcement-ticker')).toHaveTextContent(
    /Open day on Sunday/,
  );
});

test('the real server answers an unchanged sync with 304', async () => {
  await linkImportedMosque();
  await pressTestIds('settings-button', 'settings-page-mosque', 'sync-now');
  expect((await waitForResponse()).status).toBe(304);
  expect(screen.getByTestId('sync-status')).toHaveTextContent(/Up to date/);
});
