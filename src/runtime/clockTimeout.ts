import type { RuntimeCore } from './runtimeCore';

export interface ClockTimeout {
  /** Replaces the running timeout, if there is one. */
  start(durationMs: number): void;
  cancel(): void;
}

/**
 * A timeout on the clock's ticks, which continue while audio plays in the background,
 * where Android stops JavaScript timers. Setting the clock back does not extend it.
 */
export function createClockTimeout(
  core: RuntimeCore,
  onTimeout: () => void,
): ClockTimeout {
  let unsubscribe: (() => void) | undefined;
  const cancel = () => unsubscribe?.();

  return {
    cancel,
    start(durationMs) {
      cancel();
      let remainingMs = durationMs;
      let previousNow = core.services.clock.getNow();
      unsubscribe = core.now.subscribe(() => {
        remainingMs -= Math.max(0, core.now.get() - previousNow);
        previousNow = core.now.get();
        if (remainingMs <= 0) {
          cancel();
          onTimeout();
        }
      });
    },
  };
}
