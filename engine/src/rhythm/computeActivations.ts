import {
  scopeProgress,
  type AnalysisContext,
} from '../inference/analysisContext';
import { mapChunks } from '../signal/framing';
import type { Signal } from '../signal/signal';
import { createRecord } from './createRecord';
import { BAND_COUNT, ONSET_KINDS, RHYTHM_FRAMING } from './parameters';

/** The outputs of the model, in order. */
const ACTIVATION_NAMES = [...ONSET_KINDS, 'beat', 'downbeat'] as const;
const RUN_FRAME_COUNT = 2816;
/** Frames that the model reads on each side of an output frame. */
const CONTEXT_FRAME_COUNT = 143;

/** The probability of each kind of event, per frame. */
type Activations = Record<(typeof ACTIVATION_NAMES)[number], Float32Array>;

export async function computeActivations(
  signal: Signal,
  context: AnalysisContext,
): Promise<Activations> {
  const rmsLevel = { data: Float32Array.of(signal.rmsLevel), dims: [1] };
  const { spectrogram } = await mapChunks(
    signal.samples,
    RHYTHM_FRAMING,
    scopeProgress(context, 0, 0.6),
    samples => context.runModel('rhythm_spectrogram', { samples, rmsLevel }),
  );

  const [frameCount] = spectrogram.dims;
  const columns = ACTIVATION_NAMES.map(() => new Float32Array(frameCount));
  const columnCount = columns.length;
  for (let start = 0; start < frameCount; start += RUN_FRAME_COUNT) {
    const end = Math.min(frameCount, start + RUN_FRAME_COUNT);
    const paddedStart = Math.max(0, start - CONTEXT_FRAME_COUNT);
    const data = spectrogram.data.subarray(
      paddedStart * BAND_COUNT,
      (end + CONTEXT_FRAME_COUNT) * BAND_COUNT,
    );
    const { activations } = await context.runModel('rhythm_activations', {
      spectrogram: { data, dims: [1, data.length / BAND_COUNT, BAND_COUNT] },
    });
    const rows = activations.data;
    columns.forEach((column, columnIndex) => {
      for (let frame = start; frame < end; frame++) {
        column[frame] = rows[(frame - paddedStart) * columnCount + columnIndex];
      }
    });
    context.reportProgress(0.6 + (0.4 * end) / frameCount);
  }
  return createRecord(ACTIVATION_NAMES, (_, index) => columns[index]);
}
