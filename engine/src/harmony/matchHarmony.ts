import {
  scopeProgress,
  type AnalysisContext,
} from '../inference/analysisContext';
import type { DimensionMatch, PassageSpan } from '../result/dimensionMatch';
import {
  alignSequences,
  computeScoreRows,
  type PitchClassSequence,
} from './alignSequences';
import { computeChromaSequence } from './chromaSequence';
import type { HarmonyFeatures } from './harmonyFeatures';
import { CHROMA_POOL_SIZE, FRAME_DURATION_MS } from './parameters';
import { tracePaths, type PathSection } from './tracePaths';

const SCORING = { threshold: 0.3, warpCost: 0.3 };
const CHROMA_FRAME_DURATION_MS = CHROMA_POOL_SIZE * FRAME_DURATION_MS;

/** Aligns the chords of two tracks over twelve transpositions. Returns null if either has none. */
export async function matchHarmony(
  a: HarmonyFeatures,
  b: HarmonyFeatures,
  context: AnalysisContext,
): Promise<DimensionMatch | null> {
  if (a.chords.length === 0 || b.chords.length === 0) {
    return null;
  }
  const problem = {
    ...SCORING,
    a: await computeChromaSequence(a, context),
    b: await computeChromaSequence(b, context),
  };
  const { score, transposition } = await alignSequences(
    problem,
    scopeProgress(context, 0, 0.8),
  );
  const rows = await computeScoreRows(
    problem,
    transposition,
    scopeProgress(context, 0.8, 1),
  );
  return {
    statistic: score,
    maxStatistic: Math.min(
      computeSelfScore(problem.a),
      computeSelfScore(problem.b),
    ),
    comparedMsA: problem.a.dims[0] * CHROMA_FRAME_DURATION_MS,
    comparedMsB: problem.b.dims[0] * CHROMA_FRAME_DURATION_MS,
    candidates: tracePaths(rows, SCORING.warpCost).map(section => ({
      ...getSpan(a, b, section, transposition),
      statistic: section.pathScore,
    })),
  };
}

function computeSelfScore({ data, dims }: PitchClassSequence): number {
  return (
    data.reduce((sum, value) => sum + value * value, 0) -
    dims[0] * SCORING.threshold
  );
}

function getSpan(
  a: HarmonyFeatures,
  b: HarmonyFeatures,
  { start, end }: PathSection,
  transposition: number,
): PassageSpan {
  return {
    aStartMs: getStartMs(a, start.row),
    aEndMs: getStartMs(a, end.row + 1),
    bStartMs: getStartMs(b, start.column),
    bEndMs: getStartMs(b, end.column + 1),
    pitchShiftSemitones: transposition + b.tuningSemitones - a.tuningSemitones,
    speedRatio: (end.row + 1 - start.row) / (end.column + 1 - start.column),
  };
}

function getStartMs(
  { activationStartMs }: HarmonyFeatures,
  chromaFrame: number,
): number {
  return (
    activationStartMs +
    chromaFrame * CHROMA_FRAME_DURATION_MS -
    FRAME_DURATION_MS / 2
  );
}
