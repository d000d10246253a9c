import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useHasUnsavedRecording } from '../../state/songSlots';
import { DiscardRecordingSheet } from './DiscardRecordingSheet';

/** For a screen with `SongSlot`s. Asks before going back would delete a recording, which exists nowhere else. */
export function LeaveConfirmation(): ReactElement {
  const navigation = useNavigation();
  const isAUnsaved = useHasUnsavedRecording('A');
  const isBUnsaved = useHasUnsavedRecording('B');
  const isSingleUnsaved = useHasUnsavedRecording('single');
  const hasUnsavedRecording = isAUnsaved || isBUnsaved || isSingleUnsaved;
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedRecording, ({ data: { action } }) => {
    // A comparison or check replaces the screen, after it has saved its tracks.
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return (
    <DiscardRecordingSheet
      isVisible={pendingAction !== null}
      onClose={() => setPendingAction(null)}
      onDiscard={() => pendingAction && navigation.dispatch(pendingAction)}
    />
  );
}
