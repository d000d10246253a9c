import type { AnalysisContext } from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';
import { evaluateCurve, type Curve } from '../math/curve';
import { matchWindows } from '../math/matchWindows';
import { computeMean } from '../math/statistics';
import type { DimensionMatch } from '../result/dimensionMatch';
import { TIMBRE_BAND_COUNT } from './parameters';
import type { SoundFeatures } from './soundFeatures';

/** 5.6 s. */
const WINDOW_ROW_COUNT = 40;
/** A window with less energy per row is silent or steady. */
const MIN_WINDOW_ENERGY = 16;
/**
 * Share of the timbre distance that counts, by the similarity of the timbre sequences.
 * Tracks whose sound changes in step differ only in mastering or encoding.
 */
const DISTANCE_SHARE_CURVE: Curve = [
  [0.45, 1],
  [0.65, 0.04],
];
/** Keeps the statistic finite for identical tracks. */
const MIN_DISTANCE = 0.05;

/** The statistic is the negative logarithm of the distance between the timbres. */
export async function matchSound(
  a: SoundFeatures,
  b: SoundFeatures,
  context: AnalysisContext,
): Promise<DimensionMatch> {
  const distance = Math.sqrt(
    computeMean(a.timbre.map((value, index) => (value - b.timbre[index]) ** 2)),
  );
  const distanceShare = evaluateCurve(
    DISTANCE_SHARE_CURVE,
    await computeSequenceSimilarity(a, b, context),
  );
  return {
    statistic: -Math.log(distance * distanceShare + MIN_DISTANCE),
    maxStatistic: -Math.log(MIN_DISTANCE),
    comparedMsA: a.audibleDurationMs,
    comparedMsB: b.audibleDurationMs,
    candidates: [],
  };
}

async function computeSequenceSimilarity(
  a: SoundFeatures,
  b: SoundFeatures,
  context: AnalysisContext,
): Promise<number> {
  const sequenceA = getSequenceTensor(a);
  const windows = await matchWindows(
    {
      modelName: 'sound_window_match',
      sequenceA,
      sequenceB: getSequenceTensor(b),
      startRows: Array.from(
        { length: Math.floor(sequenceA.dims[0] / WINDOW_ROW_COUNT) },
        (_, index) => index * WINDOW_ROW_COUNT,
      ),
      rowCount: WINDOW_ROW_COUNT,
    },
    context,
  );
  return computeMean(
    windows
      .filter(window => window.energy >= MIN_WINDOW_ENERGY)
      .map(window => window.similarity),
  );
}

function getSequenceTensor({ timbreSequence }: SoundFeatures): Tensor {
  return {
    data: timbreSequence,
    dims: [timbreSequence.length / TIMBRE_BAND_COUNT, TIMBRE_BAND_COUNT],
  };
}
