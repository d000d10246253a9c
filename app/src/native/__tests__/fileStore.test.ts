import { describeFileStoreContract } from '@akin/test/contracts/fileStoreContract';

import { StorageFullError } from '../../services/capabilities/storageFullError';
import { fileStore } from '../fileStore';
import { toFileUri } from '../fileUri';
import { createTemporaryPath } from '../temporaryFiles';
import { disk, resetDisk } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeFileSystem'),
);
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
  toByteArray: base64 => Uint8Array.from(Buffer.from(base64, 'base64')),
}));

const BYTES = Uint8Array.of(0, 127, 128, 255);

function createTemporaryFile(bytes) {
  const path = createTemporaryPath('tmp');
  disk.files.set(path, Buffer.from(bytes));
  return toFileUri(path);
}

beforeEach(resetDisk);

describeFileStoreContract(
  'react-native-fs',
  () => fileStore,
  createTemporaryFile,
);

it('reads the start of an empty file', async () => {
  await fileStore.writeFile('audio/1', new Uint8Array(0));

  expect(await fileStore.readFile('audio/1', 2)).toHaveLength(0);
});

it('excludes the directory of a file from iCloud backup', async () => {
  await fileStore.writeFile('audio/1', BYTES);

  expect(disk.directories.get('/App Data/Documents/data/audio')).toEqual({
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('percent-encodes the URI of a file', () => {
  expect(fileStore.getUri('audio/1.mp3')).toBe(
    'file:///App%20Data/Documents/data/audio/1.mp3',
  );
});

it('moves an imported file from its percent-encoded URI', async () => {
  disk.files.set('/App Data/Caches/50% #1 é', Buffer.from(BYTES));

  await fileStore.importFile(
    'file:///App%20Data/Caches/50%25%20%231%20%C3%A9',
    'audio/1',
  );

  expect([...disk.files.keys()]).toEqual(['/App Data/Documents/data/audio/1']);
});

it('deletes stored and temporary files, but not the caches of the system', async () => {
  await fileStore.writeFile('audio/1', BYTES);
  createTemporaryFile(BYTES);
  disk.files.set('/App Data/Caches/Cache.db', Buffer.from(BYTES));

  await fileStore.deleteAllFiles();

  expect([...disk.files.keys()]).toEqual(['/App Data/Caches/Cache.db']);
});

it('passes on a write error when the disk has free space', async () => {
  await expect(fileStore.moveFile('audio/1', 'audio/2')).rejects.toThrow(
    'ENOENT',
  );
});

describe('on a full disk', () => {
  it('rejects a write with StorageFullError', async () => {
    disk.isFull = true;

    await expect(fileStore.writeFile('audio/1', BYTES)).rejects.toThrow(
      StorageFullError,
    );
  });

  it('leaves the files unchanged after a failed write', async () => {
    await fileStore.writeFile('audio/1', BYTES);
    const expectedFiles = new Map(disk.files);
    disk.isFull = true;

    await fileStore.writeFile('audio/1', Uint8Array.of(1)).catch(() => {});

    expect(disk.files).toEqual(expectedFiles);
  });
});
