import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { logError } from '../../services/errors';
import {
  useAnalysisRun,
  type ComparisonWithTracks,
} from '../../state/comparisons';
import { useServices } from '../../state/services';
import { CancelledAnalysis } from './CancelledAnalysis';
import { FailedAnalysis } from './FailedAnalysis';
import { RunningAnalysis } from './RunningAnalysis';

/** Follows a run and opens Results when it is done. Leaving lets the run continue. */
export function AnalysisView(records: ComparisonWithTracks): ReactElement {
  const navigation = useNavigation();
  const { comparisonService } = useServices();
  const comparisonId = records.comparison.id;
  const run = useAnalysisRun(records.comparison);

  useEffect(() => {
    if (run.status === 'done') {
      navigation.dispatch(StackActions.replace('Results', { comparisonId }));
    }
  }, [comparisonId, navigation, run.status]);

  useEffect(
    () => () => {
      comparisonService.deleteIfCancelled(comparisonId).catch(logError);
    },
    [comparisonId, comparisonService],
  );

  switch (run.status) {
    case 'cancelled':
      return <CancelledAnalysis {...records} />;
    case 'failed':
      return <FailedAnalysis {...records} run={run} />;
    default:
      return <RunningAnalysis {...records} run={run} />;
  }
}
