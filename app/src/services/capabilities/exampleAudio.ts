/** The two pieces of the example pair, which ship in `app/assets/examples`. */
export interface ExampleAudio {
  /** Returns the URI of a temporary copy for `FileStore.importFile`. */
  copyExampleFile(side: 'A' | 'B'): Promise<string>;
}
