import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createAxiosFileTransfer } from '../../dev/preview/catalogue/fileTransfer';

export function createCatalogueDoubles() {
  return {
    fileTransfer: createAxiosFileTransfer(async uri =>
      readFileSync(fileURLToPath(uri)),
    ),
  };
}
