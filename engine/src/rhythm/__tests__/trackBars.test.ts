import { trackBars } from '../trackBars';

/** `notation` has one character per beat, and `X` marks a probable downbeat. */
function trackNotatedBars(notation: string) {
  const symbols = [...notation];
  return trackBars([...symbols.keys()], {
    beat: Float32Array.from(symbols, () => 1),
    downbeat: Float32Array.from(symbols, symbol =>
      symbol === 'X' ? 0.9 : 0.1,
    ),
  });
}

it('keeps bars of four through one misplaced downbeat', () => {
  expect(trackNotatedBars('.X...X.....X.X...X...')).toEqual({
    beatsPerBar: 4,
    downbeatIndices: [1, 5, 9, 13, 17],
  });
});

it('recognises triple metre', () => {
  expect(trackNotatedBars('X..'.repeat(8)).beatsPerBar).toBe(3);
});

it('recovers after a bar of two beats', () => {
  const { downbeatIndices } = trackNotatedBars(
    'X...X...X...X.X...X...X...X...',
  );

  expect(downbeatIndices).toEqual([0, 4, 8, 12, 14, 18, 22, 26]);
});
