import type { AudioInterruptions } from './audioInterruptions';
import type { AudioOutput } from './audioOutput';
import type { AudioPlayer } from './audioPlayer';
import type { AudioRecorder } from './audioRecorder';
import type { MicrophonePermission } from './microphonePermission';
import type { ShareSheet } from './shareSheet';

/** The device capabilities that recording, playback and sharing need. */
export interface ListeningCapabilities {
  readonly audioInterruptions: AudioInterruptions;
  readonly audioOutput: AudioOutput;
  readonly audioPlayer: AudioPlayer;
  readonly audioRecorder: AudioRecorder;
  readonly microphonePermission: MicrophonePermission;
  readonly shareSheet: ShareSheet;
}
