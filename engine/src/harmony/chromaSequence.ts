import type { AnalysisContext } from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';
import type { PitchClassSequence } from './alignSequences';
import type { HarmonyFeatures } from './harmonyFeatures';
import { ACTIVATION_SIZE } from './parameters';

export function getActivationTensor({
  activations,
}: HarmonyFeatures): Tensor<Uint8Array> {
  return {
    data: activations,
    dims: [activations.length / ACTIVATION_SIZE, ACTIVATION_SIZE],
  };
}

export async function computeChromaSequence(
  features: HarmonyFeatures,
  context: AnalysisContext,
): Promise<PitchClassSequence> {
  const { chroma } = await context.runModel('harmony_chroma', {
    activations: getActivationTensor(features),
  });
  return chroma;
}
