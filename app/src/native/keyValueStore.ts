import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../services/capabilities/keyValueStore';
import { detectStorageFull } from './fileOperations';

/** Before Android 12, SQLite accepts at most 999 parameters in a statement. */
const MAX_BATCH_SIZE = 999;

/** The library excludes this database from iCloud backup. */
const storage = createAsyncStorage('akin');

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let start = 0; start < keys.length; start += MAX_BATCH_SIZE) {
    batches.push(keys.slice(start, start + MAX_BATCH_SIZE));
  }
  return batches;
}

export const keyValueStore: KeyValueStore = {
  getAllKeys: () => storage.getAllKeys(),

  async getMany(keys) {
    const values: Record<string, string | null> = {};
    for (const batch of splitIntoBatches(keys)) {
      Object.assign(values, await storage.getMany(batch));
    }
    return values;
  },

  setItem: (key, value) => detectStorageFull(() => storage.setItem(key, value)),

  async removeMany(keys) {
    for (const batch of splitIntoBatches(keys)) {
      await storage.removeMany(batch);
    }
  },
};
