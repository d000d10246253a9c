import { Image } from 'react-native';

import { inferenceRuntime } from '../inferenceRuntime';
import { disk as mockDisk, resetDisk } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeFileSystem'),
);
jest.mock('../bundledAssets', () => ({
  getModelAsset: () => ({ id: 1, extension: 'onnx' }),
}));
jest.mock('onnxruntime-react-native', () => {
  const { Tensor } = jest.requireActual('onnxruntime-common');

  /** An identity model that ignores byteOffset, as TensorUtils.cpp does. */
  async function run({ input }) {
    const data = new Float32Array(input.data.buffer, 0, input.size);
    return { output: new Tensor(data.slice(), input.dims) };
  }

  const create = jest.fn(path =>
    mockDisk.files.has(path)
      ? Promise.resolve({ run })
      : Promise.reject("File doesn't exist"),
  );
  return { Tensor, InferenceSession: { create } };
});

const MODEL_PATH = '/res/raw/model.onnx';
const INPUTS = { input: { data: Float32Array.of(1, 2), dims: [1, 2] } };

// Sessions outlive a test, so each test runs a model of its own name.
beforeEach(() => {
  resetDisk();
  mockDisk.files.set(MODEL_PATH, Buffer.from('model'));
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'model' });
});

it('returns the data and dims of each output', async () => {
  const { output } = await inferenceRuntime.runModel('identity', INPUTS);

  expect({ data: output.data, dims: output.dims }).toEqual(INPUTS.input);
});

it('passes the elements of a view with a non-zero byteOffset', async () => {
  const data = Float32Array.of(1, 2, 3, 4).subarray(2);

  const { output } = await inferenceRuntime.runModel('view', {
    input: { data, dims: [2] },
  });

  expect([...output.data]).toEqual([3, 4]);
});

it('deletes the temporary copy of a loaded model', async () => {
  await inferenceRuntime.runModel('temporary', INPUTS);

  expect([...mockDisk.files.keys()]).toEqual([MODEL_PATH]);
});
