import type { ServiceAdapters } from '../adapters/adapters';
import type { ApiClient } from '../adapters/api/apiClient';
import type { RecordStores } from '../store/recordStore';
import type { ErrorLog } from './diagnostics/errorLog';
import type { LocationService } from './location/locationService';
import type { RecordRepository } from './storage/recordRepository';
import type { RecordStorage } from './storage/recordStorage';
import type { ServerClock } from './sync/serverClock';

/** What every service of one account is built from. */
export interface AccountContext {
  adapters: ServiceAdapters;
  errorLog: ErrorLog;
  locationService: LocationService;
  /** Whether the user has Pro now. False until the account has finished opening. */
  hasProAccess: () => boolean;
  userId: string;
  deviceId: string;
  /** Sends requests as this user. `adapters.apiClient` sends them without a session. */
  apiClient: ApiClient;
  storage: RecordStorage;
  stores: RecordStores;
  serverClock: ServerClock;
  repository: RecordRepository;
  /** Aborts when the account is closed. Services then remove their listeners and timeouts. */
  closeSignal: AbortSignal;
}
