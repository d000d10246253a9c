import {
  createInferenceRuntime,
  getSessionOptions,
  type Tensor as EngineTensor,
  type ModelRunner,
  type TensorMap,
} from '@akin/engine';
import { InferenceSession, Tensor } from 'onnxruntime-react-native';

import { getModelAsset } from './bundledAssets';
import { copyAsset } from './copyAsset';
import { deleteIfExists } from './fileOperations';

async function createSession(modelName: string): Promise<InferenceSession> {
  // The binding ignores the options of a model that is loaded from bytes.
  const modelPath = await copyAsset(getModelAsset(modelName));
  try {
    return await InferenceSession.create(
      modelPath,
      getSessionOptions(modelName),
    );
  } finally {
    await deleteIfExists(modelPath);
  }
}

function toNativeTensor({ data, dims }: EngineTensor): Tensor {
  // The binding ignores byteOffset, and reads from the start of the buffer.
  return new Tensor(data.byteOffset === 0 ? data : data.slice(), dims);
}

async function loadModel(modelName: string): Promise<ModelRunner> {
  const session = await createSession(modelName);
  return async inputs => {
    const feeds: Record<string, Tensor> = {};
    for (const [name, tensor] of Object.entries(inputs)) {
      feeds[name] = toNativeTensor(tensor);
    }
    return (await session.run(feeds)) as TensorMap;
  };
}

export const inferenceRuntime = createInferenceRuntime(loadModel);
