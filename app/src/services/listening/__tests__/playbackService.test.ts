import { createListeningDoubles } from '@akin/test/app/listeningDoubles';

import { createPlaybackService } from '../playbackService';

function flushPromises() {
  return new Promise(setImmediate);
}

function createTestService() {
  const capabilities = createListeningDoubles();
  const service = createPlaybackService(capabilities);
  function playFile(uri: string, startMs = 0) {
    const callbacks = {
      onStart: jest.fn(),
      onProgress: jest.fn(),
      onStop: jest.fn(),
    };
    return {
      ...callbacks,
      stopFile: service.playFile({ uri, startMs, ...callbacks }),
    };
  }
  return { ...capabilities, playFile };
}

it('stops the previous file when another starts', async () => {
  const { audioPlayer, playFile } = createTestService();
  const first = playFile('first.mp3');
  await flushPromises();

  playFile('second.mp3');
  await flushPromises();

  expect(first.onStop.mock.calls).toEqual([['stopped']]);
  expect(audioPlayer.playingUri).toBe('second.mp3');
});

it('ignores the stop function of a replaced playback', async () => {
  const { audioPlayer, playFile } = createTestService();
  const first = playFile('first.mp3');
  playFile('second.mp3');

  first.stopFile();
  await flushPromises();

  expect(audioPlayer.playingUri).toBe('second.mp3');
});

it('starts at startMs', async () => {
  const { audioPlayer, playFile } = createTestService();

  playFile('song.mp3', 4000);
  await flushPromises();

  expect(audioPlayer.positionMs).toBe(4000);
});

it('stops when the headphones are unplugged', async () => {
  const { audioInterruptions, audioPlayer, playFile } = createTestService();
  playFile('song.mp3');
  await flushPromises();

  audioInterruptions.emitInterruption('output_lost');
  await flushPromises();

  expect(audioPlayer.playingUri).toBeNull();
});

it('reports the end of the file', async () => {
  const { audioPlayer, playFile } = createTestService();
  const { onStop } = playFile('song.mp3');
  await flushPromises();

  audioPlayer.listener!.onEnd();

  expect(onStop.mock.calls).toEqual([['ended']]);
});

it('reports a file that cannot be played', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { audioPlayer, playFile } = createTestService();
  audioPlayer.start = () => Promise.reject(new Error('No such file'));

  const { onStop } = playFile('missing.mp3');
  await flushPromises();

  expect(onStop.mock.calls).toEqual([['failed']]);
});
