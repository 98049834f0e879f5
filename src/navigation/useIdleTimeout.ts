import { useEffect, useEffectEvent, useRef } from 'react';
import { useRuntime } from '../state/runtimeContext';

const IDLE_TIMEOUT_MINUTES = 10;

/**
 * Calls `onTimeout` after ten minutes without activity, and returns the function that
 * reports activity. It counts minute changes, so a jump of the system clock counts as one.
 */
export function useIdleTimeout(onTimeout: () => void): () => void {
  const { minute } = useRuntime();
  const idleMinutes = useRef(0);
  const countMinute = useEffectEvent(() => {
    idleMinutes.current += 1;
    if (idleMinutes.current === IDLE_TIMEOUT_MINUTES) {
      onTimeout();
    }
  });
  useEffect(() => minute.subscribe(() => countMinute()), [minute]);
  return () => {
    idleMinutes.current = 0;
  };
}
