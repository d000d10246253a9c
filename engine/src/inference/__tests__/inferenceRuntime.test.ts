import { createInferenceRuntime } from '../inferenceRuntime';

const returnInputs = async inputs => inputs;

it('loads a model once for concurrent runs', async () => {
  const loadModel = jest.fn().mockResolvedValue(returnInputs);
  const runtime = createInferenceRuntime(loadModel);

  await Promise.all([
    runtime.runModel('melody', {}),
    runtime.runModel('melody', {}),
  ]);

  expect(loadModel).toHaveBeenCalledTimes(1);
});

it('loads a model again after a failed load', async () => {
  const loadModel = jest
    .fn()
    .mockRejectedValueOnce(new Error('ENOSPC'))
    .mockResolvedValue(returnInputs);
  const runtime = createInferenceRuntime(loadModel);
  await expect(runtime.runModel('melody', {})).rejects.toThrow('ENOSPC');

  await expect(runtime.runModel('melody', {})).resolves.toEqual({});
});
