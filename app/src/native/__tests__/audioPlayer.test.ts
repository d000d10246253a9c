import { audioPlayer } from '../audioPlayer';
import { listeners, sound } from './fakeNitroSound';

jest.mock('react-native-nitro-sound', () =>
  jest.requireActual('./fakeNitroSound'),
);

let listener;

beforeEach(async () => {
  listener = { onProgress: jest.fn(), onEnd: jest.fn() };
  await audioPlayer.start('file:///audio/1.mp3', listener);
});

it('reports the position and the duration', () => {
  listeners.onPlayBack({ currentPosition: 1500, duration: 30_000 });

  expect(listener.onProgress).toHaveBeenCalledWith({
    positionMs: 1500,
    durationMs: 30_000,
  });
});

it('reports the end of the file', () => {
  listeners.onPlaybackEnd({ currentPosition: 30_000, duration: 30_000 });

  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

it('seeks in milliseconds', async () => {
  await audioPlayer.seek(2500);

  expect(sound.seekToPlayer).toHaveBeenCalledWith(2500);
});

it('removes its listeners when it stops', async () => {
  await audioPlayer.stop();

  expect(listeners).toEqual({});
});
