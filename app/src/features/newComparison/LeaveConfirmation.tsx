import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useHasUnsavedRecording } from '../../state/songSlots';
import { DiscardRecordingSheet } from '../songSlot/DiscardRecordingSheet';

/** Asks before going back would delete a recording, which exists nowhere else. */
export function LeaveConfirmation(): ReactElement {
  const navigation = useNavigation();
  const isAUnsaved = useHasUnsavedRecording('A');
  const isBUnsaved = useHasUnsavedRecording('B');
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isAUnsaved || isBUnsaved, ({ data: { action } }) => {
    // Compare replaces the screen, after it has saved both tracks.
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
