import { MIN_TRACK_DURATION_MS } from '@akin/engine';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import moment from 'moment';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Screen } from '../../components/Screen';
import type {
  RecordingState,
  Take,
} from '../../services/listening/recordingSession';
import { useServices } from '../../state/services';
import type { SlotName } from '../../state/songSlots';
import { useAsyncAction } from '../../state/useAsyncAction';
import { useSongSlot } from '../songSlot/useSongSlot';
import { LiveRecorder } from './LiveRecorder';
import { TakeReview } from './TakeReview';
import { useRecordingSession } from './useRecordingSession';

interface RecorderViewProps {
  readonly slot: SlotName;
  readonly header: ReactElement;
}

function getHint({ status, durationMs }: RecordingState): string {
  if (durationMs < MIN_TRACK_DURATION_MS) {
    return status === 'stopped'
      ? 'Too short to keep. Record at least 10 seconds.'
      : 'Record at least 10 seconds. Hum, sing or play.';
  }
  return status === 'stopped'
    ? 'Listen back, or keep it and carry on.'
    : 'That is long enough. Stop when you are ready.';
}

export function RecorderView({
  slot,
  header,
}: RecorderViewProps): ReactElement {
  const navigation = useNavigation();
  const { capabilities, trackService } = useServices();
  const { setTrack } = useSongSlot(slot);
  const recording = useRecordingSession();
  const { session, state } = recording;
  const take = state.status === 'stopped' ? state.take : null;
  const isLongEnough = state.durationMs >= MIN_TRACK_DURATION_MS;
  const [submittedTake, setSubmittedTake] = useState<Take | null>(null);
  const [isKept, setIsKept] = useState(false);
  const [pendingDiscard, setPendingDiscard] = useState<{
    proceed(): void;
  } | null>(null);

  const saving = useAsyncAction(async () => {
    setSubmittedTake(take);
    const track = await trackService.importTrack({
      uri: await capabilities.audioRecorder.copyTake(),
      source: 'mic',
      title: `Recording ${moment().format('D MMM, HH:mm')}`,
    });
    setTrack(track.id);
    setIsKept(true);
  });

  usePreventRemove(isLongEnough && !isKept, ({ data }) => {
    if (!saving.isRunning) {
      setPendingDiscard({ proceed: () => navigation.dispatch(data.action) });
    }
  });

  useEffect(() => {
    if (isKept) {
      navigation.goBack();
    }
  }, [isKept, navigation]);

  return (
    <Screen
      header={header}
      footerNote={getHint(state)}
      footer={
        <Button
          label="Keep"
          disabled={!take || !isLongEnough}
          isBusy={saving.isRunning || isKept}
          onPress={saving.runAction}
        />
      }
    >
      {take ? (
        <TakeReview
          take={take}
          durationMs={state.durationMs}
          isSaving={saving.isRunning}
          errorCode={take === submittedTake ? saving.errorCode : null}
          onRecordAgain={
            isLongEnough
              ? () => setPendingDiscard({ proceed: session.startTake })
              : session.startTake
          }
        />
      ) : (
        <LiveRecorder {...recording} />
      )}
      <ConfirmationSheet
        isVisible={pendingDiscard !== null}
        title="Discard this take?"
        message="You have not kept it, so it will be deleted."
        cancelLabel="Cancel"
        confirmLabel="Discard"
        onCancel={() => setPendingDiscard(null)}
        onConfirm={() => {
          setPendingDiscard(null);
          pendingDiscard?.proceed();
        }}
      />
    </Screen>
  );
}
