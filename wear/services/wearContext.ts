import { getCurrentSettings } from '@furrow/core';

import type { VibrationPattern, WearAdapters } from '../adapters/adapters';
import type { WearStore } from '../store/wearStore';

export interface WearContext {
  adapters: WearAdapters;
  store: WearStore;
}

/** Removes a service's listeners and cancels its timeouts. */
export type StopService = () => void;

export function combineStops(stops: StopService[]): StopService {
  return () => stops.forEach((stop) => stop());
}

/** For work that is retried later, where the user can do nothing about a failure. */
export function runInBackground(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => console.warn(`${operation} failed:`, error));
}

/** `failure` ignores `isHapticsEnabled`, because the user must learn that nothing was logged. */
export function playVibration({ adapters, store }: WearContext, pattern: VibrationPattern): void {
  const { isHapticsEnabled } = getCurrentSettings(store.getState().outbox);
  if (isHapticsEnabled || pattern === 'failure') adapters.vibrator.playPattern(pattern);
}
