import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../state/services';
import { useAsyncAction } from '../../state/useAsyncAction';
import { describeError } from '../errors/describeError';

/** A header action that asks, deletes the check and leaves the screen. */
export function DeleteCheckButton({
  checkId,
}: {
  readonly checkId: string;
}): ReactElement {
  const navigation = useNavigation();
  const { checkService } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(async () => {
    await checkService.deleteCheck(checkId);
    setIsConfirming(false);
    navigation.goBack();
  });

  return (
    <>
      <IconButton
        icon={faTrashCan}
        accessibilityLabel="Delete check"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title="Delete this check?"
        message="Its results go with it, and so does Akin’s copy of the song if nothing else uses it. Searching again costs a check."
        error={deletion.errorCode && describeError(deletion.errorCode).title}
        cancelLabel="Keep"
        confirmLabel="Delete"
        isBusy={deletion.isRunning}
        onCancel={() => setIsConfirming(false)}
        onConfirm={deletion.runAction}
      />
    </>
  );
}
