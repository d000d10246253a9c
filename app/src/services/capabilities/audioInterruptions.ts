/** `focus_lost` is a call, an alarm or another app. `output_lost` is unplugged headphones. */
export type InterruptionCause = 'focus_lost' | 'output_lost';

export interface AudioInterruptions {
  /**
   * Returns a function that removes the listener. The app holds the audio focus
   * while any listener is registered.
   */
  addListener(listener: (cause: InterruptionCause) => void): () => void;
}
