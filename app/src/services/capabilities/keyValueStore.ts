/** Persistent strings. Writing one key is atomic; a batch is not. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  /** Maps each of `keys` to its value, or to null if it is missing. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Rejects with a `StorageFullError` when the disk is full. */
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
