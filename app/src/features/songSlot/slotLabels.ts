import { formatTime } from '@akin/engine';

import type { Track } from '../../repositories/track';
import type { SlotName } from '../../state/songSlots';

/** Names a slot inside a sentence: `song A`. */
export function getSlotLabel(slot: SlotName): string {
  return slot === 'single' ? 'your song' : `song ${slot}`;
}

/** Returns the length and origin of a track: `3:24 · FLAC`. */
export function describeTrack({ durationMs, format, source }: Track): string {
  const origins = {
    file: format.toUpperCase(),
    mic: 'Recording',
    catalogue_preview: 'Preview',
  };
  return `${formatTime(durationMs)} · ${origins[source]}`;
}
