import { StorageFullError } from '@akin/app/src/services/capabilities/storageFullError';
import { set, type UseStore } from 'idb-keyval';

export async function writeEntry(
  store: UseStore,
  key: string,
  value: unknown,
): Promise<void> {
  try {
    await set(key, value, store);
  } catch (error) {
    const isFull =
      error instanceof DOMException && error.name === 'QuotaExceededError';
    throw isFull ? new StorageFullError({ cause: error }) : error;
  }
}
