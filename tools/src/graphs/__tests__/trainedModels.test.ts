import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createNodeInferenceRuntime } from '@akin/engine-node';

/** Written by training/akin_training/export.py. */
interface Fixture {
  inputType: 'float32' | 'int8' | 'uint8';
  inputDims: Record<string, number[]>;
  outputs: Record<
    string,
    { dims: number[]; indices: number[]; values: number[] }
  >;
}

const FIXTURE_DIRECTORY = path.resolve(
  __dirname,
  '../../../../training/fixtures',
);
const INPUT_MODULUS = 1009;

const modelNames = readdirSync(FIXTURE_DIRECTORY).map(fileName =>
  path.basename(fileName, '.json'),
);

function createFixtureInput(dims: number[], inputType: Fixture['inputType']) {
  const residues = Array.from(
    { length: dims.reduce((product, size) => product * size, 1) },
    (_, index) => index ** 2 % INPUT_MODULUS,
  );
  const data = {
    float32: Float32Array.from(residues, residue => residue / INPUT_MODULUS),
    int8: Int8Array.from(residues, residue => (residue % 128) - 96),
    uint8: Uint8Array.from(residues, residue => residue % 128),
  }[inputType];
  return { data, dims };
}

it.each(modelNames)('%s gives the outputs of PyTorch', async modelName => {
  const fixture = JSON.parse(
    readFileSync(path.join(FIXTURE_DIRECTORY, `${modelName}.json`), 'utf8'),
  ) as Fixture;
  const inputs = Object.entries(fixture.inputDims).map(
    ([name, dims]) =>
      [name, createFixtureInput(dims, fixture.inputType)] as const,
  );

  const outputs = await createNodeInferenceRuntime().runModel(
    modelName,
    Object.fromEntries(inputs),
  );

  for (const [name, expected] of Object.entries(fixture.outputs)) {
    expect(outputs[name].dims).toEqual(expected.dims);
    expected.indices.forEach((outputIndex, index) => {
      expect(outputs[name].data[outputIndex]).toBeCloseTo(
        expected.values[index],
        3,
      );
    });
  }
});
