import type { HarmonyFeatures } from '../harmony';
import type { AnalysisContext } from '../inference/analysisContext';
import { computeSum, findMaxIndex } from '../math/statistics';
import { embedTrack } from './embedTrack';

export const CATALOGUE_EMBEDDING_SIZE = 128;
const MAX_EMBEDDING_COUNT = 10;
const CLUSTERING_ITERATION_COUNT = 5;

/**
 * Summarises a track as up to ten unit vectors that do not depend on its key, to be
 * compared by inner product. Returns none for a track that is not tonal music.
 */
export async function computeCatalogueEmbeddings(
  features: HarmonyFeatures,
  context: AnalysisContext,
): Promise<Float32Array[]> {
  if (features.key === null) {
    return [];
  }
  const { data, dims } = (await embedTrack(features, context)).windowEmbeddings;
  const windows = Array.from({ length: dims[0] }, (_, index) =>
    data.slice(
      index * CATALOGUE_EMBEDDING_SIZE,
      (index + 1) * CATALOGUE_EMBEDDING_SIZE,
    ),
  );
  return windows.length <= MAX_EMBEDDING_COUNT
    ? windows
    : findCentroids(windows);
}

/** Spherical k-means, started from evenly spaced vectors. */
function findCentroids(vectors: readonly Float32Array[]): Float32Array[] {
  let centroids = Array.from(
    { length: MAX_EMBEDDING_COUNT },
    (_, index) =>
      vectors[
        Math.floor(((index + 0.5) * vectors.length) / MAX_EMBEDDING_COUNT)
      ],
  );
  for (let iteration = 0; iteration < CLUSTERING_ITERATION_COUNT; iteration++) {
    const clusters = vectors.map(vector =>
      findMaxIndex(
        centroids.map(centroid => computeInnerProduct(vector, centroid)),
      ),
    );
    centroids = centroids.map((centroid, cluster) => {
      const members = vectors.filter((_, index) => clusters[index] === cluster);
      return members.length > 0 ? computeMeanDirection(members) : centroid;
    });
  }
  return centroids;
}

function computeInnerProduct(left: Float32Array, right: Float32Array): number {
  return left.reduce((sum, value, index) => sum + value * right[index], 0);
}

function computeMeanDirection(vectors: readonly Float32Array[]): Float32Array {
  const sum = vectors[0].map((_, index) =>
    computeSum(vectors.map(vector => vector[index])),
  );
  const norm = Math.hypot(...sum);
  return sum.map(value => value / norm);
}
