import type { SystemClock } from '../../src/services/appServices';
import { createEmitter } from '../../src/services/emitter';

export function createFakeClock(startInstant: number) {
  const ticks = createEmitter<number>();
  let now = startInstant;
  const clock: SystemClock = { getNow: () => now, subscribe: ticks.subscribe };

  /** Moves straight to `instant`, forward or back, and emits one tick. */
  function stepTo(instant: number | string) {
    now = new Date(instant).getTime();
    ticks.emit(now);
  }

  return {
    ...clock,
    stepTo,
    stepBy: (durationMs: number) => stepTo(now + durationMs),
    getListenerCount: ticks.getListenerCount,
  };
}
