import { Midi, type Track } from '@tonejs/midi';
import seedrandom from 'seedrandom';
import { Chord, Note } from 'tonal';

export interface Section {
  /** Notes with their length in beats (default 1); `-` is a rest. */
  readonly melody: string;
  /** One triad per `CHORD_BEATS`. They set the length of the section. */
  readonly chords: string;
  /** Loudness of the whole band, from 0 to 1. */
  readonly expression: number;
}

export interface Piece {
  readonly title: string;
  readonly bpm: number;
  readonly transposeSemitones: number;
  readonly sections: readonly Section[];
  /** General MIDI program of each part. */
  readonly programs: Readonly<Record<PitchedPart | 'drumKit', number>>;
  /** One bar of 16 steps per drum, with `x` where it is struck. */
  readonly drums: Readonly<Record<keyof typeof DRUMS, string>>;
}

type ScheduledSection = Section & { readonly startBeat: number };
type PitchedPart = 'lead' | 'arpeggio' | 'pad' | 'bass';

interface ScoreNote {
  readonly pitch: number;
  readonly startBeat: number;
  readonly beatCount: number;
  readonly velocity: number;
}

const CHORD_BEATS = 2;
const DRUM_CHANNEL = 9;
const PAN_CONTROLLER = 10;
const EXPRESSION_CONTROLLER = 11;
const DRUMS = {
  kick: { pitch: 36, velocity: 0.8 },
  snare: { pitch: 38, velocity: 0.7 },
  hiHat: { pitch: 42, velocity: 0.66 },
};

/** Arranges `piece` for a small band, with seeded variation in timing and loudness. */
export function arrangePiece(piece: Piece): Midi {
  const midi = new Midi();
  const getRandom = seedrandom(piece.title);
  const beatSeconds = 60 / piece.bpm;
  const sections = scheduleSections(piece.sections);

  function addTrack(
    notes: readonly ScoreNote[],
    channel: number,
    transposeSemitones: number,
  ): Track {
    const track = midi.addTrack();
    track.channel = channel;
    for (const note of notes) {
      track.addNote({
        midi: note.pitch + transposeSemitones,
        time: note.startBeat * beatSeconds + 0.012 * getRandom(),
        duration: 0.9 * note.beatCount * beatSeconds,
        velocity: note.velocity + 0.08 * getRandom(),
      });
    }
    for (const { expression, startBeat } of sections) {
      track.addCC({
        number: EXPRESSION_CONTROLLER,
        value: expression,
        time: startBeat * beatSeconds,
      });
    }
    return track;
  }

  const chords = piece.sections.flatMap(section => splitTokens(section.chords));
  const parts: { name: PitchedPart; notes: ScoreNote[]; pan: number }[] = [
    { name: 'lead', notes: sections.flatMap(writeLead), pan: 0.5 },
    { name: 'arpeggio', notes: chords.flatMap(writeArpeggio), pan: 0.3 },
    { name: 'pad', notes: chords.flatMap(writePad), pan: 0.7 },
    { name: 'bass', notes: chords.map(writeBassNote), pan: 0.5 },
  ];
  parts.forEach(({ name, notes, pan }, channel) => {
    const track = addTrack(notes, channel, piece.transposeSemitones);
    track.instrument.number = piece.programs[name];
    track.addCC({ number: PAN_CONTROLLER, value: pan, time: 0 });
  });
  // The drums rest in the last bar.
  const drumTrack = addTrack(
    writeDrums(piece.drums, chords.length * CHORD_BEATS - 4),
    DRUM_CHANNEL,
    0,
  );
  drumTrack.instrument.number = piece.programs.drumKit;
  return midi;
}

function scheduleSections(sections: readonly Section[]): ScheduledSection[] {
  let endBeat = 0;
  return sections.map(section => {
    const startBeat = endBeat;
    endBeat += splitTokens(section.chords).length * CHORD_BEATS;
    return { ...section, startBeat };
  });
}

function writeLead(section: ScheduledSection): ScoreNote[] {
  let endBeat = section.startBeat;
  return splitTokens(section.melody).flatMap(token => {
    const [name, length = '1'] = token.split(':');
    const pitch = Note.midi(name);
    const startBeat = endBeat;
    endBeat += Number(length);
    return pitch === null
      ? []
      : {
          pitch,
          startBeat,
          beatCount: Number(length),
          velocity: startBeat % 2 === 0 ? 0.9 : 0.78,
        };
  });
}

function writeArpeggio(chord: string, chordIndex: number): ScoreNote[] {
  const [low, middle, high] = voiceChord(chord, 52).sort(
    (left, right) => left - right,
  );
  return [low, high, middle, high].map((pitch, noteIndex) => ({
    pitch,
    startBeat: chordIndex * CHORD_BEATS + noteIndex / 2,
    beatCount: noteIndex === 3 ? 0.5 : 1,
    velocity: noteIndex === 0 ? 0.6 : 0.5,
  }));
}

function writePad(chord: string, chordIndex: number): ScoreNote[] {
  return voiceChord(chord, 55).map(pitch => ({
    pitch,
    startBeat: chordIndex * CHORD_BEATS,
    beatCount: CHORD_BEATS,
    velocity: 0.36,
  }));
}

function writeBassNote(chord: string, chordIndex: number): ScoreNote {
  return {
    pitch: voiceChord(chord, 36)[0],
    startBeat: chordIndex * CHORD_BEATS,
    beatCount: 0.8 * CHORD_BEATS,
    velocity: 0.52,
  };
}

/** Returns the MIDI pitches of `chord`, root first, in the octave above `lowestPitch`. */
function voiceChord(chord: string, lowestPitch: number): number[] {
  return Chord.get(chord).notes.map(
    name => lowestPitch + ((Note.chroma(name) - (lowestPitch % 12) + 12) % 12),
  );
}

function writeDrums(patterns: Piece['drums'], beatCount: number): ScoreNote[] {
  const steps = Array.from({ length: 4 * beatCount + 1 }, (_, step) => step);
  return (['kick', 'snare', 'hiHat'] as const).flatMap(drum =>
    steps
      .filter(step => patterns[drum][step % 16] === 'x')
      .map(step => ({ ...DRUMS[drum], startBeat: step / 4, beatCount: 0.25 })),
  );
}

function splitTokens(notation: string): string[] {
  return notation.match(/\S+/g) ?? [];
}
