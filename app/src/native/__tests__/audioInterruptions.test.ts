import { DeviceEventEmitter } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { audioInterruptions } from '../audioInterruptions';

jest.mock('react-native-audio-api', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  const systemEvents = new EventEmitter();
  return {
    AudioManager: {
      systemEvents,
      observeAudioInterruptions: jest.fn(),
      addSystemEventListener(name, callback) {
        systemEvents.on(name, callback);
        return { remove: () => systemEvents.off(name, callback) };
      },
    },
  };
});

const { systemEvents, observeAudioInterruptions } = AudioManager;
let causes;
let removeListener;

beforeEach(() => {
  causes = [];
  removeListener = audioInterruptions.addListener(cause => causes.push(cause));
});

afterEach(() => removeListener());

it('reports only the start of an interruption', () => {
  systemEvents.emit('interruption', { type: 'began' });
  systemEvents.emit('interruption', { type: 'ended' });

  expect(causes).toEqual(['focus_lost']);
});

it('reports only the route change that removes a device on iOS', () => {
  systemEvents.emit('routeChange', { reason: 'CategoryChange' });
  systemEvents.emit('routeChange', { reason: 'OldDeviceUnavailable' });

  expect(causes).toEqual(['output_lost']);
});

it('reports disconnected headphones on Android', () => {
  DeviceEventEmitter.emit('audioBecomingNoisy');

  expect(causes).toEqual(['output_lost']);
});

it('reports nothing to a removed listener', () => {
  removeListener();

  systemEvents.emit('interruption', { type: 'began' });
  DeviceEventEmitter.emit('audioBecomingNoisy');

  expect(causes).toEqual([]);
});

it('keeps the audio focus while another listener remains', () => {
  const removeOtherListener = audioInterruptions.addListener(() => {});

  removeOtherListener();

  expect(observeAudioInterruptions).toHaveBeenLastCalledWith(true);
});

it('releases the audio focus with the last listener', () => {
  removeListener();

  expect(observeAudioInterruptions).toHaveBeenLastCalledWith(false);
});
