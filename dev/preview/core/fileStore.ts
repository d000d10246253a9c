import type { FileStore } from '@akin/app/src/services/capabilities/fileStore';
import { createStore, del, entries } from 'idb-keyval';

import { writeEntry } from './indexedDb';

/** Keeps each file as a blob in IndexedDB. A file's URI is an object URL. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const store = createStore('akin-files', 'files');
  const files = new Map<string, { blob: Blob; uri: string }>();

  function registerFile(path: string, blob: Blob): void {
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  function getBlob(path: string): Blob {
    const file = files.get(path);
    if (!file) {
      throw new Error(`No file exists at path ${path}`);
    }
    return file.blob;
  }

  function getUri(path: string): string {
    return files.get(path)?.uri ?? `blob:${path}`;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await writeEntry(store, path, blob);
    registerFile(path, blob);
  }

  async function deleteFile(path: string): Promise<void> {
    await del(path, store);
    URL.revokeObjectURL(getUri(path));
    files.delete(path);
  }

  for (const [path, blob] of await entries<string, Blob>(store)) {
    registerFile(path, blob);
  }

  return {
    getUri,
    async importFile(sourceUri, path) {
      const response = await fetch(sourceUri);
      await writeBlob(path, await response.blob());
      URL.revokeObjectURL(sourceUri);
    },
    async moveFile(sourcePath, destinationPath) {
      await writeBlob(destinationPath, getBlob(sourcePath));
      await deleteFile(sourcePath);
    },
    readFile: async (path, maxByteCount) =>
      new Uint8Array(await getBlob(path).slice(0, maxByteCount).arrayBuffer()),
    writeFile: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    hasFile: async path => files.has(path),
    listFiles: async directory =>
      [...files.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1)),
    async computeSha256(path) {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await getBlob(path).arrayBuffer(),
      );
      return Array.from(new Uint8Array(digest), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },
    deleteFile,
    async deleteAllFiles() {
      await Promise.all([...files.keys()].map(deleteFile));
    },
  };
}
