import {
  scopeProgress,
  type AnalysisContext,
} from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';
import { mapChunks } from '../signal/framing';
import type { Signal } from '../signal/signal';
import { createRecord } from './createRecord';
import {
  ATTACK_KINDS,
  BAND_COUNT,
  RHYTHM_FRAMING,
  TRANSCRIBED_KINDS,
  type OnsetKind,
} from './parameters';

/** The outputs of the `rhythm_activations` model, in order. */
const EVENT_NAMES = [...TRANSCRIBED_KINDS, 'beat', 'downbeat'] as const;
const RUN_FRAME_COUNT = 2816;
/** Frames that the model reads on each side of an output frame. */
const CONTEXT_FRAME_COUNT = 143;

/** Per frame, the probability of each event and the strength of each attack. */
export type Activations = Readonly<
  Record<OnsetKind | 'beat' | 'downbeat', Float32Array>
>;

export async function computeActivations(
  signal: Signal,
  context: AnalysisContext,
): Promise<Activations> {
  const rmsLevel = { data: Float32Array.of(signal.rmsLevel), dims: [1] };
  const { spectrogram } = await mapChunks(
    signal.samples,
    RHYTHM_FRAMING,
    scopeProgress(context, 0, 0.55),
    samples => context.runModel('rhythm_spectrogram', { samples, rmsLevel }),
  );
  const events = await mapSpectrogram(
    'rhythm_activations',
    EVENT_NAMES,
    spectrogram,
    scopeProgress(context, 0.55, 0.95),
  );
  const attacks = await mapSpectrogram(
    'rhythm_attacks',
    ATTACK_KINDS,
    spectrogram,
    scopeProgress(context, 0.95, 1),
  );
  return { ...events, ...attacks };
}

/** Runs a model on overlapping parts of `spectrogram`, and joins each column of its output. */
async function mapSpectrogram<Name extends string>(
  modelName: string,
  columnNames: readonly Name[],
  spectrogram: Tensor,
  context: AnalysisContext,
): Promise<Record<Name, Float32Array>> {
  const [frameCount] = spectrogram.dims;
  const columns = createRecord(columnNames, () => new Float32Array(frameCount));
  for (let start = 0; start < frameCount; start += RUN_FRAME_COUNT) {
    const end = Math.min(frameCount, start + RUN_FRAME_COUNT);
    const leadingCount = Math.min(start, CONTEXT_FRAME_COUNT);
    const data = spectrogram.data.subarray(
      (start - leadingCount) * BAND_COUNT,
      (end + CONTEXT_FRAME_COUNT) * BAND_COUNT,
    );
    const { activations } = await context.runModel(modelName, {
      spectrogram: { data, dims: [1, data.length / BAND_COUNT, BAND_COUNT] },
    });
    columnNames.forEach((name, column) =>
      copyStrided(
        activations.data.subarray(leadingCount * columnNames.length + column),
        columnNames.length,
        columns[name].subarray(start, end),
      ),
    );
    context.reportProgress(end / frameCount);
  }
  return columns;
}

function copyStrided(
  source: Float32Array,
  stride: number,
  target: Float32Array,
): void {
  for (let index = 0, count = target.length; index < count; index++) {
    target[index] = source[index * stride];
  }
}
