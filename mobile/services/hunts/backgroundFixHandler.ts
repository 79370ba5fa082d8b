import type { LocationFix } from '@furrow/core';

import type { LocationProvider } from '../../adapters/location/locationProvider';
import type { SessionService } from '../account/session/sessionService';
import type { ErrorLog } from '../diagnostics/errorLog';
import type { LocationService } from '../location/locationService';

/** Six hours at one fix per second. */
const MAX_PENDING_FIX_COUNT = 21_600;

interface HandlerDependencies {
  errorLog: ErrorLog;
  locationProvider: LocationProvider;
  locationService: LocationService;
  sessionService: SessionService;
}

/**
 * The background task's handler. It opens the account itself, because a headless launch mounts no
 * view. While storage cannot be read, fixes wait in memory for the next delivery.
 */
export function createBackgroundFixHandler({
  errorLog,
  locationProvider,
  locationService,
  sessionService,
}: HandlerDependencies): (fixes: LocationFix[]) => Promise<void> {
  let pendingFixes: LocationFix[] = [];

  return async (deliveredFixes) => {
    try {
      const fixes = locationService.reportFixes(deliveredFixes);
      pendingFixes = [...pendingFixes, ...fixes].slice(-MAX_PENDING_FIX_COUNT);
      const account = await sessionService.loadAccount();
      const batch = pendingFixes;
      pendingFixes = [];
      if (account) await account.recordingService.recordFixes(batch);
      else await locationProvider.stopBackgroundUpdates();
    } catch (error) {
      errorLog.logError('handleBackgroundFixes', error);
    }
  };
}
