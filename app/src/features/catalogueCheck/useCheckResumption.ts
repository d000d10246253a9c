import { useEffect } from 'react';

import { addForegroundListener } from '../../services/addForegroundListener';
import { logError } from '../../services/errors';
import { useAccount } from '../../state/account';
import { useServices } from '../../state/services';

/** Continues unfinished checks: at launch, after sign-in and on each return to the app. */
export function useCheckResumption(): void {
  const { checkService } = useServices();
  const userId = useAccount()?.userId;

  useEffect(
    () =>
      addForegroundListener(() => {
        checkService.resumeChecks().catch(logError);
      }),
    [checkService, userId],
  );
}
