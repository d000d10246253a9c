// The parts of the Web Audio API that browsers and react-native-audio-api share.
// Times are seconds on the clock of the context.

export interface WebAudioParam {
  value: number;
  setValueAtTime(value: number, startTime: number): unknown;
  linearRampToValueAtTime(value: number, endTime: number): unknown;
}

export interface WebAudioNode {
  readonly numberOfInputs: number;
  connect(destination: WebAudioNode): unknown;
}

export interface WebAudioGainNode extends WebAudioNode {
  readonly gain: WebAudioParam;
}

export interface WebAudioBuffer {
  getChannelData(channelIndex: number): Float32Array;
}

/** A source starts once. */
interface WebAudioSource {
  connect(destination: WebAudioNode): unknown;
  start(startTime: number, offsetSeconds: number): void;
  stop(stopTime: number): void;
}

export interface WebAudioContext {
  readonly currentTime: number;
  readonly destination: WebAudioNode;
  createGain(): WebAudioGainNode;
  createBufferSource(): WebAudioSource & { buffer: WebAudioBuffer | null };
  createBuffer(
    channelCount: number,
    sampleCount: number,
    sampleRateHz: number,
  ): WebAudioBuffer;
}

export interface PitchShiftOptions {
  /** Changes the speed and not the pitch. From 0.25 to 4. */
  readonly playbackRate: number;
  /** Changes the pitch and not the speed. May be fractional. */
  readonly detuneSemitones: number;
}

/** A buffer source whose speed and pitch are independent. */
export interface PitchShiftSource extends WebAudioSource {
  /** Delay from `startTime` until the sample at `offsetSeconds` leaves the source. */
  readonly latencySeconds: number;
}

export interface AudioSession {
  readonly context: WebAudioContext;
  /** `buffer` comes from `context.createBuffer`. */
  createPitchShiftSource(
    buffer: WebAudioBuffer,
    options: PitchShiftOptions,
  ): Promise<PitchShiftSource>;
  close(): Promise<void>;
}

export interface AudioOutput {
  /** Opens a running context at the engine's `SAMPLE_RATE_HZ`. */
  openSession(): Promise<AudioSession>;
}
