import exampleAUrl from '@akin/app/assets/examples/a.mp3';
import exampleBUrl from '@akin/app/assets/examples/b.mp3';
import type { CoreCapabilities } from '@akin/app/src/services/capabilities/coreCapabilities';

import { browserAudioDecoder } from './core/audioDecoder';
import { browserFilePicker } from './core/filePicker';
import { createBrowserFileStore } from './core/fileStore';
import { createBrowserInferenceRuntime } from './core/inferenceRuntime';
import { createBrowserKeepAwake } from './core/keepAwake';
import { createBrowserKeyValueStore } from './core/keyValueStore';

const EXAMPLE_URLS = { A: exampleAUrl, B: exampleBUrl };

export async function createCoreStandIns(): Promise<CoreCapabilities> {
  return {
    audioDecoder: browserAudioDecoder,
    exampleAudio: { copyExampleFile: async side => EXAMPLE_URLS[side] },
    filePicker: browserFilePicker,
    fileStore: await createBrowserFileStore(),
    inferenceRuntime: createBrowserInferenceRuntime(),
    keepAwake: createBrowserKeepAwake(),
    keyValueStore: createBrowserKeyValueStore(),
  };
}
