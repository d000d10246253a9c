import { useEffect, useMemo } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { Schedule } from '../../services/listening/mixer';
import { SIDES, type Pair } from '../../services/sides';

/** Returns the position of each side in the excerpt, from 0 to 1, animated along `schedule`. */
export function usePlayheads(schedule: Schedule): Pair<SharedValue<number>> {
  const playheadA = useSharedValue(0);
  const playheadB = useSharedValue(0);
  const playheads = useMemo(
    () => ({ A: playheadA, B: playheadB }),
    [playheadA, playheadB],
  );

  useEffect(() => {
    // A playhead carries information, so it also moves under reduced motion.
    const reduceMotion = ReduceMotion.Never;
    for (const side of SIDES) {
      const duration = schedule.durationsMs[side];
      playheads[side].set(schedule.startProgress);
      if (duration > 0) {
        playheads[side].set(
          withDelay(
            schedule.delayMs,
            withTiming(1, { duration, easing: Easing.linear, reduceMotion }),
            reduceMotion,
          ),
        );
      }
    }
  }, [playheads, schedule]);

  return playheads;
}
