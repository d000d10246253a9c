import { SAMPLE_RATE_HZ, type DecodedAudio } from '@akin/engine';
import seedrandom from 'seedrandom';
import { Chord, Note } from 'tonal';

/** A piece in musical notation. Each part repeats until `durationSeconds`. */
export interface Arrangement {
  durationSeconds: number;
  bpm?: number;
  /** Notes with their length in beats (default 1); `-` is a rest: `'E4 G4:0.5 -:0.5 A4:2'`. */
  melody?: string;
  /** One chord per bar of four beats: `'Am F C G'`. */
  chords?: string;
  /** One bar of 16 steps per drum: `'x...x...x...x...'`. */
  drums?: { kick?: string; snare?: string; hiHat?: string };
  /** May be fractional, to detune. */
  transposeSemitones?: number;
  /** Seeds timing, loudness, timbre and noise. Two seeds give two performances that share no audio. */
  seed?: number;
}

type Random = () => number;

export function synthesiseSong(arrangement: Arrangement): Float32Array {
  const samples = createSilence(arrangement.durationSeconds);
  const getRandom = seedrandom(String(arrangement.seed ?? 0));
  addMelody(samples, arrangement, getRandom);
  addChords(samples, arrangement, getRandom);
  addDrums(samples, arrangement, getRandom);
  return samples;
}

export function createSilence(durationSeconds: number): Float32Array {
  return new Float32Array(Math.round(durationSeconds * SAMPLE_RATE_HZ));
}

export function createNoise(
  durationSeconds: number,
  amplitude = 0.3,
  seed = 0,
): Float32Array {
  const getRandom = seedrandom(String(seed));
  return createSilence(durationSeconds).map(
    () => amplitude * (2 * getRandom() - 1),
  );
}

export function createSine(
  durationSeconds: number,
  frequencyHz = 440,
  amplitude = 0.5,
): Float32Array {
  return createSilence(durationSeconds).map(
    (_, index) =>
      amplitude *
      Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ),
  );
}

export function toDecodedAudio(...channels: Float32Array[]): DecodedAudio {
  return { channels };
}

function addMelody(
  samples: Float32Array,
  arrangement: Arrangement,
  getRandom: Random,
) {
  const {
    melody,
    bpm = 120,
    transposeSemitones = 0,
    durationSeconds,
  } = arrangement;
  const tokens = melody?.trim().split(/\s+/) ?? [];
  const partials = createPartials(8, 0.2, getRandom);
  for (
    let index = 0, startSeconds = 0;
    tokens.length > 0 && startSeconds < durationSeconds;
    index++
  ) {
    const [name, beats = '1'] = tokens[index % tokens.length].split(':');
    const lengthSeconds = (Number(beats) * 60) / bpm;
    const pitch = Note.midi(name);
    if (pitch !== null) {
      const note = {
        pitch: pitch + transposeSemitones,
        partials,
        vibratoDepth: 0.008,
        decayRate: 0.3,
      };
      addNote(samples, startSeconds, 0.93 * lengthSeconds, note, getRandom);
    }
    startSeconds += lengthSeconds;
  }
}

function addChords(
  samples: Float32Array,
  arrangement: Arrangement,
  getRandom: Random,
) {
  const {
    chords,
    bpm = 120,
    transposeSemitones = 0,
    durationSeconds,
  } = arrangement;
  const names = chords?.trim().split(/\s+/) ?? [];
  const partials = createPartials(5, 0.06, getRandom);
  const halfBarSeconds = 120 / bpm;
  for (
    let index = 0;
    names.length > 0 && index * halfBarSeconds < durationSeconds;
    index++
  ) {
    const pitchClasses = Chord.get(
      names[Math.floor(index / 2) % names.length],
    ).notes.map(Note.chroma);
    for (const pitch of [
      36 + pitchClasses[0],
      ...pitchClasses.map(pitchClass => 52 + ((pitchClass + 8) % 12)),
    ]) {
      const note = {
        pitch: pitch + transposeSemitones,
        partials,
        vibratoDepth: 0,
        decayRate: 1.5,
      };
      addNote(samples, index * halfBarSeconds, halfBarSeconds, note, getRandom);
    }
  }
}

function addDrums(
  samples: Float32Array,
  { drums = {}, bpm = 120, durationSeconds }: Arrangement,
  getRandom: Random,
) {
  let previousNoise = 0;
  const waveforms = {
    kick: (time: number) =>
      0.5 *
      Math.exp(-22 * time) *
      Math.sin(2 * Math.PI * (50 * time + 2.5 * (1 - Math.exp(-40 * time)))),
    snare: (time: number) =>
      Math.exp(-24 * time) *
      (0.2 * Math.sin(2 * Math.PI * 190 * time) + 0.45 * (getRandom() - 0.5)),
    hiHat: (time: number) => {
      previousNoise = getRandom() - 0.5 - 0.6 * previousNoise;
      return 0.16 * Math.exp(-70 * time) * previousNoise;
    },
  };
  const stepSeconds = 15 / bpm;
  const tuningRatio = 0.85 + 0.3 * getRandom();
  for (const drum of ['kick', 'snare', 'hiHat'] as const) {
    for (let step = 0; step * stepSeconds < durationSeconds; step++) {
      if (drums[drum]?.[step % 16] === 'x') {
        const startSeconds = step * stepSeconds + 0.015 * getRandom();
        addWaveform(samples, startSeconds, 0.25, time =>
          waveforms[drum](tuningRatio * time),
        );
      }
    }
  }
}

function createPartials(count: number, amplitude: number, getRandom: Random) {
  return Array.from(
    { length: count },
    (_, index) => (amplitude * (0.6 + 0.4 * getRandom())) / (index + 1),
  );
}

function addNote(
  samples: Float32Array,
  startSeconds: number,
  lengthSeconds: number,
  note: {
    pitch: number;
    partials: number[];
    vibratoDepth: number;
    decayRate: number;
  },
  getRandom: Random,
) {
  const frequencyHz = 440 * 2 ** ((note.pitch - 69) / 12);
  const gain = 0.8 + 0.2 * getRandom();
  const vibratoHz = 4.5 + 2 * getRandom();
  let phase = 2 * Math.PI * getRandom();
  addWaveform(
    samples,
    startSeconds + 0.02 * getRandom(),
    lengthSeconds,
    time => {
      phase +=
        (2 *
          Math.PI *
          frequencyHz *
          (1 + note.vibratoDepth * Math.sin(2 * Math.PI * vibratoHz * time))) /
        SAMPLE_RATE_HZ;
      const envelope =
        Math.min(1, time / 0.015, (lengthSeconds - time) / 0.03) *
        Math.exp(-note.decayRate * time);
      let sum = 0;
      for (let index = 0; index < note.partials.length; index++) {
        sum += note.partials[index] * Math.sin((index + 1) * phase);
      }
      return gain * envelope * sum;
    },
  );
}

function addWaveform(
  samples: Float32Array,
  startSeconds: number,
  lengthSeconds: number,
  getAmplitude: (time: number) => number,
) {
  const startIndex = Math.round(startSeconds * SAMPLE_RATE_HZ);
  const sampleCount = Math.min(
    lengthSeconds * SAMPLE_RATE_HZ,
    samples.length - startIndex,
  );
  for (let index = 0; index < sampleCount; index++) {
    samples[startIndex + index] += getAmplitude(index / SAMPLE_RATE_HZ);
  }
}
