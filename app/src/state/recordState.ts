import { atom, atomFamily, constSelector, useRecoilValue } from 'recoil';

import {
  sortIdsNewestFirst,
  type RecordChanges,
  type Repository,
} from '../repositories/recordStore';
import type { Services } from '../services/createServices';
import { logError } from '../services/errors';
import { createServiceEffect } from './services';

/** Undefined while a value is loading, and null if it is missing or damaged. */
export type Loaded<Value> = Value | null | undefined;

interface RecordHooks<Value> {
  /** Loads one record and follows its changes. A null or undefined `id` is returned as it is. */
  useRecord(id: Loaded<string>): Loaded<Value>;
  /** Follows the ids, newest first, without loading a record. Undefined while loading. */
  useRecordIds(): readonly string[] | undefined;
}

/** Mirrors a repository in Recoil. Call it once per repository, at module level, with a unique `key`. */
export function createRecordHooks<Value>(
  key: string,
  selectRepository: (services: Services) => Repository<Value>,
): RecordHooks<Value> {
  const recordState = atomFamily<Loaded<Value>, string>({
    key,
    default: undefined,
    effects: id => [
      createServiceEffect((services, setRecord) =>
        watchRecord(selectRepository(services), id, setRecord),
      ),
    ],
  });
  const idsState = atom<Loaded<readonly string[]>>({
    key: `${key}Ids`,
    default: undefined,
    effects: [
      createServiceEffect((services, setIds) =>
        watchIds(selectRepository(services), setIds),
      ),
    ],
  });

  return {
    useRecord(id) {
      return useRecoilValue<Loaded<Value>>(
        typeof id === 'string' ? recordState(id) : constSelector(id),
      );
    },
    useRecordIds() {
      const ids = useRecoilValue(idsState);
      if (ids === null) {
        throw new Error(`The ids of the ${key} records could not be read`);
      }
      return ids;
    },
  };
}

function watchRecord<Value>(
  repository: Repository<Value>,
  id: string,
  setRecord: (record: Value | null) => void,
): () => void {
  let hasChanged = false;
  void repository
    .getRecord(id)
    .catch(handleReadError)
    .then(record => hasChanged || setRecord(record));

  return repository.subscribe(changes => {
    const record = changes.get(id);
    if (record !== undefined) {
      hasChanged = true;
      setRecord(record);
    }
  });
}

function watchIds<Value>(
  repository: Repository<Value>,
  setIds: (ids: string[] | null) => void,
): () => void {
  let latestIds = repository.listIds().catch(handleReadError);
  void latestIds.then(setIds);

  return repository.subscribe(changes => {
    latestIds = latestIds.then(ids => ids && applyChanges(ids, changes));
    void latestIds.then(setIds);
  });
}

function applyChanges<Value>(
  ids: readonly string[],
  changes: RecordChanges<Value>,
): string[] {
  return sortIdsNewestFirst(new Set([...ids, ...changes.keys()])).filter(
    id => changes.get(id) !== null,
  );
}

function handleReadError(error: unknown): null {
  logError(error);
  return null;
}
