import type {
  InferenceRuntime,
  Tensor as EngineTensor,
  TensorMap,
} from '@akin/engine';
import { InferenceSession, Tensor } from 'onnxruntime-react-native';

import { getModelAsset } from './bundledAssets';
import { copyAsset } from './copyAsset';
import { deleteIfExists } from './fileOperations';

const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 1,
  // With an arena, every session would keep its peak memory until the app exits.
  enableCpuMemArena: false,
};

const sessions = new Map<string, Promise<InferenceSession>>();

async function createSession(modelName: string): Promise<InferenceSession> {
  // The binding ignores the options of a model that is loaded from bytes.
  const modelPath = await copyAsset(getModelAsset(modelName));
  try {
    return await InferenceSession.create(modelPath, SESSION_OPTIONS);
  } finally {
    await deleteIfExists(modelPath);
  }
}

/** Loads each model once. A failed load is retried by the next call. */
function getSession(modelName: string): Promise<InferenceSession> {
  let session = sessions.get(modelName);
  if (!session) {
    session = createSession(modelName);
    sessions.set(modelName, session);
    session.catch(() => sessions.delete(modelName));
  }
  return session;
}

function toNativeTensor({ data, dims }: EngineTensor): Tensor {
  // The binding ignores byteOffset, and reads from the start of the buffer.
  return new Tensor(data.byteOffset === 0 ? data : data.slice(), dims);
}

export const inferenceRuntime: InferenceRuntime = {
  async runModel(modelName, inputs) {
    const session = await getSession(modelName);
    const feeds: Record<string, Tensor> = {};
    for (const [name, tensor] of Object.entries(inputs)) {
      feeds[name] = toNativeTensor(tensor);
    }
    return (await session.run(feeds)) as TensorMap;
  },
};
