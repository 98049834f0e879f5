import { uniq } from 'lodash-es';
import { MOSQUE_CACHE_RECORD } from '../../../src/mosque/mosqueRecords';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/time/durations';
import { seedLinkedMosque } from '../../support/linkedMosque';
import { createDevice, LAST_SYNCED_AT, MOSQUE, startSync } from './syncSupport';

const respondWith =
  (body, status = 200) =>
  async () => ({ status, headers: new Headers(), text: async () => body });

function createOfflineDevice() {
  const device = createDevice();
  device.api.switches.offline = true;
  return device;
}

test('a changed response replaces the details', async () => {
  const { api, sync } = await startSync();
  api.mosques[0] = { ...MOSQUE, name: 'Riverside Islamic Centre' };
  await sync.syncNow();
  expect(sync.details.get().name).toBe('Riverside Islamic Centre');
});

test('a 304 refreshes lastSyncedAt', async () => {
  const { api, sync, advanceClock } = await startSync();
  await advanceClock(15 * MINUTE_MS);
  expect(await api.fetch.mock.results[1].value).toMatchObject({ status: 304 });
  expect(sync.status.get().lastSyncedAt).toBe('2027-01-12T10:15:00.000Z');
});

test('a 304 does not rewrite the cached details', async () => {
  const { services, advanceClock } = await startSync();
  const setItem = jest.spyOn(services.storage, 'setItem');
  await advanceClock(15 * MINUTE_MS);
  expect(setItem.mock.calls.map(([key]) => key)).toEqual([
    'mosqueLink',
    'mosqueLink.backup',
  ]);
});

test('an equal 200 keeps the identity of the details and the iqamah entries', async () => {
  const { api, sync } = await startSync();
  const details = sync.details.get();
  const entries = sync.iqamahEntries.get();
  api.fetch.mockImplementationOnce(respondWith(JSON.stringify(MOSQUE)));
  await sync.syncNow();
  expect(sync.details.get()).toBe(details);
  expect(sync.iqamahEntries.get()).toBe(entries);
});

test.each([
  [
    'a network error',
    'FRESH',
    () => Promise.reject(new TypeError('Network request failed')),
  ],
  [
    "a captive portal's page",
    'FRESH',
    respondWith('<html>Sign in to Wi-Fi</html>'),
  ],
  [
    'a truncated body',
    'FRESH',
    respondWith(JSON.stringify(MOSQUE).slice(0, 500)),
  ],
  ['an empty body', 'FRESH', respondWith('', 204)],
  ['JSON of another shape', 'FRESH', respondWith('{"ok":true}')],
  [
    "another mosque's details",
    'FRESH',
    respondWith(JSON.stringify({ ...MOSQUE, id: 'other' })),
  ],
  [
    'an unknown zone',
    'FRESH',
    respondWith(JSON.stringify({ ...MOSQUE, timezone: 'Europe/Atlantis' })),
  ],
  ['a 404', 'ERROR', respondWith('', 404)],
  ['a 503', 'ERROR', respondWith('', 503)],
])(
  '%s keeps the cache and its age, as %s',
  async (_failure, syncState, fetch) => {
    const device = createDevice();
    device.api.fetch.mockImplementation(fetch);
    const { sync } = await startSync(device);
    expect(sync.details.get()).toEqual(MOSQUE);
    expect(sync.status.get()).toEqual({
      lastSyncedAt: LAST_SYNCED_AT,
      syncState,
    });
  },
);

test('a success clears ERROR', async () => {
  const { api, sync } = await startSync();
  api.fetch.mockImplementationOnce(respondWith('', 503));
  expect(await sync.syncNow()).toBe('REFUSED');
  await sync.syncNow();
  expect(sync.status.get().syncState).toBe('FRESH');
});

test('the data turns STALE once it is older than 6 hours', async () => {
  const { sync, advanceClock } = await startSync(createOfflineDevice());
  await advanceClock(5 * HOUR_MS);
  expect(sync.status.get().syncState).toBe('FRESH');
  await advanceClock(MINUTE_MS);
  expect(sync.status.get().syncState).toBe('STALE');
});

test('the data turns STALE when the clock is set back a day while offline', async () => {
  const { sync, advanceClock } = await startSync(createOfflineDevice());
  await advanceClock(-DAY_MS);
  expect(sync.status.get().syncState).toBe('STALE');
});

test('the iqamah entries move on at midnight without a sync', async () => {
  const { sync, advanceClock } = await startSync(createOfflineDevice());
  await advanceClock(14 * HOUR_MS);
  expect(uniq(sync.iqamahEntries.get().map(entry => entry.date))).toEqual([
    '2027-01-12',
    '2027-01-13',
    '2027-01-14',
  ]);
});

test('a corrupt cache is refilled, and the mosque stays linked', async () => {
  const device = createDevice();
  device.services.storage.items.set(
    MOSQUE_CACHE_RECORD.key,
    '{"version":1,"da',
  );
  const { sync } = await startSync(device);
  expect(sync.details.get()).toEqual(MOSQUE);
});

test('a cached zone that the bundled rules lack gives no iqamah times', async () => {
  const device = createOfflineDevice();
  seedLinkedMosque(device.services, { ...MOSQUE, timezone: 'Europe/Atlantis' });
  const { sync } = await startSync(device);
  expect(sync.iqamahEntries.get()).toEqual([]);
});

test('a sync applies while storage is full', async () => {
  const { api, services, sync } = await startSync();
  services.storage.faults.failsWrites = true;
  api.mosques[0] = { ...MOSQUE, city: 'Poplar' };
  await sync.syncNow();
  expect(sync.details.get().city).toBe('Poplar');
});
