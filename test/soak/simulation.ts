import { mapValues } from 'lodash-es';
import { startRuntime } from '../../src/runtime/startRuntime';
import { DEFAULT_ADHAN_PREFS } from '../../src/settings/adhanPrefs';
import { ADHAN_PREFS_RECORD } from '../../src/storage/records';
import { flushPromises } from '../support/controllers';
import { createHouseholdServices, seedRecord } from '../support/households';
import { seedLinkedMosque } from '../support/linkedMosque';
import { createExpectation } from './expectation';
import { createTimedPlayer } from './timedPlayer';

/** The development API hashes the whole timetable for each request, which is too slow here. */
function createMosqueServer(mosque) {
  const body = JSON.stringify(mosque);
  const server = {
    /** Null, OFFLINE or REFUSING. */
    fault: null,
    async fetch(url, { headers }) {
      if (server.fault === 'OFFLINE') {
        throw new TypeError(`Simulated network failure for ${url}.`);
      }
      const successStatus = headers['If-None-Match'] ? 304 : 200;
      return {
        status: server.fault === 'REFUSING' ? 503 : successStatus,
        headers: { get: () => '"1"' },
        text: async () => body,
      };
    },
  };
  return server;
}

/** Returns a live set of the listeners that subscribe to `store` from here on. */
function trackSubscribers(store) {
  const { subscribe } = store;
  const listeners = new Set();
  store.subscribe = listener => {
    const unsubscribe = subscribe(listener);
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      unsubscribe();
    };
  };
  return listeners;
}

/** Runs the runtime without React. A test of the whole app passes a host that renders it. */
const HEADLESS_HOST = {
  async launchApp(services) {
    const runtime = await startRuntime(services);
    runtime.display.setClockVisible(true);
    await flushPromises();
    return runtime;
  },
  closeApp: runtime => runtime.stop(),
  applyChange(change) {
    change();
    return flushPromises();
  },
};

/** Runs the whole runtime on fakes, and compares it with the expectation after each tick. */
export async function startSimulation({
  now,
  settings,
  year,
  host = HEADLESS_HOST,
}) {
  const server = createMosqueServer(year.mosque);
  const services = createHouseholdServices({
    now,
    settings: { ...settings, nightModeOn: true, followsDeviceTimezone: true },
    fetch: server.fetch,
  });
  const { clock, audioPlayer, display } = services;
  services.preferences.state.timezone = settings.timezone;
  seedLinkedMosque(services, year.mosque);
  seedRecord(
    services,
    ADHAN_PREFS_RECORD,
    mapValues(DEFAULT_ADHAN_PREFS, pref => ({ ...pref, duaAfter: true })),
  );
  const player = createTimedPlayer(audioPlayer);
  const expectation = createExpectation(year);
  let { volume } = settings;
  let clockErrorMs = 0;
  let runtime, clockTimeouts, previousJson;

  function verifyState(elapsedMs) {
    const { activeAdhan, activeIqamah, ramadanAlert } = runtime.alerts;
    const wasAdhanFaulty = expectation.isAdhanFaulty();
    const expected = expectation.applyTick({
      now: clock.getNow(),
      elapsedMs,
      volume,
      isPlayerFaulty: player.fault !== null,
      observedPhase: activeAdhan.get()?.phase,
    });
    const ignoresChimes = wasAdhanFaulty || expectation.isAdhanFaulty();
    const isCompared = ({ trackIds: [id] }) =>
      !id.startsWith('https:') && !(ignoresChimes && id.startsWith('chime-'));
    expected.sounds = expected.sounds.filter(isCompared);
    const actual = {
      sounds: audioPlayer.playCalls.splice(0).filter(isCompared),
      adhanTime: activeAdhan.get()?.targetTime,
      iqamahTime: activeIqamah.get()?.time,
      stage: ramadanAlert.get()?.stage,
      stageTime: ramadanAlert.get()?.targetTime,
      brightness: display.state.brightness,
      volume: runtime.settings.get().volume,
      isKeptAwake: display.state.isKeptAwake,
    };
    // `expect` is too slow to call on each of a year's ticks.
    const expectedJson = JSON.stringify(expected);
    if (JSON.stringify(actual) !== expectedJson) {
      const instant = new Date(clock.getNow()).toISOString();
      expect({ [instant]: actual }).toEqual({ [instant]: expected });
    }
    if (expectedJson !== previousJson) {
      previousJson = expectedJson;
      host.verifyScreen?.(expected);
    }
  }

  async function launchRuntime() {
    runtime = await host.launchApp(services);
    clockTimeouts = trackSubscribers(runtime.now);
    verifyState(0);
  }

  await launchRuntime();

  return {
    services,
    server,
    player,
    year,
    applyChange: host.applyChange,
    getRuntime: () => runtime,
    getTrueNow: () => clock.getNow() - clockErrorMs,
    getClockTimeoutCount: () => clockTimeouts.size,
    listFiredAlerts: expectation.listFiredAlerts,
    setVolume(nextVolume) {
      volume = nextVolume;
      runtime.settings.update({ volume });
    },
    /** Lets `elapsedMs` pass, sets the system clock by a further `jumpMs`, and ticks once. */
    async runTick(elapsedMs, jumpMs = 0) {
      clockErrorMs += jumpMs;
      await host.applyChange(() => {
        player.advancePlayback(elapsedMs);
        clock.stepBy(elapsedMs + jumpMs);
      });
      verifyState(elapsedMs);
    },
    async suspendFor(durationMs) {
      await host.applyChange(() => {
        services.lifecycle.setForeground(false);
        player.advancePlayback(durationMs);
        clock.stepBy(durationMs);
        services.lifecycle.setForeground(true);
      });
      verifyState(durationMs);
    },
    async restartAfter(downtimeMs) {
      await host.closeApp(runtime);
      await audioPlayer.stop();
      expectation.applyRestart();
      clock.stepBy(downtimeMs);
      await launchRuntime();
    },
  };
}
