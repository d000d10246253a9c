import type { AccountCapabilities } from './accountCapabilities';
import type { CatalogueCapabilities } from './catalogueCapabilities';
import type { CoreCapabilities } from './coreCapabilities';
import type { ListeningCapabilities } from './listeningCapabilities';

/** Everything that the app needs from the device. Each entry point hands its own set to `App`. */
export type Capabilities = CoreCapabilities &
  ListeningCapabilities &
  AccountCapabilities &
  CatalogueCapabilities;
