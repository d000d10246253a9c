import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faFileAudio } from '@fortawesome/free-solid-svg-icons/faFileAudio';
import { faMicrophone } from '@fortawesome/free-solid-svg-icons/faMicrophone';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { SlotName } from '../../state/songSlots';
import { useTrackIds } from '../../state/tracks';
import { useAsyncAction } from '../../state/useAsyncAction';
import { SPACING } from '../../theme';
import { RecentSongsSheet } from './RecentSongsSheet';
import { getSlotLabel } from './slotLabels';
import { useSongSlot } from './useSongSlot';

export function SourceButtons({
  slot,
}: {
  readonly slot: SlotName;
}): ReactElement {
  const navigation = useNavigation();
  const { chooseFile, setTrack } = useSongSlot(slot);
  const fileChoice = useAsyncAction(chooseFile);
  const hasRecentSongs = Boolean(useTrackIds()?.length);
  const [isChoosingRecent, setIsChoosingRecent] = useState(false);
  const slotLabel = getSlotLabel(slot);

  return (
    <View style={!hasRecentSongs && styles.spaced}>
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          icon={faFileAudio}
          label="Choose file"
          accessibilityLabel={`Choose file for ${slotLabel}`}
          onPress={fileChoice.runAction}
        />
        <Button
          variant="secondary"
          size="small"
          icon={faMicrophone}
          label="Record"
          accessibilityLabel={`Record ${slotLabel}`}
          onPress={() => navigation.navigate('Record', { slot })}
        />
      </ButtonRow>
      {hasRecentSongs && (
        <Touchable
          accessibilityLabel={`Use a recent song as ${slotLabel}`}
          onPress={() => setIsChoosingRecent(true)}
          style={styles.recentRow}
        >
          <Text style={styles.recentLabel}>Use a recent song</Text>
          <Icon icon={faChevronRight} size={12} />
        </Touchable>
      )}
      <Text variant="caption" color="textSecondary">
        MP3, M4A, WAV or FLAC, 10 seconds to 15 minutes.
      </Text>
      <RecentSongsSheet
        isVisible={isChoosingRecent}
        onClose={() => setIsChoosingRecent(false)}
        onChoose={setTrack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: 12 },
  recentRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  recentLabel: { flex: 1 },
});
