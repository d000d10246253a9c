import { faFileCircleQuestion } from '@fortawesome/free-solid-svg-icons/faFileCircleQuestion';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import {
  useFinishedComparison,
  type FinishedComparison,
} from '../../state/comparisons';
import { DeleteComparisonSheet } from './DeleteComparisonSheet';

interface ComparisonLoaderProps {
  readonly comparisonId: string;
  /** The header title until the comparison has loaded. */
  readonly title: string;
  readonly children: (records: FinishedComparison) => ReactElement;
}

/** Loads a finished comparison for a screen. A screen that deletes it keeps showing it until it has gone back. */
export function ComparisonLoader({
  comparisonId,
  title,
  children,
}: ComparisonLoaderProps): ReactElement {
  const storedRecords = useFinishedComparison(comparisonId);
  const [shownRecords, setShownRecords] = useState(storedRecords);
  const isDeletedHere = useIsFocused() && !storedRecords;
  if (storedRecords !== shownRecords && !isDeletedHere) {
    setShownRecords(storedRecords);
  }

  if (shownRecords?.comparison.id === comparisonId) {
    return children(shownRecords);
  }
  return storedRecords === null ? (
    <UnreadableComparison comparisonId={comparisonId} title={title} />
  ) : (
    <Screen header={<Header title={title} />} />
  );
}

function UnreadableComparison({
  comparisonId,
  title,
}: Omit<ComparisonLoaderProps, 'children'>): ReactElement {
  const navigation = useNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          variant="secondary"
          label="Delete comparison"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      }
    >
      <MessageState
        icon={faFileCircleQuestion}
        title="This result cannot be read"
        message="It was deleted, or its saved data is damaged. Compare the two songs again."
      />
      <DeleteComparisonSheet
        comparisonId={comparisonId}
        isVisible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        onDeleted={navigation.goBack}
      />
    </Screen>
  );
}
