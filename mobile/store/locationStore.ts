import type { AccurateFix } from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess } from '../adapters/location/locationProvider';

export interface LocationState {
  /** Null until the location permission has been read. */
  access: LocationAccess | null;
  /** For the map's position marker. It can be of any age, so log with `getItemPosition` instead. */
  latestFix: AccurateFix | null;
  /** The accuracy of the latest delivered fix, even of one that was too coarse to use. */
  reportedAccuracyM: number | null;
  /** `latestFix` is accurate enough to record, but gives only rough figures. */
  isSignalPoor: boolean;
  /** The time of the latest accurate fix, if that fix is part of a GPS jump. */
  lastJumpAtMs: number | null;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore(): LocationStore {
  return createStore<LocationState>(() => ({
    access: null,
    latestFix: null,
    reportedAccuracyM: null,
    isSignalPoor: false,
    lastJumpAtMs: null,
  }));
}
