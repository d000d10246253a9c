import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faVolumeLow } from '@fortawesome/free-solid-svg-icons/faVolumeLow';
import { useMemo, type ComponentProps, type ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { Waveform } from '../../components/Waveform';
import type { ErrorCode } from '../../repositories/comparison';
import type { Take } from '../../services/listening/recordingSession';
import { describeError } from '../errors/describeError';
import { usePlayback } from '../playback/usePlayback';
import {
  computeTakeLevelDb,
  describeLevel,
  toMeterFraction,
  toWaveformLevel,
} from './levels';
import { DurationRow, MeterRow } from './MeterRow';
import { RecorderButton } from './RecorderButton';
import { RecorderLayout } from './RecorderLayout';

interface TakeReviewProps {
  readonly take: Take;
  readonly durationMs: number;
  readonly isSaving: boolean;
  /** Why keeping this take failed. */
  readonly errorCode: ErrorCode | null;
  readonly onRecordAgain: () => void;
}

function getTakeNotice(
  take: Take,
  levelDb: number,
  hasPlaybackFailed: boolean,
): ComponentProps<typeof Notice> | null {
  if (hasPlaybackFailed) {
    return {
      title: 'The take could not be played',
      message: 'End any call, then try again.',
    };
  }
  if (take.stopReason === 'interruption') {
    return {
      title: 'Recording was interrupted',
      message:
        'A call or leaving Akin stopped it. Everything up to then is here.',
    };
  }
  if (take.stopReason === 'limit') {
    return {
      icon: faClock,
      title: 'That is the 10-minute limit',
      message: 'Recording stopped by itself. The whole take is here.',
    };
  }
  if (describeLevel(levelDb) === 'Quiet') {
    return {
      icon: faVolumeLow,
      title: 'This take is very quiet',
      message:
        'For a reliable result, move closer to the microphone and record again.',
    };
  }
  return null;
}

/** The recorder after a take. */
export function TakeReview({
  take,
  durationMs,
  isSaving,
  errorCode,
  onRecordAgain,
}: TakeReviewProps): ReactElement {
  const { status, isPlaying, progress, togglePlayback } = usePlayback(take.uri);
  const levels = useMemo(() => take.levelsDb.map(toWaveformLevel), [take]);
  const levelDb = useMemo(() => computeTakeLevelDb(take.levelsDb), [take]);
  const notice = errorCode
    ? describeError(errorCode)
    : getTakeNotice(take, levelDb, status === 'failed');

  return (
    <RecorderLayout
      statusLabel="Your take"
      durationMs={durationMs}
      renderWaveform={height => (
        <Waveform
          levels={levels}
          height={height}
          accessibilityLabel="Waveform of your take"
          color={isPlaying ? 'disabled' : 'foreground'}
          playedColor="foreground"
          playhead={isPlaying ? progress : undefined}
        />
      )}
      buttons={
        <>
          <RecorderButton
            label={isPlaying ? 'Pause' : 'Listen'}
            icon={isPlaying ? faPause : faPlay}
            isFilled={isPlaying}
            onPress={togglePlayback}
          />
          <RecorderButton
            label="Record again"
            icon={faRotateLeft}
            disabled={isSaving}
            onPress={onRecordAgain}
          />
        </>
      }
    >
      {notice ? (
        <Notice {...notice} />
      ) : (
        <>
          <MeterRow
            label="Level"
            reading={describeLevel(levelDb)}
            fraction={toMeterFraction(levelDb)}
          />
          <DurationRow durationMs={durationMs} bound="Minimum" />
        </>
      )}
    </RecorderLayout>
  );
}
