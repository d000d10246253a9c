import { clamp, findMaxIndex } from '../math/statistics';

/** Log-likelihood cost of a bar with an irregular number of beats. */
const IRREGULAR_BAR_COST = 8;
/** Log-likelihood per beat by which triple metre must beat the more common quadruple metre. */
const TRIPLE_METRE_MARGIN = 0.03;
const MIN_PROBABILITY = 0.02;

export interface Metre {
  readonly beatsPerBar: number;
  /** Indices of the beats that start a bar. */
  readonly downbeatIndices: readonly number[];
}

/** Groups the beats at `beatFrames` into bars of three or four. */
export function trackBars(
  beatFrames: readonly number[],
  activations: Readonly<Record<'beat' | 'downbeat', Float32Array>>,
): Metre {
  const logOdds = beatFrames.map(frame => {
    const probability = clamp(
      activations.downbeat[frame] / (activations.beat[frame] + MIN_PROBABILITY),
      MIN_PROBABILITY,
      1 - MIN_PROBABILITY,
    );
    return Math.log(probability / (1 - probability));
  });
  const triple = decodeDownbeats(logOdds, 3);
  const quadruple = decodeDownbeats(logOdds, 4);
  return triple.score - quadruple.score > TRIPLE_METRE_MARGIN * logOdds.length
    ? triple.metre
    : quadruple.metre;
}

/** Finds the most likely downbeats, given the log odds that each beat is one. */
function decodeDownbeats(
  logOdds: readonly number[],
  beatsPerBar: number,
): { metre: Metre; score: number } {
  const scores = logOdds.slice(0, beatsPerBar);
  const predecessors = scores.map(() => -1);
  for (let beat = beatsPerBar; beat < logOdds.length; beat++) {
    let bestScore = scores[beat - beatsPerBar];
    predecessors[beat] = beat - beatsPerBar;
    for (
      let length = 2;
      length <= beatsPerBar + 1 && length <= beat;
      length++
    ) {
      const score = scores[beat - length] - IRREGULAR_BAR_COST;
      if (score > bestScore) {
        bestScore = score;
        predecessors[beat] = beat - length;
      }
    }
    scores[beat] = bestScore + logOdds[beat];
  }

  const finalScores = scores.slice(-beatsPerBar).reverse();
  const lastDownbeat = scores.length - 1 - findMaxIndex(finalScores);
  const downbeatIndices: number[] = [];
  for (let beat = lastDownbeat; beat >= 0; beat = predecessors[beat]) {
    downbeatIndices.push(beat);
  }
  return {
    metre: { beatsPerBar, downbeatIndices: downbeatIndices.reverse() },
    score: scores[lastDownbeat] ?? 0,
  };
}
