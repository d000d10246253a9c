import { useEffect, useRef, useState } from 'react';

import { addForegroundListener } from '../../services/addForegroundListener';
import type { PermissionStatus } from '../../services/capabilities/microphonePermission';
import { logError } from '../../services/errors';
import { useServices } from '../../state/services';

/** Requests the permission on mount, and checks it again whenever the app returns to the screen. */
export function useMicrophonePermission(): {
  status: PermissionStatus | 'checking';
  openSettings: () => void;
} {
  const { microphonePermission } = useServices().capabilities;
  const [status, setStatus] = useState<PermissionStatus | 'checking'>(
    'checking',
  );
  // Android's prompt itself leaves and re-enters the app, so prompting on every return would never end.
  const mayPromptRef = useRef(true);

  useEffect(() => {
    async function refreshStatus(): Promise<void> {
      const mayPrompt = mayPromptRef.current;
      mayPromptRef.current = false;
      const currentStatus = await microphonePermission.getStatus();
      if (currentStatus !== 'undetermined') {
        setStatus(currentStatus);
      } else if (mayPrompt) {
        setStatus('undetermined');
        setStatus(await microphonePermission.request());
      }
    }

    function handleError(error: unknown): void {
      logError(error);
      setStatus('denied');
    }

    return addForegroundListener(() => {
      refreshStatus().catch(handleError);
    });
  }, [microphonePermission]);

  return {
    status,
    openSettings() {
      mayPromptRef.current = true;
      microphonePermission.openSettings().catch(logError);
    },
  };
}
