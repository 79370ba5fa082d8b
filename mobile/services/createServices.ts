import type { ServiceAdapters } from '../adapters/adapters';
import { createErrorLog, type ErrorLog } from './diagnostics/errorLog';
import { createBackgroundFixHandler } from './hunts/backgroundFixHandler';
import { createLocationService, type LocationService } from './location/locationService';
import { openAccount } from './openAccount';
import { createSessionService, type SessionService } from './session/sessionService';

/** The services that exist without an account. The others belong to the session's `Account`. */
export interface Services {
  errorLog: ErrorLog;
  locationService: LocationService;
  sessionService: SessionService;
}

export function createServices(adapters: ServiceAdapters): Services {
  const { locationProvider } = adapters;
  const errorLog = createErrorLog(adapters.clock);
  const locationService = createLocationService(adapters, errorLog);
  const sessionService = createSessionService(adapters, (userId) =>
    openAccount({ adapters, errorLog, locationService }, userId),
  );
  locationProvider.setBackgroundFixHandler(
    createBackgroundFixHandler({ errorLog, locationProvider, locationService, sessionService }),
  );

  return { errorLog, locationService, sessionService };
}
