import { useState, type ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { DeleteComparisonSheet } from '../comparison/DeleteComparisonSheet';

export function DamagedComparisonRow({
  comparisonId,
}: {
  readonly comparisonId: string;
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title="Unreadable comparison"
        subtitle="Its saved data is damaged. Tap to delete it."
        onPress={() => setIsConfirming(true)}
      />
      <DeleteComparisonSheet
        comparisonId={comparisonId}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
