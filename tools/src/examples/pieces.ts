import type { Piece, Section } from './arrangePiece';

/** The traditional tune "Star of the County Down", which is in the public domain. */
const TRADITIONAL_VERSE: Section = {
  melody: `A4 A4 A4:1.5 G4:0.5  C5 C5 D5 C5:0.5 D5:0.5  E5 D5:0.5 C5:0.5 A4 A4  G4:2.5 -:0.5 C5:0.5 B4:0.5
    A4 A4 A4 G4:0.5 A4:0.5  C5 C5 D5 C5:0.5 D5:0.5  E5 D5:0.5 C5:0.5 A4 G4  A4:2.5 -:0.5 E5`,
  chords: 'Am Am  C G  C F  G G  Am Am  F G  Am Em  Am Am',
  expression: 0.88,
};
const TRADITIONAL_REFRAIN: Section = {
  melody: `G5 E5 E5 D5:0.5 C5:0.5  D5 D5 D5 C5:0.5 D5:0.5  E5 D5:0.5 C5:0.5 A4 C5:0.5 A4:0.5  G4:2.5 -:0.5 C5:0.5 B4:0.5`,
  chords: 'C C  G G  Am F  G G',
  expression: 1,
};
const TRADITIONAL_CADENCE: Section = {
  melody: `A4 A4 A4 G4:0.5 A4:0.5  C5 C5 D5 C5:0.5 D5:0.5  E5 D5:0.5 C5:0.5 A4 G4  A4:4`,
  chords: 'Am Am  F G  Am Em  Am Am',
  expression: 0.8,
};

const INTRODUCTION: Section = {
  melody: '',
  chords: 'Am Am  F G',
  expression: 0.8,
};
const NEW_OPENING: Section = {
  melody: `-:0.5 E4:0.5 F4:0.5 A4:0.5 E5:2  D5:1.5 F4:0.5 A4:2  -:0.5 D4:0.5 F4:0.5 Bb4:0.5 D5 F5  B4:1.5 G#4:0.5 E4 -`,
  chords: 'F F  Dm Dm  Bb Bb  E E',
  expression: 0.74,
};
const NEW_BRIDGE: Section = {
  melody: `F5:3 D5:0.5 Bb4:0.5  A4:1.5 F4:0.5 D4 -  F#4 A4 D5 F#5  E5:1.5 B4:0.5 G#4 -`,
  chords: 'Bb Bb  Dm Dm  D D  E E',
  expression: 0.76,
};
const NEW_ENDING: Section = {
  melody: 'A4:4',
  chords: 'Am Am',
  expression: 0.85,
};

export const PIECES_BY_OUTPUT_PATH: Readonly<Record<string, Piece>> = {
  'app/assets/examples/a.mp3': {
    title: 'County Down',
    bpm: 104,
    transposeSemitones: 0,
    sections: [
      INTRODUCTION,
      TRADITIONAL_VERSE,
      TRADITIONAL_REFRAIN,
      TRADITIONAL_CADENCE,
    ],
    // Fiddle, nylon guitar, slow strings, acoustic bass, jazz kit.
    programs: { lead: 110, arpeggio: 24, pad: 49, bass: 32, drumKit: 32 },
    drums: {
      kick: 'x.......x.......',
      snare: '....x.......x...',
      hiHat: 'x.x.x.x.x.x.x.x.',
    },
  },
  'app/assets/examples/b.mp3': {
    title: 'Night Ferry',
    bpm: 110,
    transposeSemitones: -2,
    sections: [
      NEW_OPENING,
      TRADITIONAL_VERSE,
      NEW_BRIDGE,
      TRADITIONAL_REFRAIN,
      NEW_ENDING,
    ],
    // Alto saxophone, electric piano, warm pad, fingered bass, drum machine.
    programs: { lead: 65, arpeggio: 4, pad: 89, bass: 33, drumKit: 25 },
    drums: {
      kick: 'x.....x.x.x.....',
      snare: '....x.......x...',
      hiHat: 'x.x.x.x.x.x.x.xx',
    },
  },
  'dev/catalogue/harbour-air.mp3': {
    title: 'Harbour Air',
    bpm: 96,
    transposeSemitones: 3,
    sections: [TRADITIONAL_VERSE, TRADITIONAL_REFRAIN, TRADITIONAL_CADENCE],
    // Clarinet, piano, strings, cello.
    programs: { lead: 71, arpeggio: 0, pad: 48, bass: 42, drumKit: 0 },
    drums: { kick: '', snare: '', hiHat: '' },
  },
};
