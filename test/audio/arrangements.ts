import type { Arrangement } from './synthesis';

export const SONG_IN_A_MINOR = {
  durationSeconds: 20,
  bpm: 120,
  melody: `A4 C5:0.5 B4:0.5 E5:1.5 D5:0.5  C5 A4:0.5 F4:0.5 A4:1.5 -:0.5  G4:0.5 C5:0.5 E5 D5:0.5 C5:0.5 G4  B4:1.5 D5:0.5 G4:1.5 -:0.5
    F4:0.5 A4:0.5 D5 F5 E5:0.5 D5:0.5  E5:1.5 B4:0.5 G#4 B4  C5:0.5 A4:0.5 F5 E5:0.5 C5:0.5 A4  B4 G#4 E4:1.5 -:0.5`,
  chords: 'Am F C G Dm E F E',
  drums: {
    kick: 'x.......x.x.....',
    snare: '....x.......x...',
    hiHat: 'x.x.x.x.x.x.x.x.',
  },
  seed: 1,
} satisfies Arrangement;

/** Shares no melody, chords, tempo or drum pattern with `SONG_IN_A_MINOR`. */
export const SONG_IN_E_FLAT_MAJOR = {
  durationSeconds: 22,
  bpm: 92,
  melody: `Bb4:2 G4:0.5 Eb4:0.5 F4  G4:0.5 G4:0.5 Eb5:2 -  C5:0.5 Bb4:0.5 Ab4:0.5 Eb4:0.5 C4:2  Eb4 Bb3 G4:1.5 -:0.5
    F4:0.5 D4:0.5 Bb4:0.5 F4:0.5 D5:2  Ab4:3 F4  Eb4:0.5 Ab4:0.5 C5 Ab4 Eb4  G4:0.5 F4:0.5 Eb4:2 -`,
  chords: 'Eb Eb Ab Eb Bb Bb Ab Eb',
  drums: {
    kick: 'x..x..x....x....',
    snare: '........x.......',
    hiHat: '..x...x...x...x.',
  },
  seed: 2,
} satisfies Arrangement;
