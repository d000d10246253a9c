import { createSound } from 'react-native-nitro-sound';

/** Android refreshes the recording level no more often than this. */
const PROGRESS_INTERVAL_SECONDS = 0.1;

/** One native object holds both the recorder and the player. */
export const nitroSound = createSound();
nitroSound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
