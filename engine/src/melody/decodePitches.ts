import type { AnalysisContext } from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';

export type LeadModelOutputs = Readonly<
  Record<'pitches' | 'voicing', Tensor<Float32Array>>
>;

export async function decodePitches(
  { pitches, voicing }: LeadModelOutputs,
  context: AnalysisContext,
): Promise<Float32Array> {
  await context.yieldIfNeeded();
  return pitches.data.map((pitch, index) =>
    voicing.data[index] > 0.5 ? pitch : 0,
  );
}
