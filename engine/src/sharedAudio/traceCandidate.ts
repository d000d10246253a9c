import type { AnalysisContext } from '../inference/analysisContext';
import type { PassageCandidate } from '../result/dimensionMatch';
import type { ScoredAlignment } from './alignment';
import { computeMatchStatistic } from './computeMatchStatistic';
import { measureRecurrence } from './measureRecurrence';
import { MIN_MATCH_DURATION_MS } from './parameters';
import { FRAME_DURATION_MS, type SpectrogramPair } from './spectrogram';
import { summariseMatch } from './summariseMatch';
import { traceMatch } from './traceMatch';

/** A match of the minimum duration can measure this much shorter. */
const DURATION_TOLERANCE_MS = 200;

/** Traces and scores the match that contains `seed`. Returns null if it is too short. */
export async function traceCandidate(
  pair: SpectrogramPair,
  seed: ScoredAlignment,
  context: AnalysisContext,
): Promise<PassageCandidate | null> {
  const frames = await traceMatch(pair, seed, context);
  if (frames.length === 0) {
    return null;
  }
  const first = frames[0];
  const last = frames[frames.length - 1];
  const longerDurationMs =
    Math.max(last.frameA - first.frameA, last.frameB - first.frameB) *
    FRAME_DURATION_MS;
  if (longerDurationMs < MIN_MATCH_DURATION_MS - DURATION_TOLERANCE_MS) {
    return null;
  }
  const [aStartMs, aEndMs] = getBoundsMs(first.frameA, last.frameA);
  const [bStartMs, bEndMs] = getBoundsMs(first.frameB, last.frameB);
  const transform = {
    pitchShiftSemitones:
      frames[Math.floor(frames.length / 2)].pitchShiftSemitones,
    speedRatio: (last.frameA - first.frameA) / (last.frameB - first.frameB),
  };
  const statistic = computeMatchStatistic({
    ...transform,
    ...(await measureRecurrence(pair, frames, context)),
    ...(await summariseMatch(frames, context)),
  });
  return { aStartMs, aEndMs, bStartMs, bEndMs, ...transform, statistic };
}

/** Converts frames to times, widened about their centre to `MIN_MATCH_DURATION_MS`. */
function getBoundsMs(firstFrame: number, lastFrame: number): [number, number] {
  const centreMs = ((firstFrame + lastFrame) / 2) * FRAME_DURATION_MS;
  const durationMs = Math.max(
    MIN_MATCH_DURATION_MS,
    (lastFrame - firstFrame) * FRAME_DURATION_MS,
  );
  const startMs = Math.max(0, centreMs - durationMs / 2);
  return [startMs, startMs + durationMs];
}
