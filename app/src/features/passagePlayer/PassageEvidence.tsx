import type { PassageKind } from '@akin/engine';
import type { ReactElement } from 'react';

import type { EvidenceProps } from './evidenceProps';
import { HarmonyEvidence } from './HarmonyEvidence';
import { MelodyEvidence } from './MelodyEvidence';
import { RhythmEvidence } from './RhythmEvidence';
import { SharedAudioEvidence } from './SharedAudioEvidence';

/** Shows why the two spans match, in step with the playhead. */
export function PassageEvidence({
  evidence,
  ...props
}: EvidenceProps<PassageKind>): ReactElement {
  switch (evidence.kind) {
    case 'melody':
      return <MelodyEvidence evidence={evidence} {...props} />;
    case 'harmony':
      return <HarmonyEvidence evidence={evidence} {...props} />;
    case 'rhythm':
      return <RhythmEvidence evidence={evidence} {...props} />;
    case 'shared_audio':
      return <SharedAudioEvidence evidence={evidence} {...props} />;
  }
}
