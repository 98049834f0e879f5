export type Unsubscribe = () => void;

export interface Emitter<T> {
  emit(value: T): void;
  subscribe(listener: (value: T) => void): Unsubscribe;
  getListenerCount(): number;
}

/** Calls listeners synchronously, in subscription order. */
export function createEmitter<T>(): Emitter<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    emit(value) {
      for (const listener of listeners) {
        // A listener that throws must not keep the alert dispatcher from its tick.
        try {
          listener(value);
        } catch (error) {
          console.error('An event listener threw an exception.', error);
        }
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    getListenerCount: () => listeners.size,
  };
}
