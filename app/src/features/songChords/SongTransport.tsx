import { clamp, formatTime } from '@akin/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DragArea } from '../../components/DragArea';
import { PlayButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { Waveform } from '../../components/Waveform';
import type { Track } from '../../repositories/track';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { useElapsedMs } from '../playback/useElapsedMs';
import type { Playback } from '../playback/usePlayback';

const SEEK_STEP = 0.05;

interface SongTransportProps {
  readonly track: Track;
  readonly playback: Playback;
}

/** Plays a whole song. A tap or drag on its waveform plays from there. */
export function SongTransport({
  track,
  playback: { isPlaying, playFrom, progress, togglePlayback },
}: SongTransportProps): ReactElement {
  const elapsedTime = formatTime(useElapsedMs(progress, track.durationMs));

  function movePlayhead(fraction: number): void {
    // The player's progress reports would pull the playhead from under the finger.
    if (isPlaying) {
      togglePlayback();
    }
    progress.set(fraction);
  }

  function playFromFraction(fraction: number): void {
    progress.set(fraction);
    playFrom(fraction * track.durationMs);
  }

  return (
    <View style={styles.transport}>
      <PlayButton
        title={track.title}
        diameter={52}
        isPlaying={isPlaying}
        onPress={togglePlayback}
      />
      <View style={styles.waveform}>
        <DragArea
          accessibilityLabel="Position"
          valueText={elapsedTime}
          onDrag={movePlayhead}
          onDragEnd={playFromFraction}
          onStep={direction =>
            playFromFraction(
              clamp(progress.get() + direction * SEEK_STEP, 0, 1),
            )
          }
        >
          <Waveform
            levels={track.waveform}
            height={MIN_TOUCH_SIZE}
            accessibilityLabel={`Waveform of ${track.title}`}
            color="disabled"
            playedColor="foreground"
            playhead={progress}
          />
        </DragArea>
      </View>
      <Text variant="figure" aria-hidden>
        {elapsedTime}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  waveform: { flex: 1 },
});
