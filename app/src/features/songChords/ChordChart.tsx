import { formatTime, type ChordSegment } from '@akin/engine';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useAnimatedReaction, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { formatAccidentals, Notation } from '../../components/Notation';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  LINE_WIDTH,
  PAGE_MARGIN,
  SPACING,
  useColors,
  useIsLargeText,
} from '../../theme';
import type { Playback } from '../playback/usePlayback';

const CELL_HEIGHT = 54;
const ROW_GAP = 12;
/** Offsets the lag of the reported position, so that a chord is marked as it sounds. */
const LOOKAHEAD_MS = 150;

interface ChordChartProps {
  readonly chords: readonly ChordSegment[];
  readonly durationMs: number;
  readonly playback: Playback;
}

/** Every chord of a song. The chart follows the playback, and a tap plays from that chord. */
export function ChordChart({
  chords,
  durationMs,
  playback: { isPlaying, playFrom, progress },
}: ChordChartProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const columnCount = useIsLargeText() ? 2 : 4;
  const cellHeight = CELL_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  const rowHeight = cellHeight + ROW_GAP;
  const listRef = useRef<FlatList<ChordSegment>>(null);
  const [currentIndex, setCurrentIndex] = useState(-1);
  const currentRowIndex = Math.floor(currentIndex / columnCount);
  const startTimesMs = chords.map(({ startMs }) => startMs);

  useAnimatedReaction(
    () => {
      const positionMs = progress.value * durationMs + LOOKAHEAD_MS;
      return progress.value === 0
        ? -1
        : startTimesMs.filter(startMs => startMs <= positionMs).length - 1;
    },
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(setCurrentIndex, index);
      }
    },
  );

  useEffect(() => {
    if (isPlaying) {
      listRef.current?.scrollToOffset({
        offset: Math.max(0, currentRowIndex - 2) * rowHeight,
        animated: !isMotionReduced,
      });
    }
  }, [currentRowIndex, isMotionReduced, isPlaying, rowHeight]);

  return (
    <FlatList
      ref={listRef}
      key={columnCount}
      data={chords}
      numColumns={columnCount}
      keyExtractor={({ startMs }) => String(startMs)}
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: index * rowHeight,
      })}
      contentContainerStyle={styles.content}
      columnWrapperStyle={[styles.row, { height: cellHeight }]}
      renderItem={({ item: { chord, startMs }, index }) => {
        const isCurrent = index === currentIndex;
        const isLastInRow =
          (index + 1) % columnCount === 0 || index === chords.length - 1;
        const hasChord = chord !== 'N';
        return (
          <Touchable
            accessibilityLabel={`${hasChord ? formatAccidentals(chord) : 'No chord'} at ${formatTime(startMs)}`}
            accessibilityHint="Plays from here"
            aria-selected={isCurrent}
            onPress={() => playFrom(startMs)}
            style={[
              styles.cell,
              { width: `${100 / columnCount}%`, borderColor: colors.axis },
              isLastInRow && styles.lastCell,
              isCurrent && { backgroundColor: colors.foreground },
            ]}
          >
            <Text
              variant="heading"
              color={isCurrent ? 'background' : 'foreground'}
            >
              <Notation text={hasChord ? chord : 'N.C.'} />
            </Text>
            <Text
              variant="annotation"
              color={isCurrent ? 'background' : 'textSecondary'}
            >
              {formatTime(startMs)}
            </Text>
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN },
  row: { marginBottom: ROW_GAP },
  lastCell: { borderRightWidth: LINE_WIDTH },
  cell: {
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
    borderLeftWidth: LINE_WIDTH,
  },
});
