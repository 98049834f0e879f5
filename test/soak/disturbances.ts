import { mapValues } from 'lodash-es';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../src/time/durations';

/** A resource stays reserved for this long after a disturbance, so that the app can recover. */
const RECOVERY_MS = 2 * MINUTE_MS;

const LIVE_STREAM = {
  id: 'live',
  title: 'Live',
  mosqueName: 'Riverside Mosque',
  url: 'https://audio.example/live',
  isLive: true,
  durationSec: null,
  recordedAt: null,
};

/**
 * `start` can return the function that ends the disturbance after one of `durationsMs`.
 * Disturbances overlap unless they share a `resource`.
 */
const DISTURBANCES = {
  outage: {
    resource: 'network',
    durationsMs: [MINUTE_MS, 7 * HOUR_MS, 3 * DAY_MS],
    start({ server, services }) {
      server.fault = 'OFFLINE';
      services.connectivity.setConnected(false);
      return () => {
        server.fault = null;
        services.connectivity.setConnected(true);
      };
    },
  },
  refusal: {
    resource: 'network',
    durationsMs: [HOUR_MS, DAY_MS],
    start({ server }) {
      server.fault = 'REFUSING';
      return () => (server.fault = null);
    },
  },
  clockJump: {
    movesClock: true,
    resource: 'clock',
    durationsMs: [2 * SECOND_MS, 5 * MINUTE_MS, 3 * HOUR_MS],
    async start({ runTick }, pickOne) {
      const jumpMs =
        pickOne([1, -1]) *
        pickOne([3 * SECOND_MS, 45 * SECOND_MS, HOUR_MS, 2 * DAY_MS]);
      await runTick(SECOND_MS, jumpMs);
      return () => runTick(SECOND_MS, -jumpMs);
    },
  },
  zoneChange: {
    resource: 'zone',
    durationsMs: [MINUTE_MS, DAY_MS],
    start({ services: { preferences } }, pickOne) {
      const { timezone } = preferences.state;
      preferences.state.timezone = pickOne(['Asia/Dubai', 'America/Halifax']);
      return () => (preferences.state.timezone = timezone);
    },
  },
  suspension: {
    movesClock: true,
    resource: 'lifecycle',
    durationsMs: [0],
    start: ({ suspendFor }, pickOne) =>
      suspendFor(pickOne([20 * SECOND_MS, 62 * SECOND_MS, 5 * HOUR_MS])),
  },
  // A restart while writes fail would rightly lose the unsaved setting.
  restart: {
    movesClock: true,
    resource: 'storage',
    durationsMs: [0],
    start: ({ restartAfter }, pickOne) =>
      restartAfter(pickOne([5 * SECOND_MS, 40 * SECOND_MS, 3 * MINUTE_MS])),
  },
  failedWrites: {
    resource: 'storage',
    durationsMs: [MINUTE_MS, HOUR_MS],
    start({ services: { storage }, setVolume }, pickOne) {
      storage.faults.failsWrites = true;
      setVolume(pickOne([0.4, 0.5, 0.6, 0.7, 0.9, 1]));
      return () => (storage.faults.failsWrites = false);
    },
  },
  playerFailure: {
    resource: 'player',
    durationsMs: [MINUTE_MS, 8 * HOUR_MS],
    start({ player }, pickOne) {
      player.fault = pickOne(['REJECTS', 'HANGS', 'STALLS']);
      return () => (player.fault = null);
    },
  },
  liveListening: {
    resource: 'listener',
    durationsMs: [30 * MINUTE_MS, 4 * HOUR_MS],
    start({ getRuntime }) {
      getRuntime().audio.playMosqueAudio(LIVE_STREAM);
      return () => getRuntime().audio.stopMosqueAudio();
    },
  },
};

export const DISTURBANCE_NAMES = Object.keys(DISTURBANCES);

/** The Park-Miller generator. Returns a function that gives numbers from 0 to 1. */
function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function createDisturber(simulation, seed) {
  const getRandom = createRandom(seed);
  const pickOne = values => values[Math.floor(getRandom() * values.length)];
  const activeByResource = new Map();
  const counts = mapValues(DISTURBANCES, () => 0);
  let uptimeMs = 0;

  /** An action that moves the clock applies its own changes, and verifies the result. */
  async function runAction(action, movesClock) {
    if (movesClock) {
      return action();
    }
    let result;
    await simulation.applyChange(() => (result = action()));
    return result;
  }

  function reserveResource(resource, durationMs, end) {
    activeByResource.set(resource, { expiryMs: uptimeMs + durationMs, end });
  }

  async function startDisturbance(name) {
    const { resource, durationsMs, movesClock, start } = DISTURBANCES[name];
    if (!activeByResource.has(resource)) {
      counts[name] += 1;
      const end = await runAction(() => start(simulation, pickOne), movesClock);
      reserveResource(
        resource,
        pickOne(durationsMs),
        end && (() => runAction(end, movesClock)),
      );
    }
  }

  async function endDisturbance(resource) {
    const { end } = activeByResource.get(resource);
    activeByResource.delete(resource);
    if (end) {
      await end();
      reserveResource(resource, RECOVERY_MS);
    }
  }

  return {
    counts,
    /** Returns the asynchronous actions that are due after `elapsedMs`. Empty `names` end every disturbance. */
    listDueActions(elapsedMs, startProbability, names) {
      const actions = [];
      uptimeMs += elapsedMs;
      activeByResource.forEach(({ expiryMs }, resource) => {
        if (expiryMs <= uptimeMs || names.length === 0) {
          actions.push(() => endDisturbance(resource));
        }
      });
      if (names.length > 0 && getRandom() < startProbability) {
        actions.push(() => startDisturbance(pickOne(names)));
      }
      return actions;
    },
  };
}
