import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { getDurationMs } from '../../services/listening/excerpts';
import { DrumGrid, formatSharedStrokes } from '../charts/DrumGrid';
import { MatchLegend } from '../charts/MatchMark';
import { EvidenceHeader } from './EvidenceHeader';
import type { EvidenceProps } from './evidenceProps';

/** One bar of both drum patterns, which the playhead crosses once per bar. */
export function RhythmEvidence({
  evidence: { patternA, patternB, barDurationMs },
  excerpt: { passage, spans },
  progress,
}: EvidenceProps<'rhythm'>): ReactElement {
  const patterns = { A: patternA, B: patternB };
  // Each stroke is drawn in the middle of its step.
  const halfStep = 0.5 / patternA.kick.length;
  const startBar =
    (spans.A.startMs - passage.aStartMs) / barDurationMs + halfStep;
  const barCount = getDurationMs(spans.A) / barDurationMs;
  const playhead = useDerivedValue(
    () => (startBar + progress.value * barCount) % 1,
  );

  return (
    <>
      <EvidenceHeader
        title={formatSharedStrokes(patterns)}
        legend={<MatchLegend />}
      />
      <DrumGrid patterns={patterns} playhead={playhead} />
    </>
  );
}
