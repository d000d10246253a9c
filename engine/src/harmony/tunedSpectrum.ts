import type { AnalysisContext } from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';
import { clamp, findMaxIndex } from '../math/statistics';
import { mapChunks } from '../signal/framing';
import type { Signal } from '../signal/signal';
import {
  BINS_PER_SEMITONE,
  FRAME_DURATION_MS,
  SPECTRUM_FRAMING,
  TUNED_BIN_COUNT,
  UNTUNED_BIN_COUNT,
} from './parameters';

/** 55 dB below the loudest frame. */
const SILENCE_RATIO = 10 ** (-55 / 20);
/** The trained models need 7.5 s, so less is padded with silence. */
const MIN_FRAME_COUNT = 40;

type SpectrumOutputs = {
  peakMagnitudes: Tensor<Float32Array>;
  levels: Tensor<Uint8Array>;
  tuningPhasors: Tensor<Float32Array>;
};

interface TunedSpectrum {
  /** `[frame, TUNED_BIN_COUNT]`, in steps of 0.5 dB, without leading and trailing silence. */
  readonly levels: Uint8Array;
  /** Time of the first frame. */
  readonly startMs: number;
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

  const [firstFrame, endFrame] = findAudibleFrames(outputs.peakMagnitudes.data);
  const levels = new Uint8Array(
    Math.max(MIN_FRAME_COUNT, endFrame - firstFrame) * TUNED_BIN_COUNT,
  );
  for (let frame = firstFrame; frame < endFrame; frame++) {
    const start = frame * UNTUNED_BIN_COUNT + firstBin;
    levels.set(
      outputs.levels.data.subarray(start, start + TUNED_BIN_COUNT),
      (frame - firstFrame) * TUNED_BIN_COUNT,
    );
  }
  return { levels, startMs: firstFrame * FRAME_DURATION_MS, tuningSemitones };
}

/** Returns the first audible frame and the frame after the last. */
function findAudibleFrames(peakMagnitudes: Float32Array): [number, number] {
  const threshold =
    SILENCE_RATIO * peakMagnitudes[findMaxIndex(peakMagnitudes)];
  const isAudible = Array.from(
    peakMagnitudes,
    magnitude => magnitude >= threshold,
  );
  return [isAudible.indexOf(true), isAudible.lastIndexOf(true) + 1];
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
