import {
  MOSQUE_CACHE_RECORD,
  MOSQUE_LINK_RECORD,
} from '../../src/mosque/mosqueRecords';
import type { AppServices } from '../../src/services/appServices';
import type { Settings } from '../../src/settings/settings';
import { serializeRecord } from '../../src/storage/recordFormat';
import { SETTINGS_RECORD, SETUP_RECORD } from '../../src/storage/records';
import {
  createFakeConnectivity,
  createFakeLocation,
  createFakePreferences,
} from '../../test/fakes/fakeDevice';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { createFakeMosqueApi } from '../mosque/fakeMosqueApi';
import { createSampleMosques } from '../mosque/sampleMosques';
import type { Scenario } from './scenario';

export const DEFAULT_SCENARIO_TIME = '2027-01-12T12:42:18Z';

export const BIRMINGHAM: Partial<Settings> = {
  latitude: 52.4814,
  longitude: -1.8998,
  placeName: 'Birmingham',
  placeNameArabic: 'برمنغهام',
  countryCode: 'GB',
  timezone: 'Europe/London',
};

/** Puts the scenario in an in-memory device and mosque API, so that the first launch's data is untouched. */
export function prepareScenario(
  scenario: Scenario,
  browserServices: AppServices,
) {
  const { clock, build } = browserServices;
  const { mosque, isFirstLaunch } = scenario;
  const getMosques = () =>
    createSampleMosques(clock.getNow(), `${build.mosqueApiUrl}/dev/audio`).map(
      details =>
        details.id === mosque?.id ? { ...details, ...mosque.changes } : details,
    );
  const api = createFakeMosqueApi({ getMosques });
  Object.assign(api.switches, scenario.api);
  const connectivity = createFakeConnectivity();
  connectivity.setConnected(!api.switches.offline);

  const storage = createFakeStorage();
  const storeRecord = (key: string, fields: object) =>
    storage.items.set(key, serializeRecord(fields));
  storeRecord(SETTINGS_RECORD.key, {
    ...(!isFirstLaunch && BIRMINGHAM),
    ...scenario.settings,
  });
  storeRecord(SETUP_RECORD.key, { isOnboarded: !isFirstLaunch });
  if (mosque) {
    const details = getMosques().find(({ id }) => id === mosque.id);
    const lastSyncedAt = new Date(
      clock.getNow() - (mosque.syncAgeMs ?? 0),
    ).toISOString();
    storeRecord(MOSQUE_CACHE_RECORD.key, { entry: { details, etag: null } });
    storeRecord(MOSQUE_LINK_RECORD.key, { mosqueId: mosque.id, lastSyncedAt });
  }
  Object.entries(scenario.records ?? {}).forEach(([key, fields]) =>
    storeRecord(key, fields),
  );

  const services: AppServices = {
    ...browserServices,
    storage,
    connectivity,
    location: createFakeLocation(),
    preferences: createFakePreferences(clock),
    fetch: api.fetch,
  };
  return {
    services: { ...services, ...scenario.overrideServices?.(services) },
    apiSwitches: api.switches,
  };
}
