import type { CatalogueCapabilities } from '@akin/app/src/services/capabilities/catalogueCapabilities';

import { createAxiosFileTransfer } from './catalogue/fileTransfer';

export function createCatalogueStandIns(): CatalogueCapabilities {
  return {
    fileTransfer: createAxiosFileTransfer(async uri =>
      (await fetch(uri)).blob(),
    ),
  };
}
