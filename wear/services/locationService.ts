import { isAccurateFix, type AccurateFix, type LocationFix } from '@furrow/core';
import { Mutex } from 'async-mutex';

import { wearI18n } from '../i18n/i18n';
import { selectCanLog } from '../store/selectors';
import type { GpsStatus, WearState } from '../store/wearStore';
import { combineStops, runInBackground, type StopService, type WearContext } from './wearContext';

const MAX_FIX_AGE_MS = 10_000;
/** Stops the GPS if the hunt's end never arrives. A wrist raise happens all day, so it does not count. */
const INACTIVITY_TIMEOUT_MS = 2 * 60 * 60_000;

export interface LocationService {
  /** The latest fix within 25 m and 10 s, or null. */
  getRecentFix(): AccurateFix | null;
  /** Restarts the inactivity timeout. */
  recordActivity(): void;
  requestPermission(): void;
  startService(): StopService;
}

export function createLocationService({ adapters, store }: WearContext): LocationService {
  const { clock, locationProvider } = adapters;
  const mutex = new Mutex();
  let latestFix: AccurateFix | null = null;
  let inactiveAtMs = 0;
  let isRunning = false;
  let shouldRestart = false;
  let isDenied = false;
  let shouldRequestPermission = true;

  function getRecentFix(): AccurateFix | null {
    if (!latestFix) return null;
    return Math.abs(clock.getNowMs() - latestFix.recordedAtMs) <= MAX_FIX_AGE_MS ? latestFix : null;
  }

  function getGpsStatus(): GpsStatus {
    if (isDenied) return 'denied';
    if (!isRunning) return 'off';
    return getRecentFix() ? 'ready' : 'searching';
  }

  async function startUpdates(): Promise<void> {
    if (shouldRequestPermission && !locationProvider.hasPermission()) {
      shouldRequestPermission = false;
      await locationProvider.requestPermission();
    }
    isDenied = !locationProvider.hasPermission();
    if (isDenied) return;

    await locationProvider.startUpdates({
      title: wearI18n.t('wear:appName'),
      text: wearI18n.t('wear:ongoingActivity'),
    });
    isRunning = true;
    shouldRestart = false;
  }

  /** Android starts a location service only from the foreground, so a start waits for a wake. */
  async function reconcileProvider(): Promise<void> {
    const state = store.getState();
    const shouldRun = selectCanLog(state) && clock.getNowMs() < inactiveAtMs;
    if (shouldRun && (!isRunning || shouldRestart) && !state.isDimmed) {
      await startUpdates();
    } else if (!shouldRun && isRunning) {
      await locationProvider.stopUpdates();
      isRunning = false;
    }

    const gpsStatus = getGpsStatus();
    if (gpsStatus !== store.getState().gpsStatus) store.setState({ gpsStatus });
  }

  function requestReconciliation(): void {
    runInBackground('reconcileProvider', mutex.runExclusive(reconcileProvider));
  }

  function setInactiveAt(epochMs: number): void {
    inactiveAtMs = epochMs;
    requestReconciliation();
  }

  function recordActivity(): void {
    setInactiveAt(clock.getNowMs() + INACTIVITY_TIMEOUT_MS);
  }

  function handleFix(fix: LocationFix): void {
    if (isAccurateFix(fix)) latestFix = fix;
    requestReconciliation();
  }

  function handleStateChange({ outbox, isDimmed }: WearState, previous: WearState): void {
    // Android can refuse or stop the service after `startUpdates` has resolved.
    if (previous.isDimmed && !isDimmed) shouldRestart = getRecentFix() === null;

    const isNewHuntState =
      outbox.huntState?.publishedAtMs !== previous.outbox.huntState?.publishedAtMs;
    if (isNewHuntState) recordActivity();
    else requestReconciliation();
  }

  return {
    getRecentFix,
    recordActivity,

    requestPermission() {
      shouldRequestPermission = true;
      recordActivity();
    },

    startService() {
      recordActivity();
      return combineStops([
        locationProvider.onFix(handleFix),
        store.subscribe(handleStateChange),
        () => setInactiveAt(0),
      ]);
    },
  };
}
