import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { useIsInForeground } from './useIsInForeground';

export type Subscribe = (listener: () => void) => () => void;

const skipSubscription: Subscribe = () => () => undefined;

/** Subscribes only while the screen is focused and the app is in the foreground. */
export function useVisibleSnapshot<T>(subscribe: Subscribe, getSnapshot: () => T): T {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  return useSyncExternalStore(
    isFocused && isInForeground ? subscribe : skipSubscription,
    getSnapshot,
  );
}
