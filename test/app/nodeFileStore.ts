import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '@akin/app/src/services/capabilities/fileStore';

/** Real files under `rootDirectory`, so that ffmpeg can decode them. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string) => join(rootDirectory, path);

  function prepareDestination(path: string) {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getUri: path => pathToFileURL(resolvePath(path)).href,
    importFile: async (sourceUri, path) =>
      fs.renameSync(fileURLToPath(sourceUri), prepareDestination(path)),
    moveFile: async (sourcePath, destinationPath) =>
      fs.renameSync(
        resolvePath(sourcePath),
        prepareDestination(destinationPath),
      ),
    readFile: async (path, maxByteCount) =>
      new Uint8Array(
        fs.readFileSync(resolvePath(path)).subarray(0, maxByteCount),
      ),
    writeFile: async (path, bytes) =>
      fs.writeFileSync(prepareDestination(path), bytes),
    hasFile: async path => fs.existsSync(resolvePath(path)),
    listFiles: async directory =>
      fs.existsSync(resolvePath(directory))
        ? [...fs.readdirSync(resolvePath(directory))]
        : [],
    computeSha256: async path =>
      createHash('sha256')
        .update(fs.readFileSync(resolvePath(path)))
        .digest('hex'),
    deleteFile: async path => fs.rmSync(resolvePath(path), { force: true }),
    deleteAllFiles: async () =>
      fs.rmSync(rootDirectory, { recursive: true, force: true }),
  };
}
