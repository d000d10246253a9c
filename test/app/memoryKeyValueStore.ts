import type { KeyValueStore } from '@akin/app/src/services/capabilities/keyValueStore';

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
}
