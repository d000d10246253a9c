import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { MODEL_DIRECTORY } from '@akin/engine-node';
import { program } from 'commander';

import { generateGraph, GRAPH_NAMES } from './generateGraphs';

program
  .name('npm run graphs --')
  .description('Writes the untrained ONNX graphs to engine/models.')
  .argument('[prefix]', 'write only the graphs whose names start with this', '')
  .action((prefix: string) => {
    for (const modelName of GRAPH_NAMES.filter(name =>
      name.startsWith(prefix),
    )) {
      const bytes = generateGraph(modelName);
      writeFileSync(path.join(MODEL_DIRECTORY, `${modelName}.onnx`), bytes);
      console.log(`${modelName}.onnx: ${bytes.length} bytes`);
    }
  })
  .parse();
