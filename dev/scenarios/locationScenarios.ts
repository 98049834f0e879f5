import type { LocationResult } from '../../src/services/appServices';
import type { Settings } from '../../src/settings/settings';
import type { Scenario, Scenarios } from './scenario';
import { pressTestIds, scrollToTestId, typeText } from './userActions';

const FIRST_LAUNCH: Scenario = { isFirstLaunch: true };
const LOCATION_PAGE: Scenario = {
  routes: [{ name: 'Settings', params: { page: 'location' } }],
};
const TIMETABLE: Scenario = { routes: [{ name: 'Timetable' }] };
const MIDSUMMER = '2027-06-15T11:20:00Z';
const OUTSIDE_HIJRI_TABLE = '1970-01-01T12:00:00Z';

const TROMSO: Partial<Settings> = {
  latitude: 69.6489,
  longitude: 18.9551,
  placeName: 'Tromsø',
  placeNameArabic: null,
  countryCode: 'NO',
  timezone: 'Europe/Oslo',
};

/** Without a `result`, the request stays pending. */
function createDeviceScenario(result?: LocationResult): Scenario {
  return {
    ...FIRST_LAUNCH,
    overrideServices: () => ({
      location: {
        requestPosition: () =>
          new Promise(resolve => result && resolve(result)),
      },
    }),
    runSteps: () => pressTestIds('use-device-location'),
  };
}

function createCoordinateScenario(
  latitude: string,
  longitude: string,
): Scenario {
  return {
    ...FIRST_LAUNCH,
    async runSteps() {
      await pressTestIds('place-mode-coordinates');
      await typeText('latitude-field', latitude);
      await typeText('longitude-field', longitude);
    },
  };
}

async function chooseCity(query: string, ...nextTestIds: string[]) {
  await typeText('city-search', query);
  await pressTestIds('city-result-0', ...nextTestIds);
}

export const LOCATION_SCENARIOS: Scenarios = {
  onboarding: { ...FIRST_LAUNCH, runSteps: () => chooseCity('birm') },
  'onboarding-start': FIRST_LAUNCH,
  'onboarding-language': {
    ...FIRST_LAUNCH,
    runSteps: () => pressTestIds('onboarding-language'),
  },
  'onboarding-no-city': {
    ...FIRST_LAUNCH,
    runSteps: () => typeText('city-search', 'Brimingam'),
  },
  'onboarding-locating': createDeviceScenario(),
  'onboarding-located': createDeviceScenario({
    status: 'FOUND',
    latitude: 52.46,
    longitude: -1.88,
  }),
  'onboarding-denied': createDeviceScenario({ status: 'DENIED' }),
  'onboarding-blocked': createDeviceScenario({ status: 'BLOCKED' }),
  'onboarding-unavailable': createDeviceScenario({ status: 'UNAVAILABLE' }),
  'onboarding-timed-out': createDeviceScenario({ status: 'TIMED_OUT' }),
  'onboarding-coordinates': createCoordinateScenario('40.766', '73.947'),
  'onboarding-coordinates-invalid': createCoordinateScenario('52.4.8', '-190'),
  'onboarding-method': {
    ...FIRST_LAUNCH,
    runSteps: () => chooseCity('birm', 'place-submit'),
  },
  'onboarding-method-chime': {
    ...FIRST_LAUNCH,
    runSteps: () => chooseCity('tehran', 'place-submit'),
  },
  'onboarding-method-estimated': {
    ...FIRST_LAUNCH,
    now: MIDSUMMER,
    runSteps: () => chooseCity('tromso', 'place-submit'),
  },
  'onboarding-method-wrong-date': {
    ...FIRST_LAUNCH,
    now: OUTSIDE_HIJRI_TABLE,
    runSteps: () => chooseCity('birm', 'place-submit'),
  },
  'onboarding-mosque': {
    ...FIRST_LAUNCH,
    runSteps: () => chooseCity('birm', 'place-submit', 'method-submit'),
  },

  'location-page': LOCATION_PAGE,
  'location-unset': {
    ...LOCATION_PAGE,
    settings: {
      latitude: null,
      longitude: null,
      placeName: '',
      placeNameArabic: null,
      countryCode: null,
    },
  },
  'location-adjustments': {
    ...LOCATION_PAGE,
    settings: {
      adjustments: {
        Fajr: -12,
        Sunrise: 0,
        Dhuhr: 4,
        Asr: 0,
        Maghrib: 3,
        Isha: 30,
      },
    },
    runSteps: () => scrollToTestId('reset-adjustments'),
  },
  'location-place': { ...LOCATION_PAGE, runSteps: () => pressTestIds('place') },
  'location-new-country': {
    ...LOCATION_PAGE,
    async runSteps() {
      await pressTestIds('place');
      await chooseCity('makkah', 'place-submit');
      await scrollToTestId('accept-suggested-method');
    },
  },
  'location-timezone': {
    ...LOCATION_PAGE,
    runSteps: () => pressTestIds('timezone'),
  },
  'location-no-timezone': {
    ...LOCATION_PAGE,
    async runSteps() {
      await pressTestIds('timezone');
      await typeText('timezone-search', 'Brimingam');
    },
  },
  'location-fixed-offset': {
    ...LOCATION_PAGE,
    runSteps: () => pressTestIds('timezone', 'timezone-mode-OFFSET'),
  },
  'location-method': {
    ...LOCATION_PAGE,
    runSteps: () => pressTestIds('method'),
  },
  'location-asr': {
    ...LOCATION_PAGE,
    runSteps: () => pressTestIds('asr-school'),
  },
  'location-high-latitude': {
    ...LOCATION_PAGE,
    runSteps: () => pressTestIds('high-latitude-rule'),
  },

  timetable: TIMETABLE,
  'timetable-estimated': {
    ...TIMETABLE,
    now: '2026-11-22T10:30:00Z',
    settings: TROMSO,
  },
  'timetable-wrong-date': { ...TIMETABLE, now: OUTSIDE_HIJRI_TABLE },
};
