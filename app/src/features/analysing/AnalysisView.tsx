import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { MessageState } from '../../components/MessageState';
import { PairTitle } from '../../components/PairTitle';
import type { AnalysisRun } from '../../services/comparisons/analysisRuns';
import { logError } from '../../services/errors';
import {
  useAnalysisRun,
  type ComparisonWithTracks,
} from '../../state/comparisons';
import { useServices } from '../../state/services';
import { SPACING, useIsSmallScreen } from '../../theme';
import { describeError } from '../errors/describeError';
import { DeleteComparisonSheet } from '../home/DeleteComparisonSheet';
import { AnalysingLayout } from './AnalysingLayout';
import { ProgressWaveforms } from './ProgressWaveforms';
import { StageList } from './StageList';
import { getOverallFraction } from './stages';

interface RunProps extends ComparisonWithTracks {
  readonly run: AnalysisRun;
}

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

function RunningAnalysis({
  comparison,
  trackA,
  trackB,
  run,
}: RunProps): ReactElement {
  const { comparisonService } = useServices();
  const gap = useIsSmallScreen() ? SPACING.xs : SPACING.lg;
  const tracks = [trackA, trackB];

  return (
    <AnalysingLayout
      footerNote={
        run.status === 'queued'
          ? 'Waiting for another comparison to finish.'
          : 'Running on this phone. No connection needed.'
      }
      footer={
        <Button
          variant="secondary"
          label="Cancel"
          ignoresEarlyPress
          onPress={() => void comparisonService.cancelComparison(comparison.id)}
        />
      }
    >
      <View style={{ gap, paddingTop: gap / 2 }}>
        <ProgressWaveforms
          accessibilityLabel="Whole analysis"
          tracks={tracks}
          fraction={getOverallFraction(run.progress, comparison.coverCheck)}
        />
        <PairTitle titleA={trackA.title} titleB={trackB.title} />
        <StageList
          run={run}
          tracks={tracks}
          coverCheck={comparison.coverCheck}
        />
      </View>
    </AnalysingLayout>
  );
}

function CancelledAnalysis({ comparison }: ComparisonWithTracks): ReactElement {
  const navigation = useNavigation();
  const { comparisonService } = useServices();
  const { trackAId, trackBId } = comparison;

  return (
    <AnalysingLayout
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="Change songs"
            ignoresEarlyPress
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('NewComparison', { trackAId, trackBId }),
              )
            }
          />
          <Button
            label="Start again"
            ignoresEarlyPress
            onPress={() => comparisonService.retryComparison(comparison)}
          />
        </ButtonRow>
      }
    >
      <MessageState
        icon={faBan}
        title="Comparison cancelled"
        message="Nothing was saved. Both songs stay ready until you leave this screen."
      />
    </AnalysingLayout>
  );
}

function FailedAnalysis({
  comparison,
  trackA,
  trackB,
  run,
}: RunProps): ReactElement {
  const { comparisonService } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const failedTrack = [trackA, trackB].find(
    track => track.id === run.failedTrackId,
  );

  return (
    <AnalysingLayout
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="Delete"
            accessibilityLabel="Delete comparison"
            onPress={() => setIsConfirming(true)}
          />
          <Button
            label="Retry"
            onPress={() => comparisonService.retryComparison(comparison)}
          />
        </ButtonRow>
      }
    >
      <MessageState
        icon={faTriangleExclamation}
        {...describeError(run.errorCode ?? 'unexpected', failedTrack?.title)}
      />
      <DeleteComparisonSheet
        comparisonId={comparison.id}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </AnalysingLayout>
  );
}
