import type { AnalysisContext } from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';
import { clamp } from '../math/statistics';
import { mapChunks } from '../signal/framing';
import type { Signal } from '../signal/signal';
import {
  BINS_PER_SEMITONE,
  SPECTRUM_FRAMING,
  TUNED_BIN_COUNT,
  UNTUNED_BIN_COUNT,
} from './parameters';

type SpectrumOutputs = {
  levels: Tensor<Uint8Array>;
  tuningPhasors: Tensor<Float32Array>;
};

interface TunedSpectrum {
  /** `[frame, TUNED_BIN_COUNT]`, in steps of 0.5 dB. */
  readonly levels: Uint8Array;
  /** Deviation from A = 440 Hz, from −0.5 to 0.5. */
  readonly tuningSemitones: number;
}

/** Computes a logarithmic-frequency spectrum, shifted by whole bins to cancel the track's tuning. */
export async function computeTunedSpectrum(
  signal: Signal,
  context: AnalysisContext,
): Promise<TunedSpectrum> {
  const outputs = await mapChunks(
    signal.halfRateSamples,
    SPECTRUM_FRAMING,
    context,
    samples =>
      context.runModel<SpectrumOutputs>('harmony_spectrum', { samples }),
  );
  const tuningSemitones = estimateTuning(outputs.tuningPhasors.data);
  const firstBin =
    1 + clamp(Math.round(tuningSemitones * BINS_PER_SEMITONE), -1, 1);

  const [frameCount] = outputs.levels.dims;
  const levels = new Uint8Array(frameCount * TUNED_BIN_COUNT);
  for (let frame = 0; frame < frameCount; frame++) {
    const start = frame * UNTUNED_BIN_COUNT + firstBin;
    levels.set(
      outputs.levels.data.subarray(start, start + TUNED_BIN_COUNT),
      frame * TUNED_BIN_COUNT,
    );
  }
  return { levels, tuningSemitones };
}

function estimateTuning(phasors: Float32Array): number {
  let real = 0;
  let imaginary = 0;
  for (let index = 0; index < phasors.length; index += 2) {
    real += phasors[index];
    imaginary += phasors[index + 1];
  }
  return Math.atan2(imaginary, real) / (2 * Math.PI);
}
