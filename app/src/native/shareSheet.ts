import { Share } from 'react-native';

import type { ShareSheet } from '../services/capabilities/shareSheet';

export const shareSheet: ShareSheet = {
  async shareText({ title, message }) {
    // An email takes its subject from `title` on Android and `subject` on iOS.
    await Share.share({ title, message }, { subject: title });
  },
};
