import {
  createInferenceRuntime,
  getSessionOptions,
  type InferenceRuntime,
  type TensorMap,
} from '@akin/engine';
import moduleUrl from 'onnxruntime-web/ort-wasm-simd-threaded.mjs?url';
import wasmUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';

const MODEL_URLS = import.meta.glob<string>('./*.onnx', {
  base: '../../../engine/models',
  eager: true,
  import: 'default',
});

export function createBrowserInferenceRuntime(): InferenceRuntime {
  env.wasm.wasmPaths = { mjs: moduleUrl, wasm: wasmUrl };
  env.wasm.numThreads = 1;

  return createInferenceRuntime(async modelName => {
    const session = await InferenceSession.create(
      MODEL_URLS[`./${modelName}.onnx`],
      getSessionOptions(modelName),
    );
    return async inputs => {
      // Unlike on a phone, a run blocks this thread, so input and rendering get a turn first.
      await new Promise(resolve => setTimeout(resolve));
      const feeds = Object.entries(inputs).map(
        ([name, { data, dims }]) => [name, new Tensor(data, dims)] as const,
      );
      return (await session.run(Object.fromEntries(feeds))) as TensorMap;
    };
  });
}
