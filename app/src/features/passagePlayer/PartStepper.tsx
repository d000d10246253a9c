import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { PlayerProps } from './usePassagePlayer';

/** Moves between the parts of a long passage. */
export function PartStepper({ player, state }: PlayerProps): ReactElement {
  const { passageIndex, partIndex, partCount } = state.excerpt;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={faChevronLeft}
        accessibilityLabel="Previous part"
        disabled={partIndex === 0}
        onPress={() => player.selectExcerpt(passageIndex, partIndex - 1)}
      />
      <Text variant="label">
        Part {partIndex + 1} of {partCount}
      </Text>
      <IconButton
        icon={faChevronRight}
        accessibilityLabel="Next part"
        disabled={partIndex === partCount - 1}
        onPress={() => player.selectExcerpt(passageIndex, partIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
