import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from '../../components/FadeIn';
import { PlayButton } from '../../components/RoundButton';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { Waveform } from '../../components/Waveform';
import type { Track } from '../../repositories/track';
import { LINE_WIDTH, MIN_TOUCH_SIZE, SPACING, useColors } from '../../theme';
import { PlaybackFailure } from '../playback/PlaybackFailure';
import { useTrackPlayback } from '../playback/useTrackPlayback';
import { describeTrack } from './slotLabels';

const WAVEFORM_HEIGHT = 48;

export function SlotTrack({ track }: { readonly track: Track }): ReactElement {
  const { status, isPlaying, progress, togglePlayback } =
    useTrackPlayback(track);
  useAnnouncement(`Added ${track.title}`);

  return (
    <FadeIn style={styles.content}>
      <TitleRow title={track.title} detail={describeTrack(track)}>
        <PlayButton
          title={track.title}
          isPlaying={isPlaying}
          onPress={togglePlayback}
        />
      </TitleRow>
      <Waveform
        levels={track.waveform}
        height={WAVEFORM_HEIGHT}
        accessibilityLabel={`Waveform of ${track.title}`}
        color={isPlaying ? 'disabled' : 'foreground'}
        playedColor="foreground"
        playhead={isPlaying ? progress : undefined}
      />
      {status === 'failed' && <PlaybackFailure />}
    </FadeIn>
  );
}

/** Has the layout of `SlotTrack`, so that the slot keeps its height when the import ends. */
export function ImportProgress({
  fileName,
}: {
  readonly fileName: string | null;
}): ReactElement {
  return (
    <View accessible aria-busy style={styles.content}>
      <TitleRow title={fileName ?? 'Opening…'} detail="Reading audio">
        <Spinner />
      </TitleRow>
      <View style={[styles.emptyWaveform, { borderColor: useColors().axis }]} />
    </View>
  );
}

function TitleRow({
  title,
  detail,
  children,
}: {
  readonly title: string;
  readonly detail: string;
  readonly children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.titleRow}>
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="label" color="textSecondary">
          {detail}
        </Text>
      </View>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  control: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  emptyWaveform: {
    height: WAVEFORM_HEIGHT / 2,
    marginTop: WAVEFORM_HEIGHT / 2,
    borderTopWidth: LINE_WIDTH,
  },
});
