import type { AnalysisContext } from '../inference/analysisContext';
import { STEP_HOP_FRAMES, STEP_SIZE_FRAMES } from './parameters';
import type { Lead } from './selectLead';

/** A frame with at least this probability counts as fully voiced. */
const CERTAIN_PROBABILITY = 0.5;
const NOTE_TOLERANCE_SEMITONES = 1;
const YIELD_INTERVAL_STEPS = 256;

/** The lead at one value per step. */
export interface Steps {
  /** Fractional MIDI pitch of the step's main note. In a rest it is arbitrary. */
  readonly pitches: Float32Array;
  /** From 0 to 1: the square root of the main note's share of the step. */
  readonly confidences: Float32Array;
  /** Voiced share of the step. */
  readonly voicings: Float32Array;
}

export async function poolSteps(
  lead: Lead,
  context: AnalysisContext,
): Promise<Steps> {
  const framePitches = lead.pitches;
  const frameWeights = lead.probabilities.map(probability =>
    Math.min(1, probability / CERTAIN_PROBABILITY),
  );
  const stepCount =
    Math.floor((framePitches.length - STEP_SIZE_FRAMES) / STEP_HOP_FRAMES) + 1;
  const pitches = new Float32Array(stepCount);
  const confidences = new Float32Array(stepCount);
  const voicings = new Float32Array(stepCount);
  for (let step = 0; step < stepCount; step++) {
    const startFrame = step * STEP_HOP_FRAMES;
    const mode = findMode(framePitches, frameWeights, startFrame);
    let noteWeight = 0;
    let distanceSum = 0;
    for (
      let frame = startFrame;
      frame < startFrame + STEP_SIZE_FRAMES;
      frame++
    ) {
      const distance = framePitches[frame] - mode;
      voicings[step] += frameWeights[frame] / STEP_SIZE_FRAMES;
      if (Math.abs(distance) < NOTE_TOLERANCE_SEMITONES) {
        noteWeight += frameWeights[frame];
        distanceSum += frameWeights[frame] * distance;
      }
    }
    pitches[step] = mode + distanceSum / noteWeight;
    confidences[step] = Math.sqrt(noteWeight / STEP_SIZE_FRAMES);
    if (step % YIELD_INTERVAL_STEPS === 0) {
      await context.yieldIfNeeded();
    }
  }
  return { pitches, confidences, voicings };
}

/** Returns the pitch of highest weighted density in the step that begins at `startFrame`. */
function findMode(
  pitches: Float32Array,
  weights: Float32Array,
  startFrame: number,
): number {
  const endFrame = startFrame + STEP_SIZE_FRAMES;
  const squaredTolerance = NOTE_TOLERANCE_SEMITONES * NOTE_TOLERANCE_SEMITONES;
  let mode = pitches[startFrame];
  let maxDensity = 0;
  for (let frame = startFrame; frame < endFrame; frame++) {
    const pitch = pitches[frame];
    let density = 0;
    for (
      let neighbourFrame = startFrame;
      neighbourFrame < endFrame;
      neighbourFrame++
    ) {
      const distance = pitches[neighbourFrame] - pitch;
      const kernel = squaredTolerance - distance * distance;
      if (kernel > 0) {
        density += kernel * weights[neighbourFrame];
      }
    }
    if (density > maxDensity) {
      maxDensity = density;
      mode = pitch;
    }
  }
  return mode;
}
