import { copyFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  AudioSourceAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';

import type { AudioRecorder } from '../services/capabilities/audioRecorder';
import { deleteIfExists } from './fileOperations';
import { toFileUri } from './fileUri';
import { nitroSound } from './nitroSound';
import { createTemporaryPath, writeTemporaryFile } from './temporaryFiles';

/** Mono AAC in an MPEG-4 container, without gain control or noise suppression. */
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioEncodingBitRate: 128_000,
  AudioSamplingRate: 44_100,
  AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
  AVModeIOS: 'measurement',
};

const SILENCE_LEVEL_DB = -160;
/** Approximate ratio of the peak level of a sung note to its average level. */
const CREST_FACTOR_DB = 8;

/** A new take overwrites this file. */
const takePath = createTemporaryPath('m4a');

/** The library meters the peak level on Android, and the average level on iOS. */
function toPeakLevelDb(meteringDb: number): number {
  return Platform.OS === 'ios'
    ? Math.min(0, meteringDb + CREST_FACTOR_DB)
    : meteringDb;
}

export const audioRecorder: AudioRecorder = {
  async start(onProgress) {
    await nitroSound.startRecorder(takePath, AUDIO_SETTINGS, true);
    nitroSound.addRecordBackListener(({ currentPosition, currentMetering }) =>
      onProgress({
        durationMs: currentPosition,
        levelDb: toPeakLevelDb(currentMetering ?? SILENCE_LEVEL_DB),
      }),
    );
  },

  async stop() {
    nitroSound.removeRecordBackListener();
    // The result of stopRecorder can be a status message instead of a URI.
    await nitroSound.stopRecorder();
    return toFileUri(takePath);
  },

  async copyTake() {
    return toFileUri(
      await writeTemporaryFile('m4a', path => copyFile(takePath, path)),
    );
  },

  deleteTake: () => deleteIfExists(takePath),
};
