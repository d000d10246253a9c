import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { isUnfinished } from '@akin/app/src/repositories/comparison';
import { getFeaturePath } from '@akin/app/src/repositories/filePaths';
import type { CoreCapabilities } from '@akin/app/src/services/capabilities/coreCapabilities';
import { createCoreServices } from '@akin/app/src/services/createCoreServices';

import { createCoreDoubles } from '../app/coreDoubles';
import { startTestComparison, waitForRunEnd } from '../app/storedComparisons';
import { listStoredData } from './listStoredData';

type Write = (phone: CoreCapabilities) => Promise<void>;

/** Returns a phone that logs each write. Writes that are not atomic are logged in parts. */
function createLoggingPhone(writes: Write[]): CoreCapabilities {
  const phone = createCoreDoubles();
  function applyWrite(write: Write) {
    writes.push(write);
    return write(phone);
  }
  async function writeFile(path: string, bytes: Uint8Array) {
    await applyWrite(({ fileStore }) =>
      fileStore.writeFile(path, bytes.subarray(0, bytes.length / 2)),
    );
    await applyWrite(({ fileStore }) => fileStore.writeFile(path, bytes));
  }

  return {
    ...phone,
    fileStore: {
      ...phone.fileStore,
      writeFile,
      importFile: (uri, path) =>
        writeFile(path, readFileSync(fileURLToPath(uri))),
      moveFile: (...paths) =>
        applyWrite(({ fileStore }) => fileStore.moveFile(...paths)),
      deleteFile: path =>
        applyWrite(({ fileStore }) => fileStore.deleteFile(path)),
    },
    keyValueStore: {
      ...phone.keyValueStore,
      setItem: (key, value) =>
        applyWrite(({ keyValueStore }) => keyValueStore.setItem(key, value)),
      async removeMany(keys) {
        for (const key of keys) {
          await applyWrite(({ keyValueStore }) =>
            keyValueStore.removeMany([key]),
          );
        }
      },
    },
  };
}

/** Launches the app on a phone where only `writes` reached the disk. */
async function relaunchAfter(writes: Write[]) {
  const phone = createCoreDoubles();
  for (const write of writes) {
    await write(phone);
  }
  const { comparisonService, repositories } = createCoreServices(phone);
  await comparisonService.recoverAfterLaunch();

  const comparisons = await repositories.comparisons.getRecords(
    await repositories.comparisons.listIds(),
  );
  const trackIds = comparisons.flatMap(({ trackAId, trackBId }) => [
    trackAId,
    trackBId,
  ]);
  const tracks = await repositories.tracks.getRecords(trackIds);
  return {
    comparisons,
    storedNames: await listStoredData(phone),
    cacheNames: tracks.map(({ sha256 }) => getFeaturePath(sha256)),
    requiredNames: [
      ...comparisons.map(({ id }) => `comparison/${id}`),
      ...comparisons
        .filter(({ status }) => status === 'done')
        .map(({ resultId }) => `result/${resultId}`),
      ...trackIds.map(id => `track/${id}`),
      ...tracks.map(({ localUri }) => localUri),
    ],
  };
}

describe('a launch after a crash at any write of import, save or delete', () => {
  const launches: Awaited<ReturnType<typeof relaunchAfter>>[] = [];
  let keptId: string;
  let writeCountWhenKeptWasDone: number;

  beforeAll(async () => {
    const writes: Write[] = [];
    const services = createCoreServices(createLoggingPhone(writes));
    const { comparisonService, repositories, storageCleaner } = services;

    keptId = (await startTestComparison(services)).comparisonId;
    await waitForRunEnd(services, keptId);
    writeCountWhenKeptWasDone = writes.length;
    await comparisonService.addCoverCheck(
      (await repositories.comparisons.getRecord(keptId))!,
    );
    const { comparisonId } = await startTestComparison(services);
    await waitForRunEnd(services, comparisonId);
    await comparisonService.deleteComparison(comparisonId);
    await storageCleaner.removeUnusedData();

    for (let writeCount = 0; writeCount <= writes.length; writeCount++) {
      launches.push(await relaunchAfter(writes.slice(0, writeCount)));
    }
  });

  it('keeps a comparison that had finished', () => {
    for (const { comparisons } of launches.slice(writeCountWhenKeptWasDone)) {
      expect(comparisons).toContainEqual(
        expect.objectContaining({ id: keptId, status: 'done' }),
      );
    }
  });

  it('has the result, tracks and audio of every listed comparison', () => {
    for (const { storedNames, requiredNames } of launches) {
      expect(storedNames).toEqual(expect.arrayContaining(requiredNames));
    }
  });

  it('removes every orphaned record and file', () => {
    for (const { storedNames, requiredNames, cacheNames } of launches) {
      expect([...requiredNames, ...cacheNames]).toEqual(
        expect.arrayContaining(storedNames),
      );
    }
  });

  it('leaves no comparison running', () => {
    expect(
      launches.flatMap(({ comparisons }) => comparisons.filter(isUnfinished)),
    ).toEqual([]);
  });
});
