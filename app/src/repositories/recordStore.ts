import pLimit from 'p-limit';
import { v7 as createTimeOrderedUuid } from 'uuid';

import type { KeyValueStore } from '../services/capabilities/keyValueStore';
import {
  parseRecord,
  serialiseRecord,
  type RecordDefinition,
} from './recordFormat';

/** Bounds the time for which validation blocks the JavaScript thread. */
const READ_BATCH_SIZE = 50;

/** Maps each changed id to its new value, or to null after deletion. */
export type RecordChanges<Value> = ReadonlyMap<string, Value | null>;

/** Versioned, validated records of one kind, one per storage key. */
export interface Repository<Value> {
  /** Reads no record. Ids from `createRecordId` come newest first. */
  listIds(): Promise<string[]>;
  /** Resolves to null for a missing or damaged record. */
  getRecord(id: string): Promise<Value | null>;
  /** Omits missing and damaged records. */
  getRecords(ids: readonly string[]): Promise<Value[]>;
  saveRecord(id: string, value: Value): Promise<void>;
  /** Does nothing if the record is missing, so that it cannot undo a deletion. */
  updateRecord(id: string, fields: Partial<Value>): Promise<void>;
  deleteRecords(ids: readonly string[]): Promise<void>;
  /** Calls `listener` after each write. Returns a function that unsubscribes. */
  subscribe(listener: (changes: RecordChanges<Value>) => void): () => void;
}

export interface RecordStore {
  /** Open each definition once, because subscribers belong to the returned instance. */
  openRepository<Value>(definition: RecordDefinition<Value>): Repository<Value>;
  /** Empties the repositories in the order they were opened, then removes every other key. */
  deleteAllRecords(): Promise<void>;
}

/** Returns a version 7 UUID, so that ids sort by creation time. */
export function createRecordId(): string {
  return createTimeOrderedUuid();
}

export function sortIdsNewestFirst(ids: Iterable<string>): string[] {
  return [...ids].sort().reverse();
}

export function createRecordStore(keyValueStore: KeyValueStore): RecordStore {
  const repositories: Pick<Repository<unknown>, 'listIds' | 'deleteRecords'>[] =
    [];

  return {
    openRepository(definition) {
      const repository = createRepository(keyValueStore, definition);
      repositories.push(repository);
      return repository;
    },
    async deleteAllRecords() {
      for (const repository of repositories) {
        await repository.deleteRecords(await repository.listIds());
      }
      await keyValueStore.removeMany(await keyValueStore.getAllKeys());
    },
  };
}

function createRepository<Value>(
  keyValueStore: KeyValueStore,
  definition: RecordDefinition<Value>,
): Repository<Value> {
  const keyPrefix = `${definition.name}/`;
  const listeners = new Set<(changes: RecordChanges<Value>) => void>();
  const enqueueWrite = pLimit(1);

  function notifyListeners(changes: RecordChanges<Value>): void {
    listeners.forEach(listener => listener(changes));
  }

  async function getRecords(ids: readonly string[]): Promise<Value[]> {
    const records: Value[] = [];
    for (let start = 0; start < ids.length; start += READ_BATCH_SIZE) {
      const keys = ids
        .slice(start, start + READ_BATCH_SIZE)
        .map(id => keyPrefix + id);
      const textByKey = await keyValueStore.getMany(keys);
      for (const key of keys) {
        const text = textByKey[key];
        const record = text === null ? null : parseRecord(definition, text);
        if (record !== null) {
          records.push(record);
        }
      }
    }
    return records;
  }

  async function getRecord(id: string): Promise<Value | null> {
    const [record = null] = await getRecords([id]);
    return record;
  }

  async function writeRecord(id: string, value: Value): Promise<void> {
    await keyValueStore.setItem(
      keyPrefix + id,
      serialiseRecord(definition, value),
    );
    notifyListeners(new Map([[id, value]]));
  }

  return {
    async listIds() {
      const keys = await keyValueStore.getAllKeys();
      return sortIdsNewestFirst(
        keys
          .filter(key => key.startsWith(keyPrefix))
          .map(key => key.slice(keyPrefix.length)),
      );
    },
    getRecord,
    getRecords,
    saveRecord: (id, value) => enqueueWrite(() => writeRecord(id, value)),
    updateRecord: (id, fields) =>
      enqueueWrite(async () => {
        const record = await getRecord(id);
        if (record !== null) {
          await writeRecord(id, { ...record, ...fields });
        }
      }),
    deleteRecords: ids =>
      enqueueWrite(async () => {
        if (ids.length > 0) {
          await keyValueStore.removeMany(ids.map(id => keyPrefix + id));
          notifyListeners(new Map(ids.map(id => [id, null])));
        }
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
