import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Follows `progress`, from 0 to 1, in whole seconds, so that it causes one render a second. */
export function useElapsedMs(
  progress: SharedValue<number>,
  durationMs: number,
): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useAnimatedReaction(
    () => Math.floor((progress.value * durationMs) / 1000),
    (seconds, previousSeconds) => {
      if (seconds !== previousSeconds) {
        scheduleOnRN(setElapsedSeconds, seconds);
      }
    },
  );
  return 1000 * elapsedSeconds;
}
