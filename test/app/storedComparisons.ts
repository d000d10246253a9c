import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { isUnfinished } from '@akin/app/src/repositories/comparison';
import type { CoreCapabilities } from '@akin/app/src/services/capabilities/coreCapabilities';
import type { AnalysisRun } from '@akin/app/src/services/comparisons/analysisRuns';
import {
  createCoreServices,
  type CoreServices,
} from '@akin/app/src/services/createCoreServices';

import { SONG_IN_A_MINOR, SONG_IN_E_FLAT_MAJOR } from '../audio/arrangements';
import { createTemporaryDirectory, writeAudioFile } from '../audio/audioFiles';
import { synthesiseSong } from '../audio/synthesis';
import { createTemporaryCopy } from './coreDoubles';

const audioDirectory = createTemporaryDirectory();

/** Encodes `samples` to a new temporary file and returns its path. */
export function createAudioFile(
  samples: Float32Array,
  extension = 'wav',
  outputArguments: string[] = [],
) {
  return writeAudioFile(
    path.join(audioDirectory, `${randomUUID()}.${extension}`),
    samples,
    outputArguments,
  );
}

export const SONG_A_PATH = createAudioFile(
  synthesiseSong({ ...SONG_IN_A_MINOR, durationSeconds: 12 }),
);
export const SONG_B_PATH = createAudioFile(
  synthesiseSong({ ...SONG_IN_E_FLAT_MAJOR, durationSeconds: 11 }),
);

export function importTestTrack(
  { trackService }: CoreServices,
  filePath = SONG_A_PATH,
  title = 'Paper Lanterns',
) {
  return trackService.importTrack({
    uri: createTemporaryCopy(filePath),
    source: 'file',
    title,
  });
}

/** Resolves to the run when it is next done, failed or cancelled. */
export function waitForRunEnd(
  { analysisRuns }: CoreServices,
  comparisonId: string,
) {
  return new Promise<AnalysisRun>(resolve => {
    analysisRuns.subscribe(
      (id, run) => id === comparisonId && !isUnfinished(run) && resolve(run),
    );
  });
}

/** Imports two files and queues their comparison. */
export async function startTestComparison(
  services: CoreServices,
  {
    pathA = SONG_A_PATH,
    pathB = SONG_B_PATH,
    titleA = 'Paper Lanterns',
    titleB = 'Night Ferry',
    coverCheck = false,
  } = {},
) {
  const trackA = await importTestTrack(services, pathA, titleA);
  const trackB = await importTestTrack(services, pathB, titleB);
  const comparisonId = await services.comparisonService.startComparison({
    trackAId: trackA.id,
    trackBId: trackB.id,
    coverCheck,
  });
  return { comparisonId, trackA, trackB };
}

/**
 * Stores a finished comparison, as an earlier launch of the app would have. The
 * app must not be mounted, because its clean-up would remove the new tracks.
 */
export async function storeComparison(
  capabilities: CoreCapabilities,
  options?: Parameters<typeof startTestComparison>[1],
) {
  const services = createCoreServices(capabilities);
  const { comparisonId, trackA, trackB } = await startTestComparison(
    services,
    options,
  );
  expect(await waitForRunEnd(services, comparisonId)).toMatchObject({
    status: 'done',
  });
  await services.storageCleaner.removeUnusedData();
  const comparison =
    (await services.repositories.comparisons.getRecord(comparisonId))!;
  const result = (await services.repositories.results.getRecord(
    comparison.resultId!,
  ))!;
  return { services, comparison, result, trackA, trackB };
}
