import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SAMPLE_MOSQUE_IDS } from '../../dev/mosque/sampleMosques';
import { findMosqueDetails } from '../../server/mosques/readMosque';
import { saveMosque } from '../../server/mosques/writeMosque';
import { EXAMPLES_DIRECTORY, runNpmScript } from './support/commands';
import { createMosque } from './support/fixtures';
import {
  createEmptyDatabase,
  createTestDatabase,
} from './support/testDatabase';

const ID = 'example-masjid';
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'manazil-'));

let testDatabase;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});
afterAll(async () => {
  rmSync(temporaryDirectory, { recursive: true });
  await testDatabase?.drop();
});
beforeEach(async () => {
  await testDatabase.database.deleteFrom('mosques').execute();
  await saveMosque(testDatabase.database, createMosque(ID));
});

const runScript = (...commandLine) =>
  runNpmScript(commandLine, testDatabase.url);
const findDetails = (id = ID) =>
  findMosqueDetails(testDatabase.database, id, '2027-01-01');

function writeTemporaryFile(content) {
  const filePath = path.join(temporaryDirectory, 'input.csv');
  writeFileSync(filePath, content);
  return filePath;
}

function expectFailure(result, message) {
  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(message),
  });
  expect(result.stderr).not.toContain('    at ');
}

test('server names a missing DATABASE_URL', async () => {
  expectFailure(await runNpmScript(['server'], ''), 'DATABASE_URL: Required');
});

test('server:migrate applies each migration once', async () => {
  const { url, drop } = await createEmptyDatabase();
  try {
    expect((await runNpmScript(['server:migrate'], url)).stdout).toContain(
      'Applied 001',
    );
    expect((await runNpmScript(['server:migrate'], url)).stdout).toContain(
      'up to date',
    );
  } finally {
    await drop();
  }
});

test('mosque:import reads a path relative to the directory of the caller', async () => {
  await runScript('mosque:import', '--', 'mosque.json');
  expect(await findDetails()).toMatchObject({
    name: 'Example Masjid',
    timezone: 'Europe/London',
  });
});

test('mosque:import --dry-run prints the mosque and saves nothing', async () => {
  const { stdout } = await runScript(
    'mosque:import',
    '--',
    'mosque.json',
    '--dry-run',
  );
  expect(JSON.parse(stdout).name).toBe('Example Masjid');
  expect(await findDetails()).toEqual(createMosque(ID));
});

test('mosque:remove deletes the mosque', async () => {
  await runScript('mosque:remove', '--', ID);
  expect(await findDetails()).toBeUndefined();
});

test('timetable:import saves the days', async () => {
  const { stdout } = await runScript(
    'timetable:import',
    '--',
    ID,
    'printed-timetable.csv',
  );
  expect(stdout).toBe(
    `Saved 31 days from 2027-01-01 to 2027-01-31 for ${ID}.\n`,
  );
  expect((await findDetails()).iqamahDays).toHaveLength(31);
});

test.each([
  ['after "--"', ['--', ID, 'timetable.csv', '--dry-run']],
  ['without "--"', [ID, 'timetable.csv', '--dry-run']],
])(
  'timetable:import with --dry-run %s prints the rows and saves nothing',
  async (_form, scriptArguments) => {
    const { stdout } = await runScript('timetable:import', ...scriptArguments);
    expect(stdout).toMatch(/2027-01-12 +07:00 +13:00 +14:45 +16:24 +19:30/);
    expect((await findDetails()).iqamahDays).toEqual([]);
  },
);

test('timetable:import saves nothing when one row is faulty', async () => {
  const timetable = readFileSync(
    path.join(EXAMPLES_DIRECTORY, 'timetable.csv'),
    'utf8',
  );
  const filePath = writeTemporaryFile(
    timetable.replace('2027-01-31', '2027-01-32'),
  );
  expectFailure(
    await runScript('timetable:import', '--', ID, filePath),
    'row 32, column A (Date): "2027-01-32"',
  );
  expect((await findDetails()).iqamahDays).toEqual([]);
});

test('timetable:import names an unknown mosque', async () => {
  expectFailure(
    await runScript('timetable:import', '--', 'unknown', 'timetable.csv'),
    'No mosque has the id "unknown"',
  );
});

test('timetable:import refuses a file past the size limit', async () => {
  const filePath = writeTemporaryFile(Buffer.alloc(2 * 1024 * 1024 + 1));
  expectFailure(
    await runScript('timetable:import', '--', ID, filePath),
    'exceeds the limit of 2 MB',
  );
});

test('dev:seed loads the sample mosques', async () => {
  await runScript('dev:seed');
  expect((await findDetails(SAMPLE_MOSQUE_IDS.main)).recordings).toHaveLength(
    24,
  );
});
