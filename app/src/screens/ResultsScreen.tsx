import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ComparisonLoader } from '../features/comparison/ComparisonLoader';
import { ResultsView } from '../features/results/ResultsView';

export function ResultsScreen({
  route,
}: StaticScreenProps<{ comparisonId: string }>): ReactElement {
  return (
    <ComparisonLoader comparisonId={route.params.comparisonId} title="Results">
      {records => <ResultsView records={records} />}
    </ComparisonLoader>
  );
}
