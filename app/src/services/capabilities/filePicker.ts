export interface PickedFile {
  /** A temporary copy for `FileStore.importFile`. */
  readonly uri: string;
  /** The name that the user knows, with its extension if it has one. */
  readonly name: string;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. Rejects with a `StorageFullError` if the copy does not fit. */
  pickAudioFile(): Promise<PickedFile | null>;
}
