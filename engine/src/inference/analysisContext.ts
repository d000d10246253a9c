import type { InferenceRuntime, Tensor, TensorMap } from './inferenceRuntime';

/** Longest stretch of JavaScript work between two turns of the event loop. */
const TIME_SLICE_MS = 25;

/** The part of `AbortSignal` that React Native implements. */
export interface CancellationSignal {
  readonly aborted: boolean;
}

export class AnalysisCancelledError extends Error {
  constructor() {
    super('The analysis was cancelled through its abort signal');
    this.name = 'AnalysisCancelledError';
  }
}

/** Services for one analysis step. Both asynchronous methods reject after cancellation. */
export interface AnalysisContext {
  runModel<Outputs = Record<string, Tensor<Float32Array>>>(
    modelName: string,
    inputs: TensorMap,
  ): Promise<Outputs>;
  /** Yields to the event loop when the time slice is used up. Call it every few milliseconds. */
  yieldIfNeeded(): Promise<void>;
  /** Reports the completed fraction of this step, from 0 to 1. */
  reportProgress(fraction: number): void;
}

export interface AnalysisOptions {
  readonly runtime: InferenceRuntime;
  readonly signal?: CancellationSignal;
}

export function createAnalysisContext(
  { runtime, signal }: AnalysisOptions,
  reportProgress: (fraction: number) => void = () => {},
): AnalysisContext {
  let sliceStartMs = Date.now();

  function throwIfCancelled(): void {
    if (signal?.aborted) {
      throw new AnalysisCancelledError();
    }
  }

  return {
    async runModel<Outputs>(
      modelName: string,
      inputs: TensorMap,
    ): Promise<Outputs> {
      throwIfCancelled();
      const outputs = await runtime.runModel(modelName, inputs);
      sliceStartMs = Date.now();
      throwIfCancelled();
      return outputs as Outputs;
    },
    async yieldIfNeeded(): Promise<void> {
      if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        sliceStartMs = Date.now();
      }
      throwIfCancelled();
    },
    reportProgress,
  };
}

/** Returns a context whose progress from 0 to 1 fills `start` to `end` of the progress of `context`. */
export function scopeProgress(
  context: AnalysisContext,
  start: number,
  end: number,
): AnalysisContext {
  return {
    ...context,
    reportProgress: fraction =>
      context.reportProgress(start + fraction * (end - start)),
  };
}
