import type { Track } from '../../repositories/track';
import { useServices } from '../../state/services';
import { usePlayback, type Playback } from './usePlayback';

export function useTrackPlayback({ localUri }: Track): Playback {
  return usePlayback(useServices().capabilities.fileStore.getUri(localUri));
}
