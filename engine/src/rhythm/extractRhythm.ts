import type { AnalysisContext } from '../inference/analysisContext';
import type { DrumPattern } from '../result/schemas';
import type { Signal } from '../signal/signal';
import { computeActivations } from './computeActivations';
import { createRecord } from './createRecord';
import { findDrumPattern } from './findDrumPattern';
import { DRUMS, ONSET_KINDS, STEPS_PER_BEAT } from './parameters';
import { pickPeaks, type Peaks } from './pickPeaks';
import type { RhythmFeatures } from './rhythmFeatures';
import { hasStrokeRun, selectDrumOnsets } from './selectDrumOnsets';
import { trackBars } from './trackBars';
import { trackBeats } from './trackBeats';

/** A pattern tells the user that the track has drums, so it needs stronger evidence than onsets. */
const MIN_PATTERN_RUN_STRENGTH = 0.8;

export async function extractRhythm(
  signal: Signal,
  context: AnalysisContext,
): Promise<RhythmFeatures> {
  const activations = await computeActivations(signal, context);
  const beats = await trackBeats(activations, context);
  const peaks: Peaks[] = [];
  for (const kind of ONSET_KINDS) {
    peaks.push(pickPeaks(activations[kind]));
    await context.yieldIfNeeded();
  }
  const onsets = createRecord(ONSET_KINDS, (_, index) => peaks[index]);
  const features = {
    bpm: beats.bpm,
    beatGrid: beats.timesMs,
    ...trackBars(beats.frames, activations),
    onsets,
    drumOnsets: selectDrumOnsets(onsets),
  };
  await context.yieldIfNeeded();
  return { ...features, drumPattern: findMainPattern(features) };
}

function findMainPattern({
  bpm,
  beatGrid,
  beatsPerBar,
  downbeatIndices,
  onsets,
  drumOnsets,
}: Omit<RhythmFeatures, 'drumPattern'>): DrumPattern | null {
  if (bpm === null || !hasStrokeRun(onsets, MIN_PATTERN_RUN_STRENGTH)) {
    return null;
  }
  const pattern = findDrumPattern(
    drumOnsets,
    { beatGrid, stepsPerBeat: STEPS_PER_BEAT },
    downbeatIndices.map(beat => beat * STEPS_PER_BEAT),
    beatsPerBar * STEPS_PER_BEAT,
  );
  return DRUMS.some(drum => pattern[drum].includes(true)) ? pattern : null;
}
