import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';

interface DiscardRecordingSheetProps {
  readonly isVisible: boolean;
  readonly onClose: () => void;
  readonly onDiscard: () => void;
}

export function DiscardRecordingSheet({
  isVisible,
  onClose,
  onDiscard,
}: DiscardRecordingSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title="Discard your recording?"
      message="A recording is saved once you compare or check it. This one will be deleted."
      cancelLabel="Keep it"
      confirmLabel="Discard"
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
    />
  );
}
