import { createAccountServices } from './account/createAccountServices';
import type { Capabilities } from './capabilities';
import { createCoreServices, type CoreServices } from './createCoreServices';
import { createListeningServices } from './listening/createListeningServices';

export type Services = { readonly capabilities: Capabilities } & CoreServices &
  ReturnType<typeof createListeningServices> &
  ReturnType<typeof createAccountServices>;

export function createServices(capabilities: Capabilities): Services {
  const core = createCoreServices(capabilities);
  return {
    capabilities,
    ...core,
    ...createListeningServices(capabilities, core),
    ...createAccountServices(capabilities, core),
  };
}
