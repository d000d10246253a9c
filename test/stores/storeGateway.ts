import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { parseConfig } from '@akin/server';

import { LOCAL_VARIABLES } from '../../dev/server/startLocalServer';
import { createStoreGateway } from '../../server/src/stores/createStoreGateway';
import { createTemporaryDirectory } from '../audio/audioFiles';

const credentialsDirectory = createTemporaryDirectory();

export function writeTemporaryFile(contents: string) {
  const filePath = path.join(credentialsDirectory, randomUUID());
  writeFileSync(filePath, contents);
  return filePath;
}

/** Creates the production gateway with every store address pointing at `storeUrl`. */
export function createLoopbackGateway(
  storeUrl: string,
  variables: Record<string, string>,
) {
  const config = parseConfig({
    ...LOCAL_VARIABLES,
    DATABASE_URL: 'postgres://localhost/unused',
    ...variables,
  });
  return createStoreGateway(config, {
    appStore: `${storeUrl}/Production`,
    appStoreSandbox: `${storeUrl}/Sandbox`,
    playStore: storeUrl,
  });
}
