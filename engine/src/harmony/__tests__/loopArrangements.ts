import { SONG_IN_A_MINOR } from '@akin/test/audio/arrangements';

const COMMON_LOOP = {
  ...SONG_IN_A_MINOR,
  chords: 'Am F C G',
  durationSeconds: 48,
};

/** Two songs that share a four-chord loop, key and tempo, but not their melody. */
export const SONGS_ON_ONE_LOOP = [
  {
    ...COMMON_LOOP,
    melody: `A4 C5:0.5 B4:0.5 E5:1.5 D5:0.5  C5 A4:0.5 F4:0.5 A4:2  G4:0.5 C5:0.5 E5 D5 G4  B4:1.5 D5:0.5 G4:2
      C5:2 B4 A4  F5 E5 C5:2  E5:1.5 D5:0.5 C5:2  D5 B4 G4 -`,
  },
  {
    ...COMMON_LOOP,
    melody: `E5:2 C5 A4  A4:0.5 C5:0.5 F5:2 -  G5 E5 C5:2  D5:3 B4
      A4:3 E4  F4 A4 C5 A4  E4:2 G4:2  G4 D5 B4 -`,
    seed: 7,
  },
];
