import type { HarmonyFeatures } from '../harmony';
import { getActivationTensor } from '../harmony/harmonyFeatures';
import type { PitchClassVectors } from '../harmony/trackSequence';
import type { AnalysisContext } from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';

interface TrackEmbeddings {
  /** One for about every 5 s of music, at hops of `SEGMENT_HOP_FRAMES`. */
  readonly segmentEmbeddings: PitchClassVectors;
  /** `[window, CATALOGUE_EMBEDDING_SIZE]`: unit vectors of 20 s each that ignore transposition. */
  readonly windowEmbeddings: Tensor<Float32Array>;
}

export const SEGMENT_HOP_FRAMES = 4;

/** Runs the cover-song model. `features` must have a key. */
export function embedTrack(
  features: HarmonyFeatures,
  context: AnalysisContext,
): Promise<TrackEmbeddings> {
  return context.runModel<TrackEmbeddings>('other_version_embedder', {
    activations: getActivationTensor(features),
  });
}
