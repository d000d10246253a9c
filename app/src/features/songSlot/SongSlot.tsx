import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';

import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import {
  slotContentState,
  useHasUnsavedRecording,
  useSlotTrack,
  type SlotName,
} from '../../state/songSlots';
import { useRetainedTrack } from '../../state/tracks';
import { LINE_WIDTH, SPACING, useColors } from '../../theme';
import { describeError } from '../errors/describeError';
import { DiscardRecordingSheet } from './DiscardRecordingSheet';
import { getSlotLabel } from './slotLabels';
import { ImportProgress, SlotTrack } from './SlotTrack';
import { SourceButtons } from './SourceButtons';
import { useSongSlot } from './useSongSlot';

interface SongSlotProps {
  readonly slot: SlotName;
  readonly initialTrackId?: string;
}

/** Takes a file, a recording or a recent song. `useSlotTrack` reads the choice, which is dropped on unmount. */
export function SongSlot({
  slot,
  initialTrackId,
}: SongSlotProps): ReactElement {
  const colors = useColors();
  const content = useRecoilValue(slotContentState(slot));
  const track = useSlotTrack(slot);
  const { setTrack, clearSlot } = useSongSlot(slot);
  const hasUnsavedRecording = useHasUnsavedRecording(slot);
  const [isConfirming, setIsConfirming] = useState(false);
  const isVacant = content.status === 'empty' || content.status === 'failed';
  const abortImport =
    content.status === 'importing' ? content.abortImport : undefined;

  useRetainedTrack(content.status === 'filled' ? content.trackId : null);
  useEffect(() => abortImport, [abortImport]);
  useLayoutEffect(() => {
    if (initialTrackId) {
      setTrack(initialTrackId);
    }
    return clearSlot;
  }, [clearSlot, initialTrackId, setTrack]);

  return (
    <View
      style={[
        styles.frame,
        isVacant
          ? { borderColor: colors.disabled, borderStyle: 'dashed' }
          : { borderColor: colors.foreground, borderStyle: 'solid' },
      ]}
    >
      <Text role="heading" variant="label">
        {getSlotLabel(slot)}
      </Text>
      {content.status === 'failed' && (
        <Notice {...describeError(content.errorCode, content.fileName)} />
      )}
      {content.status === 'importing' && (
        <ImportProgress fileName={content.fileName} />
      )}
      {content.status === 'filled' &&
        (track ? (
          <SlotTrack track={track} />
        ) : (
          <ImportProgress fileName={null} />
        ))}
      {isVacant ? (
        <SourceButtons slot={slot} />
      ) : (
        <View style={styles.removeButton}>
          <IconButton
            icon={faXmark}
            accessibilityLabel={`Remove ${getSlotLabel(slot)}`}
            onPress={
              hasUnsavedRecording ? () => setIsConfirming(true) : clearSlot
            }
          />
        </View>
      )}
      <DiscardRecordingSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDiscard={clearSlot}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 12, padding: SPACING.md, borderWidth: LINE_WIDTH },
  removeButton: { position: 'absolute', top: 0, right: 0 },
});
