import { systemClock } from '@furrow/wear/adapters/clock/native/systemClock';

import { createFakeWearClock } from '../../watch/createFakeWearClock';
import { FakeWatch } from '../../watch/FakeWatch';
import { getCurrentFix } from '../host/gpsReceiver';
import type { PreviewHost } from '../host/previewHost';
import type { WatchState } from './watchState';

const STORAGE_KEY_PREFIX = 'furrow-watch/';

export interface WatchControl {
  updateWatch(changes: Partial<WatchState>): void;
  /** Kills the watch app and launches it again. */
  restartWatch(): Promise<void>;
}

function createWatchDevice({ clock, store, watchLink }: PreviewHost): FakeWatch {
  // A faster or stopped host clock must not change how long a double tap may take.
  const timeouts = store.getState().areWatchTimeoutsSimulated
    ? createFakeWearClock(clock)
    : systemClock;

  return new FakeWatch({
    clock: { ...timeouts, getNowMs: () => store.getState().nowMs },
    phoneLink: watchLink.watchEnd,
    keyValueStore: {
      getItem: async (key) => localStorage.getItem(STORAGE_KEY_PREFIX + key),
      async setItem(key, value) {
        if (store.getState().isWatchStorageFull) {
          throw new Error(`Cannot write ${key}: isWatchStorageFull is true`);
        }
        localStorage.setItem(STORAGE_KEY_PREFIX + key, value);
      },
    },
  });
}

/** Launches the real Wear services on a watch that follows the host's state. */
export function startPreviewWatch(host: PreviewHost): FakeWatch {
  const { store, watchLink } = host;
  const watch = createWatchDevice(host);
  const { display, locationProvider } = watch;

  /** The watch is on the walker's wrist, and has its own receiver and permission. */
  function emitCurrentFix(): void {
    const state = store.getState();
    const fix = getCurrentFix({ ...state, gpsSignal: 'on', locationAccess: 'always' });
    if (fix && state.watchGps === 'on') locationProvider.emitFix(fix);
  }

  function applyHostState(): void {
    const { isWristRaised, watchGps, watchLinkStatus } = store.getState();
    if (watchLinkStatus !== watchLink.getStatus()) watchLink.setStatus(watchLinkStatus);
    if (isWristRaised && display.isDimmed()) display.raiseWrist();
    if (!isWristRaised && !display.isDimmed()) display.lowerWrist();
    locationProvider.isGranted = watchGps !== 'denied';
    emitCurrentFix();
  }

  store.subscribe(({ watchGps }, previous) => {
    applyHostState();
    // Android kills an app that loses a permission.
    if (watchGps === 'denied' && previous.watchGps !== 'denied') void watch.launchApp();
  });
  locationProvider.startListeners.addListener(emitCurrentFix);
  applyHostState();
  void watch.launchApp();
  return watch;
}

export function createWatchControl({ store }: PreviewHost, watch: FakeWatch): WatchControl {
  return {
    updateWatch: (changes) => store.setState(changes),
    async restartWatch() {
      await watch.launchApp();
    },
  };
}
