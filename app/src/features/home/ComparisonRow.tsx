import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { LogoMark } from '../../components/LogoMark';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import {
  useAnalysisRun,
  useComparisonWithTracks,
  type ComparisonWithTracks,
} from '../../state/comparisons';
import { useServices } from '../../state/services';
import { getOverallFraction } from '../analysing/stages';
import { describeError } from '../errors/describeError';
import { DamagedComparisonRow } from './DamagedComparisonRow';
import { HistoryRow, PlaceholderRow, useSymbolDiameter } from './HistoryRow';

export const ComparisonRow = memo(function ComparisonRow({
  comparisonId,
}: {
  readonly comparisonId: string;
}): ReactElement {
  const records = useComparisonWithTracks(comparisonId);
  if (records === undefined) {
    return <PlaceholderRow />;
  }
  return records ? (
    <LoadedComparisonRow {...records} />
  ) : (
    <DamagedComparisonRow comparisonId={comparisonId} />
  );
});

function LoadedComparisonRow({
  comparison,
  trackA,
  trackB,
}: ComparisonWithTracks): ReactElement | null {
  const navigation = useNavigation();
  const { comparisonService } = useServices();
  const run = useAnalysisRun(comparison);
  const diameter = useSymbolDiameter();
  const { id: comparisonId, score, band, createdAt } = comparison;
  const textProps = {
    title: trackA.title,
    subtitle: `and ${trackB.title}`,
    createdAt,
  };

  if (score !== null) {
    return (
      <HistoryRow
        {...textProps}
        symbol={<LogoMark diameter={diameter} overlap={score / 100} />}
        trailing={
          <View style={styles.score}>
            <Text variant="title">{score}</Text>
            <Text
              variant="label"
              color="textSecondary"
              maxFontSizeMultiplier={1.4}
              style={styles.band}
            >
              {band}
            </Text>
          </View>
        }
        trailingLabel={`score ${score}, ${band}`}
        onPress={() => navigation.navigate('Results', { comparisonId })}
      />
    );
  }

  const openAnalysing = (): void =>
    navigation.navigate('Analysing', { comparisonId });
  if (run.errorCode === 'interrupted') {
    return (
      <HistoryRow
        {...textProps}
        symbol={<Icon icon={faRotateRight} />}
        statusText={describeError('interrupted').title}
        trailing={null}
        onPress={() => {
          comparisonService.retryComparison(comparison);
          openAnalysing();
        }}
      />
    );
  }
  if (run.status === 'failed') {
    return (
      <HistoryRow
        {...textProps}
        symbol={<Icon icon={faTriangleExclamation} />}
        statusText="Failed – see why"
        onPress={openAnalysing}
      />
    );
  }
  if (run.status === 'cancelled') {
    return null;
  }
  const percentage = Math.round(
    100 * getOverallFraction(run.progress, comparison.coverCheck),
  );
  return (
    <HistoryRow
      {...textProps}
      symbol={<Spinner />}
      statusText={
        run.status === 'queued' ? 'Waiting' : `Analysing – ${percentage}%`
      }
      onPress={openAnalysing}
    />
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'flex-end' },
  band: { letterSpacing: 0.4 },
});
