import { countBy, sumBy, without } from 'lodash-es';
import { addDays } from '../../src/time/calendarDates';
import { MINUTE_MS } from '../../src/time/durations';
import { createDisturber, DISTURBANCE_NAMES } from './disturbances';
import { createExpectedYear } from './expectedYear';
import { runSimulation } from './runSimulation';
import { startSimulation } from './simulation';

const SEED = Number(process.env.SOAK_SEED ?? 1448);
const START_DATE = '2027-01-01';
const DAY_COUNT = 366;

/** Clock jumps reach this far outside the year. */
const MARGIN_DAY_COUNT = 4;

/** A restart would hide a leak, so there is none after this day. */
const LAST_RESTART_DAY = 120;

/** By this day V8 has freed what Jest's start left behind, which would offset a leak. */
const BASELINE_DAY = 200;

const MAX_HEAP_GROWTH_BYTES = 1_000_000;
const MAX_STORAGE_GROWTH_BYTES = 2000;

/** 08:00 UTC is far from any alert in either city on the two days that are measured. */
const getDayInstant = dayIndex => `${addDays(START_DATE, dayIndex)}T08:00Z`;

function measureResources({ services, getClockTimeoutCount }) {
  const { clock, audioPlayer, lifecycle, connectivity, storage } = services;
  // The fake's own record of calls is no part of the app's heap.
  services.notifier.calls.length = 0;
  global.gc();
  return {
    timerCount: getClockTimeoutCount() + jest.getTimerCount(),
    listenerCount: sumBy(
      [clock, audioPlayer, lifecycle, connectivity],
      service => service.getListenerCount(),
    ),
    storedBytes: sumBy([...storage.items.values()], Buffer.byteLength),
    heapBytes: process.memoryUsage().heapUsed,
  };
}

/** Rejects at the first tick on which the app differs from the expectation. */
async function runYear(settings) {
  const year = createExpectedYear(
    settings,
    addDays(START_DATE, -MARGIN_DAY_COUNT),
    DAY_COUNT + 2 * MARGIN_DAY_COUNT,
  );
  const simulation = await startSimulation({
    now: getDayInstant(0),
    settings,
    year,
  });
  const disturber = createDisturber(simulation, SEED);

  const runUntilDay = (dayIndex, disturbanceNames) =>
    runSimulation(simulation, {
      until: getDayInstant(dayIndex),
      disturber,
      disturbanceNames,
    });

  /** The last day is undisturbed, so that both measurements find the app at rest. */
  async function runAndMeasure(dayIndex) {
    await runUntilDay(dayIndex - 1, without(DISTURBANCE_NAMES, 'restart'));
    await runUntilDay(dayIndex, []);
    return measureResources(simulation);
  }

  await runUntilDay(LAST_RESTART_DAY, DISTURBANCE_NAMES);
  const baseline = await runAndMeasure(BASELINE_DAY);
  const final = await runAndMeasure(DAY_COUNT);
  return {
    baseline,
    final,
    alertCounts: countBy(simulation.listFiredAlerts(), 'kind'),
    disturbanceCounts: disturber.counts,
    syncState: simulation.getRuntime().mosque.status.get().syncState,
  };
}

/** Each city has its own test file, so that Jest runs them in parallel. */
export function defineYearTests(settings) {
  let result;

  beforeAll(async () => {
    // Fake timers can be counted. The app's own time comes from the clock service.
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask'] });
    result = await runYear(settings);
  }, 10 * MINUTE_MS);

  it('fires the alerts of a year, less those that a disturbance skipped', () => {
    const { ADHAN, IQAMAH, SUHOOR, IFTAR } = result.alertCounts;

    expect(ADHAN).toBeGreaterThan(0.9 * DAY_COUNT * 5);
    expect(IQAMAH).toBeGreaterThan(0.9 * DAY_COUNT * 5);
    expect(SUHOOR + IFTAR).toBeGreaterThan(0.75 * 29 * 6);
  });

  it('meets each kind of disturbance more than 20 times', () => {
    const counts = DISTURBANCE_NAMES.map(
      name => result.disturbanceCounts[name],
    );

    expect(Math.min(...counts)).toBeGreaterThan(20);
  });

  it('ends with fresh mosque data', () => {
    expect(result.syncState).toBe('FRESH');
  });

  it.each([
    ['timerCount', 0],
    ['listenerCount', 0],
    ['storedBytes', MAX_STORAGE_GROWTH_BYTES],
    ['heapBytes', MAX_HEAP_GROWTH_BYTES],
  ])('grows its %s by at most %i', (resource, maxGrowth) => {
    const growth = result.final[resource] - result.baseline[resource];

    expect(growth).toBeLessThanOrEqual(maxGrowth);
  });
}
