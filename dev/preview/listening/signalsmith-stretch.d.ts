declare module 'signalsmith-stretch' {
  export interface StretchNode extends AudioWorkletNode {
    configure(options: { blockMs: number }): Promise<void>;
    schedule(change: { active: boolean; semitones: number }): Promise<unknown>;
    /** Resolves to the delay of live input, in seconds. */
    latency(): Promise<number>;
  }

  export default function createStretchNode(
    context: BaseAudioContext,
  ): Promise<StretchNode>;
}
