import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ComparisonLoader } from '../features/comparison/ComparisonLoader';
import {
  NAME_SONGS_TITLE,
  NameSongsView,
} from '../features/nameSongs/NameSongsView';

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
