import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FactRow } from '../../components/FactRow';
import { FadeIn } from '../../components/FadeIn';
import { Icon } from '../../components/Icon';
import { MeterBar } from '../../components/MeterBar';
import { formatAccidentals, Notation } from '../../components/Notation';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import type { Track } from '../../repositories/track';
import type { AnalysisRun } from '../../services/comparisons/analysisRuns';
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
              fraction={stage === 'decode' ? null : progress.fraction}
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

function ActiveStageRow({
  label,
  fraction,
}: {
  readonly label: string;
  readonly fraction: number | null;
}): ReactElement {
  if (fraction === null) {
    return (
      <View accessible role="progressbar" aria-label={label}>
        <FactRow
          label={label}
          labelColor="foreground"
          value="Reading audio"
          trailing={<Spinner />}
        />
      </View>
    );
  }
  const percentage = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <FactRow
        label={label}
        labelColor="foreground"
        trailing={
          <Text variant="figure" align="right" style={styles.percentage}>
            {percentage}%
          </Text>
        }
      >
        <MeterBar fraction={fraction} />
      </FactRow>
    </View>
  );
}

/** `resultText` is null while the stage is waiting. */
const InactiveStageRow = memo(function InactiveStageRow({
  label,
  resultText,
}: {
  readonly label: string;
  readonly resultText: string | null;
}): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${formatAccidentals(resultText ?? 'Waiting')}`}
    >
      <FactRow
        label={label}
        trailing={resultText !== null && <Icon icon={faCheck} size={12} />}
      >
        {resultText === null ? (
          <Text color="textSecondary">Waiting</Text>
        ) : (
          <FadeIn>
            <Text>
              <Notation text={resultText} />
            </Text>
          </FadeIn>
        )}
      </FactRow>
    </View>
  );
});

const styles = StyleSheet.create({
  percentage: { minWidth: 32 },
});
