import { faMicrophone } from '@fortawesome/free-solid-svg-icons/faMicrophone';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Header } from '../components/Header';
import { MessageState } from '../components/MessageState';
import { Screen } from '../components/Screen';
import {
  MICROPHONE_EXPLANATION,
  MicrophoneDenied,
} from '../features/record/MicrophoneDenied';
import { RecorderView } from '../features/record/RecorderView';
import { useMicrophonePermission } from '../features/record/useMicrophonePermission';
import { getSlotLabel } from '../features/songSlot/slotLabels';
import type { SlotName } from '../state/songSlots';

export function RecordScreen({
  route,
}: StaticScreenProps<{ slot: SlotName }>): ReactElement {
  const { slot } = route.params;
  const { status, openSettings } = useMicrophonePermission();
  const header = (
    <Header title={`Record ${getSlotLabel(slot)}`} leading="close" />
  );

  switch (status) {
    case 'checking':
      return <Screen header={header} />;
    case 'undetermined':
      return (
        <Screen header={header}>
          <MessageState
            icon={faMicrophone}
            title="Allow the microphone"
            message={MICROPHONE_EXPLANATION}
          />
        </Screen>
      );
    case 'denied':
      return (
        <MicrophoneDenied
          slot={slot}
          header={header}
          onOpenSettings={openSettings}
        />
      );
    case 'granted':
      return <RecorderView slot={slot} header={header} />;
  }
}
