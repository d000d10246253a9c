export interface ShareSheet {
  /** Opens the system share sheet. Also resolves when the user dismisses it. */
  shareText(content: { title: string; message: string }): Promise<void>;
}
