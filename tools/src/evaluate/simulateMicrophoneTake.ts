import { SAMPLE_RATE_HZ } from '@akin/engine';
import { computeMean } from '@akin/engine/src/math/statistics';

const SIGNAL_TO_NOISE_DB = 10;
const REFLECTIONS_PER_SECOND = 1000;
/** A one-pole filter near 1.8 kHz, which keeps most of the noise in the band that fingerprints use. */
const NOISE_FEEDBACK = 0.6;

export interface Room {
  /** Time for the reverberation to decay by 60 dB. */
  readonly decaySeconds: number;
  readonly directToReverberantDb: number;
}

/** Adds the reverberation of `room`, then noise at 10 dB SNR. */
export function simulateMicrophoneTake(
  samples: Float32Array,
  room: Room,
  getRandom: () => number,
): Float32Array {
  const reverberant = mixAtRatio(
    samples,
    computeReflections(samples, room.decaySeconds, getRandom),
    room.directToReverberantDb,
  );
  const noise = new Float32Array(samples.length);
  for (let index = 1; index < noise.length; index++) {
    noise[index] = NOISE_FEEDBACK * noise[index - 1] + getRandom() - 0.5;
  }
  return mixAtRatio(reverberant, noise, SIGNAL_TO_NOISE_DB);
}

/** Sums echoes of random delay and sign under an exponential decay. */
function computeReflections(
  samples: Float32Array,
  decaySeconds: number,
  getRandom: () => number,
): Float32Array {
  const reflections = new Float32Array(samples.length);
  for (let count = 0; count < REFLECTIONS_PER_SECOND * decaySeconds; count++) {
    const decayFraction = getRandom();
    const delaySamples = Math.ceil(
      decayFraction * decaySeconds * SAMPLE_RATE_HZ,
    );
    const gain = Math.sign(getRandom() - 0.5) * 10 ** (-3 * decayFraction);
    for (let index = delaySamples; index < samples.length; index++) {
      reflections[index] += gain * samples[index - delaySamples];
    }
  }
  return reflections;
}

/** Adds `interference`, scaled to `ratioDb` below the power of `samples`. */
function mixAtRatio(
  samples: Float32Array,
  interference: Float32Array,
  ratioDb: number,
): Float32Array {
  const [power, interferencePower] = [samples, interference].map(values =>
    computeMean(values.map(value => value * value)),
  );
  const gain = Math.sqrt(power / interferencePower) * 10 ** (-ratioDb / 20);
  return samples.map((sample, index) => sample + gain * interference[index]);
}
