import 'fake-indexeddb/auto';

import { mkdtempSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createBrowserFileStore } from '@akin/dev/preview/core/fileStore';
import { createBrowserKeyValueStore } from '@akin/dev/preview/core/keyValueStore';
import { IDBFactory } from 'fake-indexeddb';

import { createMemoryKeyValueStore } from '../app/memoryKeyValueStore';
import { createNodeFileStore } from '../app/nodeFileStore';
import { createTemporaryDirectory } from '../audio/audioFiles';
import { describeFileStoreContract } from './fileStoreContract';
import { describeKeyValueStoreContract } from './keyValueStoreContract';

const directory = createTemporaryDirectory();

beforeEach(() => {
  globalThis.indexedDB = new IDBFactory();
});

describeKeyValueStoreContract('memory', createMemoryKeyValueStore);
describeKeyValueStoreContract('browser', createBrowserKeyValueStore);

describeFileStoreContract(
  'Node',
  () => createNodeFileStore(mkdtempSync(path.join(directory, 'data-'))),
  bytes => {
    const filePath = path.join(directory, 'take #1 100%');
    writeFileSync(filePath, bytes);
    return pathToFileURL(filePath).href;
  },
);
describeFileStoreContract('browser', createBrowserFileStore, bytes =>
  URL.createObjectURL(new Blob([bytes])),
);
