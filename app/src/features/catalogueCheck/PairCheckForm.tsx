import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Waveform } from '../../components/Waveform';
import type { Side } from '../../services/sides';
import type { FinishedComparison } from '../../state/comparisons';
import { SPACING, useIsSmallScreen } from '../../theme';
import { SideTabs } from '../comparison/SideTabs';
import { CheckForm } from './CheckForm';

/** Checks either song of a comparison. */
export function PairCheckForm({
  records,
}: {
  readonly records: FinishedComparison;
}): ReactElement {
  const [side, setSide] = useState<Side>('A');
  const isSmallScreen = useIsSmallScreen();
  const track = records[`track${side}`];

  return (
    <CheckForm
      track={track}
      isSoloMelody={records.result[`track${side}`].isSoloMelody}
    >
      <View style={!isSmallScreen && styles.underTitle}>
        <SideTabs value={side} onValueChange={setSide} />
      </View>
      <View style={styles.song}>
        <Text variant="heading" numberOfLines={2}>
          {track.title}
        </Text>
        {!isSmallScreen && (
          <Waveform
            levels={track.waveform}
            height={52}
            accessibilityLabel={`Waveform of ${track.title}`}
          />
        )}
      </View>
    </CheckForm>
  );
}

const styles = StyleSheet.create({
  underTitle: { marginTop: -12 },
  song: { gap: SPACING.xs },
});
