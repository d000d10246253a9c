import path from 'node:path';

import type { InferenceRuntime, TensorData } from '@akin/engine';
import { InferenceSession, Tensor } from 'onnxruntime-node';

export const MODEL_DIRECTORY = path.join(
  path.dirname(require.resolve('@akin/engine/package.json')),
  'models',
);

/** Callers parallelise over tracks, so each session uses one thread, as on the phone. */
const SESSION_OPTIONS = { intraOpNumThreads: 1, interOpNumThreads: 1 };

export function createNodeInferenceRuntime(): InferenceRuntime {
  const sessions = new Map<string, Promise<InferenceSession>>();

  function loadSession(modelName: string): Promise<InferenceSession> {
    const session =
      sessions.get(modelName) ??
      InferenceSession.create(
        path.join(MODEL_DIRECTORY, `${modelName}.onnx`),
        SESSION_OPTIONS,
      );
    sessions.set(modelName, session);
    return session;
  }

  return {
    async runModel(modelName, inputs) {
      const session = await loadSession(modelName);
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
    },
  };
}
