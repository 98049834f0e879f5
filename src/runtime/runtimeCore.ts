import { isEqual } from 'lodash-es';
import { resolveLocale, type Locale } from '../i18n/locale';
import type { AppServices } from '../services/appServices';
import type { AdhanPrefs } from '../settings/adhanPrefs';
import type { Settings } from '../settings/settings';
import { createPersistence, type Persistence } from '../storage/persistence';
import type { PersistentStore } from '../storage/persistentStore';
import {
  ADHAN_PREFS_RECORD,
  PRAYER_DAYS_RECORD,
  SETTINGS_RECORD,
  SETUP_RECORD,
  type Setup,
} from '../storage/records';
import { createStore, type ReadonlyStore } from '../storage/store';
import { floorToMinute, SECOND_MS } from '../time/durations';
import { getLocalDate, isKnownTimezone } from '../time/zones';
import { loadSchedule, type Schedule } from './schedule';

/** React Native sends no event for a change of zone, language or hour format. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** The state that every controller builds on. */
export interface RuntimeCore {
  services: AppServices;
  persistence: Persistence;
  settings: PersistentStore<Settings>;
  adhanPrefs: PersistentStore<AdhanPrefs>;
  setup: PersistentStore<Setup>;
  locale: ReadonlyStore<Locale>;
  schedule: ReadonlyStore<Schedule>;
  /** The start of the current minute. */
  minute: ReadonlyStore<number>;
  /** The instant of the latest tick. It changes after `schedule` and `minute` have. */
  now: ReadonlyStore<number>;
  /** Registers a function for `stop` to call, such as the end of a service subscription. */
  addCleanup(cleanup: () => void): void;
  stop(): void;
}

export async function startRuntimeCore(
  services: AppServices,
): Promise<RuntimeCore> {
  const { clock, preferences, lifecycle, build } = services;
  const persistence = createPersistence(services.storage);
  const [settings, adhanPrefs, setup, prayerDayCache] = await Promise.all([
    persistence.openStore(SETTINGS_RECORD),
    persistence.openStore(ADHAN_PREFS_RECORD),
    persistence.openStore(SETUP_RECORD),
    persistence.openStore(PRAYER_DAYS_RECORD),
  ]);

  function followDeviceTimezone() {
    const timezone = preferences.getTimezone();
    if (settings.get().followsDeviceTimezone && isKnownTimezone(timezone)) {
      settings.update({ timezone });
    }
  }

  const getSchedule = (instant: number) =>
    loadSchedule(prayerDayCache, {
      settings: settings.get(),
      date: getLocalDate(instant, locale.get().timezone),
      builtAt: build.builtAt,
    });

  followDeviceTimezone();
  const now = createStore(clock.getNow());
  const minute = createStore(floorToMinute(now.get()));
  const locale = createStore(
    resolveLocale(settings.get(), preferences),
    isEqual,
  );
  const schedule = createStore(
    getSchedule(now.get()),
    (a, b) => a.cacheKey === b.cacheKey,
  );
  let polledAt = now.get();

  function pollDevice() {
    followDeviceTimezone();
    locale.set(resolveLocale(settings.get(), preferences));
    if (persistence.status.get() !== 'OK') {
      void persistence.flushAll();
    }
  }

  function handleTick(instant: number) {
    if (Math.abs(instant - polledAt) >= POLL_INTERVAL_MS) {
      polledAt = instant;
      pollDevice();
    }
    if (floorToMinute(instant) !== minute.get()) {
      if (
        getLocalDate(instant, locale.get().timezone) !== schedule.get().date
      ) {
        schedule.set(getSchedule(instant));
      }
      minute.set(floorToMinute(instant));
    }
    now.set(instant);
  }

  const cleanups = [
    settings.subscribe(() => {
      followDeviceTimezone();
      locale.set(resolveLocale(settings.get(), preferences));
      schedule.set(getSchedule(clock.getNow()));
    }),
    clock.subscribe(handleTick),
    lifecycle.subscribe(() => handleTick(clock.getNow())),
  ];

  return {
    services,
    persistence,
    settings,
    adhanPrefs,
    setup,
    locale,
    schedule,
    minute,
    now,
    addCleanup: cleanup => {
      cleanups.push(cleanup);
    },
    stop: () => cleanups.splice(0).forEach(cleanup => cleanup()),
  };
}
