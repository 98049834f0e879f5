import { createEmitter } from '../../src/services/emitter';
import { SECOND_MS } from '../../src/time/durations';

/** A running clock that starts at `startInstant`, as an offset from `Date.now()`. */
export function createBrowserClock(startInstant: number) {
  const ticks = createEmitter<number>();
  let offsetMs = startInstant - Date.now();
  let timeout = 0;
  const getNow = () => Date.now() + offsetMs;

  function emitTick() {
    window.clearTimeout(timeout);
    timeout = window.setTimeout(emitTick, SECOND_MS - (getNow() % SECOND_MS));
    ticks.emit(getNow());
  }

  emitTick();
  return {
    getNow,
    subscribe: ticks.subscribe,
    jumpTo(instant: number) {
      offsetMs = instant - Date.now();
      emitTick();
    },
  };
}
