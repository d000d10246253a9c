// Must be first. Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import type { Capabilities } from '../services/capabilities';
import { appVersion } from './appVersion';
import { audioDecoder } from './audioDecoder';
import { audioInterruptions } from './audioInterruptions';
import { audioOutput } from './audioOutput';
import { audioPlayer } from './audioPlayer';
import { audioRecorder } from './audioRecorder';
import { billing } from './billing';
import { exampleAudio } from './exampleAudio';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { fileTransfer } from './fileTransfer';
import { inferenceRuntime } from './inferenceRuntime';
import { keepAwake } from './keepAwake';
import { keyValueStore } from './keyValueStore';
import { microphonePermission } from './microphonePermission';
import { shareSheet } from './shareSheet';
import { tokenStore } from './tokenStore';

/** The capabilities that come from the Gradle or Xcode build. */
export type BuildSettings = Pick<Capabilities, 'apiBaseUrl'>;
export type NativeAdapters = Omit<Capabilities, keyof BuildSettings>;

export const nativeAdapters: NativeAdapters = {
  appVersion,
  audioDecoder,
  audioInterruptions,
  audioOutput,
  audioPlayer,
  audioRecorder,
  billing,
  exampleAudio,
  filePicker,
  fileStore,
  fileTransfer,
  inferenceRuntime,
  keepAwake,
  keyValueStore,
  microphonePermission,
  shareSheet,
  tokenStore,
};
