import { useEffect, useState } from 'react';
import { atomFamily, useRecoilValue } from 'recoil';

import type { ErrorCode } from '../repositories/comparison';
import type { Track } from '../repositories/track';
import { logError } from '../services/errors';
import type { Loaded } from './recordState';
import { useServices } from './services';
import { useTrack } from './tracks';

/** `single` is the song of a catalogue check that has no comparison. */
export type SlotName = 'A' | 'B' | 'single';

export type SlotContent =
  | { readonly status: 'empty' }
  /** `fileName` is null until the picker has handed the file over. */
  | {
      readonly status: 'importing';
      readonly fileName: string | null;
      readonly abortImport: () => void;
    }
  | {
      readonly status: 'failed';
      readonly fileName: string | null;
      readonly errorCode: ErrorCode;
    }
  | { readonly status: 'filled'; readonly trackId: string };

export const slotContentState = atomFamily<SlotContent, SlotName>({
  key: 'slotContent',
  default: { status: 'empty' },
});

/** Returns null unless the slot is filled. */
export function useSlotTrack(slot: SlotName): Loaded<Track> {
  const content = useRecoilValue(slotContentState(slot));
  return useTrack(content.status === 'filled' ? content.trackId : null);
}

export function useIsSlotImporting(slot: SlotName): boolean {
  return useRecoilValue(slotContentState(slot)).status === 'importing';
}

/** True for a recording that no comparison or check keeps, and while that is not yet known. */
export function useHasUnsavedRecording(slot: SlotName): boolean {
  const { storageCleaner } = useServices();
  const track = useSlotTrack(slot);
  const recordingId = track?.source === 'mic' ? track.id : null;
  const [savedRecordingId, setSavedRecordingId] = useState<string>();

  useEffect(() => {
    if (recordingId) {
      storageCleaner
        .isTrackReferenced(recordingId)
        .then(isReferenced => isReferenced && setSavedRecordingId(recordingId))
        .catch(logError);
    }
  }, [recordingId, storageCleaner]);

  return recordingId !== null && recordingId !== savedRecordingId;
}
