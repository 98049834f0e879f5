import type {
  DeviceLocation,
  DevicePreferences,
  Display,
  LocationResult,
  SystemClock,
} from '../../src/services/appServices';
import { createEmitter } from '../../src/services/emitter';
import { getUtcOffsetMinutes } from '../../src/time/zones';

/** An observable boolean that starts as true. */
function createFlag() {
  const { emit, subscribe, getListenerCount } = createEmitter<boolean>();
  let value = true;
  return {
    subscribe,
    getListenerCount,
    get: () => value,
    set(nextValue: boolean) {
      value = nextValue;
      emit(nextValue);
    },
  };
}

export function createFakeConnectivity() {
  const { get, set, ...subscription } = createFlag();
  return { ...subscription, isConnected: get, setConnected: set };
}

export function createFakeLifecycle() {
  const { get, set, ...subscription } = createFlag();
  return { ...subscription, isForeground: get, setForeground: set };
}

export function createFakeLocation() {
  const state = { result: { status: 'DENIED' } as LocationResult };
  const location: DeviceLocation = {
    requestPosition: async () => state.result,
  };
  return { ...location, state };
}

export function createFakeDisplay() {
  /** `brightness` is null while the user's own applies. */
  const state = { isKeptAwake: false, brightness: null as number | null };
  const display: Display = {
    setKeepAwake(isEnabled) {
      state.isKeptAwake = isEnabled;
    },
    async dimBrightness(level) {
      state.brightness = level;
    },
    async maximizeBrightness() {
      state.brightness = 1;
    },
    async restoreBrightness() {
      state.brightness = null;
    },
  };
  return { ...display, state };
}

export function createFakePreferences(clock: SystemClock) {
  const state = {
    timezone: 'Europe/London',
    /** Overrides the zone's offset, as out-of-date tzdata does. */
    utcOffsetMinutes: null as number | null,
    languageCodes: ['en'],
    uses24HourClock: true,
    fontScale: 1,
    systemSettingsOpenCount: 0,
  };
  const preferences: DevicePreferences = {
    getTimezone: () => state.timezone,
    getUtcOffsetMinutes: () =>
      state.utcOffsetMinutes ??
      getUtcOffsetMinutes(clock.getNow(), state.timezone),
    getLanguageCodes: () => state.languageCodes,
    uses24HourClock: () => state.uses24HourClock,
    getFontScale: () => state.fontScale,
    async openSystemSettings() {
      state.systemSettingsOpenCount += 1;
    },
  };
  return { ...preferences, state };
}
