import type { StorageService } from '../../mobile/src/services/StorageService';

export interface FakeStorage extends StorageService {
  /** Makes `setItem` reject with `error` until it is set to `null`. */
  setFailure(error: Error | null): void;
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  let failure: Error | null = null;
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      if (failure) throw failure;
      values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
    setFailure(error) {
      failure = error;
    },
  };
}
