import type { WatchItem, WatchItemType, WatchMessage } from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_DURABLE_STATE, type DurableState } from './durableState';

/** A message that covers the face. Gestures keep working under it. */
export type Notice =
  | { type: 'saved'; item: WatchItem }
  | { type: 'undone'; itemType: WatchItemType }
  | { type: 'findNumbers' }
  | { type: 'saveFailed'; message: WatchMessage };

export type GpsStatus = 'off' | 'searching' | 'ready' | 'denied';

export interface WearState extends DurableState {
  /** False until storage and the link status have been read. */
  isLoaded: boolean;
  /** Advances each second while the display is awake, and each minute in ambient mode. */
  nowMs: number;
  isDimmed: boolean;
  isPhoneReachable: boolean;
  isInputLocked: boolean;
  gpsStatus: GpsStatus;
  notice: Notice | null;
}

export type WearStore = StoreApi<WearState>;

export function createWearStore(nowMs: number): WearStore {
  return createStore<WearState>(() => ({
    ...EMPTY_DURABLE_STATE,
    isLoaded: false,
    nowMs,
    isDimmed: false,
    isPhoneReachable: false,
    isInputLocked: false,
    gpsStatus: 'off',
    notice: null,
  }));
}
