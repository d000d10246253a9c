import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { Side } from '../../services/sides';
import { LINE_WIDTH, useColors } from '../../theme';

/** The songs in which a note or drum stroke is heard. */
export type Presence = 'both' | Side;

const MARK_COLORS = {
  both: { fill: 'accent', border: 'accent' },
  A: { fill: 'foreground', border: 'foreground' },
  B: { fill: 'background', border: 'foreground' },
} as const;

export function MatchMark({
  presence,
  size,
}: {
  readonly presence: Presence;
  readonly size: number;
}): ReactElement {
  const colors = useColors();
  const { fill, border } = MARK_COLORS[presence];
  return (
    <View
      style={{
        width: size,
        height: size,
        backgroundColor: colors[fill],
        borderColor: colors[border],
        borderWidth: LINE_WIDTH,
      }}
    />
  );
}

export function MatchLegend({
  presences = ['both', 'A', 'B'],
}: {
  readonly presences?: readonly Presence[];
}): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {presences.map(presence => (
        <View key={presence} style={styles.entry}>
          <MatchMark presence={presence} size={7} />
          <Text variant="label" color="textSecondary">
            {presence}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: 10 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
