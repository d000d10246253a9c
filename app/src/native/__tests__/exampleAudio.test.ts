import { Image } from 'react-native';

import { exampleAudio } from '../exampleAudio';
import { toFilePath } from '../fileUri';
import { disk, resetDisk } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeFileSystem'),
);
jest.mock('../bundledAssets', () => ({
  getExampleAsset: () => ({ id: 1, extension: 'mp3' }),
}));

const METRO_URL = 'http://localhost:8081/assets/assets/examples/a.mp3?hash=1';
const CONTENT = Buffer.from('example');

beforeEach(resetDisk);

it.each([
  { build: 'a debug build', assetUri: METRO_URL, assetPath: METRO_URL },
  {
    build: 'an iOS release build',
    assetUri: 'file:///My%20Apps/Akin.app/assets/assets/examples/a.mp3',
    assetPath: '/My Apps/Akin.app/assets/assets/examples/a.mp3',
  },
  {
    build: 'an Android release build',
    assetUri: 'assets_examples_a',
    assetPath: '/res/raw/assets_examples_a.mp3',
  },
])('copies the example in $build', async ({ assetUri, assetPath }) => {
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: assetUri });
  disk.files.set(assetPath, CONTENT);

  const uri = await exampleAudio.copyExampleFile('A');

  expect(disk.files.get(toFilePath(uri))).toEqual(CONTENT);
});

it('rejects when Metro returns an HTTP error', async () => {
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: METRO_URL });

  await expect(exampleAudio.copyExampleFile('A')).rejects.toThrow('status 404');
});
