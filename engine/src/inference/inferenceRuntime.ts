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
