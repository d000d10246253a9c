import type { ExampleAudio } from '../services/capabilities/exampleAudio';
import { getExampleAsset } from './bundledAssets';
import { copyAsset } from './copyAsset';
import { toFileUri } from './fileUri';

export const exampleAudio: ExampleAudio = {
  async copyExampleFile(side) {
    return toFileUri(await copyAsset(getExampleAsset(side.toLowerCase())));
  },
};
