import type { ServiceAdapters } from '../adapters/adapters';
import type { AccountContext } from './accountContext';
import type { ErrorLog } from './diagnostics/errorLog';
import { openFindNumberCounter, type FindNumberCounter } from './finds/findNumberCounter';
import { createFindService, type FindService } from './finds/findService';
import { createFlagService, type FlagService } from './flags/flagService';
import { createPhotoService, type PhotoService } from './media/photoService';
import {
  createPreferencesService,
  type PreferencesService,
} from './preferences/preferencesService';
import { loadDeviceId } from './storage/deviceId';
import { createRecordRepository } from './storage/recordRepository';
import { openRecordStorage } from './storage/recordStorage';

/** One user's records and services. Two accounts on one phone share none of them. */
export interface Account extends AccountContext {
  findNumberCounter: FindNumberCounter;
  findService: FindService;
  flagService: FlagService;
  photoService: PhotoService;
  preferencesService: PreferencesService;
  /** Ends all work on behalf of this account. Its data stays on the phone. */
  closeAccount(): Promise<void>;
}

interface AccountDependencies {
  adapters: ServiceAdapters;
  errorLog: ErrorLog;
}

export async function openAccount(
  { adapters, errorLog }: AccountDependencies,
  userId: string,
): Promise<Account> {
  const closeController = new AbortController();
  const storage = await openRecordStorage(adapters.keyValueStore, userId);
  const context: AccountContext = {
    adapters,
    errorLog,
    userId,
    deviceId: await loadDeviceId(adapters),
    storage,
    stores: storage.stores,
    repository: createRecordRepository(storage, adapters.clock),
    closeSignal: closeController.signal,
  };
  const photoService = createPhotoService(context);

  return {
    ...context,
    findNumberCounter: await openFindNumberCounter(context),
    findService: createFindService(context, photoService),
    flagService: createFlagService(context),
    photoService,
    preferencesService: createPreferencesService(context),
    async closeAccount() {
      closeController.abort();
    },
  };
}
