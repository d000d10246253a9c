import {
  formatPassageTitle,
  formatTimeRange,
  type Passage,
} from '@akin/engine';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { RoundIcon } from '../../components/RoundButton';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme';

interface PassageListProps {
  readonly passages: readonly Passage[];
  readonly onOpenPassage: (passageIndex: number) => void;
}

export function PassageList({
  passages,
  onOpenPassage,
}: PassageListProps): ReactElement {
  return (
    <View>
      <SectionHeader title="Closest passages" count={passages.length} />
      {passages.length === 0 && (
        <ListRow
          title="No matching passages"
          subtitle="A passage is listed only when it matches more closely than chance."
        />
      )}
      {passages.map((passage, index) => {
        const title = formatPassageTitle(passage);
        const ranges = [
          `A ${formatTimeRange(passage.aStartMs, passage.aEndMs)}`,
          `B ${formatTimeRange(passage.bStartMs, passage.bEndMs)}`,
        ];
        return (
          <ListRow
            key={index}
            title={title}
            titleVariant="body"
            accessibilityLabel={`Play passage ${index + 1}: ${title}, ${ranges.join(', ')}, similarity ${passage.similarity}`}
            leading={<RoundIcon icon={faPlay} />}
            trailing={<Text variant="heading">{passage.similarity}</Text>}
            onPress={() => onOpenPassage(index)}
          >
            <View style={styles.ranges}>
              {ranges.map(range => (
                <Text key={range} variant="annotation" color="textSecondary">
                  {range}
                </Text>
              ))}
            </View>
          </ListRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  ranges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    marginTop: SPACING.xs / 2,
  },
});
