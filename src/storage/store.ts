import { isEqual as isDeepEqual } from 'lodash-es';
import { createEmitter, type Unsubscribe } from '../services/emitter';

/** An observable value. Controllers use stores because Recoil cannot run outside React. */
export interface ReadonlyStore<T> {
  get(): T;
  /** `listener` runs synchronously after each change, and not on subscription. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface Store<T> extends ReadonlyStore<T> {
  set(value: T): void;
}

/** `set` ignores a value that `isEqual` to the current one. */
export function createStore<T>(
  initialValue: T,
  isEqual: (a: T, b: T) => boolean = Object.is,
): Store<T> {
  const changes = createEmitter<void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      if (!isEqual(value, currentValue)) {
        currentValue = value;
        changes.emit();
      }
    },
    subscribe: changes.subscribe,
  };
}

/** Recomputes when a source changes, and keeps the previous value if the new one is deeply equal. */
export function deriveStore<T>(
  sources: ReadonlyStore<unknown>[],
  computeValue: () => T,
): ReadonlyStore<T> {
  const store = createStore(computeValue(), isDeepEqual);
  sources.forEach(source => source.subscribe(() => store.set(computeValue())));
  return store;
}
