import type { ListeningCapabilities } from '@akin/app/src/services/capabilities/listeningCapabilities';

import { browserAudioOutput } from './listening/audioOutput';
import { createBrowserAudioPlayer } from './listening/audioPlayer';
import { createBrowserAudioRecorder } from './listening/audioRecorder';
import { browserMicrophonePermission } from './listening/microphonePermission';
import { browserShareSheet } from './listening/shareSheet';

export function createListeningStandIns(): ListeningCapabilities {
  return {
    // A browser reports neither calls nor unplugged headphones.
    audioInterruptions: { addListener: () => () => {} },
    audioOutput: browserAudioOutput,
    audioPlayer: createBrowserAudioPlayer(),
    audioRecorder: createBrowserAudioRecorder(),
    microphonePermission: browserMicrophonePermission,
    shareSheet: browserShareSheet,
  };
}
