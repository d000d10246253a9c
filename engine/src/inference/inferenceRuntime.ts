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

/** It runs a few times on large inputs, and an arena would keep its peak memory until the process exits. */
const MODEL_WITHOUT_ARENA = 'other_version_embedder';

interface SessionOptions {
  readonly intraOpNumThreads: number;
  readonly enableCpuMemArena: boolean;
  readonly enableMemPattern: boolean;
}

/** Returns the ONNX Runtime session options of a model, for every platform. */
export function getSessionOptions(modelName: string): SessionOptions {
  return {
    intraOpNumThreads: 1,
    enableCpuMemArena: modelName !== MODEL_WITHOUT_ARENA,
    // A memory pattern enlarges each arena and saves no time.
    enableMemPattern: false,
  };
}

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
