import type { LegalClause } from '@akin/protocol';

/** The work of others that ships in the app. */
export const CREDITS: readonly LegalClause[] = [
  {
    topic: 'Music',
    text: 'The example pair arranges the traditional tune “Star of the County Down”, played with the FluidR3 soundfont by Frank Wen, under the MIT licence.',
  },
  {
    topic: 'Models',
    text: 'Training used music played with the FluidR3 (Frank Wen), MuseScore General (S. Christian Collins) and TimGM6mb (Tim Brechbill) soundfonts, the Hydrogen drum kits and syllables from KDE KLettres.',
  },
  {
    topic: 'Type',
    text: 'CMU Serif by Andrey V. Panov after Donald E. Knuth, Spectral by Production Type and IBM Plex Mono by IBM, under the SIL Open Font License 1.1. Sharps and flats from Latin Modern Math, under the GUST Font License.',
  },
  {
    topic: 'Icons',
    text: 'Font Awesome Free by Fonticons, Inc., under CC BY 4.0.',
  },
  {
    topic: 'Software',
    text: 'Built with React Native, Skia, ONNX Runtime and FFmpeg, under their open-source licences.',
  },
];
