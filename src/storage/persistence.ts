import type { KeyValueStorage } from '../services/appServices';
import {
  createPersistentStore,
  type PersistentStore,
  type StorageStatus,
} from './persistentStore';
import type { RecordDefinition } from './recordFormat';
import { createStore, type ReadonlyStore } from './store';

const FAILURES_BY_SEVERITY = ['READ_FAILED', 'WRITE_FAILED'] as const;

/** Every record that the app keeps on the device. */
export interface Persistence {
  /** The most severe status among the open stores. */
  status: ReadonlyStore<StorageStatus>;
  /** Resolves after the first read attempt, whether or not it succeeded. */
  openStore<T extends object>(
    definition: RecordDefinition<T>,
  ): Promise<PersistentStore<T>>;
  /** Waits for pending writes, and retries failed reads and writes. */
  flushAll(): Promise<void>;
  clearAll(): Promise<void>;
}

export function createPersistence(storage: KeyValueStorage): Persistence {
  const stores: PersistentStore<object>[] = [];
  const status = createStore<StorageStatus>('OK');

  function updateStatus() {
    const statuses = stores.map(store => store.status.get());
    status.set(
      FAILURES_BY_SEVERITY.find(failure => statuses.includes(failure)) ?? 'OK',
    );
  }

  return {
    status,
    async openStore(definition) {
      const store = createPersistentStore(storage, definition);
      stores.push(store);
      store.status.subscribe(updateStatus);
      await store.flush();
      return store;
    },
    async flushAll() {
      await Promise.all(stores.map(store => store.flush()));
    },
    async clearAll() {
      await Promise.all(stores.map(store => store.clear()));
    },
  };
}
