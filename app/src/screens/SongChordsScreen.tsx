import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ComparisonLoader } from '../features/comparison/ComparisonLoader';
import { SongChordsView } from '../features/songChords/SongChordsView';

export function SongChordsScreen({
  route,
}: StaticScreenProps<{ comparisonId: string }>): ReactElement {
  return (
    <ComparisonLoader
      comparisonId={route.params.comparisonId}
      title="Whole-song chords"
    >
      {records => <SongChordsView records={records} />}
    </ComparisonLoader>
  );
}
