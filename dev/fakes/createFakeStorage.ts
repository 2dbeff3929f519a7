import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  readKeys: string[];
  /** Includes removed keys. */
  writtenKeys: string[];
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
}

export function createFakeStorage(): FakeStorage {
  function recordReads(keys: readonly string[]) {
    if (storage.shouldFailReads) {
      throw new Error('The read failed because shouldFailReads is set');
    }
    storage.readKeys.push(...keys);
  }

  function recordWrites(keys: readonly string[]) {
    if (storage.shouldFailWrites) {
      throw new Error('The write failed because shouldFailWrites is set');
    }
    storage.writtenKeys.push(...keys);
  }

  const storage: FakeStorage = {
    values: new Map(),
    readKeys: [],
    writtenKeys: [],
    shouldFailReads: false,
    shouldFailWrites: false,
    async getItem(key) {
      recordReads([key]);
      return storage.values.get(key) ?? null;
    },
    async setItem(key, value) {
      recordWrites([key]);
      storage.values.set(key, value);
    },
    async removeItem(key) {
      recordWrites([key]);
      storage.values.delete(key);
    },
    async getAllKeys() {
      recordReads([]);
      return [...storage.values.keys()];
    },
    async multiGet(keys) {
      recordReads(keys);
      return keys.map(key => [key, storage.values.get(key) ?? null]);
    },
    async multiSet(entries) {
      recordWrites(entries.map(([key]) => key));
      entries.forEach(([key, value]) => storage.values.set(key, value));
    },
    async multiRemove(keys) {
      recordWrites(keys);
      keys.forEach(key => storage.values.delete(key));
    },
  };
  return storage;
}
