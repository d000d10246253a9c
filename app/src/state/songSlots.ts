import { atomFamily, useRecoilValue } from 'recoil';

import type { ErrorCode } from '../repositories/comparison';
import type { Track } from '../repositories/track';
import type { Loaded } from './recordState';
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
  | {
      readonly status: 'filled';
      readonly trackId: string;
      readonly isRecentSong?: boolean;
    };

export const slotContentState = atomFamily<SlotContent, SlotName>({
  key: 'slotContent',
  default: { status: 'empty' },
});

/** Returns null unless the slot is filled. */
export function useSlotTrack(slot: SlotName): Loaded<Track> {
  const content = useRecoilValue(slotContentState(slot));
  return useTrack(content.status === 'filled' ? content.trackId : null);
}

export function useHasUnsavedRecording(slot: SlotName): boolean {
  const content = useRecoilValue(slotContentState(slot));
  const track = useSlotTrack(slot);
  return (
    track?.source === 'mic' &&
    content.status === 'filled' &&
    !content.isRecentSong
  );
}
