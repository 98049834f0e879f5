import { useSyncExternalStore } from 'react';
import type { AppRuntime } from '../runtime/startRuntime';
import { createRequiredContext } from './requiredContext';

export const [RuntimeContext, useRuntime] =
  createRequiredContext<AppRuntime>('RuntimeContext');

/**
 * Derives a primitive from each second's instant, and re-renders only when it changes.
 * It bypasses Recoil, whose batching would add a second commit to every tick.
 */
export function useTickValue<T extends string | number | boolean>(
  selectValue: (now: number) => T,
): T {
  const { now } = useRuntime();
  return useSyncExternalStore(now.subscribe, () => selectValue(now.get()));
}

/** The position of mosque audio, which also changes every second. */
export function useMosquePositionSec(): number {
  const { mosquePositionSec } = useRuntime().audio;
  return useSyncExternalStore(
    mosquePositionSec.subscribe,
    mosquePositionSec.get,
  );
}
