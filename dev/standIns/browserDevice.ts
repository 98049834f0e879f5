import type {
  Connectivity,
  DeviceLocation,
  DevicePreferences,
  Display,
  KeyValueStorage,
  Lifecycle,
  LocationFailure,
} from '../../src/services/appServices';
import type { Unsubscribe } from '../../src/services/emitter';

function subscribeToEvents(
  eventNames: string[],
  listener: () => void,
): Unsubscribe {
  eventNames.forEach(name => window.addEventListener(name, listener));
  return () =>
    eventNames.forEach(name => window.removeEventListener(name, listener));
}

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const browserConnectivity: Connectivity = {
  isConnected: () => navigator.onLine,
  subscribe: listener =>
    subscribeToEvents(['online', 'offline'], () => listener(navigator.onLine)),
};

export const browserLifecycle: Lifecycle = {
  isForeground: () => !document.hidden,
  subscribe: listener =>
    subscribeToEvents(['visibilitychange'], () => listener(!document.hidden)),
};

const FAILURES_BY_ERROR_CODE: Record<number, LocationFailure> = {
  [GeolocationPositionError.PERMISSION_DENIED]: 'DENIED',
  [GeolocationPositionError.TIMEOUT]: 'TIMED_OUT',
};

export const browserLocation: DeviceLocation = {
  requestPosition: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude } }) =>
          resolve({ status: 'FOUND', latitude, longitude }),
        ({ code }) =>
          resolve({ status: FAILURES_BY_ERROR_CODE[code] ?? 'UNAVAILABLE' }),
        { timeout: 15_000 },
      ),
    ),
};

const DISPLAY_GAMMA = 2.2;

async function setPageBrightness(level: number) {
  document.body.dataset.brightness = String(level);
  // A backlight scales light linearly, whereas the filter scales gamma-encoded values.
  document.body.style.filter =
    level < 1 ? `brightness(${level ** (1 / DISPLAY_GAMMA)})` : '';
}

export const browserDisplay: Display = {
  setKeepAwake(isEnabled) {
    document.body.dataset.keepAwake = String(isEnabled);
  },
  dimBrightness: setPageBrightness,
  maximizeBrightness: () => setPageBrightness(1),
  restoreBrightness: () => setPageBrightness(1),
};

const getDateTimeOptions = () =>
  Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

export const browserPreferences: DevicePreferences = {
  getTimezone: () => getDateTimeOptions().timeZone,
  getUtcOffsetMinutes: () => 0 - new Date().getTimezoneOffset(),
  getLanguageCodes: () => navigator.languages.map(tag => tag.slice(0, 2)),
  uses24HourClock: () => !getDateTimeOptions().hour12,
  getFontScale: () => 1,
  openSystemSettings: async () =>
    console.info('A device would open its settings now.'),
};
