import type { ComparisonResult } from '@akin/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { createPair, SIDES } from '../../services/sides';
import { SPACING } from '../../theme';
import { DrumGrid } from '../charts/DrumGrid';
import { MatchLegend } from '../charts/MatchMark';

export function DrumPatterns({
  result,
}: {
  readonly result: ComparisonResult;
}): ReactElement {
  const patterns = createPair(side => result[`track${side}`].drumPattern);

  if (!patterns.A && !patterns.B) {
    return (
      <View>
        <SectionHeader title="Drum pattern" />
        <Text color="textSecondary">No drums heard in either song.</Text>
      </View>
    );
  }
  if (patterns.A?.kick.length === patterns.B?.kick.length) {
    return (
      <View>
        <SectionHeader title="Drum pattern" trailing={<MatchLegend />} />
        <DrumGrid patterns={patterns} />
      </View>
    );
  }

  // Bars of different lengths cannot share a grid.
  const sideWithoutDrums = SIDES.find(side => !patterns[side]);
  return (
    <View>
      {SIDES.filter(side => patterns[side]).map(side => (
        <View key={side}>
          <SectionHeader
            title="Drum pattern"
            trailing={<MatchLegend presences={[side]} />}
          />
          <DrumGrid patterns={{ [side]: patterns[side] }} />
        </View>
      ))}
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {sideWithoutDrums
          ? `No drums heard in ${sideWithoutDrums}.`
          : 'The songs have a different number of beats in a bar.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACING.sm },
});
