import { clamp, type Passage } from '@akin/engine';

import { createPair, SIDES, type Pair, type Side } from '../sides';
import type { Clip } from './clip';
import type { Voice } from './mixer';

/** −16 dBFS. */
const TARGET_RMS_LEVEL = 0.16;
/** Two peaks of this level leave 3 dB of headroom, which covers the error of their estimates. */
const MAX_PEAK_LEVEL = 0.5;
/** −70 dBFS. A quieter clip counts as silence and is not amplified. */
const MIN_RMS_LEVEL = 3e-4;

export interface MixSettings {
  /** `sequence` plays A and then B. `single` stays on one side until the listener switches. */
  readonly mode: 'sequence' | 'single' | 'overlay';
  /** The side that is heard, unless `mode` is `overlay`. */
  readonly side: Side;
  /** From 0 (only A) to 1 (only B). Applies to `overlay`. */
  readonly balance: number;
  readonly isKeyMatched: boolean;
  readonly isTempoMatched: boolean;
}

export const DEFAULT_MIX_SETTINGS: MixSettings = {
  mode: 'sequence',
  side: 'A',
  balance: 0.5,
  isKeyMatched: true,
  isTempoMatched: true,
};

export function listAudibleSides({ mode, side }: MixSettings): readonly Side[] {
  return mode === 'overlay' ? SIDES : [side];
}

export function listVoices(
  clips: Pair<Clip>,
  {
    pitchShiftSemitones,
    speedRatio,
  }: Pick<Passage, 'pitchShiftSemitones' | 'speedRatio'>,
  settings: MixSettings,
): Voice[] {
  const gains = computeGains(clips, settings);
  return listAudibleSides(settings).map(side => ({
    side,
    clip: clips[side],
    gain: gains[side],
    playbackRate:
      side === 'B' && settings.isTempoMatched
        ? clamp(1 / speedRatio, 0.25, 4)
        : 1,
    detuneSemitones:
      side === 'B' && settings.isKeyMatched ? -pitchShiftSemitones : 0,
  }));
}

/** Brings both clips to one loudness, then applies the equal-power balance of an overlay. */
export function computeGains(
  clips: Pair<Clip>,
  { mode, balance }: MixSettings,
): Pair<number> {
  const audibleClips = [clips.A, clips.B].filter(
    clip => clip.rmsLevel >= MIN_RMS_LEVEL,
  );
  const commonRmsLevel = Math.min(
    TARGET_RMS_LEVEL,
    ...audibleClips.map(
      clip => (clip.rmsLevel * MAX_PEAK_LEVEL) / clip.peakLevel,
    ),
  );
  const angle = (balance * Math.PI) / 2;
  const balanceGains =
    mode === 'overlay'
      ? { A: Math.cos(angle), B: Math.sin(angle) }
      : { A: 1, B: 1 };
  return createPair(side => {
    const clip = clips[side];
    const loudnessGain = audibleClips.includes(clip)
      ? commonRmsLevel / clip.rmsLevel
      : 1;
    return loudnessGain * balanceGains[side];
  });
}
