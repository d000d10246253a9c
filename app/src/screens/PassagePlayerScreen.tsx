import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ComparisonLoader } from '../features/comparison/ComparisonLoader';
import { PassagePlayerView } from '../features/passagePlayer/PassagePlayerView';

export function PassagePlayerScreen({
  route,
}: StaticScreenProps<{
  comparisonId: string;
  passageIndex: number;
}>): ReactElement {
  const { comparisonId, passageIndex } = route.params;
  return (
    <ComparisonLoader comparisonId={comparisonId} title="Passage">
      {records => (
        <PassagePlayerView
          records={records}
          initialPassageIndex={passageIndex}
        />
      )}
    </ComparisonLoader>
  );
}
