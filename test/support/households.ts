import { DEFAULT_SETTINGS } from '../../src/settings/defaultSettings';
import { serializeRecord } from '../../src/storage/recordFormat';
import { SETTINGS_RECORD, SETUP_RECORD } from '../../src/storage/records';
import { createFakeServices } from '../fakes/fakeServices';

export const LONDON = {
  ...DEFAULT_SETTINGS,
  latitude: 51.5074,
  longitude: -0.1278,
  placeName: 'London',
  countryCode: 'GB',
  timezone: 'Europe/London',
  method: 'MWL',
};

export const MAKKAH = {
  ...DEFAULT_SETTINGS,
  latitude: 21.426666,
  longitude: 39.831666,
  placeName: 'Makkah',
  countryCode: 'SA',
  timezone: 'Asia/Riyadh',
  method: 'UMM_AL_QURA',
};

/** Puts a record in the fake storage, as an earlier launch would have. */
export function seedRecord(services, definition, fields) {
  services.storage.items.set(
    definition.key,
    serializeRecord({ ...definition.defaultValue, ...fields }),
  );
}

/** Fake services for a household that has finished onboarding. */
export function createHouseholdServices({ now, settings = LONDON, fetch }) {
  const services = createFakeServices(now, fetch);
  seedRecord(services, SETTINGS_RECORD, settings);
  seedRecord(services, SETUP_RECORD, { isOnboarded: true });
  return services;
}
