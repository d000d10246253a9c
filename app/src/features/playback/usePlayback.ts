import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useServices } from '../../state/services';
import { useKeepAwake } from '../../state/useKeepAwake';

/** Bridges the interval between two progress reports. */
const PROGRESS_TIMING = { duration: 100, easing: Easing.linear };

export interface Playback {
  readonly status: 'paused' | 'loading' | 'playing' | 'failed';
  /** Also true while loading. */
  readonly isPlaying: boolean;
  /** Position in the file, from 0 to 1. */
  readonly progress: SharedValue<number>;
  /** 0 until the file has started to play. */
  readonly durationMs: number;
  readonly playFrom: (positionMs: number) => void;
  /** Pauses, or resumes from the paused position. */
  readonly togglePlayback: () => void;
}

/** Plays a local file. It pauses when another file starts or the screen loses focus. */
export function usePlayback(uri: string): Playback {
  const { playbackService } = useServices();
  const [status, setStatus] = useState<Playback['status']>('paused');
  const [durationMs, setDurationMs] = useState(0);
  const progress = useSharedValue(0);
  const positionMsRef = useRef(0);
  const stopRef = useRef<() => void>(null);
  const isPlaying = status === 'loading' || status === 'playing';

  // Locking the screen would stop the playback.
  useKeepAwake(isPlaying);
  useFocusEffect(
    useCallback(
      () => () => {
        stopRef.current?.();
        positionMsRef.current = 0;
        progress.set(0);
      },
      // eslint-disable-next-line react-hooks/exhaustive-deps -- A new `uri` also ends the playback.
      [progress, uri],
    ),
  );

  function playFrom(startMs: number): void {
    stopRef.current = playbackService.playFile({
      uri,
      startMs,
      onStart: () => setStatus('playing'),
      onProgress(report) {
        positionMsRef.current = report.positionMs;
        setDurationMs(report.durationMs);
        progress.set(
          withTiming(
            report.durationMs > 0 ? report.positionMs / report.durationMs : 0,
            PROGRESS_TIMING,
          ),
        );
      },
      onStop(reason) {
        setStatus(reason === 'failed' ? 'failed' : 'paused');
        if (reason !== 'stopped') {
          positionMsRef.current = 0;
          progress.set(0);
        }
      },
    });
    positionMsRef.current = startMs;
    setStatus('loading');
  }

  return {
    status,
    isPlaying,
    progress,
    durationMs,
    playFrom,
    togglePlayback: () =>
      isPlaying ? stopRef.current?.() : playFrom(positionMsRef.current),
  };
}
