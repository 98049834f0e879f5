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

/** Runs the whole runtime on fakes, and compares it with the expectation after each tick. */
export async function startSimulation({ now, settings, year }) {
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
  let runtime, clockTimeouts;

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
    if (JSON.stringify(actual) !== JSON.stringify(expected)) {
      const instant = new Date(clock.getNow()).toISOString();
      expect({ [instant]: actual }).toEqual({ [instant]: expected });
    }
  }

  async function launchRuntime() {
    runtime = await startRuntime(services);
    clockTimeouts = trackSubscribers(runtime.now);
    runtime.display.setClockVisible(true);
    await flushPromises();
    verifyState(0);
  }

  await launchRuntime();

  return {
    services,
    server,
    player,
    getRuntime: () => runtime,
    getClockTimeoutCount: () => clockTimeouts.size,
    listFiredAlerts: expectation.listFiredAlerts,
    setVolume(nextVolume) {
      volume = nextVolume;
      runtime.settings.update({ volume });
    },
    /** Lets `elapsedMs` pass, sets the system clock by a further `jumpMs`, and ticks once in the foreground. */
    async runTick(elapsedMs, jumpMs = 0) {
      player.advancePlayback(elapsedMs);
      clock.stepBy(elapsedMs + jumpMs);
      if (!services.lifecycle.isForeground()) {
        services.lifecycle.setForeground(true);
      }
      await flushPromises();
      verifyState(elapsedMs);
    },
    async restartAfter(downtimeMs) {
      runtime.stop();
      await audioPlayer.stop();
      expectation.applyRestart();
      clock.stepBy(downtimeMs);
      await launchRuntime();
    },
  };
}
