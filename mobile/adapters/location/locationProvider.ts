import type { LocationFix } from '@furrow/core';

export interface LocationAccess {
  permission: 'undetermined' | 'denied' | 'whileInUse' | 'always';
  /** False when only the system settings can change a denial. */
  canAskAgain: boolean;
  /** False when the user granted approximate location, which never meets the accuracy limit. */
  isPrecise: boolean;
  isServiceEnabled: boolean;
}

/** The text of Android's foreground service notification. */
export interface RecordingNotification {
  title: string;
  body: string;
}

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  requestWhileInUsePermission(): Promise<void>;
  requestAlwaysPermission(): Promise<void>;
  /** Delivers fixes while the app is in the foreground. Resolves to a function that stops them. */
  watchPosition(listener: (fix: LocationFix) => void): Promise<() => void>;
  /** Starts the background task, or restarts it. The app must be in the foreground. */
  startBackgroundUpdates(notification: RecordingNotification): Promise<void>;
  /** Discards the fixes of a batch that is still buffered. Does nothing without the task. */
  stopBackgroundUpdates(): Promise<void>;
  /**
   * Sets the one handler of the background task. Batches can overlap, repeat and arrive out of
   * order. The platform may suspend the process once the returned promise settles.
   */
  setBackgroundFixHandler(handler: (fixes: LocationFix[]) => Promise<void>): void;
}
