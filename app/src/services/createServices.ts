import { createAccountServices } from './account/createAccountServices';
import type { Capabilities } from './capabilities';
import { createCatalogueServices } from './catalogue/createCatalogueServices';
import { createCoreServices, type CoreServices } from './createCoreServices';
import { createListeningServices } from './listening/createListeningServices';

export type Services = { readonly capabilities: Capabilities } & CoreServices &
  ReturnType<typeof createListeningServices> &
  ReturnType<typeof createAccountServices> &
  ReturnType<typeof createCatalogueServices>;

export function createServices(capabilities: Capabilities): Services {
  const core = createCoreServices(capabilities);
  const account = createAccountServices(capabilities, core);
  return {
    capabilities,
    ...core,
    ...createListeningServices(capabilities, core),
    ...account,
    ...createCatalogueServices(capabilities, core, account),
  };
}
