import * as fileSystem from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import type { FileStore } from '../services/capabilities/fileStore';
import { deleteIfExists, detectStorageFull } from './fileOperations';
import { toFilePath, toFileUri } from './fileUri';
import { deleteTemporaryFiles, writeTemporaryFile } from './temporaryFiles';

const DATA_DIRECTORY = `${fileSystem.DocumentDirectoryPath}/data`;

function resolvePath(path: string): string {
  return `${DATA_DIRECTORY}/${path}`;
}

async function moveIntoStore(
  absoluteSourcePath: string,
  path: string,
): Promise<void> {
  const absolutePath = resolvePath(path);
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  await detectStorageFull(async () => {
    await fileSystem.mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
    // On iOS, moveFile rejects if the destination exists.
    await deleteIfExists(absolutePath);
    await fileSystem.moveFile(absoluteSourcePath, absolutePath);
  });
}

export const fileStore: FileStore = {
  getUri: path => toFileUri(resolvePath(path)),

  importFile: (sourceUri, path) => moveIntoStore(toFilePath(sourceUri), path),

  moveFile: (sourcePath, destinationPath) =>
    moveIntoStore(resolvePath(sourcePath), destinationPath),

  async readFile(path, maxByteCount = Infinity) {
    const absolutePath = resolvePath(path);
    // On Android, `read` rejects for an empty file.
    const { size } = await fileSystem.stat(absolutePath);
    const base64 =
      size > maxByteCount
        ? await fileSystem.read(absolutePath, maxByteCount, 0, 'base64')
        : await fileSystem.readFile(absolutePath, 'base64');
    return toByteArray(base64);
  },

  async writeFile(path, bytes) {
    // An interrupted write must not leave a truncated file at `path`.
    const sourcePath = await writeTemporaryFile('tmp', temporaryPath =>
      fileSystem.writeFile(temporaryPath, fromByteArray(bytes), 'base64'),
    );
    await moveIntoStore(sourcePath, path);
  },

  hasFile: path => fileSystem.exists(resolvePath(path)),

  async listFiles(directory) {
    const absolutePath = resolvePath(directory);
    if (!(await fileSystem.exists(absolutePath))) {
      return [];
    }
    const entries = await fileSystem.readDir(absolutePath);
    return entries.filter(entry => entry.isFile()).map(entry => entry.name);
  },

  computeSha256: path => fileSystem.hash(resolvePath(path), 'sha256'),

  deleteFile: path => deleteIfExists(resolvePath(path)),

  async deleteAllFiles() {
    await deleteIfExists(DATA_DIRECTORY);
    await deleteTemporaryFiles();
  },
};
