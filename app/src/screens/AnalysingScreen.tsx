import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { AnalysingLayout } from '../features/analysing/AnalysingLayout';
import { AnalysisView } from '../features/analysing/AnalysisView';
import { useComparisonWithTracks } from '../state/comparisons';

export function AnalysingScreen({
  route,
}: StaticScreenProps<{ comparisonId: string }>): ReactElement {
  const navigation = useNavigation();
  const records = useComparisonWithTracks(route.params.comparisonId);
  const isDeleted = records === null;

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return records ? <AnalysisView {...records} /> : <AnalysingLayout />;
}
