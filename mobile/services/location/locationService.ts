import {
  buildItemPosition,
  type AccurateFix,
  type ItemPosition,
  type LocationFix,
} from '@furrow/core';

import type { ServiceAdapters } from '../../adapters/adapters';
import type { LocationAccess } from '../../adapters/location/locationProvider';
import { createLocationStore, type LocationStore } from '../../store/locationStore';
import type { ErrorLog } from '../diagnostics/errorLog';
import { createFixTimeConverter } from './fixTimeConverter';
import { createFixTracker } from './fixTracker';
import { getLocationProblem } from './locationProblem';
import { createPositionWatcher } from './positionWatcher';

const MAX_FIX_AGE_MS = 15_000;
/** A walk of this duration widens `accuracyM` by about 170 m. */
const MAX_ITEM_FIX_OFFSET_MS = 120_000;

export interface LocationService {
  store: LocationStore;
  /** Also runs at launch and whenever the app returns to the foreground. */
  refreshAccess(): Promise<LocationAccess>;
  requestWhileInUsePermission(): Promise<LocationAccess>;
  requestAlwaysPermission(): Promise<LocationAccess>;
  /** Writes fixes to `store` while access allows it. Returns a function that stops watching. */
  watchPosition(): () => void;
  /** The latest trusted fix, or null if it is older than `MAX_FIX_AGE_MS`. */
  getCurrentFix(): AccurateFix | null;
  /** True when the latest fix is a GPS jump, and no older than `MAX_FIX_AGE_MS`. */
  isPositionJumping(): boolean;
  /**
   * The position to store for a find or flag logged at `atMs`, which defaults to now. Null when the
   * latest trusted fix is over `MAX_ITEM_FIX_OFFSET_MS` before or after that time.
   */
  getItemPosition(atMs?: number): ItemPosition | null;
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
  const fixTracker = createFixTracker(clock, store);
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

  function isCurrent(recordedAtMs: number): boolean {
    return Math.abs(clock.getNowMs() - recordedAtMs) <= MAX_FIX_AGE_MS;
  }

  function reportFixes(deliveredFixes: readonly LocationFix[]): LocationFix[] {
    const fixes = convertFixTimes(deliveredFixes);
    fixTracker.addFixes(fixes);
    return fixes;
  }

  function getCurrentFix(): AccurateFix | null {
    const fix = fixTracker.getTrustedFix();
    return fix && isCurrent(fix.recordedAtMs) ? fix : null;
  }

  function getItemPosition(atMs = clock.getNowMs()): ItemPosition | null {
    const fix = fixTracker.getTrustedFix();
    if (!fix || Math.abs(atMs - fix.recordedAtMs) > MAX_ITEM_FIX_OFFSET_MS) return null;
    return buildItemPosition(fix, atMs);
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
    isPositionJumping: () => isCurrent(store.getState().lastJumpAtMs ?? 0),
    getItemPosition,
    waitForCurrentFix: async (timeoutMs) => getCurrentFix() ?? waitForNextFix(timeoutMs),
    reportFixes,
  };
}
