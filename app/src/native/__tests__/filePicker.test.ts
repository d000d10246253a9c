import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { StorageFullError } from '../../services/capabilities/storageFullError';
import { filePicker } from '../filePicker';
import { toFilePath } from '../fileUri';
import { disk, resetDisk } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeFileSystem'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { audio: 'public.audio' },
}));

const DOCUMENT = { uri: 'content://media/1', name: 'Café #2.MP3', size: 100 };
const COPY_DIRECTORY = '/App Data/Caches/3F2504E0-4F89-41D3-9A0C-0305E82C3301';
const FAILED_COPY = { status: 'error', copyError: 'No data was copied' };

beforeEach(() => {
  resetDisk();
  pick.mockResolvedValue([DOCUMENT]);
});

it('returns the URI of the copy with the original name', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///picked' },
  ]);

  expect(await filePicker.pickAudioFile()).toEqual({
    uri: 'file:///picked',
    name: 'Café #2.MP3',
  });
});

it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
  'returns null for error code %s',
  async code => {
    pick.mockRejectedValue({ code });

    expect(await filePicker.pickAudioFile()).toBeNull();
  },
);

it('rejects when the copy has the status "error"', async () => {
  keepLocalCopy.mockResolvedValue([FAILED_COPY]);

  await expect(filePicker.pickAudioFile()).rejects.toThrow(
    'No data was copied',
  );
});

it('returns an empty copy of an empty file', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: 0 }]);
  keepLocalCopy.mockResolvedValue([FAILED_COPY]);

  const { uri } = await filePicker.pickAudioFile();

  expect(disk.files.get(toFilePath(uri))).toHaveLength(0);
});

describe('when the copy fills the disk', () => {
  beforeEach(() => {
    keepLocalCopy.mockImplementation(async () => {
      disk.directories.set(COPY_DIRECTORY, {});
      disk.files.set(`${COPY_DIRECTORY}/picked`, Buffer.alloc(50));
      disk.isFull = true;
      return [FAILED_COPY];
    });
  });

  it('rejects with StorageFullError', async () => {
    await expect(filePicker.pickAudioFile()).rejects.toThrow(StorageFullError);
  });

  it('deletes the partial copy', async () => {
    await filePicker.pickAudioFile().catch(() => {});

    expect(disk.files.size).toBe(0);
  });
});
