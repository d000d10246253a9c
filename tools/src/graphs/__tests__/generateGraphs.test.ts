import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MODEL_DIRECTORY } from '@akin/engine-node';

import { generateGraph, GRAPH_NAMES } from '../generateGraphs';

it.each(GRAPH_NAMES)(
  'finds %s.onnx equal to the output of npm run graphs',
  modelName => {
    const committedBytes = readFileSync(
      path.join(MODEL_DIRECTORY, `${modelName}.onnx`),
    );
    expect(committedBytes.equals(generateGraph(modelName))).toBe(true);
  },
);
