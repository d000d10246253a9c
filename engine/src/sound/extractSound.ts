import type { AnalysisContext } from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';
import { computeMean } from '../math/statistics';
import { mapChunks } from '../signal/framing';
import type { Signal } from '../signal/signal';
import { computeTimbre } from './computeTimbre';
import { describeProduction } from './describeProduction';
import { computeConfidence, nameInstruments } from './instruments';
import { SOUND_FRAMING } from './parameters';
import type { SoundFeatures } from './soundFeatures';

/** Relative to the RMS level of the track. */
const MIN_AUDIBLE_LEVEL_DB = -30;

export async function extractSound(
  signal: Signal,
  context: AnalysisContext,
): Promise<SoundFeatures> {
  const rmsLevel = { data: Float32Array.of(signal.rmsLevel), dims: [1] };
  const outputs = await mapChunks<Record<string, Tensor>>(
    signal.samples,
    SOUND_FRAMING,
    context,
    async samples => {
      const { spectrogram, ...measurements } = await context.runModel(
        'sound_spectrogram',
        { samples, rmsLevel },
      );
      const { probabilities } = await context.runModel('sound_instruments', {
        spectrogram,
      });
      return { ...measurements, probabilities };
    },
  );

  const confidences = splitColumns(outputs.probabilities).map(column =>
    computeConfidence(
      column.filter(
        (_, segment) =>
          outputs.segmentLevels.data[segment] > MIN_AUDIBLE_LEVEL_DB,
      ),
    ),
  );
  const timbre = computeTimbre(
    splitColumns(outputs.bandPowers).map(computeMean),
    splitColumns(outputs.fluxPowers).map(computeMean),
    confidences,
  );
  await context.yieldIfNeeded();

  const levelsDb = outputs.levels.data.filter(
    levelDb => levelDb > MIN_AUDIBLE_LEVEL_DB,
  );
  return {
    instruments: nameInstruments(confidences),
    production: describeProduction(
      splitColumns(outputs.rangePowers).map(computeMean),
      levelsDb,
      signal.stereoWidth,
    ),
    timbre,
    timbreSequence: outputs.timbreSequence.data as Int8Array,
    audibleDurationMs: Math.round(
      (signal.durationMs * levelsDb.length) / outputs.levels.data.length,
    ),
  };
}

function splitColumns({
  data,
  dims: [rowCount, columnCount],
}: Tensor): number[][] {
  return Array.from({ length: columnCount }, (_, column) => {
    const values: number[] = [];
    for (let row = 0; row < rowCount; row++) {
      values[row] = data[row * columnCount + column];
    }
    return values;
  });
}
