/** Stops the screen from locking. Calls are not counted: one `deactivate` ends it. */
export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}
