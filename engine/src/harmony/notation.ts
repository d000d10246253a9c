import { PITCH_CLASS_COUNT } from './parameters';

/** A major or minor chord, or the key that has it as its tonic. */
export interface Triad {
  /** Pitch class, where 0 is C. */
  readonly root: number;
  readonly isMinor: boolean;
}

export const NO_CHORD = 'N';
/** The model's classes are the major triads, the minor triads and then "none". */
export const TRIAD_COUNT = 2 * PITCH_CLASS_COUNT;
export const NO_TRIAD_CLASS = TRIAD_COUNT;
export const CLASS_COUNT = TRIAD_COUNT + 1;

const SHARP_NAMES = 'C C# D D# E F F# G G# A A# B'.split(' ');
const FLAT_NAMES = 'C Db D Eb E F Gb G Ab A Bb B'.split(' ');
const MAJOR_KEY_NUMERALS = 'I bII II bIII III IV #IV V bVI VI bVII VII'.split(
  ' ',
);
const MINOR_KEY_NUMERALS = 'I bII II III #III IV bV V VI #VI VII #VII'.split(
  ' ',
);

/** `classIndex` must be below `TRIAD_COUNT`. */
export function getTriad(classIndex: number): Triad {
  return {
    root: classIndex % PITCH_CLASS_COUNT,
    isMinor: classIndex >= PITCH_CLASS_COUNT,
  };
}

export function getPitchClass(semitones: number): number {
  return (
    ((semitones % PITCH_CLASS_COUNT) + PITCH_CLASS_COUNT) % PITCH_CLASS_COUNT
  );
}

/** Reads a chord such as `F#m` or a key such as `Bb major`. Returns null for `N`. */
export function parseTriad(name: string): Triad | null {
  const match = /^([A-G][#b]?)(m| minor| major)?$/.exec(name);
  return (
    match && {
      root: Math.max(
        SHARP_NAMES.indexOf(match[1]),
        FLAT_NAMES.indexOf(match[1]),
      ),
      isMinor: match[2] === 'm' || match[2] === ' minor',
    }
  );
}

/** Returns true when `chordB` is `chordA` moved up by `semitones`. */
export function isSameChord(
  chordA: string,
  chordB: string,
  semitones = 0,
): boolean {
  const [a, b] = [chordA, chordB].map(parseTriad);
  return (
    a !== null &&
    b !== null &&
    a.isMinor === b.isMinor &&
    getPitchClass(a.root + semitones) === b.root
  );
}

export function formatKey(key: Triad): string {
  return `${formatRoot(key, key)} ${key.isMinor ? 'minor' : 'major'}`;
}

export function formatChord(chord: Triad, key: Triad): string {
  return formatRoot(chord, key) + (chord.isMinor ? 'm' : '');
}

export function formatNumeral(chord: Triad, key: Triad): string {
  const numerals = key.isMinor ? MINOR_KEY_NUMERALS : MAJOR_KEY_NUMERALS;
  const numeral = numerals[getPitchClass(chord.root - key.root)];
  return chord.isMinor ? numeral.toLowerCase() : numeral;
}

/** Chooses the spelling that lies nearest to `key` on the circle of fifths. */
function formatRoot(chord: Triad, key: Triad): string {
  // Six sharps are preferred to six flats, which would need a chord on Cb.
  const keySharpCount = wrapFifths(getFifthsFromC(key), -5);
  const chordSharpCount = wrapFifths(getFifthsFromC(chord), keySharpCount - 6);
  return (chordSharpCount > 0 ? SHARP_NAMES : FLAT_NAMES)[chord.root];
}

/** A minor triad counts as its relative major. */
function getFifthsFromC({ root, isMinor }: Triad): number {
  return 7 * (isMinor ? root + 3 : root);
}

/** Returns the enharmonic number of fifths from `minimum` to `minimum + 11`. */
function wrapFifths(fifths: number, minimum: number): number {
  return minimum + getPitchClass(fifths - minimum);
}
