import {
  addWatchFix,
  EMPTY_FIX_HISTORY,
  getWatchItemFix,
  MS_PER_HOUR,
  type AccurateFix,
  type LocationFix,
} from '@furrow/core';
import { Mutex } from 'async-mutex';

import { wearI18n } from '../i18n/i18n';
import type { GpsStatus, WearState } from '../store/wearStore';
import { combineStops, runInBackground, type StopService, type WearContext } from './wearContext';

/** A forgotten pause must not drain the battery. The first `inactive` reminder is due before this. */
const MAX_PAUSED_GPS_MS = 3 * MS_PER_HOUR;

export interface LocationService {
  /** `getWatchItemFix` at the current time. */
  getRecentFix(): AccurateFix | null;
  requestPermission(): void;
  startService(): StopService;
}

type GpsMode = 'off' | 'lowPower' | 'precise';

function selectGpsMode({ isLoaded, hunt, page, isDimmed, nowMs }: WearState): GpsMode {
  if (!isLoaded) return 'off';
  if (hunt?.status === 'recording' || page === 'flags') return 'precise';
  if (hunt?.status === 'paused' && nowMs - hunt.statusChangedAtMs < MAX_PAUSED_GPS_MS) {
    return 'lowPower';
  }
  return isDimmed ? 'off' : 'precise';
}

export function createLocationService({ adapters, store }: WearContext): LocationService {
  const { clock, locationProvider } = adapters;
  const mutex = new Mutex();
  let fixHistory = EMPTY_FIX_HISTORY;
  let isRunning = false;
  let isLowPower: boolean | null = null;
  let shouldRestart = false;
  let isDenied = false;
  let shouldRequestPermission = true;

  function getRecentFix(): AccurateFix | null {
    return getWatchItemFix(fixHistory, clock.getNowMs());
  }

  function getGpsStatus(): GpsStatus {
    if (isDenied) return 'denied';
    if (!isRunning) return 'off';
    return getRecentFix() ? 'ready' : 'searching';
  }

  function publishGpsStatus(): void {
    const gpsStatus = getGpsStatus();
    if (gpsStatus !== store.getState().gpsStatus) store.setState({ gpsStatus });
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
    const mode = selectGpsMode(state);
    if (isLowPower !== (mode === 'lowPower')) {
      await locationProvider.setIsLowPower(mode === 'lowPower');
      isLowPower = mode === 'lowPower';
    }

    if (mode !== 'off' && (!isRunning || shouldRestart) && !state.isDimmed) {
      await startUpdates();
    } else if (mode === 'off' && isRunning) {
      await locationProvider.stopUpdates();
      isRunning = false;
    }
    publishGpsStatus();
  }

  function requestReconciliation(): void {
    runInBackground('reconcileProvider', mutex.runExclusive(reconcileProvider));
  }

  function handleFix(fix: LocationFix): void {
    fixHistory = addWatchFix(fixHistory, fix);
    publishGpsStatus();
  }

  function handleStateChange({ isDimmed }: WearState, previous: WearState): void {
    // Android can refuse or stop the service after `startUpdates` has resolved.
    if (previous.isDimmed && !isDimmed) shouldRestart = getRecentFix() === null;
    requestReconciliation();
  }

  return {
    getRecentFix,

    requestPermission() {
      shouldRequestPermission = true;
      requestReconciliation();
    },

    startService: () =>
      combineStops([locationProvider.onFix(handleFix), store.subscribe(handleStateChange)]),
  };
}
