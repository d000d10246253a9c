import type { Capabilities } from '@akin/app/src/services/capabilities';

import { createAccountStandIns } from './accountStandIns';
import { createCatalogueStandIns } from './catalogueStandIns';
import { createCoreStandIns } from './coreStandIns';
import { createListeningStandIns } from './listeningStandIns';

export async function createBrowserCapabilities(): Promise<Capabilities> {
  return {
    ...(await createCoreStandIns()),
    ...createListeningStandIns(),
    ...createAccountStandIns(),
    ...createCatalogueStandIns(),
  };
}
