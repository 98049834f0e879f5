import { isEmpty, isEqual } from 'lodash-es';
import type { KeyValueStorage } from '../services/appServices';
import { createTaskQueue } from '../services/taskQueue';
import {
  parseRecord,
  serializeRecord,
  type RecordDefinition,
} from './recordFormat';
import { createStore, type ReadonlyStore } from './store';

export type StorageStatus = 'OK' | 'READ_FAILED' | 'WRITE_FAILED';

export interface PersistentStore<T> extends ReadonlyStore<T> {
  status: ReadonlyStore<StorageStatus>;
  /** Applies `changes` in memory at once, and saves them in call order. */
  update(changes: Partial<T>): void;
  /** Runs whichever read or write is outstanding. Never rejects: see `status`. */
  flush(): Promise<void>;
  /** Restores the default value and removes the record from the device. */
  clear(): Promise<void>;
}

/** The store holds the default value until the first `flush` has read the record. */
export function createPersistentStore<T extends object>(
  storage: KeyValueStorage,
  definition: RecordDefinition<T>,
): PersistentStore<T> {
  const { key, defaultValue, hasBackup } = definition;
  const storageKeys = hasBackup ? [key, `${key}.backup`] : [key];
  const value = createStore(defaultValue, isEqual);
  const status = createStore<StorageStatus>('OK');
  const enqueueTask = createTaskQueue();

  // Nothing is written before a successful read. Until then, changes collect here.
  let changesBeforeRead: Partial<T> | null = {};
  let pendingOperation: 'WRITE' | 'REMOVE' | null = null;

  async function readCopy(storageKey: string): Promise<T | null> {
    const text = await storage.getItem(storageKey);
    return text === null ? null : parseRecord(definition, text);
  }

  async function loadRecord() {
    const copies = await Promise.all(storageKeys.map(readCopy));
    const record = copies.find(copy => copy !== null);
    const needsRepair = record !== undefined && copies.includes(null);
    const changes = changesBeforeRead;
    // Null when `clear` ran during the read.
    if (changes) {
      changesBeforeRead = null;
      pendingOperation = needsRepair || !isEmpty(changes) ? 'WRITE' : null;
      value.set({ ...(record ?? defaultValue), ...changes });
    }
  }

  async function saveRecord() {
    const operation = pendingOperation;
    const text = serializeRecord(value.get());
    pendingOperation = null;
    try {
      for (const storageKey of storageKeys) {
        await (operation === 'REMOVE'
          ? storage.removeItem(storageKey)
          : storage.setItem(storageKey, text));
      }
    } catch (error) {
      pendingOperation ??= operation;
      throw error;
    }
  }

  const flush = () =>
    enqueueTask(async () => {
      try {
        if (changesBeforeRead) {
          await loadRecord();
        }
        if (pendingOperation) {
          await saveRecord();
        }
        status.set('OK');
      } catch {
        status.set(changesBeforeRead ? 'READ_FAILED' : 'WRITE_FAILED');
      }
    });

  return {
    get: value.get,
    subscribe: value.subscribe,
    status,
    flush,
    update(changes) {
      const nextValue = { ...value.get(), ...changes };
      if (isEqual(nextValue, value.get())) {
        return;
      }
      changesBeforeRead &&= { ...changesBeforeRead, ...changes };
      pendingOperation = 'WRITE';
      value.set(nextValue);
      void flush();
    },
    clear() {
      changesBeforeRead = null;
      pendingOperation = 'REMOVE';
      value.set(defaultValue);
      return flush();
    },
  };
}
