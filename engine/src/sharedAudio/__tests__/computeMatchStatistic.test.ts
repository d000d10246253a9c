import { context } from '@akin/test/audio/engine';

import type { FrameComparison } from '../alignSegment';
import { computeMatchStatistic } from '../computeMatchStatistic';
import { FRAME_DURATION_MS } from '../spectrogram';

const NOTE_DURATION_MS = 400;
/** Below this, a match is not listed for tracks of any length. */
const MIN_SHARED_STATISTIC = 0.15;

/** Scores a buried sample of similarity 0.3, with the changes that `getChanges` makes to alternate notes. */
function scoreFrames(
  durationMs: number,
  getChanges: (isEvenNote: boolean) => Partial<FrameComparison> = () => ({}),
) {
  const frames = Array.from(
    { length: durationMs / FRAME_DURATION_MS },
    (_, frame) => ({
      frameA: frame,
      frameB: frame,
      pitchShiftSemitones: 0,
      similarity: 0.3,
      activity: 1,
      timingError: 0,
      density: 0.74,
      ...getChanges(
        Math.floor((frame * FRAME_DURATION_MS) / NOTE_DURATION_MS) % 2 === 0,
      ),
    }),
  );
  return computeMatchStatistic(frames, context);
}

describe('computeMatchStatistic', () => {
  it('equals the similarity of a steady 4-second match', async () => {
    expect(await scoreFrames(4000)).toBeCloseTo(0.3);
  });

  it('is lower for a shorter match', async () => {
    expect(await scoreFrames(2000)).toBeCloseTo(0.3 / Math.SQRT2);
  });

  it('does not grow beyond 4 seconds', async () => {
    expect(await scoreFrames(60_000)).toBeCloseTo(0.3);
  });

  it('rejects a match when notes are early and late in turn', async () => {
    const statistic = await scoreFrames(3000, isEvenNote => ({
      timingError: isEvenNote ? 0.2 : -0.2,
    }));

    expect(statistic).toBeLessThan(MIN_SHARED_STATISTIC);
  });

  it('rejects a match when only every second note matches', async () => {
    const statistic = await scoreFrames(3200, isEvenNote => ({
      similarity: isEvenNote ? 0.6 : 0,
    }));

    expect(statistic).toBeLessThan(MIN_SHARED_STATISTIC);
  });

  it('rejects a match when both tracks are pure tones', async () => {
    expect(await scoreFrames(3000, () => ({ density: 0.5 }))).toBeLessThan(
      MIN_SHARED_STATISTIC,
    );
  });
});
