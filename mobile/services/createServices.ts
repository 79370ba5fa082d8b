import { hasProAccess } from '@furrow/core';

import type { ServiceAdapters } from '../adapters/adapters';
import { setClockFormat } from '../utils/timeFormatters';
import { createAuthService, type AuthService } from './account/auth/authService';
import { createOnboardingService, type OnboardingService } from './account/onboardingService';
import { createSessionService, type SessionService } from './account/session/sessionService';
import { createWithdrawalQueue, type WithdrawalQueue } from './contributions/withdrawalQueue';
import { createErrorLog, type ErrorLog } from './diagnostics/errorLog';
import { createBackgroundFixHandler } from './hunts/backgroundFixHandler';
import { createLocationService, type LocationService } from './location/locationService';
import { openAccount } from './openAccount';
import { createMigratedStore } from './storage/migrations/createMigratedStore';
import { syncOnPush, syncOnSignIn } from './sync/syncTriggers';
import { createWatchService, type WatchService } from './watch/watchService';

/** The services that exist without an account. The others belong to the session's `Account`. */
export interface Services {
  authService: AuthService;
  errorLog: ErrorLog;
  locationService: LocationService;
  onboardingService: OnboardingService;
  sessionService: SessionService;
  watchService: WatchService;
  withdrawalQueue: WithdrawalQueue;
}

export function createServices(platformAdapters: ServiceAdapters): Services {
  const { clock, locationProvider } = platformAdapters;
  const errorLog = createErrorLog(clock);
  const keyValueStore = createMigratedStore(platformAdapters, errorLog);
  const adapters = { ...platformAdapters, keyValueStore };
  const locationService = createLocationService(adapters, errorLog);
  const onboardingService = createOnboardingService(adapters, locationService);
  const withdrawalQueue = createWithdrawalQueue(adapters, errorLog);
  const sessionService: SessionService = createSessionService(adapters, errorLog, (userId) =>
    openAccount(
      {
        adapters,
        errorLog,
        locationService,
        withdrawalQueue,
        hasProAccess: () => hasProAccess(sessionService.store.getState().user),
      },
      userId,
      sessionService.expireSession,
    ),
  );
  const authService = createAuthService(adapters, { errorLog, onboardingService, sessionService });
  const watchService = createWatchService(adapters, errorLog, sessionService);
  const handleFixes = createBackgroundFixHandler({
    adapters,
    errorLog,
    locationService,
    sessionService,
  });
  setClockFormat(adapters.device.uses24HourClock() ? 'hour24' : 'hour12');
  syncOnSignIn(sessionService);
  syncOnPush(adapters, errorLog, sessionService);
  locationProvider.setBackgroundFixHandler(async (fixes) => {
    await handleFixes(fixes);
    await watchService.pollLink();
  });

  return {
    authService,
    errorLog,
    locationService,
    onboardingService,
    sessionService,
    watchService,
    withdrawalQueue,
  };
}
