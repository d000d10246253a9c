import { ANALYSIS_STAGES } from '@akin/engine';
import { createCoreDoubles } from '@akin/test/app/coreDoubles';
import {
  startTestComparison,
  storeComparison,
  waitForRunEnd,
} from '@akin/test/app/storedComparisons';
import { listStoredData } from '@akin/test/storage/listStoredData';

import { StorageFullError } from '../capabilities/storageFullError';
import { createCoreServices } from '../createCoreServices';

const COVER_MODEL_NAME = 'other_version_embedder';

let phone: ReturnType<typeof createCoreDoubles>;
let services: ReturnType<typeof createCoreServices>;

beforeEach(() => {
  phone = createCoreDoubles();
  services = createCoreServices(phone);
});

async function getComparison(id: string) {
  return (await services.repositories.comparisons.getRecord(id))!;
}

async function finishComparison() {
  const started = await startTestComparison(services);
  await waitForRunEnd(services, started.comparisonId);
  return { ...started, comparison: await getComparison(started.comparisonId) };
}

async function deleteComparison(id: string) {
  await services.comparisonService.deleteComparison(id);
  await services.storageCleaner.removeUnusedData();
}

describe('a run', () => {
  it('reports each stage once, in order', async () => {
    const stages: string[] = [];
    services.analysisRuns.subscribe(
      (_, { progress }) =>
        progress.stage !== stages.at(-1) && stages.push(progress.stage),
    );

    const { comparisonId } = await startTestComparison(services, {
      coverCheck: true,
    });
    await waitForRunEnd(services, comparisonId);

    expect(stages).toEqual(ANALYSIS_STAGES);
  });

  it('does not load the cover model when the check is off', async () => {
    const runModel = jest.spyOn(phone.inferenceRuntime, 'runModel');

    await finishComparison();

    expect(runModel.mock.calls.map(([modelName]) => modelName)).not.toContain(
      COVER_MODEL_NAME,
    );
  });

  it('saves the other results when the cover model fails to load', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { runModel } = phone.inferenceRuntime;
    phone.inferenceRuntime.runModel = (modelName, inputs) =>
      modelName === COVER_MODEL_NAME
        ? Promise.reject(new Error('Load failed'))
        : runModel(modelName, inputs);

    const { result } = await storeComparison(phone, { coverCheck: true });

    expect(result.coverCheckStatus).toBe('failed');
  });

  it('waits while another is running', async () => {
    const { trackA } = await startTestComparison(services);
    phone.audioDecoder.decodeFile = () => new Promise(() => {});

    const secondId = await services.comparisonService.startComparison({
      trackAId: trackA.id,
      trackBId: trackA.id,
      coverCheck: false,
    });
    await new Promise(resolve => setTimeout(resolve));

    expect(services.analysisRuns.getRun(secondId)).toMatchObject({
      status: 'queued',
    });
  });

  it('keeps the screen awake until it ends', async () => {
    const { comparisonId } = await startTestComparison(services);
    expect(phone.keepAwake.isActive).toBe(true);

    await waitForRunEnd(services, comparisonId);
    await new Promise(resolve => setTimeout(resolve));

    expect(phone.keepAwake.isActive).toBe(false);
  });

  it('finishes although the feature cache does not fit on the disk', async () => {
    jest
      .spyOn(phone.fileStore, 'writeFile')
      .mockRejectedValue(new StorageFullError());

    const { comparison } = await finishComparison();

    expect(comparison.status).toBe('done');
  });

  it('finishes when it is retried straight after Cancel', async () => {
    const { comparisonId } = await startTestComparison(services);
    await services.comparisonService.cancelComparison(comparisonId);

    services.comparisonService.retryComparison(
      await getComparison(comparisonId),
    );

    expect(await waitForRunEnd(services, comparisonId)).toMatchObject({
      status: 'done',
    });
  });

  it('is discarded at the next launch after Cancel', async () => {
    const { comparisonId } = await startTestComparison(services);
    await services.comparisonService.cancelComparison(comparisonId);

    await createCoreServices(phone).comparisonService.recoverAfterLaunch();

    expect(await listStoredData(phone)).toEqual([]);
  });

  it('writes nothing after eraseLocalData', async () => {
    await startTestComparison(services);

    await services.eraseLocalData();

    expect(await listStoredData(phone)).toEqual([]);
  });
});

describe('addCoverCheck', () => {
  it('replaces the result', async () => {
    const { comparison } = await finishComparison();

    await services.comparisonService.addCoverCheck(comparison);

    const { resultId } = await getComparison(comparison.id);
    expect(
      await services.repositories.results.getRecord(resultId!),
    ).toMatchObject({ coverCheckStatus: 'done' });
  });

  it('keeps the finished comparison when the disk is full', async () => {
    const { comparison } = await finishComparison();
    jest
      .spyOn(phone.keyValueStore, 'setItem')
      .mockRejectedValue(new StorageFullError());

    await expect(
      services.comparisonService.addCoverCheck(comparison),
    ).rejects.toThrow(StorageFullError);

    expect(await getComparison(comparison.id)).toEqual(comparison);
  });
});

describe('deleteComparison', () => {
  it('removes the result, the tracks and every cached file', async () => {
    const { comparisonId } = await finishComparison();

    await deleteComparison(comparisonId);

    expect(await listStoredData(phone)).toEqual([]);
  });

  it('keeps a track that another comparison uses', async () => {
    const { comparison, trackA } = await finishComparison();
    await services.repositories.comparisons.saveRecord('other', {
      ...comparison,
      id: 'other',
      trackBId: trackA.id,
    });

    await deleteComparison(comparison.id);

    expect(await services.repositories.tracks.listIds()).toEqual([trackA.id]);
  });

  it('keeps a track that a registered source refers to', async () => {
    const { comparisonId, trackB } = await finishComparison();
    services.storageCleaner.addTrackReferences(async () => [trackB.id]);

    await deleteComparison(comparisonId);

    expect(await services.repositories.tracks.listIds()).toEqual([trackB.id]);
  });

  it('removes its tracks although another comparison is damaged', async () => {
    const { comparisonId } = await finishComparison();
    await phone.keyValueStore.setItem('comparison/damaged', '{');

    await deleteComparison(comparisonId);

    expect(await listStoredData(phone)).toEqual(['comparison/damaged']);
  });
});

it('keeps the audio of a damaged comparison at launch', async () => {
  const { comparisonId, trackA } = await finishComparison();
  await services.storageCleaner.removeUnusedData();
  await phone.keyValueStore.setItem(`comparison/${comparisonId}`, '{');

  await createCoreServices(phone).comparisonService.recoverAfterLaunch();

  expect(await phone.fileStore.hasFile(trackA.localUri)).toBe(true);
});
