import { decodeAudioData, getAudioDuration } from 'react-native-audio-api';

import { audioDecoder } from '../audioDecoder';

jest.mock('react-native-audio-api', () => ({
  getAudioDuration: jest.fn(),
  // 12 seconds of stereo audio, in which each sample is the index of its channel.
  decodeAudioData: jest.fn(async (_uri, sampleRate) => ({
    duration: 12,
    numberOfChannels: 2,
    getChannelData: index => new Float32Array(12 * sampleRate).fill(index),
  })),
}));

const URI = 'file:///audio/1.flac';

beforeEach(() => decodeAudioData.mockClear());

it('converts the duration in the header to milliseconds without decoding', async () => {
  getAudioDuration.mockResolvedValue(12.5);

  expect(await audioDecoder.probeDurationMs(URI)).toBe(12_500);
  expect(decodeAudioData).not.toHaveBeenCalled();
});

it('measures a file whose header has no duration', async () => {
  getAudioDuration.mockResolvedValue(0);

  expect(await audioDecoder.probeDurationMs(URI)).toBe(12_000);
});

it('returns every channel in order', async () => {
  const { channels } = await audioDecoder.decodeFile(URI, 8000);

  expect(channels.map(channel => channel[0])).toEqual([0, 1]);
});

it('decodes at sampleRateHz', async () => {
  const { channels } = await audioDecoder.decodeFile(URI, 8000);

  expect(channels[0]).toHaveLength(12 * 8000);
});
