import { createMosqueClient } from '../../../src/mosque/mosqueClient';
import { HOUR_MS, SECOND_MS } from '../../../src/time/durations';
import { createFakeServices } from '../../fakes/fakeServices';
import { createRecordedApi } from '../../support/mosqueApi';
import { createMosqueDetails } from '../../support/mosqueDetails';

const MOSQUE = createMosqueDetails();

function createClient(mosque = MOSQUE) {
  const api = createRecordedApi(mosque);
  const services = createFakeServices('2027-01-12T10:00:00Z', api.fetch);
  return { api, clock: services.clock, client: createMosqueClient(services) };
}

const createResponse = text => ({ status: 200, headers: new Headers(), text });

/** Never resolves, and rejects on abort as `fetch` does. */
const waitForAbort = signal =>
  new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );

test('a text search sends only the encoded query', async () => {
  const { api, client } = createClient();
  await client.searchByText('a&lat=1 #é');
  expect(api.listRequests()).toEqual([
    {
      url: 'https://mosques.test/mosques?q=a%26lat%3D1%20%23%C3%A9',
      headers: {},
    },
  ]);
});

test('a text search drops half of an emoji that the length limit cut', async () => {
  const { client } = createClient();
  expect(await client.searchByText('river\uD83D')).toMatchObject({
    value: [{ id: MOSQUE.id }],
  });
});

test('a nearby search rounds the coordinates to two decimals', async () => {
  const { api, client } = createClient();
  await client.searchNearby(51.5074, -0.1278);
  expect(api.listRequests()).toEqual([
    { url: 'https://mosques.test/mosques?lat=51.51&lng=-0.13', headers: {} },
  ]);
});

test.each([
  ['the headers', (_url, { signal }) => waitForAbort(signal)],
  [
    'the body',
    async (_url, { signal }) => createResponse(() => waitForAbort(signal)),
  ],
])('a request that waits for %s times out after 10 s', async (_part, fetch) => {
  const { api, clock, client } = createClient();
  api.fetch.mockImplementationOnce(fetch);
  const result = client.fetchDetails(MOSQUE.id);
  const [, { signal }] = api.fetch.mock.lastCall;
  await Promise.resolve();

  clock.stepBy(9 * SECOND_MS);
  expect(signal.aborted).toBe(false);
  clock.stepBy(SECOND_MS);
  expect(await result).toEqual({ status: 'UNREACHABLE' });
});

test('setting the clock back does not extend the timeout', async () => {
  const { api, clock, client } = createClient();
  api.fetch.mockImplementationOnce((_url, { signal }) => waitForAbort(signal));
  const result = client.fetchDetails(MOSQUE.id);
  clock.stepBy(-HOUR_MS);
  expect(await result).toEqual({ status: 'UNREACHABLE' });
});

test('a finished request leaves no clock listener', async () => {
  const { clock, client } = createClient();
  await client.fetchDetails(MOSQUE.id);
  expect(clock.getListenerCount()).toBe(0);
});

test('an unknown mosque id is a refusal', async () => {
  const { client } = createClient();
  expect(await client.fetchDetails('closed')).toEqual({ status: 'REFUSED' });
});

test('a zone that the bundled rules lack is reported as such', async () => {
  const { client } = createClient({ ...MOSQUE, timezone: 'Europe/Atlantis' });
  expect(await client.fetchDetails(MOSQUE.id)).toEqual({
    status: 'UNKNOWN_TIMEZONE',
  });
});
