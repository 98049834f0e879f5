import { MINUTE_MS, SECOND_MS } from '../../../src/time/durations';
import {
  createDevice,
  flushPromises,
  MOSQUE,
  OTHER_MOSQUE,
  START,
  startSync,
} from './syncSupport';

async function linkMosque(sync, { id }) {
  sync.linkMosque((await sync.client.fetchDetails(id)).value);
  await flushPromises();
}

const getStoredText = ({ storage }) => JSON.stringify([...storage.items]);

test('linking uses the previewed details without another request', async () => {
  const { api, sync, advanceClock } = await startSync(
    createDevice({ isLinked: false }),
  );
  await linkMosque(sync, MOSQUE);
  await advanceClock(SECOND_MS);
  expect(sync.details.get()).toEqual(MOSQUE);
  expect(api.listRequests()).toHaveLength(1);
});

test('a linked mosque is there after an offline restart', async () => {
  const device = createDevice({ isLinked: false });
  const firstLaunch = await startSync(device);
  await linkMosque(firstLaunch.sync, MOSQUE);
  firstLaunch.core.stop();
  device.api.switches.offline = true;

  const { sync } = await startSync(device);
  expect(sync.details.get()).toEqual(MOSQUE);
  expect(sync.status.get().lastSyncedAt).toBe(START);
});

test('linking another mosque replaces the first', async () => {
  const { api, services, sync, advanceClock } = await startSync();
  await linkMosque(sync, OTHER_MOSQUE);
  api.fetch.mockClear();
  await advanceClock(15 * MINUTE_MS);
  expect(api.listRequests()).toMatchObject([
    { url: 'https://mosques.test/mosques/hilltop' },
  ]);
  expect(getStoredText(services)).not.toContain(MOSQUE.id);
});

test("the first mosque's late response does not replace the second", async () => {
  const { api, sync } = await startSync();
  const releaseResponse = api.delayNextResponse();
  const lateSync = sync.syncNow();
  await linkMosque(sync, OTHER_MOSQUE);
  releaseResponse();
  await lateSync;
  expect(sync.details.get()).toEqual(OTHER_MOSQUE);
});

describe.each([
  ['Unlink', ({ sync }) => sync.unlinkMosque()],
  ['Reset all data', ({ core }) => core.persistence.clearAll()],
])('%s', (_command, removeMosque) => {
  test('empties the stores and deletes the stored data', async () => {
    const app = await startSync();
    await removeMosque(app);
    expect(app.sync.details.get()).toBeNull();
    expect(app.sync.status.get()).toBeNull();
    expect(app.sync.iqamahEntries.get()).toEqual([]);
    expect(getStoredText(app.services)).not.toMatch(/mosque/i);
  });

  test('discards a response that arrives afterwards', async () => {
    const device = createDevice();
    const releaseResponse = device.api.delayNextResponse();
    const app = await startSync(device);
    await removeMosque(app);
    releaseResponse();
    await flushPromises();
    expect(app.sync.details.get()).toBeNull();
    expect(getStoredText(app.services)).not.toMatch(/mosque/i);
  });
});

test('the sync starts once a failed read of the link succeeds', async () => {
  const device = createDevice();
  device.services.storage.faults.failsReads = true;
  const { services, sync, advanceClock } = await startSync(device);
  services.storage.faults.failsReads = false;
  await advanceClock(MINUTE_MS);
  expect(sync.status.get().lastSyncedAt).toBe('2027-01-12T10:01:00.000Z');
});
