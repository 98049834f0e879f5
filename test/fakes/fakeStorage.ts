import type { KeyValueStorage } from '../../src/services/appServices';

export function createFakeStorage() {
  const items = new Map<string, string>();
  const faults = { failsReads: false, failsWrites: false };

  function throwIf(isFailing: boolean, operation: string, key: string) {
    if (isFailing) {
      throw new Error(`Simulated ${operation} failure for key "${key}".`);
    }
  }

  const storage: KeyValueStorage = {
    async getItem(key) {
      throwIf(faults.failsReads, 'read', key);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      throwIf(faults.failsWrites, 'write', key);
      items.set(key, value);
    },
    async removeItem(key) {
      throwIf(faults.failsWrites, 'remove', key);
      items.delete(key);
    },
  };
  return { ...storage, items, faults };
}
