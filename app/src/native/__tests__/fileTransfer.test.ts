// Runs the JavaScript of react-native-blob-util against a fake of its native module.
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { fileTransfer } from '../fileTransfer';
import { disk, resetDisk } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeFileSystem'),
);
jest.mock('react-native-quick-base64', () => jest.requireActual('base64-js'));
jest.mock('react-native-blob-util', () => {
  jest.requireActual('react-native').NativeModules.ReactNativeBlobUtil = {
    getConstants: () => ({}),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelRequest: jest.fn(),
    enableUploadProgressReport: jest.fn(),
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
  };
  return jest.requireActual('react-native-blob-util');
});

const REQUEST = {
  url: 'https://api.example.com/audio',
  headers: { Authorization: 'Bearer token' },
};

const nativeModule = NativeModules.ReactNativeBlobUtil;

beforeEach(() => {
  jest.clearAllMocks();

  resetDisk();
  disk.files.set('/App Data/song.wav', Buffer.alloc(1000));
});

async function waitForNativeRequest() {
  await waitFor(() => expect(nativeModule.fetchBlob).toHaveBeenCalled());
  const [, taskId, method, , headers, body, sendResponse] =
    nativeModule.fetchBlob.mock.calls[0];
  return { taskId, method, headers, body, sendResponse };
}

function startUpload(fileUri = 'file:///App%20Data/song.wav') {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const upload = fileTransfer.uploadFile({
    ...REQUEST,
    fileUri,
    signal: controller.signal,
    onProgress,
  });
  return { controller, onProgress, upload };
}

it('streams the file from its plain path', async () => {
  startUpload();

  expect(await waitForNativeRequest()).toMatchObject({
    method: 'PUT',
    headers: { ...REQUEST.headers, 'Transfer-Encoding': 'chunked' },
    body: 'ReactNativeBlobUtil-file:///App Data/song.wav',
  });
});

it('reports progress although iOS gives no total', async () => {
  const { onProgress } = startUpload();
  const { taskId } = await waitForNativeRequest();

  DeviceEventEmitter.emit('ReactNativeBlobUtilProgress-upload', {
    taskId,
    written: 400,
    total: -1,
  });

  expect(onProgress).toHaveBeenCalledWith(0.4);
});

it('resolves to the status of a refused upload', async () => {
  const { upload } = startUpload();

  (await waitForNativeRequest()).sendResponse(null, 'utf8', '{}', {
    status: 401,
  });

  expect(await upload).toEqual({ status: 401 });
});

it('cancels the native request when aborted', async () => {
  const { controller, upload } = startUpload();
  const { taskId } = await waitForNativeRequest();

  controller.abort();

  await expect(upload).rejects.toThrow('canceled');
  expect(nativeModule.cancelRequest).toHaveBeenCalledWith(
    taskId,
    expect.any(Function),
  );
});

it('rejects a missing file, which Android would upload as empty', async () => {
  await expect(startUpload('file:///missing.wav').upload).rejects.toThrow(
    'ENOENT',
  );
});

it('downloads binary data unchanged', async () => {
  const download = fileTransfer.downloadBytes(REQUEST);

  (await waitForNativeRequest()).sendResponse(null, 'base64', '//MA', {
    status: 200,
  });

  expect(await download).toEqual({
    status: 200,
    bytes: Uint8Array.of(0xff, 0xf3, 0),
  });
});
