import type { HarmonyFeatures } from '../harmony';
import type { MelodyFeatures } from '../melody';
import type { TrackProfile } from '../result/schemas';
import type { RhythmFeatures } from '../rhythm';
import type { SharedAudioFeatures } from '../sharedAudio';
import type { SoundFeatures } from '../sound';

/** Increase it whenever `extractFeatures` returns something new for the same audio. */
export const FEATURE_VERSION = 1;

export interface FeatureGroups {
  readonly harmony: HarmonyFeatures;
  readonly melody: MelodyFeatures;
  readonly rhythm: RhythmFeatures;
  readonly sound: SoundFeatures;
  readonly sharedAudio: SharedAudioFeatures;
}

/** Everything that a comparison needs from one track. */
export interface TrackFeatures extends FeatureGroups {
  readonly durationMs: number;
  /** See `Signal.rmsLevel`. */
  readonly rmsLevel: number;
}

/** True for an unaccompanied melody, such as a hummed take. */
export function isSoloMelody({
  harmony,
  melody,
  rhythm,
}: Pick<FeatureGroups, 'harmony' | 'melody' | 'rhythm'>): boolean {
  return (
    melody.hasMelody &&
    harmony.chords.length === 0 &&
    rhythm.drumPattern === null
  );
}

export function getTrackProfile(features: TrackFeatures): TrackProfile {
  const { durationMs, harmony, rhythm, sound } = features;
  const isSolo = isSoloMelody(features);
  return {
    durationMs,
    isSoloMelody: isSolo,
    key: harmony.key,
    keyConfidence: harmony.keyConfidence,
    bpm: rhythm.bpm,
    chords: [...harmony.chords],
    progression: [...harmony.progression],
    drumPattern: rhythm.drumPattern,
    // Two models detect drums, which are named only when both agree.
    instruments: sound.instruments.filter(
      instrument => instrument !== 'drums' || rhythm.drumPattern !== null,
    ),
    production: isSolo ? null : sound.production,
  };
}
