import { context } from '@akin/test/audio/engine';

import type { FrameComparison } from '../alignSegment';
import { computeMatchStatistic } from '../computeMatchStatistic';
import { FRAME_DURATION_MS } from '../spectrogram';
import { summariseMatch } from '../summariseMatch';

const NOTE_DURATION_MS = 400;
/** Below this, a match is not listed for tracks of any length. */
const MIN_SHARED_STATISTIC = 0.08;

/** Scores a buried sample of similarity 0.3, with the changes that `getChanges` makes to alternate notes. */
async function scoreFrames(
  durationMs: number,
  getChanges: (isEvenNote: boolean) => Partial<FrameComparison> = () => ({}),
  recurrence = {},
) {
  const frames = Array.from(
    { length: durationMs / FRAME_DURATION_MS },
    (_, frame) => ({
      frameA: frame,
      frameB: frame,
      pitchShiftSemitones: 0,
      speedRatio: 1,
      similarity: 0.3,
      detailSimilarity: 0.3,
      activity: 1,
      density: 0.74,
      ...getChanges(
        Math.floor((frame * FRAME_DURATION_MS) / NOTE_DURATION_MS) % 2 === 0,
      ),
    }),
  );
  return computeMatchStatistic({
    ...(await summariseMatch(frames, context)),
    pitchShiftSemitones: 0,
    speedRatio: 1,
    patternSimilarity: 0.05,
    noteSimilarity: 0.15,
    ...recurrence,
  });
}

function matchEvenNotes(isEvenNote: boolean) {
  const similarity = isEvenNote ? 0.6 : 0;
  return { similarity, detailSimilarity: similarity };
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

  it('rejects a match when the notes match and their detail does not', async () => {
    const statistic = await scoreFrames(3000, () => ({
      detailSimilarity: 0.05,
    }));

    expect(statistic).toBeLessThan(MIN_SHARED_STATISTIC);
  });

  it('rejects a match when every second note matches and recurs', async () => {
    const statistic = await scoreFrames(3200, matchEvenNotes, {
      noteSimilarity: 0.3,
    });

    expect(statistic).toBeLessThan(MIN_SHARED_STATISTIC);
  });

  it('keeps a sample with rests, whose notes do not recur', async () => {
    expect(await scoreFrames(4000, matchEvenNotes)).toBeCloseTo(0.3, 1);
  });

  it('rejects a match that is nearly as close at another lag', async () => {
    const statistic = await scoreFrames(4000, undefined, {
      patternSimilarity: 0.2,
    });

    expect(statistic).toBe(0);
  });

  it('rejects a match when both tracks are pure tones', async () => {
    expect(await scoreFrames(3000, () => ({ density: 0.5 }))).toBeLessThan(
      MIN_SHARED_STATISTIC,
    );
  });
});
