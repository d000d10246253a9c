import { getMelodyEvidence } from '../getMelodyEvidence';
import { extractFromArrangement } from './melodyFixtures';

let evidence;
beforeAll(async () => {
  const a = await extractFromArrangement({
    durationSeconds: 10,
    bpm: 120,
    melody: 'A4 C5 E5 D5 B4 G4',
  });
  // B starts after two beats, is slower, lies a ninth lower and changes the fourth note.
  const b = await extractFromArrangement({
    durationSeconds: 10,
    bpm: 100,
    melody: '-:2 A4 C5 E5 F4 B4 G4',
    transposeSemitones: -14,
  });
  evidence = getMelodyEvidence(a, b, {
    aStartMs: 0,
    aEndMs: 3000,
    bStartMs: 1200,
    bEndMs: 4800,
    pitchShiftSemitones: -2,
    speedRatio: 100 / 120,
  });
});

it('lists the notes of A', () => {
  expect(evidence.notesA.map(note => note.pitch)).toEqual([
    69, 72, 76, 74, 71, 67,
  ]);
});

it('moves the notes of B to the key and octave of A', () => {
  expect(evidence.notesB.map(note => note.pitch)).toEqual([
    69, 72, 76, 65, 71, 67,
  ]);
});

it.each(['notesA', 'notesB'])(
  'marks all of %s as shared except the changed note',
  track => {
    expect(evidence[track].map(note => note.isShared)).toEqual([
      true,
      true,
      true,
      false,
      true,
      true,
    ]);
  },
);

it('gives the notes of B their times in B', () => {
  expect(Math.abs(evidence.notesB[2].startMs - 2400)).toBeLessThan(50);
});
