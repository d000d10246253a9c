import { useEffect } from 'react';

import { createRecordHooks } from './recordState';
import { useServices } from './services';

export const { useRecord: useTrack, useRecordIds: useTrackIds } =
  createRecordHooks('track', services => services.repositories.tracks);

/** Keeps a track while the component shows it. Afterwards it is removed, unless something else uses it. */
export function useRetainedTrack(trackId: string | null | undefined): void {
  const { storageCleaner } = useServices();
  useEffect(() => {
    if (!trackId) {
      return undefined;
    }
    storageCleaner.retainRecord(trackId);
    return () => storageCleaner.releaseRecord(trackId);
  }, [storageCleaner, trackId]);
}
