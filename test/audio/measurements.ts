import { SAMPLE_RATE_HZ } from '@akin/engine';

export function sliceSeconds(
  samples: Float32Array,
  startSeconds: number,
  endSeconds: number,
) {
  return samples.subarray(
    startSeconds * SAMPLE_RATE_HZ,
    endSeconds * SAMPLE_RATE_HZ,
  );
}

/** Returns the amplitude of the sinusoid at `frequencyHz`. */
export function measureAmplitude(samples: Float32Array, frequencyHz: number) {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    real += sample * Math.cos(phase);
    imaginary += sample * Math.sin(phase);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

/** Returns the frequency of a pure tone, from its rising zero crossings. */
export function measureFrequencyHz(samples: Float32Array) {
  const crossings = [...samples.keys()].filter(
    index => samples[index - 1] < 0 && samples[index] >= 0,
  );
  return (
    ((crossings.length - 1) * SAMPLE_RATE_HZ) /
    (crossings.at(-1)! - crossings[0])
  );
}

/** Returns the time around which the energy is balanced. */
export function measureCentroidMs(samples: Float32Array) {
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  const moment = samples.reduce(
    (sum, sample, index) => sum + index * sample ** 2,
    0,
  );
  return (1000 * moment) / energy / SAMPLE_RATE_HZ;
}

/** Returns the largest difference between neighbouring samples. A click is a large step. */
export function measureMaxStep(samples: Float32Array) {
  return samples
    .subarray(1)
    .reduce(
      (maxStep, sample, index) =>
        Math.max(maxStep, Math.abs(sample - samples[index])),
      0,
    );
}
