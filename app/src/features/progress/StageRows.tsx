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

interface ActiveStageRowProps {
  readonly label: string;
  /** A fraction from 0 to 1, or the text beside a spinner when the fraction is unknown. */
  readonly progress: number | string;
}

export function ActiveStageRow({
  label,
  progress,
}: ActiveStageRowProps): ReactElement {
  if (typeof progress === 'string') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuetext={progress}
      >
        <FactRow
          label={label}
          labelColor="foreground"
          value={progress}
          trailing={<Spinner />}
        />
      </View>
    );
  }
  const percentage = Math.round(100 * progress);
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
        <MeterBar fraction={progress} />
      </FactRow>
    </View>
  );
}

interface InactiveStageRowProps {
  readonly label: string;
  /** Null while the stage is waiting. */
  readonly resultText: string | null;
}

export const InactiveStageRow = memo(function InactiveStageRow({
  label,
  resultText,
}: InactiveStageRowProps): ReactElement {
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
