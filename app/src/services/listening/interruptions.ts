import { AppState } from 'react-native';

import type {
  AudioInterruptions,
  InterruptionCause,
} from '../capabilities/audioInterruptions';

/** Reports audio interruptions and the app leaving the screen. Returns a function that removes `listener`. */
export function addInterruptionListener(
  audioInterruptions: AudioInterruptions,
  listener: (cause: InterruptionCause | 'background') => void,
): () => void {
  const removeAudioListener = audioInterruptions.addListener(listener);
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'background') {
      listener('background');
    }
  });
  return () => {
    removeAudioListener();
    subscription.remove();
  };
}
