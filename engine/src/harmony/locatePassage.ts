import { clamp, computeMean, findMaxIndex } from '../math/statistics';
import type { PassageSpan } from '../result/dimensionMatch';
import {
  computeActivationDistance,
  type Anchor,
  type AnchorWindow,
} from './activationDistance';
import { getFrameCount, type HarmonyFeatures } from './harmonyFeatures';
import { FRAME_DURATION_MS } from './parameters';
import type { PathCell } from './tracePaths';
import type { TrackSequence } from './trackSequence';

/** A passage is played at one speed, so its path may leave a straight line by only this many cells. */
const MAX_DRIFT_CELLS = 2;
/** Each end of a passage is synchronised over at most this many cells. */
const MAX_ANCHOR_CELL_COUNT = 24;
const ANCHOR_LAGS_FRAMES = [-3, -2, -1, 0, 1, 2, 3];

interface LocatedPassage {
  readonly span: PassageSpan;
  /** How much the lead melodies differ within the span; see `computeActivationDistance`. */
  readonly leadDistance: number;
}

/** Returns the best part of `path` that has a constant speed ratio, timed finely enough for an overlay. */
export function locatePassage(
  a: TrackSequence,
  b: TrackSequence,
  path: readonly PathCell[],
  transposition: number,
): LocatedPassage {
  const cells = findStraightSection(path);
  const cellCount = Math.min(
    MAX_ANCHOR_CELL_COUNT,
    Math.floor(cells.length / 2),
  );
  const [roughFirst, roughLast] = [
    cells.slice(0, cellCount),
    cells.slice(-cellCount),
  ].map(part => getCentre(part, a.hopFrames));
  const window = {
    a: a.features.activations,
    b: b.features.activations,
    transposition,
    slope: getSlope(roughFirst, roughLast),
    frameCount: cellCount * a.hopFrames,
  };
  const [first, last] = [roughFirst, roughLast].map(anchor =>
    refineAnchor(anchor, window),
  );
  const slope = getSlope(first, last);

  function mapToB(frameA: number): number {
    return first.frameB + (frameA - first.frameA) * slope;
  }
  function mapToA(frameB: number): number {
    return first.frameA + (frameB - first.frameB) / slope;
  }
  const frameCountB = getFrameCount(b.features);
  const startFrameA = Math.max(cells[0].row * a.hopFrames, mapToA(0));
  const endFrameA = Math.min(
    (cells[cells.length - 1].row + 1) * a.hopFrames - 1,
    mapToA(frameCountB - 1),
  );
  const span = {
    aStartMs: getTimeMs(a.features, startFrameA),
    aEndMs: getTimeMs(a.features, endFrameA),
    bStartMs: getTimeMs(b.features, mapToB(startFrameA)),
    bEndMs: getTimeMs(b.features, mapToB(endFrameA)),
    pitchShiftSemitones:
      transposition + b.features.tuningSemitones - a.features.tuningSemitones,
    speedRatio: 1 / slope,
  };
  const leadDistances = [first, last].map(anchor =>
    computeActivationDistance('lead', anchor, window),
  );
  return { span, leadDistance: computeMean(leadDistances) };
}

/** Splits `path` where it is furthest from a straight line (Douglas and Peucker, 1973) and keeps the best part. */
function findStraightSection(path: readonly PathCell[]): readonly PathCell[] {
  const [start, end] = [path[0], path[path.length - 1]];
  const slope = (end.column - start.column) / (end.row - start.row);
  const drifts = path.map(cell =>
    Math.abs(cell.column - start.column - slope * (cell.row - start.row)),
  );
  const splitIndex = findMaxIndex(drifts);
  if (drifts[splitIndex] <= MAX_DRIFT_CELLS) {
    return path;
  }
  const parts = [path.slice(0, splitIndex + 1), path.slice(splitIndex)].map(
    findStraightSection,
  );
  return parts[
    findMaxIndex(parts.map(part => part[part.length - 1].score - part[0].score))
  ];
}

function getCentre(cells: readonly PathCell[], hopFrames: number): Anchor {
  return {
    frameA: (computeMean(cells.map(cell => cell.row)) + 0.5) * hopFrames - 0.5,
    frameB:
      (computeMean(cells.map(cell => cell.column)) + 0.5) * hopFrames - 0.5,
  };
}

/** Returns frames of B per frame of A, within the range that the alignment's steps allow. */
function getSlope(first: Anchor, last: Anchor): number {
  return clamp(
    (last.frameB - first.frameB) / (last.frameA - first.frameA),
    0.5,
    2,
  );
}

/** Moves an anchor in B to where the notes around it differ least, to a fraction of a frame. */
function refineAnchor(
  { frameA, frameB }: Anchor,
  window: AnchorWindow,
): Anchor {
  const similarities = ANCHOR_LAGS_FRAMES.map(
    lag =>
      -computeActivationDistance(
        'notes',
        { frameA, frameB: frameB + lag },
        window,
      ),
  );
  const peakIndex = findMaxIndex(similarities);
  if (peakIndex === 0 || peakIndex === similarities.length - 1) {
    return { frameA, frameB };
  }
  const [before, peak, after] = similarities.slice(
    peakIndex - 1,
    peakIndex + 2,
  );
  const vertexOffset = (after - before) / (2 * (2 * peak - before - after));
  return {
    frameA,
    frameB: frameB + ANCHOR_LAGS_FRAMES[peakIndex] + vertexOffset,
  };
}

function getTimeMs(
  { activationStartMs }: HarmonyFeatures,
  frame: number,
): number {
  return activationStartMs + frame * FRAME_DURATION_MS;
}
