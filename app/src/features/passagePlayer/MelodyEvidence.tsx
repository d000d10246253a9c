import { clamp, formatCount } from '@akin/engine';
import { Canvas, Rect, type SkRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { getDurationMs } from '../../services/listening/excerpts';
import { LINE_WIDTH, SPACING, useColors, useIsSmallScreen } from '../../theme';
import { MatchLegend } from '../charts/MatchMark';
import { positionItems } from './chartScale';
import { EvidenceHeader } from './EvidenceHeader';
import type { EvidenceProps } from './evidenceProps';
import { Timeline } from './Timeline';

const MIN_POINTS_PER_SECOND = 18;
const MIN_RANGE_SEMITONES = 8;
const NOTE_GAP = 1;

/** Both melodies on one piano roll, with B moved to the key of A. */
export function MelodyEvidence({
  evidence,
  excerpt: { spans },
  progress,
}: EvidenceProps<'melody'>): ReactElement {
  const colors = useColors();
  const height = useIsSmallScreen() ? 68 : 100;
  const notesA = positionItems(evidence.notesA, spans.A);
  const notesOnlyInB = positionItems(evidence.notesB, spans.B).filter(
    note => !note.isShared,
  );
  const sharedNotes = `${notesA.filter(note => note.isShared).length} of ${formatCount(notesA.length, 'note')}`;

  const pitches = [...notesA, ...notesOnlyInB].map(note => note.pitch);
  const [minPitch, maxPitch] = [Math.min(...pitches), Math.max(...pitches)];
  const semitoneHeight =
    (height - SPACING.md) / Math.max(MIN_RANGE_SEMITONES, maxPitch - minPitch);
  const noteHeight = clamp(semitoneHeight, 4, 6);

  function getNoteRect(
    { start, end, pitch }: (typeof notesA)[number],
    width: number,
  ): SkRect {
    return {
      x: start * width,
      y:
        (height - noteHeight) / 2 -
        (pitch - (minPitch + maxPitch) / 2) * semitoneHeight,
      width: Math.max(2, (end - start) * width - NOTE_GAP),
      height: noteHeight,
    };
  }

  return (
    <>
      <EvidenceHeader title={sharedNotes} legend={<MatchLegend />} />
      <Timeline
        accessibilityLabel={`Piano roll: ${sharedNotes} of song A are also in song B`}
        height={height}
        ruleCount={5}
        minContentWidth={
          (MIN_POINTS_PER_SECOND * getDurationMs(spans.A)) / 1000
        }
        progress={progress}
        renderContent={width => (
          <Canvas style={{ width, height, pointerEvents: 'none' }}>
            {notesOnlyInB.map(note => (
              <Rect
                key={note.startMs}
                rect={getNoteRect(note, width)}
                color={colors.foreground}
                style="stroke"
                strokeWidth={LINE_WIDTH}
              />
            ))}
            {notesA.map(note => (
              <Rect
                key={note.startMs}
                rect={getNoteRect(note, width)}
                color={note.isShared ? colors.accent : colors.foreground}
              />
            ))}
          </Canvas>
        )}
      />
    </>
  );
}
