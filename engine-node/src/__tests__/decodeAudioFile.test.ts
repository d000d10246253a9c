import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { SAMPLE_RATE_HZ } from '@akin/engine';
import {
  createTemporaryDirectory,
  writeAudioFile,
} from '@akin/test/audio/audioFiles';
import { createSine } from '@akin/test/audio/synthesis';

import { decodeAudioFile } from '../decodeAudioFile';

const directory = createTemporaryDirectory();
const SINE = createSine(12);

function writeSine(fileName, outputArguments = []) {
  return writeAudioFile(path.join(directory, fileName), SINE, outputArguments);
}

function writeBytes(fileName, bytes) {
  writeFileSync(path.join(directory, fileName), bytes);
  return path.join(directory, fileName);
}

it('returns each channel separately', async () => {
  const { channels } = await decodeAudioFile(
    writeSine('stereo.wav', ['-af', 'pan=stereo|c0=c0|c1=-1*c0']),
  );
  expect(channels.map(channel => channel[10])).toEqual([
    expect.closeTo(SINE[10]),
    expect.closeTo(-SINE[10]),
  ]);
});

it.each([
  'SONG.FLAC',
  'no extension',
  'wrong extension.mp3',
  '-take #2: 100%d café 🎸.flac',
])('decodes a FLAC file named %j', async fileName => {
  const { channels } = await decodeAudioFile(
    writeSine(fileName, ['-f', 'flac']),
  );
  expect(channels[0].length).toBe(12 * SAMPLE_RATE_HZ);
});

it.each([
  ['a missing file', () => path.join(directory, 'missing.mp3')],
  ['an empty file', () => writeBytes('empty.mp3', '')],
  ['a text file', () => writeBytes('lyrics.mp3', 'La la la\n'.repeat(1000))],
  [
    'a truncated M4A file',
    () =>
      writeBytes(
        'cut.m4a',
        readFileSync(writeSine('whole.m4a')).subarray(0, 5000),
      ),
  ],
  ['an unsupported format', () => writeSine('song.aiff')],
  [
    'a playlist of local audio',
    () =>
      writeBytes(
        'list.mp3',
        `ffconcat version 1.0\nfile ${path.basename(writeSine('listed.wav'))}\n`,
      ),
  ],
])('rejects %s as unreadable', async (_, createFile) => {
  await expect(decodeAudioFile(createFile())).rejects.toMatchObject({
    code: 'unreadable',
  });
});

it('rejects a 3-hour file by its header', async () => {
  const filePath = writeSine('long.wav', ['-af', 'asetrate=24']);
  await expect(decodeAudioFile(filePath)).rejects.toMatchObject({
    code: 'too_long',
  });
});
