/** `undetermined` means that `request` may show the system prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface MicrophonePermission {
  /** Never prompts. Android cannot tell `denied` from `undetermined` here. */
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows it. */
  request(): Promise<Exclude<PermissionStatus, 'undetermined'>>;
  /** Opens the page of the app in the system settings. */
  openSettings(): Promise<void>;
}
