import TrackPlayer, { Event } from 'react-native-track-player';
import type { SystemClock } from '../services/appServices';
import { createEmitter } from '../services/emitter';
import { SECOND_MS } from '../time/durations';

const getEpochSecond = (instant: number) => Math.floor(instant / SECOND_MS);

export function createSystemClock(): SystemClock {
  const ticks = createEmitter<number>();
  let lastEpochSecond = getEpochSecond(Date.now());

  function emitOncePerSecond() {
    const now = Date.now();
    if (getEpochSecond(now) !== lastEpochSecond) {
      lastEpochSecond = getEpochSecond(now);
      ticks.emit(now);
    }
  }

  // Each delay is measured from the wall clock, since an interval would drift.
  function scheduleTick() {
    setTimeout(
      () => {
        scheduleTick();
        emitOncePerSecond();
      },
      SECOND_MS - (Date.now() % SECOND_MS),
    );
  }

  scheduleTick();
  // Android stops timers while mosque audio plays with the screen off.
  TrackPlayer.addEventListener(
    Event.PlaybackProgressUpdated,
    emitOncePerSecond,
  );

  return { getNow: () => Date.now(), subscribe: ticks.subscribe };
}
