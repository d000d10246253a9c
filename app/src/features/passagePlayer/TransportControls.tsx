import { faBackwardStep } from '@fortawesome/free-solid-svg-icons/faBackwardStep';
import { faForwardStep } from '@fortawesome/free-solid-svg-icons/faForwardStep';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { PlayButton } from '../../components/RoundButton';
import { SPACING, useIsSmallScreen } from '../../theme';
import type { PlayerProps } from './usePassagePlayer';

export function TransportControls({
  player,
  state,
  passageCount,
}: PlayerProps & { readonly passageCount: number }): ReactElement {
  const { passageIndex } = state.excerpt;
  return (
    <View style={styles.transport}>
      <IconButton
        icon={faBackwardStep}
        accessibilityLabel="Previous passage"
        disabled={passageIndex === 0}
        onPress={() => player.selectExcerpt(passageIndex - 1, 0)}
      />
      <PlayButton
        title="passage"
        diameter={useIsSmallScreen() ? 48 : 64}
        isFilled
        isPlaying={state.isPlaying}
        onPress={state.isPlaying ? player.pause : player.play}
      />
      <IconButton
        icon={faForwardStep}
        accessibilityLabel="Next passage"
        disabled={passageIndex === passageCount - 1}
        onPress={() => player.selectExcerpt(passageIndex + 1, 0)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
});
