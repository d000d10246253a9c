import type { Evidence, PassageKind } from '@akin/engine';
import type { SharedValue } from 'react-native-reanimated';

import type { Excerpt } from '../../services/listening/excerpts';

export interface EvidenceProps<Kind extends PassageKind> {
  readonly evidence: Extract<Evidence, { kind: Kind }>;
  readonly excerpt: Excerpt;
  /** Position in the excerpt, from 0 to 1. */
  readonly progress: SharedValue<number>;
}
