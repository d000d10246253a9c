import {
  scopeProgress,
  type AnalysisContext,
} from '../inference/analysisContext';
import { evaluateCurve, type Curve } from '../math/curve';
import { clamp, computeSum } from '../math/statistics';
import type { ChordSegment } from '../result/schemas';
import type { Signal } from '../signal/signal';
import { decodeChords, type ChordRun } from './decodeChords';
import { estimateKey } from './estimateKey';
import { findProgression } from './findProgression';
import type { HarmonyFeatures } from './harmonyFeatures';
import {
  formatChord,
  formatKey,
  formatNumeral,
  getTriad,
  NO_CHORD,
  NO_TRIAD_CLASS,
  type Triad,
} from './notation';
import { FRAME_DURATION_MS } from './parameters';
import { transcribeHarmony } from './transcribeHarmony';
import { computeTunedSpectrum } from './tunedSpectrum';

/**
 * A track is accompanied when it has chords for this share of its time, within the bounds below.
 * Only a clear melody is mistaken for chords, so a barely tonal track, such as rap, needs fewer.
 */
const REQUIRED_CHORD_SHARE_BY_TONAL_SHARE: Curve = [
  [0.4, 0.05],
  [1, 0.3],
];
const MIN_REQUIRED_CHORD_DURATION_MS = 2000;
const MAX_REQUIRED_CHORD_DURATION_MS = 45_000;

const NO_HARMONY: HarmonyFeatures = {
  key: null,
  keyConfidence: 0,
  chords: [],
  progression: [],
  tuningSemitones: 0,
  activations: new Uint8Array(),
  activationStartMs: 0,
};

export async function extractHarmony(
  signal: Signal,
  context: AnalysisContext,
): Promise<HarmonyFeatures> {
  const { levels, startMs, tuningSemitones } = await computeTunedSpectrum(
    signal,
    scopeProgress(context, 0, 0.4),
  );
  const transcription = await transcribeHarmony(
    levels,
    scopeProgress(context, 0.4, 1),
  );
  const runs = await decodeChords(transcription.chordLogProbabilities, context);
  const { key, confidence, tonalShare, isTonal } = estimateKey(transcription);

  const unaccompanied: HarmonyFeatures = {
    ...NO_HARMONY,
    key: formatKey(key),
    keyConfidence: confidence,
    tuningSemitones,
    activations: transcription.activations,
    activationStartMs: startMs,
  };
  if (!isAccompanied(runs, tonalShare)) {
    return isTonal ? unaccompanied : NO_HARMONY;
  }
  await context.yieldIfNeeded();
  return {
    ...unaccompanied,
    chords: listChordSegments(runs, key, startMs, signal.durationMs),
    progression: findProgression(runs).map(chord => ({
      chord: formatChord(chord, key),
      numeral: formatNumeral(chord, key),
    })),
  };
}

function isAccompanied(runs: readonly ChordRun[], tonalShare: number): boolean {
  const requiredDurationMs = clamp(
    evaluateCurve(REQUIRED_CHORD_SHARE_BY_TONAL_SHARE, tonalShare) *
      getDurationMs(runs),
    MIN_REQUIRED_CHORD_DURATION_MS,
    MAX_REQUIRED_CHORD_DURATION_MS,
  );
  return (
    getDurationMs(runs.filter(run => run.classIndex !== NO_TRIAD_CLASS)) >=
    requiredDurationMs
  );
}

function getDurationMs(runs: readonly ChordRun[]): number {
  return computeSum(runs.map(run => run.frameCount)) * FRAME_DURATION_MS;
}

/** Covers the whole track: the silence before `firstFrameMs` and after the last run has no chord. */
function listChordSegments(
  runs: readonly ChordRun[],
  key: Triad,
  firstFrameMs: number,
  trackDurationMs: number,
): ChordSegment[] {
  function getStartMs(frame: number): number {
    // The first frame is half silence, so a chord from the second starts with the audio.
    return Math.round(
      firstFrameMs + (frame <= 1 ? 0 : frame - 0.5) * FRAME_DURATION_MS,
    );
  }
  return [
    { startMs: 0, chord: NO_CHORD },
    ...runs.map(({ startFrame, classIndex }) => ({
      startMs: getStartMs(startFrame),
      chord:
        classIndex === NO_TRIAD_CLASS
          ? NO_CHORD
          : formatChord(getTriad(classIndex), key),
    })),
    { startMs: Math.ceil(firstFrameMs + getDurationMs(runs)), chord: NO_CHORD },
  ]
    .filter(
      (segment, index, all) =>
        segment.startMs < (all[index + 1]?.startMs ?? trackDurationMs),
    )
    .filter((segment, index, all) => segment.chord !== all[index - 1]?.chord);
}
