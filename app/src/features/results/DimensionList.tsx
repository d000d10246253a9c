import {
  DIMENSION_LABELS,
  listReportedDimensions,
  type Dimension,
} from '@akin/engine';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FactRow } from '../../components/FactRow';
import { MeterBar } from '../../components/MeterBar';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { FinishedComparison } from '../../state/comparisons';
import { MIN_TOUCH_SIZE } from '../../theme';
import { CoverCheckOffer } from './CoverCheckOffer';
import {
  describeSignificance,
  describeWeight,
  DIMENSION_DESCRIPTIONS,
} from './dimensionExplanations';
import { ExplanationSheet } from './ExplanationSheet';

/** The bars grow one after another while the ring finishes. */
const FIRST_BAR_DELAY_MS = 300;
const BAR_INTERVAL_MS = 50;

export function DimensionList({
  records: { comparison, result },
}: {
  readonly records: FinishedComparison;
}): ReactElement {
  // The dimension outlives `isVisible`, so that the sheet keeps its text while it fades out.
  const [sheet, setSheet] = useState<{
    dimension: Dimension;
    isVisible: boolean;
  }>({ dimension: 'harmony', isVisible: false });

  return (
    <View>
      <SectionHeader
        title="What is alike"
        trailing={
          <Text variant="caption" color="textSecondary" aria-hidden>
            Tap a row to learn more
          </Text>
        }
      />
      {listReportedDimensions(result).map((dimension, index) => {
        const value = result.dimensions[dimension]?.value;
        return (
          <Touchable
            key={dimension}
            accessibilityLabel={`${DIMENSION_LABELS[dimension]}: ${value === undefined ? 'not measured' : `${value} out of 100`}`}
            accessibilityHint="Explains this measure"
            onPress={() => setSheet({ dimension, isVisible: true })}
          >
            <ValueRow
              label={DIMENSION_LABELS[dimension]}
              value={value}
              delayMs={FIRST_BAR_DELAY_MS + index * BAR_INTERVAL_MS}
            />
          </Touchable>
        );
      })}
      {result.coverCheckStatus !== 'done' && (
        <CoverCheckOffer
          comparison={comparison}
          hasFailed={result.coverCheckStatus === 'failed'}
        />
      )}
      <ExplanationSheet
        isVisible={sheet.isVisible}
        title={DIMENSION_LABELS[sheet.dimension]}
        description={DIMENSION_DESCRIPTIONS[sheet.dimension]}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      >
        <ValueRow
          label="These songs"
          value={result.dimensions[sheet.dimension]?.value}
        />
        <FactRow
          label="Meaning"
          value={describeSignificance(result, sheet.dimension)}
        />
        <FactRow
          label="In the score"
          value={describeWeight(result, sheet.dimension)}
        />
      </ExplanationSheet>
    </View>
  );
}

interface ValueRowProps {
  readonly label: string;
  /** From 0 to 100, or undefined if it was not measured. */
  readonly value: number | undefined;
  readonly delayMs?: number;
}

function ValueRow({ label, value, delayMs }: ValueRowProps): ReactElement {
  return (
    <FactRow
      label={label}
      isCentred
      trailing={
        <View style={styles.figure}>
          <Text variant="figure" align="right">
            {value}
          </Text>
        </View>
      }
    >
      {value === undefined ? (
        <Text color="textSecondary">Not measured</Text>
      ) : (
        <MeterBar fraction={value / 100} delayMs={delayMs} />
      )}
    </FactRow>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: 28, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
