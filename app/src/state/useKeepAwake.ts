import { useEffect } from 'react';

import { useServices } from './services';

export function useKeepAwake(isActive: boolean): void {
  const { wakeLock } = useServices();
  useEffect(
    () => (isActive ? wakeLock.acquire() : undefined),
    [isActive, wakeLock],
  );
}
