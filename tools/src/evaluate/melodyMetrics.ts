import type { MelodyFeatures } from '@akin/engine/src/melody';

import { computeFraction } from './metrics';

const TOLERANCE_SEMITONES = 0.5;

export interface PitchLabel {
  readonly timeMs: number;
  /** Fractional MIDI pitch, or 0 when unvoiced. */
  readonly pitch: number;
}

/** Parses the MIREX format: one line per frame, with seconds and then hertz, or 0 when unvoiced. */
export function parsePitchLabels(text: string): PitchLabel[] {
  return text
    .trim()
    .split('\n')
    .map(line => {
      const [timeSeconds, frequencyHz] = line.trim().split(/\s+/).map(Number);
      return {
        timeMs: 1000 * timeSeconds,
        pitch: frequencyHz > 0 ? 69 + 12 * Math.log2(frequencyHz / 440) : 0,
      };
    });
}

/** Fraction of `labels` whose nearest frame is also unvoiced, or is within 50 cents. */
export function computeOverallAccuracy(
  { pitches, hopMs }: Pick<MelodyFeatures, 'pitches' | 'hopMs'>,
  labels: readonly PitchLabel[],
): number {
  return computeFraction(labels, ({ timeMs, pitch }) => {
    const estimate = pitches[Math.round(timeMs / hopMs)] ?? 0;
    return Math.abs(estimate - pitch) <= TOLERANCE_SEMITONES;
  });
}
