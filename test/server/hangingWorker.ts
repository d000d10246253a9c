// A worker process whose searches print one line and never end.
import {
  connectDatabase,
  createLogger,
  parseConfig,
  startWorker,
  type Dependencies,
} from '@akin/server';

import { createFixedCatalogue } from '../../dev/server/fixedCatalogue';
import { LOCAL_VARIABLES } from '../../dev/server/startLocalServer';

const config = parseConfig({ ...LOCAL_VARIABLES, ...process.env });
const logger = createLogger('silent');

startWorker({
  config,
  logger,
  database: connectDatabase(config.DATABASE_URL, logger),
  catalogue: {
    ...createFixedCatalogue(),
    searchSongs: () => new Promise(() => console.log('Searching')),
  },
} as Dependencies);
