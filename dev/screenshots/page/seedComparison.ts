import type { Comparison } from '@akin/app/src/repositories/comparison';
import { createRecordId } from '@akin/app/src/repositories/recordStore';
import type { Track } from '@akin/app/src/repositories/track';
import type { CoreCapabilities } from '@akin/app/src/services/capabilities/coreCapabilities';
import { analysePair } from '@akin/app/src/services/comparisons/analysePair';
import type { CoreServices } from '@akin/app/src/services/createCoreServices';
import { getBand, type ComparisonResult } from '@akin/engine';

export interface ComparisonSeed {
  readonly titleA: string;
  readonly titleB: string;
  /** Replaces fields of the example pair's real result. Without it, nothing is analysed. */
  readonly result?: Partial<ComparisonResult>;
  /** Replaces fields of the record that Home lists. */
  readonly comparison?: Partial<Comparison>;
}

export interface SeededComparison {
  readonly comparison: Comparison;
  readonly trackA: Track;
  readonly trackB: Track;
}

export async function seedComparison(
  { exampleAudio, inferenceRuntime }: CoreCapabilities,
  { featureService, repositories, trackService }: CoreServices,
  seed: ComparisonSeed,
): Promise<SeededComparison> {
  async function importExample(side: 'A' | 'B', title: string): Promise<Track> {
    return trackService.importTrack({
      uri: await exampleAudio.copyExampleFile(side),
      source: 'file',
      title,
    });
  }

  const trackA = await importExample('A', seed.titleA);
  const trackB = await importExample('B', seed.titleB);
  const coverCheck = seed.comparison?.coverCheck ?? false;
  const resultId = createRecordId();
  let score = seed.comparison?.score ?? null;

  if (seed.result) {
    const { signal } = new AbortController();
    const realResult = await analysePair(trackA, trackB, {
      featureService,
      runtime: inferenceRuntime,
      coverCheck,
      signal,
    });
    score = seed.result.score ?? realResult.score;
    await repositories.results.saveRecord(resultId, {
      ...realResult,
      band: getBand(score),
      ...seed.result,
    });
  }

  const comparison: Comparison = {
    id: createRecordId(),
    trackAId: trackA.id,
    trackBId: trackB.id,
    status: 'done',
    coverCheck,
    resultId,
    score,
    band: score === null ? null : getBand(score),
    errorCode: null,
    failedTrackId: null,
    createdAt: new Date().toISOString(),
    ...seed.comparison,
  };
  await repositories.comparisons.saveRecord(comparison.id, comparison);
  return { comparison, trackA, trackB };
}
