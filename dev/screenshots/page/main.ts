import type { Capabilities } from '@akin/app/src/services/capabilities';
import { StorageFullError } from '@akin/app/src/services/capabilities/storageFullError';
import {
  createCoreServices,
  type CoreServices,
} from '@akin/app/src/services/createCoreServices';

import { createBrowserCapabilities } from '../../preview/browserCapabilities';
import { mountApp } from '../../preview/mountApp';
import {
  seedComparison,
  type ComparisonSeed,
  type SeededComparison,
} from './seedComparison';

declare global {
  interface Window {
    akin: {
      /** The app calls these objects, so a scenario can replace a method at any time. */
      readonly capabilities: Capabilities;
      /** For storing records before `launchApp`. The app creates its own services. */
      readonly services: CoreServices;
      seedComparison(seed: ComparisonSeed): Promise<SeededComparison>;
      /** Makes every later write fail. */
      simulateFullDisk(): void;
      launchApp(): Promise<void>;
    };
  }
}

const capabilities = await createBrowserCapabilities();
const services = createCoreServices(capabilities);

window.akin = {
  capabilities,
  services,
  seedComparison: seed => seedComparison(capabilities, services, seed),
  simulateFullDisk() {
    const rejectWrite = (): Promise<void> =>
      Promise.reject(new StorageFullError());
    capabilities.keyValueStore.setItem = rejectWrite;
    capabilities.fileStore.importFile = rejectWrite;
    capabilities.fileStore.writeFile = rejectWrite;
  },
  launchApp: () => mountApp(capabilities),
};
