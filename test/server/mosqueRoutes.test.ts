import range from 'lodash-es/range';
import { Client } from 'pg';
import { MAX_CANDIDATE_COUNT } from '../../server/mosques/searchMosques';
import {
  deleteMosque,
  saveMosque,
  saveTimetable,
  toMosqueRow,
} from '../../server/mosques/writeMosque';
import { addDays } from '../../src/time/calendarDates';
import { createMosque, TIMES } from './support/fixtures';
import { createTestDatabase } from './support/testDatabase';
import { startTestServer } from './support/testServer';

const ID = 'harbour';
const PATH = `/mosques/${ID}`;
/** 2027-01-13 begins in Auckland. */
const LOCAL_MIDNIGHT = Date.parse('2027-01-12T11:00Z');

let testDatabase;
let database;
let server;
let now;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  database = testDatabase.database;
  server = await startTestServer(testDatabase.url, { getNow: () => now });
});
afterAll(async () => {
  await server?.close();
  await testDatabase?.drop();
});
beforeEach(async () => {
  now = LOCAL_MIDNIGHT - 1;
  await database.deleteFrom('mosques').execute();
  await saveMosque(database, createMosque(ID));
});
afterEach(() => jest.restoreAllMocks());

const saveDates = (dates, times = TIMES) =>
  saveTimetable(
    database,
    ID,
    dates.map(date => ({ date, times })),
  );
const getDetails = async () => (await server.get(PATH)).json();
const getEtag = async () => (await server.get(PATH)).headers.get('etag');
const sendRevalidation = etag => server.get(PATH, { 'If-None-Match': etag });

describe('iqamah days', () => {
  test('run from the local yesterday to a year ahead, in date order', async () => {
    await saveDates(['2028-01-15', '2028-01-14', '2027-01-12', '2027-01-11']);
    now = LOCAL_MIDNIGHT;
    expect((await getDetails()).iqamahDays).toEqual([
      { mosqueId: ID, date: '2027-01-12', times: TIMES },
      { mosqueId: ID, date: '2028-01-14', times: TIMES },
    ]);
  });

  test('are replaced only for the dates of an import', async () => {
    await saveDates(['2027-01-12', '2027-01-13']);
    await saveDates(['2027-01-13'], { ...TIMES, Fajr: '06:45' });
    const { iqamahDays } = await getDetails();
    expect(iqamahDays.map(day => day.times.Fajr)).toEqual(['07:00', '06:45']);
  });

  test('outlast an update of the mosque', async () => {
    await saveDates(['2027-01-12']);
    await saveMosque(database, createMosque(ID, { name: 'Renamed' }));
    expect((await getDetails()).iqamahDays).toHaveLength(1);
  });

  test('are saved all or not at all', async () => {
    const dates = range(1500).map(index => addDays('2027-01-12', index));
    await expect(saveDates([...dates, '2031-02-30'])).rejects.toThrow(
      'out of range',
    );
    expect((await getDetails()).iqamahDays).toEqual([]);
  });

  test('are deleted with the mosque', async () => {
    await saveDates(['2027-01-12']);
    await deleteMosque(database, ID);
    await saveMosque(database, createMosque(ID));
    expect((await getDetails()).iqamahDays).toEqual([]);
  });
});

describe('a revalidation', () => {
  test('costs one primary-key select', async () => {
    const etag = await getEtag();
    const query = jest.spyOn(Client.prototype, 'query');
    await sendRevalidation(etag);
    expect(query.mock.calls.map(([statement]) => statement)).toEqual([
      'select "revision", "timezone" from "mosques" where "id" = $1',
    ]);
  });

  test('gets a 304 across UTC midnight', async () => {
    now = Date.parse('2027-01-11T23:00Z');
    const etag = await getEtag();
    now = LOCAL_MIDNIGHT - 1;
    expect((await sendRevalidation(etag)).status).toBe(304);
  });

  test('gets the moved window at local midnight', async () => {
    await saveDates(['2027-01-11']);
    const etag = await getEtag();
    now = LOCAL_MIDNIGHT;
    expect((await (await sendRevalidation(etag)).json()).iqamahDays).toEqual(
      [],
    );
  });

  test('gets the new timetable after an import', async () => {
    const etag = await getEtag();
    await saveDates(['2027-01-12']);
    expect(
      (await (await sendRevalidation(etag)).json()).iqamahDays,
    ).toHaveLength(1);
  });

  test('gets the new content after an import', async () => {
    const etag = await getEtag();
    const liveStreamUrl = 'https://example.org/live';
    await saveMosque(database, createMosque(ID, { liveStreamUrl }));
    expect(await (await sendRevalidation(etag)).json()).toMatchObject({
      liveStreamUrl,
    });
  });

  test('gets a 404 after the mosque is removed', async () => {
    const etag = await getEtag();
    await deleteMosque(database, ID);
    expect((await sendRevalidation(etag)).status).toBe(404);
  });
});

test.each(['gzip', 'identity'])(
  'sends the details in the %s encoding',
  async encoding => {
    const response = await server.get(PATH, { 'Accept-Encoding': encoding });
    expect(response.headers.get('content-encoding') ?? 'identity').toBe(
      encoding,
    );
    expect(await response.json()).toEqual(createMosque(ID));
  },
);

describe('search', () => {
  const searchMosques = async query =>
    (await server.get(`/mosques?${query}`)).json();

  test('follows a renamed and moved mosque', async () => {
    await saveMosque(
      database,
      createMosque(ID, { name: 'Hillside Musalla', lat: 1, lng: 2 }),
    );
    expect(await searchMosques('q=harbour')).toEqual([]);
    expect(await searchMosques('q=hillside&lat=1&lng=2')).toMatchObject([
      { id: ID, distance: 0 },
    ]);
  });

  test('finds the nearest match of a query with more matches than are ranked', async () => {
    const distantRows = range(2 * MAX_CANDIDATE_COUNT).map(index =>
      toMosqueRow(createMosque(`distant-${index}`)),
    );
    await database.insertInto('mosques').values(distantRows).execute();
    await saveMosque(database, createMosque('nearby', { lat: 1, lng: 2 }));
    expect((await searchMosques('q=harbour&lat=1&lng=2'))[0].id).toBe('nearby');
  });
});
