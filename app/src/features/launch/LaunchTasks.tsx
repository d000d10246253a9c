import { useEffect } from 'react';

import { logError } from '../../services/errors';
import { useServices } from '../../state/services';
import { useAccountSynchronisation } from '../account/useAccountSynchronisation';
import { useCheckResumption } from '../catalogueCheck/useCheckResumption';

/** Recovery reads every comparison, so it waits until Home has drawn its first rows. */
const RECOVERY_DELAY_MS = 2000;

/** Finishes whatever the previous launch left unfinished. */
export function LaunchTasks(): null {
  const { comparisonService, previewService } = useServices();
  useAccountSynchronisation();
  useCheckResumption();

  useEffect(() => {
    const timer = setTimeout(() => {
      comparisonService.recoverAfterLaunch().catch(logError);
      previewService.deleteUnusedPreviews().catch(logError);
    }, RECOVERY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [comparisonService, previewService]);

  return null;
}
