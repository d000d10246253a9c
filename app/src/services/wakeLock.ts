import type { KeepAwake } from './capabilities/keepAwake';

export interface WakeLock {
  /** Keeps the screen awake until every holder has called the function returned to it. */
  acquire(): () => void;
}

export function createWakeLock(keepAwake: KeepAwake): WakeLock {
  let holderCount = 0;
  return {
    acquire() {
      holderCount += 1;
      if (holderCount === 1) {
        keepAwake.activate();
      }
      return () => {
        holderCount -= 1;
        if (holderCount === 0) {
          keepAwake.deactivate();
        }
      };
    },
  };
}
