import { AppState } from 'react-native';
import type { Lifecycle } from '../services/appServices';
import { createStore } from '../storage/store';

/**
 * iOS's `inactive` state counts as leaving the foreground: it is the last state in
 * which the app may still restore the brightness.
 */
export function createLifecycle(): Lifecycle {
  const isForeground = createStore(AppState.currentState === 'active');
  AppState.addEventListener('change', state =>
    isForeground.set(state === 'active'),
  );
  return {
    isForeground: isForeground.get,
    subscribe: listener =>
      isForeground.subscribe(() => listener(isForeground.get())),
  };
}
