import { isAccurateFix, type AccurateFix, type LocationFix } from '@furrow/core';

import type { ServiceAdapters } from '../../adapters/adapters';
import type { LocationAccess } from '../../adapters/location/locationProvider';
import { createLocationStore, type LocationStore } from '../../store/locationStore';
import type { ErrorLog } from '../diagnostics/errorLog';
import { createFixTimeConverter } from './fixTimeConverter';
import { getLocationProblem } from './locationProblem';
import { createPositionWatcher } from './positionWatcher';

const MAX_FIX_AGE_MS = 15_000;

export interface LocationService {
  store: LocationStore;
  /** Also runs at launch and whenever the app returns to the foreground. */
  refreshAccess(): Promise<LocationAccess>;
  requestWhileInUsePermission(): Promise<LocationAccess>;
  requestAlwaysPermission(): Promise<LocationAccess>;
  /** Writes fixes to `store` while access allows it. Returns a function that stops watching. */
  watchPosition(): () => void;
  /** The latest accurate fix, or null if it is older than `MAX_FIX_AGE_MS`. */
  getCurrentFix(): AccurateFix | null;
  /** Watches the position until there is a current fix. Resolves to null after `timeoutMs`. */
  waitForCurrentFix(timeoutMs: number): Promise<AccurateFix | null>;
  /** Receives the fixes of the background task, and returns them with times on the phone's clock. */
  reportFixes(fixes: readonly LocationFix[]): LocationFix[];
}

export function createLocationService(
  { clock, device, locationProvider }: ServiceAdapters,
  errorLog: ErrorLog,
): LocationService {
  const store = createLocationStore();
  const convertFixTimes = createFixTimeConverter(clock);
  const watcher = createPositionWatcher({
    locationProvider,
    errorLog,
    canWatch,
    onFix: (fix) => reportFixes([fix]),
  });

  function canWatch(): boolean {
    const { access } = store.getState();
    if (!access || !device.isInForeground()) return false;
    const problem = getLocationProblem(access);
    return problem === null || problem === 'approximate';
  }

  /** The absolute value lets a new fix replace `latestFix` after `clock` is set back. */
  function getAgeMs(fix: LocationFix): number {
    return Math.abs(clock.getNowMs() - fix.recordedAtMs);
  }

  function reportFixes(deliveredFixes: readonly LocationFix[]): LocationFix[] {
    const fixes = convertFixTimes(deliveredFixes);
    let { latestFix, reportedAccuracyM } = store.getState();
    for (const fix of fixes) {
      if (latestFix && getAgeMs(fix) > getAgeMs(latestFix)) continue;
      if (fix.accuracyM !== null && fix.accuracyM > 0) reportedAccuracyM = fix.accuracyM;
      if (isAccurateFix(fix)) latestFix = fix;
    }
    store.setState({ latestFix, reportedAccuracyM });
    return fixes;
  }

  function getCurrentFix(): AccurateFix | null {
    const { latestFix } = store.getState();
    return latestFix && getAgeMs(latestFix) <= MAX_FIX_AGE_MS ? latestFix : null;
  }

  function waitForNextFix(timeoutMs: number): Promise<AccurateFix | null> {
    return new Promise((resolve) => {
      const stopWatching = watcher.addConsumer();
      const cancelTimeout = clock.startTimeout(stopWaiting, timeoutMs);
      const unsubscribe = store.subscribe(() => {
        if (getCurrentFix()) stopWaiting();
      });

      function stopWaiting(): void {
        stopWatching();
        cancelTimeout();
        unsubscribe();
        resolve(getCurrentFix());
      }
    });
  }

  async function refreshAccess(): Promise<LocationAccess> {
    const access = await locationProvider.getAccess();
    store.setState({ access });
    await watcher.updateSubscription();
    return access;
  }

  function startAccessRefresh(): void {
    refreshAccess().catch((error: unknown) => errorLog.logError('refreshAccess', error));
  }

  startAccessRefresh();
  device.onForegroundChange((isInForeground) => {
    if (isInForeground) startAccessRefresh();
    else void watcher.updateSubscription();
  });

  return {
    store,
    refreshAccess,
    async requestWhileInUsePermission() {
      await locationProvider.requestWhileInUsePermission();
      return refreshAccess();
    },
    async requestAlwaysPermission() {
      await locationProvider.requestAlwaysPermission();
      return refreshAccess();
    },
    watchPosition: watcher.addConsumer,
    getCurrentFix,
    waitForCurrentFix: async (timeoutMs) => getCurrentFix() ?? waitForNextFix(timeoutMs),
    reportFixes,
  };
}
