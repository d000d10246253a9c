import type { AnalysisContext } from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';
import { evaluateCurve, type Curve } from '../math/curve';
import { computeSum } from '../math/statistics';
import { computeMovingMean } from './movingMean';

const BLOCK_SIZE_FRAMES = 16;
const CONTEXT_RADIUS_BLOCKS = 8;
/** Weight of the instrument by the voice's share of the surrounding 8 s: a fill between sung phrases is not the lead. */
const INSTRUMENT_WEIGHT_CURVE: Curve = [
  [0.15, 1],
  [0.35, 0.25],
];
const UNISON_TOLERANCE_SEMITONES = 0.6;
const YIELD_INTERVAL_FRAMES = 4096;

/** Each output is `[frame, source]`. The sources are the voice and the lead instrument. */
export type LeadModelOutputs = Readonly<
  Record<'pitches' | 'probabilities', Tensor<Float32Array>>
>;

/** The most probable lead pitch of every frame, rests included, and its probability. */
export interface Lead {
  readonly pitches: Float32Array;
  readonly probabilities: Float32Array;
  /** The instrument's share of both sources' probabilities over the whole track. */
  readonly instrumentShare: number;
}

/** Chooses between the voice and the instrument in each frame. */
export async function selectLead(
  outputs: LeadModelOutputs,
  context: AnalysisContext,
): Promise<Lead> {
  const sourcePitches = outputs.pitches.data;
  const sourceProbabilities = outputs.probabilities.data;
  const [voiceLevels, instrumentLevels] = [0, 1].map(source =>
    computeSourceLevels(sourceProbabilities, source),
  );
  const instrumentWeights = voiceLevels.map((voiceLevel, block) =>
    evaluateCurve(
      INSTRUMENT_WEIGHT_CURVE,
      voiceLevel / (voiceLevel + instrumentLevels[block]),
    ),
  );
  const pitches = new Float32Array(outputs.pitches.dims[0]);
  const probabilities = new Float32Array(pitches.length);
  for (let frame = 0; frame < pitches.length; frame++) {
    if (frame % YIELD_INTERVAL_FRAMES === 0) {
      await context.yieldIfNeeded();
    }
    const voice = sourceProbabilities[2 * frame];
    const instrument =
      sourceProbabilities[2 * frame + 1] *
      instrumentWeights[Math.floor(frame / BLOCK_SIZE_FRAMES)];
    const interval = sourcePitches[2 * frame] - sourcePitches[2 * frame + 1];
    pitches[frame] = sourcePitches[2 * frame + (voice > instrument ? 0 : 1)];
    // The model divides the probability of an ambiguous timbre between the sources.
    probabilities[frame] =
      Math.abs(interval) < UNISON_TOLERANCE_SEMITONES
        ? voice + instrument
        : Math.max(voice, instrument);
  }
  const instrumentSum = computeSum(instrumentLevels);
  return {
    pitches,
    probabilities,
    instrumentShare: instrumentSum / (instrumentSum + computeSum(voiceLevels)),
  };
}

/** Returns the smoothed sum of the probabilities of `source` in each block of frames. */
function computeSourceLevels(
  probabilities: Float32Array,
  source: number,
): Float32Array {
  const blockSize = 2 * BLOCK_SIZE_FRAMES;
  const sums = new Float32Array(Math.ceil(probabilities.length / blockSize));
  for (let index = source; index < probabilities.length; index += 2) {
    sums[Math.floor(index / blockSize)] += probabilities[index];
  }
  return computeMovingMean(sums, CONTEXT_RADIUS_BLOCKS);
}
