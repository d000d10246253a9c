import { useEffect, useState, useSyncExternalStore } from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import {
  createRecordingSession,
  type RecordingSession,
  type RecordingState,
} from '../../services/listening/recordingSession';
import { useServices } from '../../state/services';
import { useKeepAwake } from '../../state/useKeepAwake';
import { TIMING } from '../../theme';
import { toMeterFraction, toWaveformLevel } from './levels';

/** More bars than the live waveform shows on any phone. */
const LIVE_LEVEL_COUNT = 160;

export interface Recording {
  readonly session: RecordingSession;
  readonly state: RecordingState;
  /** The latest waveform levels, oldest first, from 0 to 100. */
  readonly liveLevels: SharedValue<number[]>;
  /** The current level, from 0 to 1. */
  readonly meterFraction: SharedValue<number>;
}

/** Records while the component is mounted, and deletes the take afterwards. */
export function useRecordingSession(): Recording {
  const { capabilities, playbackService } = useServices();
  const liveLevels = useSharedValue<number[]>([]);
  const meterFraction = useSharedValue(0);
  const [session] = useState(() =>
    createRecordingSession(capabilities, playbackService, levelsDb => {
      liveLevels.set(levelsDb.slice(-LIVE_LEVEL_COUNT).map(toWaveformLevel));
      meterFraction.set(
        withTiming(toMeterFraction(levelsDb.at(-1) ?? -Infinity), TIMING.fast),
      );
    }),
  );
  const state = useSyncExternalStore(session.subscribe, session.getValue);

  useKeepAwake(state.status === 'recording');
  useEffect(() => () => session.discardTake(), [session]);

  return { session, state, liveLevels, meterFraction };
}
