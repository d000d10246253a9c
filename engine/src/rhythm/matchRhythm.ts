import type { AnalysisContext } from '../inference/analysisContext';
import { computeTopMean } from '../math/computeTopMean';
import { evaluateCurve, type Curve } from '../math/curve';
import type { WindowMatch } from '../math/matchWindows';
import { findMaxIndex } from '../math/statistics';
import type { DimensionMatch } from '../result/dimensionMatch';
import { alignRhythms } from './alignRhythms';
import { findRhythmPassage } from './findRhythmPassage';
import type { RhythmFeatures } from './rhythmFeatures';
import { getOctaveFactor, TEMPO_TOLERANCE } from './tempoRatio';

/** Weight of a match by the absolute log ratio of the tempi. */
const TEMPO_WEIGHT_CURVE: Curve = [
  [TEMPO_TOLERANCE, 1],
  [0.3, 0.75],
];
/** Energy per step, beyond the common patterns, at which a window counts half. */
const HALF_WEIGHT_ENERGY = 0.01;
/** Share of the windows of A, best first, that decide the statistic. */
const DECIDING_WINDOW_SHARE = 0.4;
/** The statistic of one common groove at one tempo: above most unrelated pairs, but within chance. */
const SHARED_GROOVE_STATISTIC = 0.26;

/** Returns null unless both tracks have a steady beat. Drums are not required. */
export async function matchRhythm(
  a: RhythmFeatures,
  b: RhythmFeatures,
  context: AnalysisContext,
): Promise<DimensionMatch | null> {
  if (a.bpm === null || b.bpm === null) {
    return null;
  }
  const tempoRatio = b.bpm / a.bpm;
  const hypotheses = [];
  for (const octaveFactor of new Set([1, getOctaveFactor(tempoRatio)])) {
    const alignment = await alignRhythms(a, b, octaveFactor, context);
    const tempoWeight = evaluateCurve(
      TEMPO_WEIGHT_CURVE,
      Math.abs(Math.log(tempoRatio / octaveFactor)),
    );
    const scores = alignment.windows.map(
      window => window.similarity * getDistinctiveness(window),
    );
    hypotheses.push({
      alignment,
      scores,
      statistic:
        tempoWeight * computeStatistic(scores, alignment.grooveSimilarity),
    });
  }

  const { alignment, scores, statistic } =
    hypotheses[findMaxIndex(hypotheses.map(item => item.statistic))];
  const passage = findRhythmPassage(a, b, alignment, scores);
  return {
    statistic,
    maxStatistic: computeStatistic(
      alignment.windows.map(getDistinctiveness),
      1,
    ),
    comparedMsA: getGridDurationMs(a),
    comparedMsB: getGridDurationMs(b),
    candidates: passage ? [{ ...passage, statistic }] : [],
  };
}

function computeStatistic(
  windowScores: readonly number[],
  grooveSimilarity: number,
): number {
  return Math.max(
    computeTopMean(windowScores, DECIDING_WINDOW_SHARE),
    SHARED_GROOVE_STATISTIC * grooveSimilarity,
  );
}

function getDistinctiveness({ energy }: WindowMatch): number {
  return energy / (energy + HALF_WEIGHT_ENERGY);
}

function getGridDurationMs({ beatGrid }: RhythmFeatures): number {
  return beatGrid[beatGrid.length - 1] - beatGrid[0];
}
