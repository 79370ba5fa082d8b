import type { LocationFix } from '@furrow/core';

import type { ServiceAdapters } from '../../adapters/adapters';
import type { SessionService } from '../account/session/sessionService';
import type { ErrorLog } from '../diagnostics/errorLog';
import type { LocationService } from '../location/locationService';
import { createHeadlessRecorder } from './headlessRecorder';

/** Six hours at one fix per second. */
const MAX_PENDING_FIX_COUNT = 21_600;

interface HandlerDependencies {
  adapters: ServiceAdapters;
  errorLog: ErrorLog;
  locationService: LocationService;
  sessionService: SessionService;
}

/**
 * The background task's handler. Android destroys headless JavaScript 2 s after each delivery, so
 * a headless launch opens the account only when appending the fixes is not enough. While storage
 * cannot be read, fixes wait in memory for the next delivery.
 */
export function createBackgroundFixHandler({
  adapters,
  errorLog,
  locationService,
  sessionService,
}: HandlerDependencies): (fixes: LocationFix[]) => Promise<void> {
  const appendHeadlessFixes = createHeadlessRecorder(adapters, locationService);
  let pendingFixes: LocationFix[] = [];

  async function recordWithoutAccount(fixes: readonly LocationFix[]): Promise<boolean> {
    const isAccountClosed = sessionService.store.getState().status === 'loading';
    const isHeadless = isAccountClosed && !adapters.device.isInForeground();
    if (!isHeadless || pendingFixes.length > 0) return false;
    return appendHeadlessFixes(fixes).catch((error: unknown) => {
      errorLog.logError('appendHeadlessFixes', error);
      return false;
    });
  }

  return async (deliveredFixes) => {
    try {
      const fixes = locationService.reportFixes(deliveredFixes);
      if (await recordWithoutAccount(fixes)) return;
      pendingFixes = [...pendingFixes, ...fixes].slice(-MAX_PENDING_FIX_COUNT);
      const account = await sessionService.loadAccount();
      const batch = pendingFixes;
      pendingFixes = [];
      if (account) await account.recordingService.recordFixes(batch);
      else await adapters.locationProvider.stopBackgroundUpdates();
    } catch (error) {
      errorLog.logError('handleBackgroundFixes', error);
    }
  };
}
