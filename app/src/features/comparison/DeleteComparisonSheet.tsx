import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useServices } from '../../state/services';
import { useAsyncAction } from '../../state/useAsyncAction';
import { describeError } from '../errors/describeError';

interface DeleteComparisonSheetProps {
  readonly comparisonId: string;
  readonly isVisible: boolean;
  readonly onClose: () => void;
  readonly onDeleted?: () => void;
}

export function DeleteComparisonSheet({
  comparisonId,
  isVisible,
  onClose,
  onDeleted,
}: DeleteComparisonSheetProps): ReactElement {
  const { comparisonService } = useServices();
  const deletion = useAsyncAction(async () => {
    await comparisonService.deleteComparison(comparisonId);
    onClose();
    onDeleted?.();
  });

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title="Delete this comparison?"
      message="Akin also removes its copy of each song or recording that nothing else uses. This cannot be undone."
      error={deletion.errorCode && describeError(deletion.errorCode).title}
      cancelLabel="Keep"
      confirmLabel="Delete"
      isBusy={deletion.isRunning}
      onCancel={onClose}
      onConfirm={deletion.runAction}
    />
  );
}
