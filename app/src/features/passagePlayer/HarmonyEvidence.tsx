import { formatCount, type EvidenceChord } from '@akin/engine';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import { formatAccidentals, Notation } from '../../components/Notation';
import { Text } from '../../components/Text';
import { getDurationMs } from '../../services/listening/excerpts';
import { createPair, SIDES } from '../../services/sides';
import { LINE_WIDTH, SPACING, useColors, useIsSmallScreen } from '../../theme';
import { MatchLegend } from '../charts/MatchMark';
import { positionItems } from './chartScale';
import { EvidenceHeader } from './EvidenceHeader';
import type { EvidenceProps } from './evidenceProps';
import { Timeline } from './Timeline';

/** Fits the widest chord name at the default text size. */
const CHORD_NAME_WIDTH = 46;
/** A shorter chord does not widen the chart any further, and its name may be cut off. */
const MIN_NAMED_CHORD_MS = 1100;

/** The chords of A above those of B, aligned in time. */
export function HarmonyEvidence({
  evidence,
  excerpt: { spans },
  progress,
}: EvidenceProps<'harmony'>): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const laneHeight = (useIsSmallScreen() ? 34 : 50) * Math.max(1, fontScale);
  const nameWidth = CHORD_NAME_WIDTH * fontScale;
  const chords = createPair(side =>
    positionItems(evidence[`chords${side}`], spans[side]),
  );
  const chordNames = createPair(side =>
    formatAccidentals(chords[side].map(({ chord }) => chord).join(', ')),
  );
  const shortestChordMs = Math.min(
    ...[...chords.A, ...chords.B].map(getDurationMs),
  );

  return (
    <>
      <EvidenceHeader
        title={`${chords.A.filter(chord => chord.isShared).length} of ${formatCount(chords.A.length, 'chord')}`}
        legend={<MatchLegend presences={['both']} />}
      />
      <View>
        <Timeline
          accessibilityLabel={`Chords of song A: ${chordNames.A}. Chords of song B: ${chordNames.B}`}
          height={2 * laneHeight}
          ruleCount={3}
          minContentWidth={
            (nameWidth * getDurationMs(spans.A)) /
            Math.max(MIN_NAMED_CHORD_MS, shortestChordMs)
          }
          progress={progress}
          renderContent={(width, scrollX) =>
            SIDES.map(side => (
              <View key={side} style={styles.lane}>
                {chords[side].map(({ chord, start, end, isShared }) => (
                  <ChordCell
                    key={start}
                    chord={chord}
                    isShared={isShared}
                    left={start * width}
                    width={(end - start) * width}
                    nameWidth={nameWidth}
                    scrollX={scrollX}
                  />
                ))}
              </View>
            ))
          }
        />
        <View
          aria-hidden
          style={[styles.sideLabels, { backgroundColor: colors.background }]}
        >
          {SIDES.map(side => (
            <Text key={side} variant="label">
              {side}
            </Text>
          ))}
        </View>
      </View>
    </>
  );
}

interface ChordCellProps extends Pick<EvidenceChord, 'chord' | 'isShared'> {
  readonly left: number;
  readonly width: number;
  readonly nameWidth: number;
  readonly scrollX: DerivedValue<number>;
}

/** The name stays in view while the start of its cell slides out. */
function ChordCell({
  chord,
  isShared,
  left,
  width,
  nameWidth,
  scrollX,
}: ChordCellProps): ReactElement {
  const nameStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: Math.max(
          0,
          Math.min(scrollX.value - left, width - nameWidth),
        ),
      },
    ],
  }));
  return (
    <View
      style={[styles.chord, { left, width, borderColor: useColors().axis }]}
    >
      <Animated.View style={[{ width: nameWidth }, nameStyle]}>
        <Text variant="subheading" color={isShared ? 'accent' : 'foreground'}>
          <Notation text={chord} />
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { flex: 1 },
  chord: {
    position: 'absolute',
    height: '100%',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingLeft: SPACING.xs,
    borderLeftWidth: LINE_WIDTH,
  },
  sideLabels: {
    position: 'absolute',
    height: '100%',
    justifyContent: 'space-around',
    paddingRight: SPACING.sm,
  },
});
