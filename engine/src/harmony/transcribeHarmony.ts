import type { AnalysisContext } from '../inference/analysisContext';
import type { Tensor } from '../inference/inferenceRuntime';
import { CLASS_COUNT } from './notation';
import { ACTIVATION_SIZE, TUNED_BIN_COUNT } from './parameters';

const MAX_CHUNK_FRAME_COUNT = 256;
/** The radius of the network's receptive field. */
const MARGIN_FRAME_COUNT = 16;

type TranscriberOutputs = {
  activations: Tensor<Uint8Array>;
  chordLogProbabilities: Tensor<Float32Array>;
  keyLogProbabilities: Tensor<Float32Array>;
};

export interface Transcription {
  /** See `HarmonyFeatures.activations`. */
  readonly activations: Uint8Array;
  /** `[frame, class]`; see `getTriad` for the classes. */
  readonly chordLogProbabilities: Float32Array;
  /** One distribution over the classes for each chunk of up to 48 s. */
  readonly keyLogProbabilities: Float32Array[];
}

/** Runs the trained transcriber over `[frame, TUNED_BIN_COUNT]` levels, in chunks of equal length. */
export async function transcribeHarmony(
  levels: Uint8Array,
  context: AnalysisContext,
): Promise<Transcription> {
  const frameCount = levels.length / TUNED_BIN_COUNT;
  const chunkCount = Math.ceil(frameCount / MAX_CHUNK_FRAME_COUNT);
  const transcription: Transcription = {
    activations: new Uint8Array(frameCount * ACTIVATION_SIZE),
    chordLogProbabilities: new Float32Array(frameCount * CLASS_COUNT),
    keyLogProbabilities: [],
  };

  for (let chunk = 0; chunk < chunkCount; chunk++) {
    const start = Math.round((chunk * frameCount) / chunkCount);
    const end = Math.round(((chunk + 1) * frameCount) / chunkCount);
    const paddedStart = Math.max(0, start - MARGIN_FRAME_COUNT);
    const data = sliceFrames(
      levels,
      TUNED_BIN_COUNT,
      paddedStart,
      end + MARGIN_FRAME_COUNT,
    );
    const outputs = await context.runModel<TranscriberOutputs>(
      'harmony_transcriber',
      {
        levels: {
          data,
          dims: [data.length / TUNED_BIN_COUNT, TUNED_BIN_COUNT],
        },
      },
    );
    transcription.activations.set(
      sliceFrames(
        outputs.activations.data,
        ACTIVATION_SIZE,
        start - paddedStart,
        end - paddedStart,
      ),
      start * ACTIVATION_SIZE,
    );
    transcription.chordLogProbabilities.set(
      sliceFrames(
        outputs.chordLogProbabilities.data,
        CLASS_COUNT,
        start - paddedStart,
        end - paddedStart,
      ),
      start * CLASS_COUNT,
    );
    transcription.keyLogProbabilities.push(outputs.keyLogProbabilities.data);
    context.reportProgress((chunk + 1) / chunkCount);
  }
  return transcription;
}

function sliceFrames(
  values: Uint8Array | Float32Array,
  frameSize: number,
  start: number,
  end: number,
): Uint8Array | Float32Array {
  return values.subarray(start * frameSize, end * frameSize);
}
