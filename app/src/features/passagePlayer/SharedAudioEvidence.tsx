import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { FactRow } from '../../components/FactRow';
import { MeterBar } from '../../components/MeterBar';
import { Text } from '../../components/Text';
import { EvidenceHeader } from './EvidenceHeader';
import type { EvidenceProps } from './evidenceProps';
import {
  formatDuration,
  formatPitchChange,
  formatSpeedChange,
} from './passageDescriptions';

/** The length of a shared recording, and how B has changed it. */
export function SharedAudioEvidence({
  excerpt: { passage, partIndex, partCount },
  progress,
}: EvidenceProps<'shared_audio'>): ReactElement {
  const playedFraction = useDerivedValue(
    () => (partIndex + progress.value) / partCount,
  );
  return (
    <>
      <EvidenceHeader title="The same recording" />
      <FactRow
        label="Length"
        trailing={
          <Text variant="figure">
            {formatDuration(passage.aEndMs - passage.aStartMs)}
          </Text>
        }
      >
        <MeterBar fraction={playedFraction} />
      </FactRow>
      <FactRow
        label="Pitch in B"
        value={formatPitchChange(passage.pitchShiftSemitones) ?? 'Unchanged'}
      />
      <FactRow
        label="Speed in B"
        value={formatSpeedChange(passage.speedRatio) ?? 'Unchanged'}
      />
    </>
  );
}
