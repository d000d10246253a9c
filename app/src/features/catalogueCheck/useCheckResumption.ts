import { useEffect } from 'react';
import { AppState } from 'react-native';

import { logError } from '../../services/errors';
import { useAccount } from '../../state/account';
import { useServices } from '../../state/services';

/** Continues unfinished checks: at launch, after sign-in and on each return to the app. */
export function useCheckResumption(): void {
  const { checkService } = useServices();
  const userId = useAccount()?.userId;

  useEffect(() => {
    checkService.resumeChecks().catch(logError);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        checkService.resumeChecks().catch(logError);
      }
    });
    return () => subscription.remove();
  }, [checkService, userId]);
}
