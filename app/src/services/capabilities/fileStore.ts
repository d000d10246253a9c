/**
 * Files in the app's data directory, which is excluded from cloud backup.
 * A `path` is ASCII and relative to that directory, such as `audio/1.mp3`.
 * Writes create missing directories, replace an existing file, and reject
 * with a `StorageFullError` when the disk is full.
 */
export interface FileStore {
  /** Returns the percent-encoded URI from which other capabilities read the file. */
  getUri(path: string): string;
  /** Moves a temporary file from the picker, the recorder or a download into the store. */
  importFile(sourceUri: string, path: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Reads the whole file, or at most its first `maxByteCount` bytes. Rejects if it is missing. */
  readFile(path: string, maxByteCount?: number): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Returns the names of the files in `directory`, or none if it is missing. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns the digest in lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** Does nothing if the file is missing. */
  deleteFile(path: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
