import { setImmediate as flushPromises } from 'node:timers/promises';
import { startMosqueSync } from '../../../src/mosque/mosqueSync';
import { startRuntimeCore } from '../../../src/runtime/runtimeCore';
import { createHouseholdServices } from '../../support/households';
import { seedLinkedMosque } from '../../support/linkedMosque';
import { createRecordedApi } from '../../support/mosqueApi';
import { createMosqueDetails } from '../../support/mosqueDetails';

export { flushPromises };

export const START = '2027-01-12T10:00:00.000Z';
export const LAST_SYNCED_AT = '2027-01-12T09:00:00.000Z';
export const MOSQUE = createMosqueDetails();
export const OTHER_MOSQUE = createMosqueDetails({
  id: 'hilltop',
  name: 'Hilltop Mosque',
  iqamahDays: [],
});

/** A device that last synced `MOSQUE` an hour before `START`, unless `isLinked` is false. */
export function createDevice({ isLinked = true } = {}) {
  const api = createRecordedApi(MOSQUE, OTHER_MOSQUE);
  const services = createHouseholdServices({ now: START, fetch: api.fetch });
  if (isLinked) {
    seedLinkedMosque(services, MOSQUE, LAST_SYNCED_AT);
  }
  return {
    api,
    services,
    async advanceClock(durationMs) {
      services.clock.stepBy(durationMs);
      await flushPromises();
    },
  };
}

export async function startSync(device = createDevice()) {
  const core = await startRuntimeCore(device.services);
  const sync = await startMosqueSync(core);
  await flushPromises();
  return { ...device, core, sync };
}
