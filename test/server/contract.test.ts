import range from 'lodash-es/range';
import { mosqueListSchema } from '../../contract/mosque';
import {
  errorResponseSchema,
  MAX_SEARCH_RESULT_COUNT,
} from '../../contract/mosqueRequests';
import { createFakeServer } from '../../dev/mosque/createFakeServer';
import { createFakeMosqueApi } from '../../dev/mosque/fakeMosqueApi';
import {
  createSampleMosques,
  SAMPLE_MOSQUE_IDS,
} from '../../dev/mosque/sampleMosques';
import { saveMosques } from '../../dev/mosque/saveMosques';
import { createMosque, NOW } from './support/fixtures';
import { createTestDatabase } from './support/testDatabase';
import { startTestServer } from './support/testServer';

const { main, arabic, live, london, otherTimezone } = SAMPLE_MOSQUE_IDS;

const MOSQUES = [
  ...createSampleMosques(NOW, 'https://audio.test'),
  createMosque('east-of-date-line', { lat: -16.8, lng: -179.9 }),
  createMosque('west-of-date-line', { lat: -16.8, lng: 179.3 }),
  createMosque('bilal', { name: 'Bilal Community Centre' }),
  createMosque('hilal', { name: 'Hilal Centre' }),
  createMosque('isik', { name: 'Işık Camii', city: 'Tromsø' }),
  ...range(MAX_SEARCH_RESULT_COUNT).map(index =>
    createMosque(`harbour-${index}`),
  ),
];

async function startFake() {
  const server = createFakeServer(
    createFakeMosqueApi({ getMosques: () => MOSQUES }),
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => server.close() };
}

async function startReal() {
  const testDatabase = await createTestDatabase();
  await saveMosques(testDatabase.database, MOSQUES);
  const server = await startTestServer(testDatabase.url, { getNow: () => NOW });
  return {
    url: server.url,
    close: () => server.close().finally(testDatabase.drop),
  };
}

describe.each([
  ['the fake', startFake],
  ['the server', startReal],
])('%s', (_name, startApi) => {
  let api;
  beforeAll(async () => {
    api = await startApi();
  });
  afterAll(() => api?.close());

  const sendRequest = (path, headers = {}) =>
    fetch(api.url + path, { headers });

  async function searchMosques(params) {
    const response = await sendRequest(
      `/mosques?${new URLSearchParams(params)}`,
    );
    return mosqueListSchema.parse(await response.json());
  }

  async function searchIds(params) {
    return (await searchMosques(params)).map(({ id }) => id);
  }

  describe('text search', () => {
    test.each([
      ['the name', 'Masjid an-Nur', main],
      ['the city', 'London', london],
      ['city and name together', 'birmingham nur', main],
      ['a partly typed word', 'Canals', live],
      ['another letter case', 'RIVERSIDE', london],
      ['no accents', 'cedres saint etienne', otherTimezone],
      ['letters that do not decompose', 'isik tromso', 'isik'],
      ['Arabic vowel marks', 'مَسْجِد الرَّحْمَة', arabic],
      ['Arabic without the article', 'رحمه', arabic],
      ['another transliteration', 'Al-Noor Mosque', main],
      ['a missing letter', 'Riversde', london],
      ['an extra letter', 'Riversiade', london],
      ['a wrong letter', 'Lindon', london],
      ['two swapped letters', 'nur Birmignham', main],
      ['a NUL byte', 'Riverside\0', london],
    ])('finds a mosque by a query with %s', async (_form, q, expectedId) => {
      expect(await searchIds({ q })).toEqual([expectedId]);
    });

    test.each([
      '%%',
      '__',
      '\\\\',
      '\0\0',
      '**',
      '"{,}"',
      "x' or '1'='1",
      'Timbuktu',
    ])('finds nothing for %j', async q => {
      expect(await searchIds({ q })).toEqual([]);
    });

    test('ranks an exact match above a typo', async () => {
      expect(await searchIds({ q: 'Bilal' })).toEqual(['bilal', 'hilal']);
    });

    test('gives no distance without coordinates', async () => {
      expect(await searchMosques({ q: 'London' })).toEqual([
        {
          id: london,
          name: 'Riverside Masjid',
          city: 'London',
          lat: 51.5033,
          lng: -0.1012,
          distance: null,
        },
      ]);
    });

    test('ranks by distance with coordinates', async () => {
      const [first] = await searchMosques({
        q: 'masjid',
        lat: 51.5,
        lng: -0.1,
      });
      expect(first).toMatchObject({ id: london, distance: 0.38 });
    });
  });

  describe('search by coordinates', () => {
    test('returns the nearest first', async () => {
      const mosques = await searchMosques({ lat: 52.48, lng: -1.9 });
      const distances = mosques.map(({ distance }) => distance);
      expect(mosques[0].id).toBe(main);
      expect(distances).toEqual([...distances].sort((a, b) => a - b));
    });

    test('measures across the date line', async () => {
      const mosques = await searchMosques({ lat: -16.8, lng: 179.9 });
      // A degree of longitude at this latitude is 106.45 km.
      expect(mosques.slice(0, 2)).toMatchObject([
        { id: 'east-of-date-line', distance: 21.29 },
        { id: 'west-of-date-line', distance: 63.87 },
      ]);
    });
  });

  test.each([{ q: 'Harbour' }, { lat: 0, lng: 0 }])(
    'limits the results for %j',
    async params => {
      expect(await searchIds(params)).toHaveLength(MAX_SEARCH_RESULT_COUNT);
    },
  );

  test.each([
    ['', 'q'],
    ['q=a', 'q'],
    [`q=${'a'.repeat(101)}`, 'q'],
    ['lat=52', 'lng'],
    ['q=nur&lng=0', 'lat'],
    ['lat=91&lng=0', 'lat'],
    ['lat=0&lng=181', 'lng'],
    ['lat=&lng=0', 'lat'],
    ['lat=0&lng=NaN', 'lng'],
  ])('answers "?%s" with a 400 that names %s', async (query, parameter) => {
    const response = await sendRequest(`/mosques?${query}`);
    expect(response.status).toBe(400);
    expect((await response.json()).message).toMatch(
      new RegExp(`^${parameter}: `),
    );
  });

  test.each(Object.values(SAMPLE_MOSQUE_IDS))(
    'returns the details of %s',
    async id => {
      const response = await sendRequest(`/mosques/${id}`);
      expect(await response.json()).toEqual(
        MOSQUES.find(mosque => mosque.id === id),
      );
    },
  );

  test('answers a current ETag with an empty 304', async () => {
    const etag = (await sendRequest(`/mosques/${live}`)).headers.get('etag');
    const response = await sendRequest(`/mosques/${live}`, {
      'If-None-Match': etag,
    });
    expect([
      response.status,
      response.headers.get('etag'),
      await response.text(),
    ]).toEqual([304, etag, '']);
  });

  test('answers the ETag of another mosque with the details', async () => {
    const etag = (await sendRequest(`/mosques/${london}`)).headers.get('etag');
    expect(
      (await sendRequest(`/mosques/${live}`, { 'If-None-Match': etag })).status,
    ).toBe(200);
  });

  test.each(['/mosques/unknown', '/mosques/a%00b', '/mosques/', '/unknown'])(
    'answers %s with a 404',
    async path => {
      const response = await sendRequest(path);
      expect(response.status).toBe(404);
      expect(errorResponseSchema.parse(await response.json()).statusCode).toBe(
        404,
      );
    },
  );

  test.each(['/mosques?q=nur', `/mosques/${live}`, '/mosques/unknown'])(
    'forbids caching %s',
    async path => {
      expect((await sendRequest(path)).headers.get('cache-control')).toBe(
        'no-store',
      );
    },
  );

  test('is read-only', async () => {
    expect(
      (await fetch(`${api.url}/mosques/${main}`, { method: 'DELETE' })).status,
    ).toBe(404);
  });
});
