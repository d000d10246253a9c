import path from 'node:path';

import { formatReport } from '@akin/engine';
import {
  exitWithError,
  readCsvFile,
  resolveArgumentPath,
} from '@akin/engine-node';
import { program } from 'commander';

import { printJsonLines } from '../printJsonLines';
import { describeOutcome } from './describeOutcome';
import { PairComparer, type FilePair } from './pairComparer';

interface Options {
  readonly pairs?: string;
  readonly coverCheck: boolean;
  readonly json: boolean;
}

/** Paths as the user wrote them. */
interface PathPair {
  readonly pathA: string;
  readonly pathB: string;
}

async function printReport(
  { pathA, pathB }: PathPair,
  coverCheck: boolean,
): Promise<void> {
  const filePair: FilePair = [
    resolveArgumentPath(pathA),
    resolveArgumentPath(pathB),
  ];
  const comparer = new PairComparer([filePair], coverCheck);
  const outcome = await comparer.comparePair(filePair);
  await comparer.close();
  if ('errorCode' in outcome) {
    throw new Error(`${outcome.errorCode}: ${outcome.message}`);
  }
  console.log(
    formatReport(path.basename(pathA), path.basename(pathB), outcome),
  );
}

async function printResults(
  pairs: readonly PathPair[],
  baseDirectory: string,
  coverCheck: boolean,
): Promise<void> {
  function resolvePair({ pathA, pathB }: PathPair): FilePair {
    return [
      path.resolve(baseDirectory, pathA),
      path.resolve(baseDirectory, pathB),
    ];
  }
  const comparer = new PairComparer(pairs.map(resolvePair), coverCheck);
  await printJsonLines('Comparing', pairs, async pair => ({
    ...pair,
    ...describeOutcome(await comparer.comparePair(resolvePair(pair))),
  }));
  await comparer.close();
}

async function runCommand(
  pathA: string | undefined,
  pathB: string | undefined,
  options: Options,
): Promise<void> {
  if (options.pairs !== undefined && pathA === undefined) {
    const csvPath = resolveArgumentPath(options.pairs);
    const rows = await readCsvFile(csvPath, ['path_a', 'path_b']);
    const pairs = rows.map(({ values }) => ({
      pathA: values.path_a,
      pathB: values.path_b,
    }));
    return printResults(pairs, path.dirname(csvPath), options.coverCheck);
  }
  if (
    options.pairs !== undefined ||
    pathA === undefined ||
    pathB === undefined
  ) {
    throw new Error('expected either two audio files or --pairs PAIRS.csv');
  }
  return options.json
    ? printResults(
        [{ pathA, pathB }],
        resolveArgumentPath('.'),
        options.coverCheck,
      )
    : printReport({ pathA, pathB }, options.coverCheck);
}

program
  .name('npm run -s compare --')
  .description('Compares two audio files, or each pair in a CSV file.')
  .argument('[A]', 'an MP3, M4A, WAV or FLAC file')
  .argument('[B]', 'the file to compare it with')
  .option(
    '--pairs <PAIRS.csv>',
    'columns path_a and path_b, relative to the CSV file; prints one JSON line per row',
  )
  .option('--cover-check', 'run the other-version check', false)
  .option('--json', 'print one JSON line instead of a report', false)
  .action(runCommand)
  .parseAsync()
  .catch(exitWithError);
