import { describeKeyValueStoreContract } from '@akin/test/contracts/keyValueStoreContract';

import { StorageFullError } from '../../services/capabilities/storageFullError';
import { keyValueStore } from '../keyValueStore';
import { disk as mockDisk, resetDisk } from './fakeFileSystem';

const mockRows = new Map();

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeFileSystem'),
);
jest.mock('@react-native-async-storage/async-storage', () => {
  function bindParameters(keys) {
    if (keys.length > 999) {
      throw new Error('too many SQL variables');
    }
    return keys;
  }

  const storage = {
    getAllKeys: async () => [...mockRows.keys()],
    getMany: async keys =>
      Object.fromEntries(
        bindParameters(keys).map(key => [key, mockRows.get(key) ?? null]),
      ),
    removeMany: async keys =>
      bindParameters(keys).forEach(key => mockRows.delete(key)),
    async setItem(key, value) {
      if (mockDisk.isFull) {
        throw new Error('database or disk is full');
      }
      mockRows.set(key, value);
    },
  };
  return { createAsyncStorage: () => storage };
});

const MANY_KEYS = Array.from({ length: 2500 }, (_, index) => `key${index}`);

beforeEach(() => {
  resetDisk();
  mockRows.clear();
});

describeKeyValueStoreContract('AsyncStorage', () => keyValueStore);

it('reads more keys than SQLite accepts in one statement', async () => {
  MANY_KEYS.forEach(key => mockRows.set(key, key));

  expect(await keyValueStore.getMany(MANY_KEYS)).toEqual(
    Object.fromEntries(mockRows),
  );
});

it('removes more keys than SQLite accepts in one statement', async () => {
  MANY_KEYS.forEach(key => mockRows.set(key, key));

  await keyValueStore.removeMany(MANY_KEYS);

  expect(await keyValueStore.getAllKeys()).toEqual([]);
});

it('rejects with StorageFullError on a full disk', async () => {
  mockDisk.isFull = true;

  await expect(keyValueStore.setItem('key', 'value')).rejects.toThrow(
    StorageFullError,
  );
});
