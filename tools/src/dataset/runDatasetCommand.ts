import { exitWithError, resolveArgumentPath } from '@akin/engine-node';
import { Option, program } from 'commander';

import { Dataset } from './dataset';

interface DatasetCommand {
  readonly name: string;
  readonly description: string;
  readonly sectionNames: readonly string[];
  runSections(dataset: Dataset, sectionNames: readonly string[]): Promise<void>;
}

/** Parses the command line of a command that works on a data directory, and runs it. */
export function runDatasetCommand(command: DatasetCommand): void {
  program
    .name(`npm run ${command.name} --`)
    .description(command.description)
    .argument(
      '<DATA_DIRECTORY>',
      'recordings and labels, laid out as docs/accuracy.md describes',
    )
    .addOption(
      new Option('--only <sections...>', 'run only these sections').choices(
        command.sectionNames,
      ),
    )
    .option(
      '--threads <count>',
      'worker threads (default: one per core)',
      Number,
    )
    .action(
      async (
        directory: string,
        options: { only?: string[]; threads?: number },
      ) => {
        const dataset = new Dataset(
          resolveArgumentPath(directory),
          options.threads,
        );
        await command.runSections(
          dataset,
          options.only ?? command.sectionNames,
        );
        await dataset.close();
      },
    )
    .parseAsync()
    .catch(exitWithError);
}
