import { clamp, findMaxIndex } from '../math/statistics';
import { getPitchClass } from './notation';
import {
  ACTIVATION_SIZE,
  getChannelOffset,
  PITCH_CLASS_COUNT,
} from './parameters';

const LAGS_FRAMES = [-3, -2, -1, 0, 1, 2, 3];
const NOTES_OFFSET = getChannelOffset('notes');

/** Corresponding instants, as fractional frames of activations. */
export interface Anchor {
  readonly frameA: number;
  readonly frameB: number;
}

interface AnchorSearch {
  /** The activations of each track. */
  readonly a: Uint8Array;
  readonly b: Uint8Array;
  readonly transposition: number;
  /** Frames of B per frame of A. */
  readonly slope: number;
  /** Frames of A to compare, centred on the anchor. */
  readonly frameCount: number;
}

/** Moves `anchor` in B to where the notes around it differ least, to a fraction of a frame. */
export function refineAnchor(
  { frameA, frameB }: Anchor,
  search: AnchorSearch,
): Anchor {
  const similarities = LAGS_FRAMES.map(
    lag => -computeDistance({ frameA, frameB: frameB + lag }, search),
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
  return { frameA, frameB: frameB + LAGS_FRAMES[peakIndex] + vertexOffset };
}

/** Returns the squared distance between the notes of A and the interpolated notes of B. */
function computeDistance(
  anchor: Anchor,
  { a, b, transposition, slope, frameCount }: AnchorSearch,
): number {
  const firstFrameA = Math.max(0, Math.ceil(anchor.frameA - frameCount / 2));
  const endFrameA = Math.min(
    firstFrameA + frameCount,
    a.length / ACTIVATION_SIZE,
  );
  const rotation = getPitchClass(transposition);
  let distance = 0;
  for (let frameA = firstFrameA; frameA < endFrameA; frameA++) {
    const frameB = clamp(
      anchor.frameB + (frameA - anchor.frameA) * slope,
      0,
      b.length / ACTIVATION_SIZE - 1,
    );
    const fraction = frameB % 1;
    const offsetA = frameA * ACTIVATION_SIZE + NOTES_OFFSET;
    const earlierOffsetB = Math.floor(frameB) * ACTIVATION_SIZE + NOTES_OFFSET;
    const laterOffsetB = Math.ceil(frameB) * ACTIVATION_SIZE + NOTES_OFFSET;
    for (let pitchClass = 0; pitchClass < PITCH_CLASS_COUNT; pitchClass++) {
      const pitchClassB = (pitchClass + rotation) % PITCH_CLASS_COUNT;
      const difference =
        a[offsetA + pitchClass] -
        (1 - fraction) * b[earlierOffsetB + pitchClassB] -
        fraction * b[laterOffsetB + pitchClassB];
      distance += difference * difference;
    }
  }
  return distance;
}
