import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { compareFeatures, extractFeatures, SAMPLE_RATE_HZ } from '@akin/engine';
import { decodeAudioFile } from '@akin/engine-node';

import { createTemporaryDirectory } from '../audio/audioFiles';
import { runtime } from '../audio/engine';

const CLEAN_PATH = require.resolve('@akin/app/assets/examples/b.mp3');
const COVER_ART =
  '-f lavfi -i color=s=3000x3000:d=1:r=1,noise=alls=100 -map 0 -map 1 -c:v mjpeg -q:v 2 -disposition:v attached_pic';

const directory = createTemporaryDirectory();
let cleanFeatures;

beforeAll(async () => {
  cleanFeatures = await extractFeatures(await decodeAudioFile(CLEAN_PATH), {
    runtime,
  });
});

function convertCleanFile(extension, ffmpegArguments) {
  const filePath = path.join(directory, `copy.${extension}`);
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-y',
    '-i',
    CLEAN_PATH,
    ...ffmpegArguments.split(' '),
    filePath,
  ]);
  return decodeAudioFile(filePath);
}

/** Asserts a score of at least 90, and that `audio` is matched `expectedDelayMs` after the clean file. */
async function expectSameMusic(audio, expectedDelayMs = 0) {
  const { score, passages } = await compareFeatures(
    cleanFeatures,
    await extractFeatures(audio, { runtime }),
    { runtime },
  );
  const { aStartMs, aEndMs, bStartMs, bEndMs } = passages.find(
    passage => passage.kind === 'shared_audio',
  );

  expect(score).toBeGreaterThanOrEqual(90);
  expect(Math.abs(bStartMs - aStartMs - expectedDelayMs)).toBeLessThan(500);
  expect(Math.abs(bEndMs - aEndMs - expectedDelayMs)).toBeLessThan(500);
}

it.each([
  ['8 kHz', 'wav', '-ar 8000'],
  [
    '192 kHz and 24 bits',
    'flac',
    '-ar 192000 -sample_fmt s32 -compression_level 0',
  ],
  ['8 bits', 'wav', '-c:a pcm_u8'],
  ['24 bits and broadcast chunks', 'wav', '-c:a pcm_s24le -write_bext 1'],
  [
    'float peaks above full scale',
    'wav',
    '-af aformat=flt,volume=18dB -c:a pcm_f32le',
  ],
  ['a variable bit rate', 'mp3', '-q:a 7'],
  ['AAC', 'm4a', '-c:a aac -aac_coder fast'],
  ['ALAC', 'm4a', '-c:a alac'],
  ['large cover art', 'mp3', COVER_ART],
  ['one channel', 'wav', '-ac 1'],
  ['5.1 channels', 'wav', '-af pan=5.1|FC=0.5*c0+0.5*c1|BL=0.3*c0|BR=0.3*c1'],
  ['one silent channel', 'wav', '-af pan=stereo|c1=0.5*c0+0.5*c1'],
  [
    'opposite-phase channels',
    'wav',
    '-af pan=stereo|c0=0.5*c0+0.5*c1|c1=-0.5*c0-0.5*c1',
  ],
  ['a level 50 dB lower', 'wav', '-af volume=-50dB'],
  ['clipping', 'wav', '-af volume=18dB'],
  ['a DC offset', 'wav', '-af volume=0.5,dcshift=0.3'],
  ['tuning 40 cents sharp', 'wav', '-af rubberband=pitch=1.0234'],
])('matches a copy with %s (%s)', async (_, extension, ffmpegArguments) => {
  await expectSameMusic(await convertCleanFile(extension, ffmpegArguments));
});

it('matches a copy with a minute of leading silence', async () => {
  await expectSameMusic(
    await convertCleanFile('wav', '-af adelay=60s:all=1'),
    60_000,
  );
});

it('matches a copy resampled by linear interpolation', async () => {
  const { channels } = await decodeAudioFile(CLEAN_PATH, {
    sampleRateHz: 48_000,
  });
  const ratio = 48_000 / SAMPLE_RATE_HZ;
  const resampledChannels = channels.map(channel =>
    new Float32Array(Math.floor((channel.length - 1) / ratio)).map(
      (_, index) => {
        const [sourceIndex, fraction] = [
          Math.floor(index * ratio),
          (index * ratio) % 1,
        ];
        return (
          channel[sourceIndex] * (1 - fraction) +
          channel[sourceIndex + 1] * fraction
        );
      },
    ),
  );
  await expectSameMusic({ channels: resampledChannels });
});
