// The functions that `AnalysisPool` runs on worker threads.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createAnalysisContext,
  encodeFeatures,
  type Dimension,
  type TrackFeatures,
} from '@akin/engine';
import { createNodeInferenceRuntime, decodeAudioFile } from '@akin/engine-node';
import {
  createFingerprint,
  extractIndexLandmarks,
  type Landmark,
} from '@akin/engine/src/fingerprint';
import { computeCatalogueEmbeddings } from '@akin/engine/src/otherVersion';
import { matchDimension } from '@akin/engine/src/pipeline/matchDimension';
import type { DimensionMatches } from '@akin/engine/src/pipeline/scoreDimension';
import type { DimensionMatch } from '@akin/engine/src/result/dimensionMatch';
import { extractSharedAudio } from '@akin/engine/src/sharedAudio';
import { prepareSignal } from '@akin/engine/src/signal/prepareSignal';

import { toCompactFeatures, type CompactFeatures } from './compactFeatures';

export { analyseFile } from '@akin/engine-node';

export interface SearchKeys {
  readonly embeddings: readonly Float32Array[];
  readonly landmarks: readonly Landmark[];
}

export interface IndexEntry extends SearchKeys {
  readonly durationMs: number;
  /** Encoded `CompactFeatures`. */
  readonly features: Uint8Array;
  readonly fingerprint: Uint8Array;
}

const context = createAnalysisContext({
  runtime: createNodeInferenceRuntime(),
});

export async function createSearchKeys({
  harmony,
  sharedAudio,
}: TrackFeatures): Promise<SearchKeys> {
  return {
    embeddings: await computeCatalogueEmbeddings(harmony, context),
    landmarks: await extractIndexLandmarks(sharedAudio, context),
  };
}

export async function createIndexEntry(
  features: TrackFeatures,
): Promise<IndexEntry> {
  return {
    ...(await createSearchKeys(features)),
    durationMs: features.durationMs,
    features: encodeFeatures(toCompactFeatures(features)),
    fingerprint: await createFingerprint(features.sharedAudio, context),
  };
}

export async function matchSong(input: {
  query: CompactFeatures;
  song: CompactFeatures;
  dimensions: readonly Exclude<Dimension, 'shared_audio'>[];
}): Promise<DimensionMatches> {
  // A matcher reads only the features of its own dimension.
  const [query, song] = [input.query, input.song] as TrackFeatures[];
  const matches: DimensionMatches = {};
  for (const dimension of input.dimensions) {
    matches[dimension] = await matchDimension(dimension, query, song, context);
  }
  return matches;
}

/** Measures the audio that `query` shares with the MP3 file in `preview`. */
export async function matchPreview(input: {
  query: TrackFeatures;
  preview: Uint8Array;
}): Promise<DimensionMatch | null> {
  const directory = await mkdtemp(path.join(tmpdir(), 'akin-preview-'));
  try {
    const filePath = path.join(directory, 'preview.mp3');
    await writeFile(filePath, input.preview);
    const signal = await prepareSignal(
      await decodeAudioFile(filePath),
      context,
    );
    const { durationMs, rmsLevel } = signal;
    const sharedAudio = await extractSharedAudio(signal, context);
    const features = { durationMs, rmsLevel, sharedAudio } as TrackFeatures;
    return await matchDimension('shared_audio', input.query, features, context);
  } finally {
    await rm(directory, { recursive: true });
  }
}
