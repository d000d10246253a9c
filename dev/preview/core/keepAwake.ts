import type { KeepAwake } from '@akin/app/src/services/capabilities/keepAwake';

export function createBrowserKeepAwake(): KeepAwake {
  let lockRequest = Promise.resolve<WakeLockSentinel | null>(null);
  return {
    activate() {
      // A hidden tab is refused the lock, and does not need it.
      lockRequest = navigator.wakeLock.request().catch(() => null);
    },
    deactivate() {
      void lockRequest.then(lock => lock?.release());
    },
  };
}
