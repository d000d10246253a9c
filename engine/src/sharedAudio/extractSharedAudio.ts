import type { AnalysisContext } from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';
import { computeSum } from '../math/statistics';
import { mapChunks } from '../signal/framing';
import type { Signal } from '../signal/signal';
import {
  FRAME_DURATION_MS,
  FRAMING,
  type SharedAudioFeatures,
} from './spectrogram';

type SpectrogramOutputs = {
  spectrogram: Tensor<Int8Array>;
  activeFrameCounts: Tensor<Float32Array>;
  peakCells: Tensor<Int16Array>;
  peakStrengths: Tensor<Uint8Array>;
};

export async function extractSharedAudio(
  signal: Signal,
  context: AnalysisContext,
): Promise<SharedAudioFeatures> {
  const rmsLevel = { data: Float32Array.of(signal.rmsLevel), dims: [1] };
  const outputs = await mapChunks(
    signal.halfRateSamples,
    FRAMING,
    context,
    samples =>
      context.runModel<SpectrogramOutputs>('shared_audio_spectrogram', {
        samples,
        rmsLevel,
      }),
  );
  return {
    spectrogram: outputs.spectrogram.data,
    activeMs: computeSum(outputs.activeFrameCounts.data) * FRAME_DURATION_MS,
    peakCells: outputs.peakCells.data,
    peakStrengths: outputs.peakStrengths.data,
  };
}
