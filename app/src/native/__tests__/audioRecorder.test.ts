import { Platform } from 'react-native';

import { audioRecorder } from '../audioRecorder';
import { toFilePath } from '../fileUri';
import { disk, resetDisk } from './fakeFileSystem';
import { listeners, sound } from './fakeNitroSound';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeFileSystem'),
);
jest.mock('react-native-nitro-sound', () =>
  jest.requireActual('./fakeNitroSound'),
);

let onProgress;
let takePath;
let audioSettings;

beforeEach(async () => {
  resetDisk();
  onProgress = jest.fn();
  await audioRecorder.start(onProgress);
  [takePath, audioSettings] = sound.startRecorder.mock.lastCall;
});

it('records to a plain path with the extension that the decoder needs', () => {
  expect(takePath).toMatch(/^\/App Data\/Caches\/.+\.m4a$/);
});

it('turns voice processing off', () => {
  expect(audioSettings).toMatchObject({
    AudioSourceAndroid: 6,
    AVModeIOS: 'measurement',
  });
});

it.each([
  { platform: 'android', meteringDb: -20, levelDb: -20 },
  { platform: 'ios', meteringDb: -20, levelDb: -12 },
  { platform: 'ios', meteringDb: -3, levelDb: 0 },
])(
  'reports a metering of $meteringDb dB on $platform as a peak of $levelDb dB',
  ({ platform, meteringDb, levelDb }) => {
    jest.replaceProperty(Platform, 'OS', platform);

    listeners.onRecordBack({
      currentPosition: 6000,
      currentMetering: meteringDb,
    });

    expect(onProgress).toHaveBeenCalledWith({ durationMs: 6000, levelDb });
  },
);

it('returns the URI of the take when the library returns a status message', async () => {
  expect(toFilePath(await audioRecorder.stop())).toBe(takePath);
});

it('copies the take to another file', async () => {
  disk.files.set(takePath, Buffer.from('take'));

  const copyPath = toFilePath(await audioRecorder.copyTake());

  expect([...disk.files.keys()]).toEqual([takePath, copyPath]);
});

it('deletes the file of the take', async () => {
  disk.files.set(takePath, Buffer.from('take'));

  await audioRecorder.deleteTake();

  expect(disk.files.size).toBe(0);
});
