import { DeviceEventEmitter } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import type { AudioInterruptions } from '../services/capabilities/audioInterruptions';

/** One entry per registered listener. */
const registrations = new Set<object>();

export const audioInterruptions: AudioInterruptions = {
  addListener(listener) {
    const subscriptions = [
      AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') {
          listener('focus_lost');
        }
      }),
      // iOS only.
      AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
        if (reason === 'OldDeviceUnavailable') {
          listener('output_lost');
        }
      }),
      // Android only, from BecomingNoisyReceiver.kt.
      DeviceEventEmitter.addListener('audioBecomingNoisy', () =>
        listener('output_lost'),
      ),
    ];
    registrations.add(subscriptions);
    // On Android this also requests the audio focus.
    AudioManager.observeAudioInterruptions(true);

    return () => {
      subscriptions.forEach(subscription => subscription.remove());
      registrations.delete(subscriptions);
      if (registrations.size === 0) {
        AudioManager.observeAudioInterruptions(false);
      }
    };
  },
};
