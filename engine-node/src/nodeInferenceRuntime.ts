import path from 'node:path';

import {
  createInferenceRuntime,
  getSessionOptions,
  type InferenceRuntime,
  type ModelRunner,
  type TensorData,
} from '@akin/engine';
import { InferenceSession, Tensor } from 'onnxruntime-node';

export const MODEL_DIRECTORY = path.join(
  path.dirname(require.resolve('@akin/engine/package.json')),
  'models',
);

export function createNodeInferenceRuntime(): InferenceRuntime {
  return createInferenceRuntime(loadModel);
}

async function loadModel(modelName: string): Promise<ModelRunner> {
  const session = await InferenceSession.create(
    path.join(MODEL_DIRECTORY, `${modelName}.onnx`),
    getSessionOptions(modelName),
  );
  return async inputs => {
    const outputs = await session.run(
      Object.fromEntries(
        Object.entries(inputs).map(([name, { data, dims }]) => [
          name,
          new Tensor(data, dims),
        ]),
      ),
    );
    return Object.fromEntries(
      Object.entries(outputs).map(([name, { data, dims }]) => [
        name,
        { data: data as TensorData, dims },
      ]),
    );
  };
}
