import { exists, getFSInfo, unlink } from '@dr.pogodin/react-native-fs';

import { StorageFullError } from '../services/capabilities/storageFullError';

/** Both systems start to refuse writes before the free space reaches 0. */
const MIN_FREE_BYTE_COUNT = 100 * 1024 * 1024;

/** Deletes a file, or a directory with its contents. */
export async function deleteIfExists(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    if (await exists(absolutePath)) {
      throw error;
    }
  }
}

/**
 * Runs `write`, and rejects with a `StorageFullError` if it fails on a full disk.
 * The libraries have no common error code for that: on iOS it can be ENOENT.
 */
export async function detectStorageFull<Result>(
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const { freeSpace } = await getFSInfo();
    throw freeSpace < MIN_FREE_BYTE_COUNT
      ? new StorageFullError({ cause: error })
      : error;
  }
}
