import { exitWithError } from '@akin/engine-node';
import { program } from 'commander';

import {
  getCatalogueUrl,
  openCatalogueDatabase,
} from '../database/openCatalogueDatabase';
import { shardCatalogue } from './shardCatalogue';

program
  .name('npm run catalogue:shard --')
  .description(
    'Spreads the empty catalogue at CATALOGUE_DATABASE_URL over several PostgreSQL servers.',
  )
  .argument(
    '<URL...>',
    "one database per shard, as the catalogue's server reaches it",
  )
  .action(async (shardUrls: string[]) => {
    const catalogueUrl = getCatalogueUrl();
    if (new Set([catalogueUrl, ...shardUrls]).size <= shardUrls.length) {
      throw new Error(
        'The catalogue and each shard need a database of their own',
      );
    }
    const database = await openCatalogueDatabase(catalogueUrl);
    await shardCatalogue(database, shardUrls);
    await database.destroy();
    console.log(
      `Shards: ${shardUrls.length}. The catalogue is ready for its import.`,
    );
  })
  .parseAsync()
  .catch(exitWithError);
