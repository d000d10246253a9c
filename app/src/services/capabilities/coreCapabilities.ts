import type { InferenceRuntime } from '@akin/engine';
import type { AudioDecoder } from './audioDecoder';
import type { ExampleAudio } from './exampleAudio';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStore } from './keyValueStore';

/** What importing, storing and comparing tracks needs from the device. */
export interface CoreCapabilities {
  readonly audioDecoder: AudioDecoder;
  readonly exampleAudio: ExampleAudio;
  readonly filePicker: FilePicker;
  readonly fileStore: FileStore;
  readonly inferenceRuntime: InferenceRuntime;
  readonly keepAwake: KeepAwake;
  readonly keyValueStore: KeyValueStore;
}
