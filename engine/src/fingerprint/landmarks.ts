import type { AnalysisContext } from '../inference/analysisContext';
import {
  listPeaks,
  PEAK_BIN_COUNT,
  PEAKS_PER_BLOCK,
  type Peak,
  type PeakFeatures,
} from '../sharedAudio/peaks';
import { FRAME_DURATION_MS } from '../sharedAudio/spectrogram';

/** An anchor and two later peaks, the targets, in order of frequency. */
type Triplet = readonly [anchor: Peak, lower: Peak, upper: Peak];

/** Three peaks, hashed by their frequencies and time differences (after Wang, 2003, who hashes two). */
export interface Landmark {
  /** A signed 32-bit integer. */
  readonly hash: number;
  /** Time of the anchor in steps of 46 ms; at most 32,767. */
  readonly timeIndex: number;
  readonly peaks: Triplet;
}

const FRAMES_PER_TIME_INDEX = 2;
export const TIME_INDEX_DURATION_MS = FRAMES_PER_TIME_INDEX * FRAME_DURATION_MS;

/** Targets follow their anchor by 46 ms to 0.65 s. */
const MIN_TARGET_DELAY_FRAME_COUNT = 2;
const MAX_TARGET_DELAY_FRAME_COUNT = 28;
/** A repeated frequency is so common that it would add little to a hash. */
const MIN_BIN_DISTANCE = 2;
const FRAMES_PER_DELAY_STEP = 3;
const DELAY_STEP_COUNT = 10;

const INDEX_TARGET_COUNT = 2;
/** Noise reorders the peaks by strength, so a query tries more targets than the index holds. */
const MAX_QUERY_TARGET_COUNT = 7;
/** Bounds the lookups of one query. A longer query has more anchors, and so needs fewer targets. */
const MAX_QUERY_TRIPLET_COUNT = 6720;
/** A query also tries the delay steps that an error of one frame would give. */
const QUERY_DELAY_ERRORS = [-1, 1];

/** Returns the landmarks that the catalogue stores for a recording: one per peak, about 20 a second. */
export async function extractIndexLandmarks(
  features: PeakFeatures,
  context: AnalysisContext,
): Promise<Landmark[]> {
  const peaks = await listPeaks(features, PEAKS_PER_BLOCK, context);
  return listTriplets(peaks, INDEX_TARGET_COUNT).flatMap(triplet =>
    hashTriplet(triplet, [0]),
  );
}

/** Returns the landmarks to look up for `peaks`. Both are in order of time. */
export function listQueryLandmarks(peaks: readonly Peak[]): Landmark[] {
  let targetCount = MAX_QUERY_TARGET_COUNT;
  while (
    (peaks.length * targetCount * (targetCount - 1)) / 2 >
    MAX_QUERY_TRIPLET_COUNT
  ) {
    targetCount--;
  }
  return listTriplets(peaks, targetCount).flatMap(triplet =>
    hashTriplet(triplet, QUERY_DELAY_ERRORS),
  );
}

/** Joins each peak with every two of its `targetCount` strongest targets. */
function listTriplets(peaks: readonly Peak[], targetCount: number): Triplet[] {
  return peaks.flatMap((anchor, anchorIndex) => {
    const targets = listTargets(peaks, anchorIndex)
      .sort((left, right) => right.strength - left.strength)
      .slice(0, targetCount);
    return targets.flatMap(lower =>
      targets
        .filter(upper => upper.bin - lower.bin >= MIN_BIN_DISTANCE)
        .map((upper): Triplet => [anchor, lower, upper]),
    );
  });
}

function listTargets(peaks: readonly Peak[], anchorIndex: number): Peak[] {
  const anchor = peaks[anchorIndex];
  const lastFrame = anchor.frame + MAX_TARGET_DELAY_FRAME_COUNT;
  let endIndex = anchorIndex;
  while (endIndex < peaks.length && peaks[endIndex].frame <= lastFrame) {
    endIndex++;
  }
  return peaks
    .slice(anchorIndex, endIndex)
    .filter(
      peak =>
        peak.frame - anchor.frame >= MIN_TARGET_DELAY_FRAME_COUNT &&
        Math.abs(peak.bin - anchor.bin) >= MIN_BIN_DISTANCE,
    );
}

function hashTriplet(
  peaks: Triplet,
  delayErrors: readonly number[],
): Landmark[] {
  const [anchor, lower, upper] = peaks;
  const binCode =
    (anchor.bin * PEAK_BIN_COUNT + lower.bin) * PEAK_BIN_COUNT + upper.bin;
  const timeIndex = Math.floor(anchor.frame / FRAMES_PER_TIME_INDEX);
  const lowerSteps = listDelaySteps(lower.frame - anchor.frame, delayErrors);
  const upperSteps = listDelaySteps(upper.frame - anchor.frame, delayErrors);
  return lowerSteps.flatMap(lowerStep =>
    upperSteps.map(upperStep => {
      const code =
        (binCode * DELAY_STEP_COUNT + lowerStep) * DELAY_STEP_COUNT + upperStep;
      // The code has 32.1 bits; `| 0` wraps it into a signed 32-bit integer.
      return { hash: code | 0, timeIndex, peaks };
    }),
  );
}

function listDelaySteps(
  delayFrameCount: number,
  delayErrors: readonly number[],
): number[] {
  const steps = delayErrors.map(error =>
    Math.floor((delayFrameCount + error) / FRAMES_PER_DELAY_STEP),
  );
  return [...new Set(steps)];
}
