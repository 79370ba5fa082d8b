import { getDistanceM, MS_PER_SECOND, type LocationFix, type WatchLinkStatus } from '@furrow/core';
import { systemClock } from '@furrow/wear/adapters/systemClock';

import { FakeKeyValueStore } from '../../fakes/FakeKeyValueStore';
import { createFakeWearClock } from '../../watch/createFakeWearClock';
import { FakeWatch } from '../../watch/FakeWatch';
import { getCurrentFix } from '../host/gpsReceiver';
import type { HostState } from '../host/hostState';
import type { PreviewHost } from '../host/previewHost';
import type { WatchState } from './watchState';

const STORAGE_KEY_PREFIX = 'furrow-watch/';
const BLUETOOTH_RANGE_M = 15;

export interface WatchControl {
  updateWatch(changes: Partial<WatchState>): void;
  /** Kills the watch app and launches it again. */
  restartWatch(): Promise<void>;
  /** While `isPhoneLeft`, the phone stays where the walker is, and only the watch walks on. */
  setIsPhoneLeft(isPhoneLeft: boolean): void;
}

function createWatchStorage({ store }: PreviewHost): FakeKeyValueStore {
  const keyValueStore = new FakeKeyValueStore();
  for (const [key, value] of Object.entries(localStorage)) {
    if (!key.startsWith(STORAGE_KEY_PREFIX)) continue;
    keyValueStore.valuesByKey.set(key.slice(STORAGE_KEY_PREFIX.length), value);
  }
  keyValueStore.beforeWrite = (key, value) => {
    if (value === null) return localStorage.removeItem(STORAGE_KEY_PREFIX + key);
    if (store.getState().isWatchStorageFull) {
      throw new Error(`Cannot write ${key}: isWatchStorageFull is true`);
    }
    localStorage.setItem(STORAGE_KEY_PREFIX + key, value);
  };
  return keyValueStore;
}

function createWatchDevice(host: PreviewHost): FakeWatch {
  const { clock, store, watchLink } = host;
  // A faster or stopped host clock must not change how long a double tap may take.
  const timeouts = store.getState().areWatchTimeoutsSimulated
    ? createFakeWearClock(clock)
    : systemClock;

  return new FakeWatch({
    clock: { ...timeouts, getNowMs: () => store.getState().nowMs },
    phoneLink: watchLink.watchEnd,
    keyValueStore: createWatchStorage(host),
  });
}

/** The watch is on the walker's wrist, and has its own receiver and permission. */
function getWristFix(state: HostState): LocationFix | null {
  return getCurrentFix({ ...state, gpsSignal: 'on', locationAccess: 'always', phoneLeftAtM: null });
}

function getLinkStatus(state: HostState): WatchLinkStatus {
  const wristFix = getWristFix(state);
  const phoneFix = getCurrentFix({ ...state, gpsSignal: 'on', locationAccess: 'always' });
  const isTooFar = wristFix && phoneFix && getDistanceM(wristFix, phoneFix) > BLUETOOTH_RANGE_M;
  return state.watchLinkStatus === 'linked' && isTooFar ? 'outOfRange' : state.watchLinkStatus;
}

/** The host advances by several seconds at once. This returns a state for each of them. */
function interpolateStates(previous: HostState, state: HostState): HostState[] {
  const stepCount = Math.max(1, Math.round((state.nowMs - previous.nowMs) / MS_PER_SECOND));
  const stepM = (state.walkedDistanceM - previous.walkedDistanceM) / stepCount;
  return Array.from({ length: stepCount }, (_value, index) => ({
    ...state,
    nowMs: state.nowMs - (stepCount - 1 - index) * MS_PER_SECOND,
    walkedDistanceM: previous.walkedDistanceM + (index + 1) * stepM,
  }));
}

/** Launches the real Wear services on a watch that follows the host's state. */
export function startPreviewWatch(host: PreviewHost): FakeWatch {
  const { store, watchLink } = host;
  const watch = createWatchDevice(host);
  const { display, hardware, locationProvider } = watch;

  function emitFix(state: HostState): void {
    const fix = getWristFix(state);
    if (fix && state.watchGps === 'on') locationProvider.emitFix(fix);
  }

  function applyHostState(state: HostState): void {
    const linkStatus = getLinkStatus(state);
    if (linkStatus !== watchLink.getStatus()) watchLink.setStatus(linkStatus);
    if (state.isWristRaised && display.isDimmed()) display.raiseWrist();
    if (!state.isWristRaised && !display.isDimmed()) display.lowerWrist();
    locationProvider.isGranted = state.watchGps !== 'denied';
    hardware.setBatteryPercent(state.watchBatteryPercent);
    hardware.setHeadingDeg(state.watchHeadingDeg);
  }

  store.subscribe((state, previous) => {
    applyHostState(state);
    interpolateStates(previous, state).forEach(emitFix);
    // Android kills an app that loses a permission.
    if (state.watchGps === 'denied' && previous.watchGps !== 'denied') void watch.launchApp();
  });
  locationProvider.startListeners.addListener(() => emitFix(store.getState()));
  applyHostState(store.getState());
  void watch.launchApp();
  return watch;
}

export function createWatchControl({ store }: PreviewHost, watch: FakeWatch): WatchControl {
  return {
    updateWatch: (changes) => store.setState(changes),
    setIsPhoneLeft: (isPhoneLeft) =>
      store.setState(({ walkedDistanceM }) => ({
        phoneLeftAtM: isPhoneLeft ? walkedDistanceM : null,
      })),
    async restartWatch() {
      await watch.launchApp();
    },
  };
}
