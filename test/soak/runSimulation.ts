import { clamp, sortBy, sortedLastIndex } from 'lodash-es';
import { MINUTE_MS, SECOND_MS } from '../../src/time/durations';

/** The clock steps by the second this close to an expected instant. */
const SECOND_WINDOW_MS = 4 * SECOND_MS;

/** It then steps by the minute for as long as an overlay can last. */
const MINUTE_WINDOW_MS = 7 * MINUTE_MS;
const IDLE_STEP_MS = 7 * MINUTE_MS;

function getStepMs(expectedInstants, now) {
  const index = sortedLastIndex(expectedInstants, now - SECOND_WINDOW_MS);
  const isIdle = now - expectedInstants[index - 1] > MINUTE_WINDOW_MS;
  return clamp(
    expectedInstants[index] - SECOND_WINDOW_MS - now,
    SECOND_MS,
    isIdle ? IDLE_STEP_MS : MINUTE_MS,
  );
}

/** Ticks up to the ISO instant `until`. `rateFactor` multiplies the chance of a disturbance. */
export async function runSimulation(
  simulation,
  { until, disturber, disturbanceNames, rateFactor = 1 },
) {
  const endInstant = Date.parse(until);
  const expectedInstants = sortBy(
    simulation.year.alerts.flatMap(alert => [alert.dueAt, alert.targetTime]),
  );
  while (simulation.getTrueNow() < endInstant) {
    const stepMs = getStepMs(
      expectedInstants,
      simulation.services.clock.getNow(),
    );
    await simulation.runTick(stepMs);
    // Most disturbances start within seconds of an alert, where they can do harm.
    const probability = rateFactor * (stepMs === SECOND_MS ? 0.04 : 0.004);
    const actions = disturber.listDueActions(
      stepMs,
      probability,
      disturbanceNames,
    );
    for (const runAction of actions) {
      await runAction();
    }
  }
}
