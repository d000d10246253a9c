import { MIN_TRACK_DURATION_MS } from '@akin/engine';
import { faMicrophone } from '@fortawesome/free-solid-svg-icons/faMicrophone';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { describeLevel } from './levels';
import { LiveWaveform } from './LiveWaveform';
import { DurationRow, MeterRow } from './MeterRow';
import { RecorderButton } from './RecorderButton';
import { RecorderLayout } from './RecorderLayout';
import type { Recording } from './useRecordingSession';

/** The recorder before and during a take. */
export function LiveRecorder({
  session,
  state,
  liveLevels,
  meterFraction,
}: Recording): ReactElement {
  const isRecording = state.status === 'recording';
  const peakLevelDb = isRecording ? state.peakLevelDb : null;

  return (
    <RecorderLayout
      statusLabel={isRecording ? 'Recording' : 'Ready'}
      isRecording={isRecording}
      durationMs={state.durationMs}
      renderWaveform={height => (
        <LiveWaveform levels={liveLevels} height={height} />
      )}
      buttons={
        isRecording ? (
          <RecorderButton
            label="Stop"
            icon={faStop}
            onPress={session.stopTake}
          />
        ) : (
          <RecorderButton
            label="Start"
            icon={faMicrophone}
            isFilled
            isBusy={state.status === 'starting'}
            onPress={session.startTake}
          />
        )
      }
    >
      {state.status === 'failed' ? (
        <Notice
          title="Nothing was recorded"
          message="Check that no call or other app is using the microphone, then start again."
        />
      ) : (
        <>
          <MeterRow
            label="Level"
            reading={peakLevelDb === null ? '–' : describeLevel(peakLevelDb)}
            fraction={meterFraction}
          />
          <DurationRow
            durationMs={state.durationMs}
            bound={
              state.durationMs < MIN_TRACK_DURATION_MS ? 'Minimum' : 'Limit'
            }
          />
        </>
      )}
    </RecorderLayout>
  );
}
