import type { ServiceAdapters } from '../adapters/adapters';
import { createErrorLog, type ErrorLog } from './diagnostics/errorLog';
import { openAccount } from './openAccount';
import { createSessionService, type SessionService } from './session/sessionService';

/** The services that exist without an account. The others belong to the session's `Account`. */
export interface Services {
  errorLog: ErrorLog;
  sessionService: SessionService;
}

export function createServices(adapters: ServiceAdapters): Services {
  const errorLog = createErrorLog(adapters.clock);
  const sessionService = createSessionService(adapters, (userId) =>
    openAccount({ adapters, errorLog }, userId),
  );

  return { errorLog, sessionService };
}
