import { createLiveCameraStore, type LiveCameraStore } from '../store/liveCameraStore';
import { createProActionStore, type ProActionStore } from '../store/proActionStore';
import type { ReadonlyRecordStores } from '../store/recordStore';
import { createAccountApiClient } from './account/accountApiClient';
import { createPreferencesService, type PreferencesService } from './account/preferencesService';
import type { AccountContext } from './accountContext';
import { openBillingService, type BillingService } from './billing/billingService';
import { openComplianceService, type ComplianceService } from './compliance/complianceService';
import {
  openContributionService,
  type ContributionService,
} from './contributions/contributionService';
import type { WithdrawalQueue } from './contributions/withdrawalQueue';
import { createExportService, type ExportService } from './export/exportService';
import { openFeedbackService, type FeedbackService } from './feedback/feedbackService';
import { openStoreRatingService, type StoreRatingService } from './feedback/storeRatingService';
import { openFindDraftService, type FindDraftService } from './finds/findDraftService';
import { openFindNumberCounter, type FindNumberCounter } from './finds/findNumberCounter';
import { createFindService, type FindService } from './finds/findService';
import { createFlagService, type FlagService } from './flags/flagService';
import {
  openHistorySettingsService,
  type HistorySettingsService,
} from './history/historySettingsService';
import {
  createHuntCorrectionService,
  type HuntCorrectionService,
} from './hunts/corrections/huntCorrectionService';
import { createHuntService, type HuntService } from './hunts/huntService';
import { openRecordingService, type RecordingService } from './hunts/recordingService';
import { openImportService, type ImportService } from './import/importService';
import { openMapSettingsService, type MapSettingsService } from './map/mapSettingsService';
import { createPhotoService, type PhotoService } from './media/photoService';
import { openOfflineAreaService, type OfflineAreaService } from './offline/offlineAreaService';
import { openOverlayService, type OverlayService } from './overlays/overlayService';
import { createPdfService, type PdfService } from './pdf/pdfService';
import { createPermissionMonitor, type PermissionMonitor } from './permissions/permissionMonitor';
import { openPermissionService, type PermissionService } from './permissions/permissionService';
import { createSharingService, type SharingService } from './permissions/sharing/sharingService';
import { openAchievementService, type AchievementService } from './progress/achievementService';
import { createSiteService, type SiteService } from './sites/siteService';
import { loadDeviceId } from './storage/deviceId';
import { createRecordRepository } from './storage/recordRepository';
import { openRecordStorage, type RecordStorage } from './storage/recordStorage';
import { openServerClock } from './sync/serverClock';
import { openSyncService, type SyncService } from './sync/syncService';
import { openHuntMergeLog, type HuntMergeLog } from './watch/hunts/huntMergeLog';
import { openWatchItemService, type WatchItemService } from './watch/watchItemService';

/** All that screens can reach of an account. They read `stores` and write through a service. */
export interface AccountServices extends Pick<AccountContext, 'deviceId' | 'locationService'> {
  stores: ReadonlyRecordStores;
  storageStatus: Pick<RecordStorage, 'onWrite' | 'getUnreadableIds' | 'quarantineInvalidRecords'>;
  achievementService: AchievementService;
  billingService: BillingService;
  complianceService: ComplianceService;
  exportService: ExportService;
  contributionService: ContributionService;
  feedbackService: FeedbackService;
  findDraftService: FindDraftService;
  findNumberCounter: FindNumberCounter;
  findService: FindService;
  flagService: FlagService;
  historySettingsService: HistorySettingsService;
  huntCorrectionService: HuntCorrectionService;
  huntService: HuntService;
  importService: ImportService;
  liveCameraStore: LiveCameraStore;
  mapSettingsService: MapSettingsService;
  offlineAreaService: OfflineAreaService;
  overlayService: OverlayService;
  pdfService: PdfService;
  permissionMonitor: PermissionMonitor;
  permissionService: PermissionService;
  photoService: PhotoService;
  preferencesService: PreferencesService;
  proActionStore: ProActionStore;
  recordingService: RecordingService;
  storeRatingService: StoreRatingService;
  sharingService: SharingService;
  siteService: SiteService;
  syncService: SyncService;
  watchItemService: WatchItemService;
}

/** One user's records and services. Two accounts on one phone share none of them. */
export interface Account extends AccountContext, Omit<AccountServices, 'stores'> {
  huntMergeLog: HuntMergeLog;
  /** Finishes the hunt and ends all other work of this account. Its data stays on the phone. */
  closeAccount(): Promise<void>;
}

type AccountDependencies = Pick<
  AccountContext,
  'adapters' | 'errorLog' | 'locationService' | 'hasProAccess'
> & { withdrawalQueue: WithdrawalQueue };

async function openAccountServices(
  { adapters, errorLog, locationService, hasProAccess, withdrawalQueue }: AccountDependencies,
  userId: string,
  onUnauthorized: (restorableUntil?: string) => void,
  closeController: AbortController,
): Promise<Account> {
  const storage = await openRecordStorage(adapters.keyValueStore, userId);
  const serverClock = await openServerClock(adapters, userId);
  const context: AccountContext = {
    adapters,
    errorLog,
    locationService,
    hasProAccess,
    userId,
    deviceId: await loadDeviceId(adapters),
    apiClient: createAccountApiClient(adapters, closeController.signal, onUnauthorized),
    storage,
    stores: storage.stores,
    serverClock,
    repository: createRecordRepository(storage, serverClock),
    closeSignal: closeController.signal,
  };
  const photoService = createPhotoService(context);
  const preferencesService = createPreferencesService(context);
  const complianceService = await openComplianceService(context, preferencesService);
  const findService = createFindService(context, complianceService);
  const findNumberCounter = await openFindNumberCounter(context);
  const recordingService = await openRecordingService(context);
  const findDraftService = await openFindDraftService({
    ...context,
    findNumberCounter,
    findService,
    photoService,
    preferencesService,
    recordingService,
  });
  const syncService = await openSyncService(context, findNumberCounter, recordingService);
  syncService.onSyncSuccess(() => complianceService.refreshExpiredRules());
  const permissionService = await openPermissionService(context, syncService);
  const flagService = createFlagService(context);
  const siteService = createSiteService(context);
  const exportService = createExportService(context, complianceService);

  return {
    ...context,
    storageStatus: storage,
    achievementService: await openAchievementService(context, syncService.store),
    billingService: await openBillingService(context),
    complianceService,
    exportService,
    contributionService: await openContributionService({
      ...context,
      preferencesService,
      syncStore: syncService.store,
      withdrawalQueue,
    }),
    feedbackService: await openFeedbackService(context),
    findDraftService,
    findNumberCounter,
    findService,
    huntCorrectionService: createHuntCorrectionService(context, recordingService, exportService),
    huntService: createHuntService(context, recordingService),
    flagService,
    huntMergeLog: await openHuntMergeLog(context),
    historySettingsService: await openHistorySettingsService(context),
    importService: await openImportService({ ...context, findNumberCounter, preferencesService }),
    liveCameraStore: createLiveCameraStore(),
    mapSettingsService: await openMapSettingsService(context),
    offlineAreaService: await openOfflineAreaService(context),
    overlayService: await openOverlayService(context, syncService),
    pdfService: createPdfService(context, syncService),
    permissionMonitor: createPermissionMonitor(context, recordingService.store),
    permissionService,
    photoService,
    preferencesService,
    proActionStore: createProActionStore(),
    recordingService,
    storeRatingService: await openStoreRatingService(context, syncService.store),
    sharingService: createSharingService(context, permissionService),
    siteService,
    syncService,
    watchItemService: await openWatchItemService({
      ...context,
      findNumberCounter,
      findService,
      flagService,
      siteService,
    }),
    async closeAccount() {
      await recordingService.endActiveHunt();
      closeController.abort();
    },
  };
}

export async function openAccount(
  dependencies: AccountDependencies,
  userId: string,
  onUnauthorized: (restorableUntil?: string) => void,
): Promise<Account> {
  const closeController = new AbortController();
  try {
    return await openAccountServices(dependencies, userId, onUnauthorized, closeController);
  } catch (error) {
    // The services that did open would overwrite the next attempt's records with outdated ones.
    closeController.abort();
    throw error;
  }
}
