// A react-native-nitro-sound that holds one listener of each kind, as the library does.

export const AudioSourceAndroidType = { VOICE_RECOGNITION: 6 };

export const listeners = {};

export const sound = {
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(async path => `file://${encodeURI(path)}`),
  stopRecorder: jest.fn(async () => 'recorder already stopped'),
  startPlayer: jest.fn(async uri => uri),
  seekToPlayer: jest.fn(async timeMs => `Seeked to ${timeMs}ms`),
  stopPlayer: jest.fn(async () => 'Player stopped'),
  addRecordBackListener: listener => (listeners.onRecordBack = listener),
  addPlayBackListener: listener => (listeners.onPlayBack = listener),
  addPlaybackEndListener: listener => (listeners.onPlaybackEnd = listener),
  removeRecordBackListener: () => delete listeners.onRecordBack,
  removePlayBackListener: () => delete listeners.onPlayBack,
  removePlaybackEndListener: () => delete listeners.onPlaybackEnd,
};

export function createSound() {
  return sound;
}
