import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tabs } from '../../components/Tabs';
import { Text } from '../../components/Text';
import { Waveform } from '../../components/Waveform';
import { SIDES, type Side } from '../../services/listening/sides';
import type { FinishedComparison } from '../../state/comparisons';
import { SPACING, useIsSmallScreen } from '../../theme';
import { CheckForm } from './CheckForm';

const TAB_OPTIONS = SIDES.map(side => ({ value: side, label: `Song ${side}` }));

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
      <View style={styles.tabs}>
        <Tabs options={TAB_OPTIONS} value={side} onValueChange={setSide} />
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
  tabs: { marginTop: -12 },
  song: { gap: SPACING.xs },
});
