import { SECOND_MS } from '../../src/time/durations';

export const TRACK_DURATIONS_MS = {
  'besim-azemi-fajr': 234 * SECOND_MS,
  'asim-javed': 196 * SECOND_MS,
  'dua-after-adhan': 24 * SECOND_MS,
  'chime-prayer': 5 * SECOND_MS,
  'chime-suhoor': 5 * SECOND_MS,
  'chime-iftar': 5 * SECOND_MS,
  'chime-iqamah': 5 * SECOND_MS,
};

/**
 * Makes the fake `player` play in simulated time. `fault` is null, REJECTS, HANGS or
 * STALLS, and affects each queue that starts while it is set.
 */
export function createTimedPlayer(player) {
  const startQueue = player.play;
  let positionMs = 0;
  let isStalled = false;

  const getTrackDurationMs = () =>
    TRACK_DURATIONS_MS[player.getPlayingTrackId()] ?? Infinity;

  const timedPlayer = {
    fault: null,
    advancePlayback(elapsedMs) {
      if (!player.state.isPlaying || isStalled) {
        return;
      }
      positionMs += elapsedMs;
      while (positionMs >= getTrackDurationMs()) {
        positionMs -= getTrackDurationMs();
        player.finishTrack();
      }
      if (player.state.isPlaying) {
        const positionSec = positionMs / SECOND_MS;
        player.emit({ type: 'PROGRESS', positionSec, durationSec: 0 });
      }
    },
  };

  player.play = (tracks, options) => {
    const { fault } = timedPlayer;
    positionMs = 0;
    isStalled = fault !== null;
    player.faults.rejectsPlay = fault === 'REJECTS' || fault === 'HANGS';
    const result = startQueue(tracks, options);
    return fault === 'HANGS'
      ? result.catch(() => new Promise(() => {}))
      : result;
  };

  return timedPlayer;
}
