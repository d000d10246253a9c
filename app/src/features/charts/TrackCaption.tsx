import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { Side } from '../../services/sides';
import { SPACING, type ColorName } from '../../theme';

interface TrackCaptionProps {
  readonly side: Side;
  readonly title: string;
  readonly time: string;
  readonly color?: ColorName;
}

/** Names the waveform above or below it. */
export function TrackCaption({
  side,
  title,
  time,
  color = 'textSecondary',
}: TrackCaptionProps): ReactElement {
  return (
    <View style={styles.caption}>
      <Text
        variant="annotation"
        color={color}
        numberOfLines={1}
        style={styles.title}
      >
        {side} · {title}
      </Text>
      <Text variant="annotation" color={color}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 2 },
  title: { flex: 1 },
});
