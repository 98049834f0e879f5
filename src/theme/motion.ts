import { useEffect, useMemo, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  useAnimatedValue,
} from 'react-native';
import { MINUTE_MS } from '../time/durations';
import { TRANSITION_MS } from './tokens';

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(
      isEnabled => isEnabled && setIsReduced(true),
    );
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}

/** A value that eases to each new `target` on the native driver. */
export function useEasedValue(
  target: number,
  initialValue = target,
  durationMs: number = TRANSITION_MS,
): Animated.Value {
  const value = useAnimatedValue(initialValue);
  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: target,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [value, target, durationMs]);
  return value;
}

/**
 * A value that runs from 0 to 1 every `periodMs` on the native driver, and is 0 while
 * not `isRunning`. JavaScript runs about once a minute, to start the next batch of cycles.
 */
export function useCycleProgress(periodMs: number, isRunning: boolean) {
  const elapsedCycles = useAnimatedValue(0);
  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const cycleCount = Math.ceil(MINUTE_MS / periodMs);
    function startBatch() {
      elapsedCycles.setValue(0);
      Animated.timing(elapsedCycles, {
        toValue: cycleCount,
        duration: cycleCount * periodMs,
        easing: Easing.linear,
        useNativeDriver: true,
      }).start(({ finished }) => finished && startBatch());
    }
    startBatch();
    // `setValue` also stops the running animation.
    return () => elapsedCycles.setValue(0);
  }, [elapsedCycles, periodMs, isRunning]);
  return useMemo(
    () => Animated.modulo<number>(elapsedCycles, 1),
    [elapsedCycles],
  );
}
