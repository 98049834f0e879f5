import { sumBy } from 'lodash-es';
import { createClockTimeout } from '../runtime/clockTimeout';
import type { RuntimeCore } from '../runtime/runtimeCore';
import { SECOND_MS } from '../time/durations';
import type { AudioClip } from './voices';

const START_TIMEOUT_MS = 15 * SECOND_MS;
const END_MARGIN_MS = 15 * SECOND_MS;
const STALL_TIMEOUT_MS = 15 * SECOND_MS;

/** Assumed for an imported file. A longer one plays on for as long as it makes progress. */
const UNKNOWN_DURATION_SEC = 6 * 60;

export interface SoundWatchdog {
  reportPlaying(): void;
  reportProgress(positionSec: number): void;
  cancel(): void;
}

/**
 * Ends a sound whose player never starts (FAILED) or never reports the end (TIMED_OUT).
 * It never ends one whose position still advances, not even after a clock jump.
 */
export function startSoundWatchdog(
  core: RuntimeCore,
  clips: AudioClip[],
  onTimeout: (outcome: 'FAILED' | 'TIMED_OUT') => void,
): SoundWatchdog {
  const durationMs =
    sumBy(clips, clip => clip.durationSec ?? UNKNOWN_DURATION_SEC) * SECOND_MS;
  let hasStarted = false;
  let hasAdvanced = false;
  let lastPositionSec = 0;

  const timeout = createClockTimeout(core, () => {
    if (hasAdvanced) {
      hasAdvanced = false;
      timeout.start(STALL_TIMEOUT_MS);
    } else {
      onTimeout(hasStarted ? 'TIMED_OUT' : 'FAILED');
    }
  });
  timeout.start(START_TIMEOUT_MS);

  return {
    cancel: timeout.cancel,
    reportPlaying() {
      if (!hasStarted) {
        hasStarted = true;
        timeout.start(durationMs + END_MARGIN_MS);
      }
    },
    reportProgress(positionSec) {
      hasAdvanced ||= positionSec !== lastPositionSec;
      lastPositionSec = positionSec;
    },
  };
}
