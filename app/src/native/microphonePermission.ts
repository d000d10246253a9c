import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

import type { MicrophonePermission } from '../services/capabilities/microphonePermission';

const PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;

export const microphonePermission: MicrophonePermission = {
  async getStatus() {
    switch (await check(PERMISSION)) {
      case RESULTS.GRANTED:
        return 'granted';
      // In this library, DENIED means that the permission can still be requested.
      case RESULTS.DENIED:
        return 'undetermined';
      default:
        return 'denied';
    }
  },
  async request() {
    const result = await request(PERMISSION);
    return result === RESULTS.GRANTED ? 'granted' : 'denied';
  },
  openSettings: () => openSettings('application'),
};
