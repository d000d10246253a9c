import type { AnalysisContext } from '../inference/analysisContext';
import { mapChunks } from '../signal/framing';
import type { Signal } from '../signal/signal';
import { buildContour } from './contour';
import { decodePitches, type LeadModelOutputs } from './decodePitches';
import type { MelodyFeatures } from './melodyFeatures';
import { HOP_MS, MELODY_FRAMING } from './parameters';
import { segmentNotes } from './segmentNotes';

/** Tracks the pitch of the lead voice or instrument. */
export async function extractMelody(
  signal: Signal,
  context: AnalysisContext,
): Promise<MelodyFeatures> {
  const rmsLevel = { data: Float32Array.of(signal.rmsLevel), dims: [1] };
  const outputs = await mapChunks(
    signal.halfRateSamples,
    MELODY_FRAMING,
    context,
    async samples =>
      context.runModel<LeadModelOutputs>(
        'melody_lead',
        await context.runModel('melody_spectrogram', { samples, rmsLevel }),
      ),
  );
  const pitches = await decodePitches(outputs, context);
  const notes = segmentNotes(pitches);
  return {
    hasMelody:
      notes.length >= 6 &&
      new Set(notes.map(note => Math.round(note.pitch))).size >= 3,
    hopMs: HOP_MS,
    pitches,
    contour: buildContour(pitches),
  };
}
