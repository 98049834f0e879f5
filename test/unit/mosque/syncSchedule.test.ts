import { range } from 'lodash-es';
import { DAY_MS, MINUTE_MS } from '../../../src/time/durations';
import { createDevice, flushPromises, START, startSync } from './syncSupport';

/** Advances minute by minute, and returns the minutes at which a request was sent. */
async function listRequestMinutes({ api, advanceClock }, minuteCount) {
  const requestMinutes = [];
  for (const minute of range(1, minuteCount + 1)) {
    api.fetch.mockClear();
    await advanceClock(MINUTE_MS);
    requestMinutes.push(...api.listRequests().map(() => minute));
  }
  return requestMinutes;
}

test('syncs at start', async () => {
  const { sync } = await startSync();
  expect(sync.status.get()).toEqual({
    lastSyncedAt: START,
    syncState: 'FRESH',
  });
});

test('syncs every 15 minutes', async () => {
  expect(await listRequestMinutes(await startSync(), 60)).toEqual([
    15, 30, 45, 60,
  ]);
});

test('sends nothing without a linked mosque', async () => {
  const { api, services, sync, advanceClock } = await startSync(
    createDevice({ isLinked: false }),
  );
  services.connectivity.setConnected(false);
  services.connectivity.setConnected(true);
  await sync.syncNow();
  await advanceClock(DAY_MS);
  expect(api.listRequests()).toEqual([]);
});

test.each(['offline', 'refusing'])(
  'backs off from 15 to 60 minutes while the server is %s',
  async switchName => {
    const device = createDevice();
    device.api.switches[switchName] = true;
    expect(await listRequestMinutes(await startSync(device), 230)).toEqual([
      15, 45, 105, 165, 225,
    ]);
  },
);

test('returns to 15 minutes after a success', async () => {
  const device = await startSync();
  device.api.switches.offline = true;
  await listRequestMinutes(device, 60);
  device.api.switches.offline = false;
  expect(await listRequestMinutes(device, 90)).toEqual([60, 75, 90]);
});

test('syncs when connectivity returns', async () => {
  const { services, sync, advanceClock } = await startSync();
  services.connectivity.setConnected(false);
  await advanceClock(MINUTE_MS);
  services.connectivity.setConnected(true);
  await flushPromises();
  expect(sync.status.get().lastSyncedAt).toBe('2027-01-12T10:01:00.000Z');
});

test('a reconnection does not wait for a request that began offline', async () => {
  const device = createDevice();
  device.services.connectivity.setConnected(false);
  device.api.delayNextResponse();
  const { services, sync } = await startSync(device);
  services.connectivity.setConnected(true);
  await flushPromises();
  expect(sync.status.get().lastSyncedAt).toBe(START);
});

test('a repeated report of a connection sends nothing', async () => {
  const { api, services } = await startSync();
  services.connectivity.setConnected(true);
  expect(api.listRequests()).toHaveLength(1);
});

test.each([
  ['back', -365 * DAY_MS],
  ['forward', 365 * DAY_MS],
])(
  'keeps its interval after the clock is set %s a year',
  async (_direction, jumpMs) => {
    const device = await startSync();
    await device.advanceClock(jumpMs);
    expect(device.api.listRequests()).toHaveLength(2);
    expect(await listRequestMinutes(device, 30)).toEqual([15, 30]);
  },
);

test('syncNow joins the sync in progress', async () => {
  const { api, sync } = await startSync();
  api.fetch.mockClear();
  await Promise.all([sync.syncNow(), sync.syncNow()]);
  expect(api.listRequests()).toHaveLength(1);
});

test('stopping the runtime ends the connectivity subscription', async () => {
  const { core, services } = await startSync();
  core.stop();
  expect(services.connectivity.getListenerCount()).toBe(0);
});
