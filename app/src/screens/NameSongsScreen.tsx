import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  NAME_SONGS_TITLE,
  NameSongsView,
} from '../features/nameSongs/NameSongsView';
import { ComparisonLoader } from '../features/results/ComparisonLoader';

export function NameSongsScreen({
  route,
}: StaticScreenProps<{ comparisonId: string }>): ReactElement {
  return (
    <ComparisonLoader
      comparisonId={route.params.comparisonId}
      title={NAME_SONGS_TITLE}
    >
      {records => <NameSongsView records={records} />}
    </ComparisonLoader>
  );
}
