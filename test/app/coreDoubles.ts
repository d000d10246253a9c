import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { CoreCapabilities } from '@akin/app/src/services/capabilities/coreCapabilities';
import type { PickedFile } from '@akin/app/src/services/capabilities/filePicker';

import { createTemporaryDirectory } from '../audio/audioFiles';
import { runtime } from '../audio/engine';
import { createFfmpegDecoder } from './ffmpegDecoder';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { createNodeFileStore } from './nodeFileStore';

const EXAMPLE_DIRECTORY = path.join(__dirname, '../../app/assets/examples');

const temporaryDirectory = createTemporaryDirectory();

/** Returns the URI of a copy of `filePath`, as a picker or recorder would. */
export function createTemporaryCopy(filePath: string) {
  const copyPath = path.join(temporaryDirectory, randomUUID());
  copyFileSync(filePath, copyPath);
  return pathToFileURL(copyPath).href;
}

/** The user cancels the picker, unless `queueFile` has queued a choice. */
function createFakeFilePicker() {
  const queuedFiles: PickedFile[] = [];
  return {
    queueFile(filePath: string, name = path.basename(filePath)) {
      queuedFiles.push({ uri: createTemporaryCopy(filePath), name });
    },
    pickAudioFile: async () => queuedFiles.shift() ?? null,
  };
}

function createFakeKeepAwake() {
  return {
    isActive: false,
    activate() {
      this.isActive = true;
    },
    deactivate() {
      this.isActive = false;
    },
  };
}

/** An empty phone with real files, real decoding and the real models. */
export function createCoreDoubles() {
  return {
    audioDecoder: createFfmpegDecoder(),
    exampleAudio: {
      copyExampleFile: async side =>
        createTemporaryCopy(
          path.join(EXAMPLE_DIRECTORY, `${side.toLowerCase()}.mp3`),
        ),
    },
    filePicker: createFakeFilePicker(),
    fileStore: createNodeFileStore(
      mkdtempSync(path.join(temporaryDirectory, 'data-')),
    ),
    inferenceRuntime: { ...runtime },
    keepAwake: createFakeKeepAwake(),
    keyValueStore: createMemoryKeyValueStore(),
  } satisfies CoreCapabilities;
}
