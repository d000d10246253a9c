import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { PairTitle } from '../../components/PairTitle';
import type { AnalysisRun } from '../../services/comparisons/analysisRuns';
import type { ComparisonWithTracks } from '../../state/comparisons';
import { useServices } from '../../state/services';
import { SPACING, useIsSmallScreen } from '../../theme';
import { ProgressWaveforms } from '../progress/ProgressWaveforms';
import { AnalysingLayout } from './AnalysingLayout';
import { StageList } from './StageList';
import { getOverallFraction } from './stages';

interface RunningAnalysisProps extends ComparisonWithTracks {
  readonly run: AnalysisRun;
}

export function RunningAnalysis({
  comparison,
  trackA,
  trackB,
  run,
}: RunningAnalysisProps): ReactElement {
  const { comparisonService } = useServices();
  const isSmallScreen = useIsSmallScreen();
  const gap = isSmallScreen ? SPACING.xs : SPACING.lg;
  const tracks = [trackA, trackB];
  // A small phone needs the space for the last stage.
  const runningNote = isSmallScreen
    ? undefined
    : 'Running on this phone. No connection needed.';

  return (
    <AnalysingLayout
      footerNote={
        run.status === 'queued'
          ? 'Waiting for another comparison to finish.'
          : runningNote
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
