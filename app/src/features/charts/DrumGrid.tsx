import type { DrumPattern } from '@akin/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { FactRow } from '../../components/FactRow';
import { Playhead } from '../../components/Playhead';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import type { Pair } from '../../services/sides';
import { LINE_WIDTH, useColors, useIsSmallScreen } from '../../theme';
import { MatchMark, type Presence } from './MatchMark';

const STEPS_PER_BEAT = 4;
const DRUMS = [
  { drum: 'hiHat', label: 'Hi-hat' },
  { drum: 'snare', label: 'Snare' },
  { drum: 'kick', label: 'Kick' },
] as const;

/** Where both are given, they have the same number of steps. */
type DrumPatterns = Partial<Pair<DrumPattern | null>>;

interface DrumGridProps {
  readonly patterns: DrumPatterns;
  /** Position in the bar, from 0 to 1. */
  readonly playhead?: DerivedValue<number>;
}

/** Returns one entry per step of the bar: null where neither song strikes `drum`. */
function listStrokes(
  patterns: DrumPatterns,
  drum: keyof DrumPattern,
): (Presence | null)[] {
  const stepsA = patterns.A?.[drum] ?? [];
  const stepsB = patterns.B?.[drum] ?? [];
  return Array.from(
    { length: Math.max(stepsA.length, stepsB.length) },
    (_, step) => {
      if (stepsA[step]) {
        return stepsB[step] ? 'both' : 'A';
      }
      return stepsB[step] ? 'B' : null;
    },
  );
}

/** Formats how many strokes both songs play: `10 of 13 strokes`. */
export function formatSharedStrokes(patterns: DrumPatterns): string {
  const strokes = DRUMS.flatMap(({ drum }) =>
    listStrokes(patterns, drum),
  ).filter(Boolean);
  return `${strokes.filter(stroke => stroke === 'both').length} of ${strokes.length} strokes`;
}

export function DrumGrid({ patterns, playhead }: DrumGridProps): ReactElement {
  return (
    <View>
      {DRUMS.map(({ drum, label }) => (
        <FactRow key={drum} label={label} isCentred>
          <DrumLane strokes={listStrokes(patterns, drum)} playhead={playhead} />
        </FactRow>
      ))}
    </View>
  );
}

function DrumLane({
  strokes,
  playhead,
}: Pick<DrumGridProps, 'playhead'> & {
  readonly strokes: readonly (Presence | null)[];
}): ReactElement {
  const colors = useColors();
  const markSize = useIsSmallScreen() ? 8 : 10;
  const { width, onLayout } = useLayoutWidth();
  const playheadX = useDerivedValue(() => (playhead?.value ?? 0) * width);
  const countStrokes = (presence: Presence): number =>
    strokes.filter(stroke => stroke === presence).length;

  return (
    <View
      accessible
      role="img"
      aria-label={`Strokes in a bar: ${countStrokes('both')} in both songs, ${countStrokes('A')} only in A, ${countStrokes('B')} only in B`}
      onLayout={onLayout}
      style={styles.lane}
    >
      {strokes.map((presence, step) => (
        <View key={step} style={styles.step}>
          {presence ? (
            <MatchMark presence={presence} size={markSize} />
          ) : (
            <View
              style={[
                step % STEPS_PER_BEAT === 0 ? styles.beatRest : styles.rest,
                { backgroundColor: colors.disabled },
              ]}
            />
          )}
        </View>
      ))}
      {playhead && <Playhead x={playheadX} />}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { flexDirection: 'row', alignItems: 'center', height: 38 },
  step: { flex: 1, alignItems: 'center' },
  rest: { width: 2, height: 2, borderRadius: 1 },
  beatRest: { width: LINE_WIDTH, height: 6 },
});
