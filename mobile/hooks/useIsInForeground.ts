import { useCallback, useSyncExternalStore } from 'react';

import { useAdapters } from './useServices';

export function useIsInForeground(): boolean {
  const { device } = useAdapters();
  return useSyncExternalStore(
    useCallback((listener: () => void) => device.onForegroundChange(listener), [device]),
    () => device.isInForeground(),
  );
}
