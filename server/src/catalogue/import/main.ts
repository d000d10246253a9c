import { exitWithError, resolveArgumentPath } from '@akin/engine-node';
import { program } from 'commander';

import {
  getCatalogueUrl,
  openCatalogueDatabase,
} from '../database/openCatalogueDatabase';
import { importPath } from './importPath';

program
  .name('npm run catalogue:import --')
  .description(
    'Adds songs to the catalogue at CATALOGUE_DATABASE_URL. Run it again to resume.',
  )
  .argument(
    '<PATH>',
    'a directory of tagged audio files, or a CSV file with the columns path, title and artist',
  )
  .action(async (inputPath: string) => {
    const database = await openCatalogueDatabase(getCatalogueUrl());
    await importPath(database, resolveArgumentPath(inputPath));
    await database.destroy();
  })
  .parseAsync()
  .catch(exitWithError);
