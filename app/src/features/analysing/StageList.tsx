import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Track } from '../../repositories/track';
import type { AnalysisRun } from '../../services/comparisons/analysisRuns';
import { ActiveStageRow, InactiveStageRow } from '../progress/StageRows';
import { describeStageResult, listStages, STAGE_DETAILS } from './stages';

interface StageListProps {
  readonly run: AnalysisRun;
  readonly tracks: readonly Track[];
  readonly coverCheck: boolean;
}

export function StageList({
  run: { status, progress },
  tracks,
  coverCheck,
}: StageListProps): ReactElement {
  const stages = listStages(coverCheck);
  const activeIndex = status === 'queued' ? -1 : stages.indexOf(progress.stage);

  return (
    <View>
      {stages.map((stage, index) => {
        const { label } = STAGE_DETAILS[stage];
        if (index === activeIndex) {
          // Decoders report no progress.
          return (
            <ActiveStageRow
              key={stage}
              label={label}
              progress={
                stage === 'decode' ? 'Reading audio' : progress.fraction
              }
            />
          );
        }
        return (
          <InactiveStageRow
            key={stage}
            label={label}
            resultText={
              index < activeIndex
                ? describeStageResult(stage, progress, tracks)
                : null
            }
          />
        );
      })}
    </View>
  );
}
