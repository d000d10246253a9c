import {
  formatChord,
  formatKey,
  formatNumeral,
  getTriad,
  isSameChord,
  parseTriad,
  TRIAD_COUNT,
} from '../notation';

it('names the 24 keys with at most six accidentals', () => {
  const tonics = Array.from(
    { length: TRIAD_COUNT },
    (_, index) => formatKey(getTriad(index)).split(' ')[0],
  );

  expect(tonics.join(' ')).toBe(
    'C Db D Eb E F F# G Ab A Bb B C C# D D# E F F# G G# A Bb B',
  );
});

it('spells the subdominant of every key three letters above its tonic', () => {
  const letterSteps = Array.from({ length: TRIAD_COUNT }, (_, index) => {
    const key = getTriad(index);
    const subdominant = formatChord({ ...key, root: (key.root + 5) % 12 }, key);
    return (subdominant.charCodeAt(0) - formatKey(key).charCodeAt(0) + 7) % 7;
  });

  expect(new Set(letterSteps)).toEqual(new Set([3]));
});

it.each([
  ['Gbm', 'A major', 'F#m'],
  ['A#', 'F major', 'Bb'],
  ['A#', 'D major', 'Bb'],
  ['Gb', 'B minor', 'F#'],
  ['Db', 'F# minor', 'C#'],
  ['D#m', 'Db major', 'Ebm'],
])('spells %s in %s as %s', (chord, key, expectedName) => {
  expect(formatChord(parseTriad(chord), parseTriad(key))).toBe(expectedName);
});

it.each([
  ['C G Am F Bb Fm', 'C major', 'I V vi IV bVII iv'],
  ['Am F C G Dm E', 'A minor', 'i VI III VII iv V'],
])('numbers %s in %s as %s', (chords, key, expectedNumerals) => {
  const numerals = chords
    .split(' ')
    .map(chord => formatNumeral(parseTriad(chord), parseTriad(key)));

  expect(numerals.join(' ')).toBe(expectedNumerals);
});

describe('isSameChord', () => {
  it('applies a transposition across the octave', () => {
    expect(isSameChord('Cm', 'Bbm', -2)).toBe(true);
  });

  it('distinguishes major from minor', () => {
    expect(isSameChord('A', 'Am')).toBe(false);
  });

  it('is false when neither is a chord', () => {
    expect(isSameChord('N', 'N')).toBe(false);
  });
});
