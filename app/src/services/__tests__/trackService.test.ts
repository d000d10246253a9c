import { readFileSync, writeFileSync } from 'node:fs';

import { createCoreDoubles } from '@akin/test/app/coreDoubles';
import {
  createAudioFile,
  importTestTrack,
  SONG_A_PATH,
  SONG_B_PATH,
} from '@akin/test/app/storedComparisons';
import { createSilence, createSine } from '@akin/test/audio/synthesis';
import { listStoredData } from '@akin/test/storage/listStoredData';

import { getFeaturePath } from '../../repositories/filePaths';
import { StorageFullError } from '../capabilities/storageFullError';
import { createCoreServices } from '../createCoreServices';
import { getTitleFromFileName } from '../tracks/trackTitle';

let phone: ReturnType<typeof createCoreDoubles>;
let services: ReturnType<typeof createCoreServices>;

beforeEach(() => {
  phone = createCoreDoubles();
  services = createCoreServices(phone);
});

function createFileWith(content: string | Uint8Array) {
  const filePath = `${SONG_A_PATH}.${content.length}`;
  writeFileSync(filePath, content);
  return filePath;
}

describe('importTrack', () => {
  it.each(['mp3', 'm4a', 'wav', 'flac'])(
    'names the stored copy of an extensionless %s file by its content',
    async format => {
      const track = await importTestTrack(
        services,
        createAudioFile(createSine(11), format),
      );

      expect(track.localUri).toMatch(new RegExp(`\\.${format}$`));
    },
  );

  it('accepts an untagged 8 kHz MP3, which has no common signature', async () => {
    const filePath = createAudioFile(createSine(11), 'mp3', [
      '-ar',
      '8000',
      '-id3v2_version',
      '0',
    ]);

    expect(await importTestTrack(services, filePath)).toMatchObject({
      format: 'mp3',
    });
  });

  it('accepts an M4A file with a 3GPP brand', async () => {
    const filePath = createAudioFile(createSine(11), 'm4a', ['-brand', '3gp4']);

    expect(await importTestTrack(services, filePath)).toMatchObject({
      format: 'm4a',
    });
  });

  it.each([
    ['a 6-second file', 'too_short', () => createAudioFile(createSine(6))],
    ['silence', 'silent', () => createAudioFile(createSilence(11))],
    ['an empty file', 'unreadable', () => createFileWith('')],
    ['a text file', 'unreadable', () => createFileWith('Verse one')],
    [
      'an AIFF file',
      'unreadable',
      () => createAudioFile(createSine(11), 'aiff'),
    ],
    [
      'a file truncated to 2 seconds',
      'too_short',
      () => createFileWith(readFileSync(SONG_A_PATH).subarray(0, 90_000)),
    ],
  ])('rejects %s as %s', async (_, code, createFile) => {
    await expect(importTestTrack(services, createFile())).rejects.toMatchObject(
      { code },
    );
  });

  it('rejects a 3-hour file without hashing or decoding it', async () => {
    jest
      .spyOn(phone.audioDecoder, 'probeDurationMs')
      .mockResolvedValue(3 * 3_600_000);
    const decodeFile = jest.spyOn(phone.audioDecoder, 'decodeFile');
    const computeSha256 = jest.spyOn(phone.fileStore, 'computeSha256');

    await expect(importTestTrack(services)).rejects.toMatchObject({
      code: 'too_long',
    });

    expect(decodeFile).not.toHaveBeenCalled();
    expect(computeSha256).not.toHaveBeenCalled();
  });

  it('leaves no file when the record does not fit on the disk', async () => {
    jest
      .spyOn(phone.keyValueStore, 'setItem')
      .mockRejectedValue(new StorageFullError());

    await expect(importTestTrack(services)).rejects.toThrow(StorageFullError);
    await services.storageCleaner.removeUnusedData();

    expect(await listStoredData(phone)).toEqual([]);
  });

  it('keeps a new track through a clean-up pass', async () => {
    const track = await importTestTrack(services);

    await services.storageCleaner.removeUnusedData();

    expect(await listStoredData(phone)).toEqual([
      track.localUri,
      `track/${track.id}`,
    ]);
  });
});

it.each([
  ['Paper Lanterns.MP3', 'Paper Lanterns'],
  ['Mix v1.2', 'Mix v1.2'],
  ['Bounce.wav.mp3', 'Bounce'],
  ['100% #1 🎸.flac', '100% #1 🎸'],
  ['Cafe\u0301.m4a', 'Caf\u00e9'],
  [' .wav', 'Untitled'],
])('titles the file %j as %j', (fileName, expectedTitle) => {
  expect(getTitleFromFileName(fileName)).toBe(expectedTitle);
});

it('lists each recent file once, newest first', async () => {
  await importTestTrack(services, SONG_A_PATH, 'First');
  await importTestTrack(services, SONG_B_PATH, 'Second');
  await importTestTrack(services, SONG_A_PATH, 'First again');

  const tracks = await services.trackService.listRecentTracks();

  expect(tracks.map(({ title }) => title)).toEqual(['First again', 'Second']);
});

it('frees a decoded track after it is consumed', async () => {
  const track = await importTestTrack(services);
  const freeUnusedAudio = jest.spyOn(phone.audioDecoder, 'freeUnusedAudio');

  await services.trackService.decodeTrack(track, () => {
    freeUnusedAudio.mockClear();
  });

  expect(freeUnusedAudio).toHaveBeenCalledTimes(1);
});

describe('loadFeatures', () => {
  it('decodes nothing for another track with the same file', async () => {
    await services.featureService.loadFeatures(await importTestTrack(services));
    const copy = await importTestTrack(services);
    const decodeFile = jest.spyOn(phone.audioDecoder, 'decodeFile');

    await services.featureService.loadFeatures(copy);

    expect(decodeFile).not.toHaveBeenCalled();
  });

  it('analyses again when the cache file is truncated', async () => {
    const track = await importTestTrack(services);
    const expectedFeatures = await services.featureService.loadFeatures(track);
    const cachePath = getFeaturePath(track.sha256);
    await phone.fileStore.writeFile(
      cachePath,
      (await phone.fileStore.readFile(cachePath)).subarray(0, -4),
    );

    expect(await services.featureService.loadFeatures(track)).toEqual(
      expectedFeatures,
    );
  });
});
