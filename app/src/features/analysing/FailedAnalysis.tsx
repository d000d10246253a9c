import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useState, type ReactElement } from 'react';

import { Button, ButtonRow } from '../../components/Button';
import { MessageState } from '../../components/MessageState';
import type { AnalysisRun } from '../../services/comparisons/analysisRuns';
import type { ComparisonWithTracks } from '../../state/comparisons';
import { useServices } from '../../state/services';
import { DeleteComparisonSheet } from '../comparison/DeleteComparisonSheet';
import { describeError } from '../errors/describeError';
import { AnalysingLayout } from './AnalysingLayout';

interface FailedAnalysisProps extends ComparisonWithTracks {
  readonly run: AnalysisRun;
}

export function FailedAnalysis({
  comparison,
  trackA,
  trackB,
  run,
}: FailedAnalysisProps): ReactElement {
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
