import { faMicrophoneSlash } from '@fortawesome/free-solid-svg-icons/faMicrophoneSlash';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, ButtonRow } from '../../components/Button';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import type { SlotName } from '../../state/songSlots';
import { useSongSlot } from '../songSlot/useSongSlot';

export const MICROPHONE_EXPLANATION =
  'Akin needs the microphone to record a tune. Recordings stay on this phone unless you send one for a catalogue check.';

interface MicrophoneDeniedProps {
  readonly slot: SlotName;
  readonly header: ReactElement;
  readonly onOpenSettings: () => void;
}

export function MicrophoneDenied({
  slot,
  header,
  onOpenSettings,
}: MicrophoneDeniedProps): ReactElement {
  const navigation = useNavigation();
  const { chooseFile } = useSongSlot(slot);

  function chooseFileInstead(): void {
    navigation.goBack();
    void chooseFile();
  }

  return (
    <Screen
      header={header}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="Choose a file"
            onPress={chooseFileInstead}
          />
          <Button label="Open Settings" onPress={onOpenSettings} />
        </ButtonRow>
      }
    >
      <MessageState
        icon={faMicrophoneSlash}
        title="The microphone is off"
        message={MICROPHONE_EXPLANATION}
      />
    </Screen>
  );
}
