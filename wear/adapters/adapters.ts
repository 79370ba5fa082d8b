import type { KeyValueStore, LocationFix, WatchItemType, WatchLink } from '@furrow/core';

type RemoveListener = () => void;

export interface WearClock {
  getNowMs(): number;
  /** Never decreases, and shares its origin with the `timestamp` of touch events. */
  getMonotonicMs(): number;
  /** May not fire while the display is dimmed. Returns a function that cancels the timeout. */
  startTimeout(callback: () => void, delayMs: number): () => void;
}

export interface WearDevice {
  createUuid(): string;
  exitApp(): Promise<void>;
  /** Replaces the default action of Back. */
  onBackPress(listener: () => void): RemoveListener;
  /** `detentCount` is positive in the direction that scrolls down. */
  onCrownTurn(listener: (detentCount: number) => void): RemoveListener;
  /** Also reports the current level to a new listener. */
  onBatteryChange(listener: (percent: number) => void): RemoveListener;
  /**
   * Runs the compass until `listener` is removed. `headingDeg` is the top of the display, clockwise
   * from true north, or null while the compass is unreliable. Never fires without a compass.
   */
  onHeadingChange(listener: (headingDeg: number | null) => void): RemoveListener;
}

export interface Display {
  /** True in ambient mode, and while the app is not in front. */
  isDimmed(): boolean;
  /** Fires when `isDimmed` may have changed, and about once a minute in ambient mode. */
  onUpdate(listener: () => void): RemoveListener;
}

export interface WearLocationProvider {
  /** Also false while location is switched off for the whole watch. */
  hasPermission(): boolean;
  /** Resolves to whether precise location is granted. */
  requestPermission(): Promise<boolean>;
  /** Also keeps the app in front, with `notification`. Idempotent. Rejects from the background. */
  startUpdates(notification: { title: string; text: string }): Promise<void>;
  /** Applies to running and later updates. Works from the background. */
  setIsLowPower(isLowPower: boolean): Promise<void>;
  stopUpdates(): Promise<void>;
  onFix(listener: (fix: LocationFix) => void): RemoveListener;
}

/** The watch's end of the transport. It reads the state that the phone's end publishes. */
export interface PhoneLink extends Omit<WatchLink, 'publishState'> {
  /** The latest state that reached the watch. `onArrival` fires when it changes. */
  readPeerState(): Promise<string | null>;
}

export type VibrationPattern =
  WatchItemType | 'undo' | 'tick' | 'confirmation' | 'arrival' | 'reminder' | 'failure';

export interface WearAdapters {
  clock: WearClock;
  device: WearDevice;
  display: Display;
  keyValueStore: KeyValueStore;
  /** Holds the state of format 1. */
  legacyStore: Pick<KeyValueStore, 'getItem' | 'removeItem'>;
  locationProvider: WearLocationProvider;
  phoneLink: PhoneLink;
  vibrator: { playPattern(pattern: VibrationPattern): void };
}
