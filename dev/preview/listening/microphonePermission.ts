import type { MicrophonePermission } from '@akin/app/src/services/capabilities/microphonePermission';

export const browserMicrophonePermission: MicrophonePermission = {
  async getStatus() {
    const permission = await navigator.permissions.query({
      name: 'microphone',
    });
    // The app checks again when it returns from the settings, which react-native-web derives from this event.
    permission.onchange = () =>
      document.dispatchEvent(new Event('visibilitychange'));
    return permission.state === 'prompt' ? 'undetermined' : permission.state;
  },
  async request() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch {
      return 'denied';
    }
  },
  openSettings: async () =>
    window.alert(
      'A phone opens Settings here. In the preview, allow the microphone from the address bar.',
    ),
};
