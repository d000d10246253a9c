import { clamp } from '../math/statistics';
import { getPitchClass } from './notation';
import {
  ACTIVATION_SIZE,
  getChannelOffset,
  MAX_ACTIVATION,
  PITCH_CLASS_COUNT,
  type ActivationChannel,
} from './parameters';

/** Corresponding instants, as fractional frames of activations. */
export interface Anchor {
  readonly frameA: number;
  readonly frameB: number;
}

/** How the frames around an anchor correspond. */
export interface AnchorWindow {
  /** The activations of each track. */
  readonly a: Uint8Array;
  readonly b: Uint8Array;
  readonly transposition: number;
  /** Frames of B per frame of A. */
  readonly slope: number;
  /** Frames of A to compare, centred on the anchor. */
  readonly frameCount: number;
}

/** Returns the squared distance per frame between A and the interpolated B: 2 for two different single notes. */
export function computeActivationDistance(
  channel: ActivationChannel,
  anchor: Anchor,
  { a, b, transposition, slope, frameCount }: AnchorWindow,
): number {
  const firstFrameA = Math.max(0, Math.ceil(anchor.frameA - frameCount / 2));
  const endFrameA = Math.min(
    firstFrameA + frameCount,
    a.length / ACTIVATION_SIZE,
  );
  const channelOffset = getChannelOffset(channel);
  const rotation = getPitchClass(transposition);
  let distance = 0;
  for (let frameA = firstFrameA; frameA < endFrameA; frameA++) {
    const frameB = clamp(
      anchor.frameB + (frameA - anchor.frameA) * slope,
      0,
      b.length / ACTIVATION_SIZE - 1,
    );
    const fraction = frameB % 1;
    const offsetA = frameA * ACTIVATION_SIZE + channelOffset;
    const earlierOffsetB = Math.floor(frameB) * ACTIVATION_SIZE + channelOffset;
    const laterOffsetB = Math.ceil(frameB) * ACTIVATION_SIZE + channelOffset;
    for (let pitchClass = 0; pitchClass < PITCH_CLASS_COUNT; pitchClass++) {
      const pitchClassB = (pitchClass + rotation) % PITCH_CLASS_COUNT;
      const difference =
        a[offsetA + pitchClass] -
        (1 - fraction) * b[earlierOffsetB + pitchClassB] -
        fraction * b[laterOffsetB + pitchClassB];
      distance += difference * difference;
    }
  }
  return distance / (frameCount * MAX_ACTIVATION ** 2);
}
