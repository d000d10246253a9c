import type { ComparisonResult, TrackProfile } from '@akin/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAccidentals, Notation } from '../../components/Notation';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import type { Side } from '../../services/sides';
import { LINE_WIDTH, SPACING, useColors, useIsLargeText } from '../../theme';
import { markSharedChanges } from './sharedChanges';

interface ChordProgressionsProps {
  readonly result: ComparisonResult;
  readonly onOpenWholeSong: () => void;
}

export function ChordProgressions({
  result: { trackA, trackB },
  onOpenWholeSong,
}: ChordProgressionsProps): ReactElement {
  const hasChords =
    trackA.progression.length > 0 || trackB.progression.length > 0;
  return (
    <View>
      <SectionHeader
        title="Chord progression"
        trailing={
          hasChords && (
            <TextLink
              label="Whole song ›"
              accessibilityLabel="Chords of the whole song"
              onPress={onOpenWholeSong}
            />
          )
        }
      />
      <View style={styles.progressions}>
        <Progression
          side="A"
          chords={trackA.progression}
          otherChords={trackB.progression}
        />
        <Progression
          side="B"
          chords={trackB.progression}
          otherChords={trackA.progression}
        />
      </View>
    </View>
  );
}

interface ProgressionProps {
  readonly side: Side;
  readonly chords: TrackProfile['progression'];
  readonly otherChords: TrackProfile['progression'];
}

function Progression({
  side,
  chords,
  otherChords,
}: ProgressionProps): ReactElement {
  const borderColor = useColors().axis;
  const barWidth = useIsLargeText() ? '50%' : '25%';
  const isShared = markSharedChanges(
    chords.map(({ numeral }) => numeral),
    otherChords.map(({ numeral }) => numeral),
  );
  const chordNames = formatAccidentals(
    chords.map(({ chord }) => chord).join(', '),
  );

  return (
    <View
      accessible
      aria-label={`Chords of song ${side}: ${chordNames || 'none heard'}`}
      style={styles.progression}
    >
      <Text variant="label">{side}</Text>
      <View style={[styles.bars, { borderColor }]}>
        {chords.length === 0 && (
          <View style={[styles.bar, { borderColor }]}>
            <Text color="textSecondary">No chords heard</Text>
          </View>
        )}
        {chords.map(({ chord, numeral }, index) => (
          <View
            key={index}
            style={[styles.bar, { borderColor, width: barWidth }]}
          >
            <Text variant="heading">
              <Notation text={chord} />
            </Text>
            <Text
              variant="figure"
              color={isShared[index] ? 'accent' : 'textSecondary'}
            >
              <Notation text={numeral} />
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progressions: { gap: 12, marginBottom: SPACING.sm },
  progression: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bars: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRightWidth: LINE_WIDTH,
  },
  bar: {
    minHeight: 50,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
    borderLeftWidth: LINE_WIDTH,
  },
});
