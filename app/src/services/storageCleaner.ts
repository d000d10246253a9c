import pLimit from 'p-limit';

import type { CoreRepositories } from '../repositories/coreRepositories';
import {
  AUDIO_DIRECTORY,
  FEATURE_DIRECTORY,
  getFeaturePath,
  parseSha256,
  parseTrackId,
} from '../repositories/filePaths';
import type { Repository } from '../repositories/recordStore';
import type { FileStore } from './capabilities/fileStore';
import { logError } from './errors';

type DeletableRecords = Pick<Repository<unknown>, 'listIds' | 'deleteRecords'>;

/**
 * Removes the tracks, results and files that nothing refers to. Deleting is
 * therefore one write, and whatever a crash leaves behind goes in the next pass.
 */
export interface StorageCleaner {
  /** Keeps the tracks that `listTrackIds` returns, as comparisons keep theirs. */
  addTrackReferences(listTrackIds: () => Promise<readonly string[]>): void;
  /** Deletes the records of `repository`, whose ids are track ids, with their tracks. */
  addTrackRepository(repository: DeletableRecords): void;
  /** Keeps a track that is being imported until its first `releaseRecord`. */
  registerNewTrack(trackId: string): void;
  /** Keeps a track or result that nothing refers to, until the matching `releaseRecord`. */
  retainRecord(id: string): void;
  releaseRecord(id: string): void;
  /** Retains `ids` while `saveReferences` writes the record that refers to them. */
  retainDuring(
    ids: readonly string[],
    saveReferences: () => Promise<void>,
  ): Promise<void>;
  /** Resolves to true if a stored comparison or another source refers to the track. */
  isTrackReferenced(trackId: string): Promise<boolean>;
  /** `releasedIds` are tracks and results that just lost a reference. Never rejects. */
  removeUnusedData(releasedIds?: readonly (string | null)[]): Promise<void>;
}

export function createStorageCleaner(
  fileStore: FileStore,
  { comparisons, results, tracks }: CoreRepositories,
): StorageCleaner {
  const trackReferenceSources: (() => Promise<readonly string[]>)[] = [];
  const dependentRepositories: DeletableRecords[] = [results, tracks];
  const retainCounts = new Map<string, number>();
  const allReleasedIds = new Set<string | null>();
  const enqueuePass = pLimit(1);
  let latestPass = Promise.resolve();

  async function listPaths(directory: string): Promise<string[]> {
    const fileNames = await fileStore.listFiles(directory);
    return fileNames.map(fileName => `${directory}/${fileName}`);
  }

  async function loadReferences(): Promise<{
    referencedIds: readonly (string | null)[];
    hasDamagedRecord: boolean;
  }> {
    const comparisonIds = await comparisons.listIds();
    const records = await comparisons.getRecords(comparisonIds);
    const referencedTrackIds = await Promise.all(
      trackReferenceSources.map(listTrackIds => listTrackIds()),
    );
    return {
      referencedIds: [
        ...referencedTrackIds.flat(),
        ...records.flatMap(record => [
          record.trackAId,
          record.trackBId,
          record.resultId,
        ]),
      ],
      hasDamagedRecord: records.length < comparisonIds.length,
    };
  }

  /** Returns a predicate that is true for the id of an unused track or result. */
  async function loadUnusedIdPredicate(): Promise<(id: string) => boolean> {
    const retainedIds = [...retainCounts.keys()];
    const { referencedIds, hasDamagedRecord } = await loadReferences();
    const usedIds = new Set([...retainedIds, ...referencedIds]);

    // The references of a damaged comparison are unknown, and a recording cannot be replaced.
    return id =>
      !usedIds.has(id) && (!hasDamagedRecord || allReleasedIds.has(id));
  }

  async function runPass(): Promise<void> {
    // Candidates are listed before references, so nothing created during the pass is removed.
    const featurePaths = await listPaths(FEATURE_DIRECTORY);
    const audioPaths = await listPaths(AUDIO_DIRECTORY);
    const idLists = await Promise.all(
      dependentRepositories.map(repository => repository.listIds()),
    );
    const isUnusedId = await loadUnusedIdPredicate();

    for (const [index, repository] of dependentRepositories.entries()) {
      await repository.deleteRecords(idLists[index].filter(isUnusedId));
    }

    const isUnusedAudio = (path: string): boolean =>
      isUnusedId(parseTrackId(path));
    const usedFeaturePaths = new Set(
      audioPaths
        .filter(path => !isUnusedAudio(path))
        .map(path => getFeaturePath(parseSha256(path))),
    );
    const unusedPaths = [
      ...audioPaths.filter(isUnusedAudio),
      ...featurePaths.filter(path => !usedFeaturePaths.has(path)),
    ];
    for (const path of unusedPaths) {
      await fileStore.deleteFile(path);
    }
  }

  function removeUnusedData(
    releasedIds: readonly (string | null)[] = [],
  ): Promise<void> {
    releasedIds.forEach(id => allReleasedIds.add(id));
    // A pass that has not started yet covers this request too.
    if (enqueuePass.pendingCount === 0) {
      latestPass = enqueuePass(runPass).catch(logError);
    }
    return latestPass;
  }

  function retainRecord(id: string): void {
    retainCounts.set(id, (retainCounts.get(id) ?? 0) + 1);
  }

  function releaseRecord(id: string): void {
    const retainCount = retainCounts.get(id) ?? 0;
    if (retainCount > 1) {
      retainCounts.set(id, retainCount - 1);
    } else {
      retainCounts.delete(id);
      void removeUnusedData([id]);
    }
  }

  return {
    addTrackReferences(listTrackIds) {
      trackReferenceSources.push(listTrackIds);
    },
    addTrackRepository(repository) {
      dependentRepositories.push(repository);
    },
    registerNewTrack(trackId) {
      retainCounts.set(trackId, retainCounts.get(trackId) ?? 0);
    },
    retainRecord,
    releaseRecord,
    async retainDuring(ids, saveReferences) {
      ids.forEach(retainRecord);
      try {
        await saveReferences();
      } finally {
        ids.forEach(releaseRecord);
      }
    },
    async isTrackReferenced(trackId) {
      return (await loadReferences()).referencedIds.includes(trackId);
    },
    removeUnusedData,
  };
}
