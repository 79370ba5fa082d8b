import type { LocationFix } from '@furrow/core';

export interface WearLocationProvider {
  hasPermission(): boolean;
  /** Resolves to whether precise location is granted. */
  requestPermission(): Promise<boolean>;
  /** Also keeps the app in front, with `notification`. Idempotent. Rejects from the background. */
  startUpdates(notification: { title: string; text: string }): Promise<void>;
  stopUpdates(): Promise<void>;
  /** Returns a function that removes `listener`. */
  onFix(listener: (fix: LocationFix) => void): () => void;
}
