import {
  AUDIO_DIRECTORY,
  FEATURE_DIRECTORY,
} from '@akin/app/src/repositories/filePaths';
import type { CoreCapabilities } from '@akin/app/src/services/capabilities/coreCapabilities';

/** Returns every record key and file path, sorted. */
export async function listStoredData({
  fileStore,
  keyValueStore,
}: CoreCapabilities) {
  const names = await keyValueStore.getAllKeys();
  for (const directory of [AUDIO_DIRECTORY, FEATURE_DIRECTORY]) {
    const fileNames = await fileStore.listFiles(directory);
    names.push(...fileNames.map(fileName => `${directory}/${fileName}`));
  }
  return names.sort();
}
