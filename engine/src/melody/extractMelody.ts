import type { AnalysisContext } from '../inference/analysisContext';
import { mapChunks } from '../signal/framing';
import type { Signal } from '../signal/signal';
import { buildContour } from './contour';
import { detectMelody } from './detectMelody';
import { getVoicedPitches } from './getVoicedPitches';
import type { MelodyFeatures } from './melodyFeatures';
import { HOP_MS, MELODY_FRAMING } from './parameters';
import { poolSteps } from './poolSteps';
import { selectLead, type LeadModelOutputs } from './selectLead';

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
  const lead = await selectLead(outputs, context);
  const contour = await buildContour(await poolSteps(lead, context), context);
  await context.yieldIfNeeded();
  const pitches = getVoicedPitches(lead);
  await context.yieldIfNeeded();
  const hasMelody = await detectMelody(pitches, lead.instrumentShare, context);
  return {
    hasMelody,
    hopMs: HOP_MS,
    pitches: hasMelody ? pitches : pitches.fill(0),
    contour,
  };
}
