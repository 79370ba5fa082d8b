import type { ServiceAdapters } from '../adapters/adapters';
import { createErrorLog, type ErrorLog } from './diagnostics/errorLog';
import { createBackgroundFixHandler } from './hunts/backgroundFixHandler';
import { createLocationService, type LocationService } from './location/locationService';
import { openAccount } from './openAccount';
import { createSessionService, type SessionService } from './session/sessionService';
import { syncOnSignIn } from './sync/syncOnSignIn';
import { createWatchService, type WatchService } from './watch/watchService';

/** The services that exist without an account. The others belong to the session's `Account`. */
export interface Services {
  errorLog: ErrorLog;
  locationService: LocationService;
  sessionService: SessionService;
  watchService: WatchService;
}

export function createServices(adapters: ServiceAdapters): Services {
  const { locationProvider } = adapters;
  const errorLog = createErrorLog(adapters.clock);
  const locationService = createLocationService(adapters, errorLog);
  const sessionService = createSessionService(adapters, (userId) =>
    openAccount({ adapters, errorLog, locationService }, userId, () =>
      errorLog.logError('sendRequest', 'The session token is missing or refused'),
    ),
  );
  const watchService = createWatchService(adapters, errorLog, sessionService);
  const handleFixes = createBackgroundFixHandler({
    errorLog,
    locationProvider,
    locationService,
    sessionService,
  });
  syncOnSignIn(sessionService);
  locationProvider.setBackgroundFixHandler(async (fixes) => {
    await handleFixes(fixes);
    await watchService.exchangeMessages();
  });

  return { errorLog, locationService, sessionService, watchService };
}
