import type { KeyValueStore } from '@akin/app/src/services/capabilities/keyValueStore';
import { createStore, delMany, getMany, keys as listKeys } from 'idb-keyval';

import { writeEntry } from './indexedDb';

export function createBrowserKeyValueStore(): KeyValueStore {
  const store = createStore('akin-records', 'records');
  return {
    getAllKeys: () => listKeys<string>(store),
    async getMany(keys) {
      const values = await getMany<string | undefined>(keys, store);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setItem: (key, value) => writeEntry(store, key, value),
    removeMany: keys => delMany(keys, store),
  };
}
