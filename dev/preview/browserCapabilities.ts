import exampleAUrl from '@akin/app/assets/examples/a.mp3';
import exampleBUrl from '@akin/app/assets/examples/b.mp3';
import appManifest from '@akin/app/package.json';
import type { Capabilities } from '@akin/app/src/services/capabilities';

import { createBrowserBilling } from './account/billing';
import { createAxiosFileTransfer } from './catalogue/fileTransfer';
import { browserAudioDecoder } from './core/audioDecoder';
import { browserFilePicker } from './core/filePicker';
import { createBrowserFileStore } from './core/fileStore';
import { createBrowserInferenceRuntime } from './core/inferenceRuntime';
import { createBrowserKeepAwake } from './core/keepAwake';
import { createBrowserKeyValueStore } from './core/keyValueStore';
import { browserAudioOutput } from './listening/audioOutput';
import { createBrowserAudioPlayer } from './listening/audioPlayer';
import { createBrowserAudioRecorder } from './listening/audioRecorder';
import { browserMicrophonePermission } from './listening/microphonePermission';
import { browserShareSheet } from './listening/shareSheet';

const EXAMPLE_URLS = { A: exampleAUrl, B: exampleBUrl };
const TOKEN_KEY = 'akin.token';

export async function createBrowserCapabilities(): Promise<Capabilities> {
  return {
    audioDecoder: browserAudioDecoder,
    exampleAudio: { copyExampleFile: async side => EXAMPLE_URLS[side] },
    filePicker: browserFilePicker,
    fileStore: await createBrowserFileStore(),
    inferenceRuntime: createBrowserInferenceRuntime(),
    keepAwake: createBrowserKeepAwake(),
    keyValueStore: createBrowserKeyValueStore(),
    // A browser reports neither calls nor unplugged headphones.
    audioInterruptions: { addListener: () => () => {} },
    audioOutput: browserAudioOutput,
    audioPlayer: createBrowserAudioPlayer(),
    audioRecorder: createBrowserAudioRecorder(),
    microphonePermission: browserMicrophonePermission,
    shareSheet: browserShareSheet,
    billing: createBrowserBilling(),
    tokenStore: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async token => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    apiBaseUrl: `${location.origin}/api`,
    appVersion: appManifest.version,
    fileTransfer: createAxiosFileTransfer(async uri =>
      (await fetch(uri)).blob(),
    ),
  };
}
