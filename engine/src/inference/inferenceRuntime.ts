export type TensorData =
  Float32Array | Int32Array | Int16Array | Int8Array | Uint8Array;

export interface Tensor<Data extends TensorData = TensorData> {
  readonly data: Data;
  readonly dims: readonly number[];
}

export type TensorMap = Readonly<Record<string, Tensor>>;

export interface InferenceRuntime {
  /**
   * Runs `models/<modelName>.onnx`, loading it on first use. Inputs may be
   * views of larger arrays, and remain usable after the call.
   */
  runModel(modelName: string, inputs: TensorMap): Promise<TensorMap>;
}

/** ONNX Runtime session options for every platform. */
export const SESSION_OPTIONS = {
  intraOpNumThreads: 1,
  // With an arena, every session would keep its peak memory until the process exits.
  enableCpuMemArena: false,
};

export type ModelRunner = (inputs: TensorMap) => Promise<TensorMap>;

/** Calls `loadModel` once per model. A failed load is retried by the next run. */
export function createInferenceRuntime(
  loadModel: (modelName: string) => Promise<ModelRunner>,
): InferenceRuntime {
  const runners = new Map<string, Promise<ModelRunner>>();

  function getRunner(modelName: string): Promise<ModelRunner> {
    let runner = runners.get(modelName);
    if (!runner) {
      runner = loadModel(modelName);
      runners.set(modelName, runner);
      runner.catch(() => runners.delete(modelName));
    }
    return runner;
  }

  return {
    async runModel(modelName, inputs) {
      const runModel = await getRunner(modelName);
      return runModel(inputs);
    },
  };
}
