import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDerivedValue, withTiming } from 'react-native-reanimated';

import { Waveform } from '../../components/Waveform';
import type { Track } from '../../repositories/track';
import { TIMING, useIsSmallScreen } from '../../theme';

interface ProgressWaveformsProps {
  readonly tracks: readonly Track[];
  readonly fraction: number;
  readonly accessibilityLabel: string;
}

/** The waveforms of `tracks` as one progress bar. */
export function ProgressWaveforms({
  tracks,
  fraction,
  accessibilityLabel,
}: ProgressWaveformsProps): ReactElement {
  const height = useIsSmallScreen() ? 28 : 88;
  const playhead = useDerivedValue(() => withTiming(fraction, TIMING.slow));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
    >
      <View aria-hidden>
        {tracks.map((track, index) => (
          <Waveform
            key={index}
            levels={track.waveform}
            height={height}
            accessibilityLabel={track.title}
            color="axis"
            playedColor="foreground"
            playhead={playhead}
          />
        ))}
      </View>
    </View>
  );
}
