import { CachesDirectoryPath, readdir } from '@dr.pogodin/react-native-fs';
import { v4 as createUuid, validate as isUuid } from 'uuid';

import { deleteIfExists, detectStorageFull } from './fileOperations';

/** Returns an unused absolute path in the cache directory. */
export function createTemporaryPath(extension: string): string {
  return `${CachesDirectoryPath}/${createUuid()}.${extension}`;
}

/** Calls `write` with a new temporary path, and returns that path. A failed write leaves no file. */
export async function writeTemporaryFile(
  extension: string,
  write: (path: string) => Promise<void>,
): Promise<string> {
  const path = createTemporaryPath(extension);
  try {
    await detectStorageFull(() => write(path));
    return path;
  } catch (error) {
    await deleteIfExists(path);
    throw error;
  }
}

/**
 * Deletes every cache entry that is named by a UUID: the files from
 * `createTemporaryPath`, and the directories of the document picker.
 */
export async function deleteTemporaryFiles(): Promise<void> {
  const names = await readdir(CachesDirectoryPath);
  await Promise.all(
    names
      .filter(name => isUuid(name.split('.')[0]))
      .map(name => deleteIfExists(`${CachesDirectoryPath}/${name}`)),
  );
}
