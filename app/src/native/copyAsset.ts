import {
  copyFile,
  copyFileRes,
  downloadFile,
} from '@dr.pogodin/react-native-fs';
import { Image } from 'react-native';

import type { BundledAsset } from './bundledAssets';
import { toFilePath } from './fileUri';
import { writeTemporaryFile } from './temporaryFiles';

async function downloadFromMetro(url: string, path: string): Promise<void> {
  const download = downloadFile({ fromUrl: url, toFile: path });
  const { statusCode } = await download.promise;
  if (statusCode !== 200) {
    throw new Error(`Metro returned status ${statusCode} for ${url}`);
  }
}

/** Copies an asset to a temporary file, and returns the absolute path of the copy. */
export function copyAsset({ id, extension }: BundledAsset): Promise<string> {
  const { uri } = Image.resolveAssetSource(id);
  return writeTemporaryFile(extension, async path => {
    if (/^https?:/.test(uri)) {
      // A debug build.
      await downloadFromMetro(uri, path);
    } else if (uri.startsWith('file:')) {
      // An iOS release build.
      await copyFile(toFilePath(uri), path);
    } else {
      // An Android release build, where `uri` is the name of a raw resource.
      await copyFileRes(`${uri}.${extension}`, path);
    }
  });
}
