import type { WearAdapters, WearClock, WearDevice } from '../adapters/adapters';
import { createWearStore, type WearStore } from '../store/wearStore';
import { createChangeSaver, type ChangeSaver } from './changeSaver';
import { startDialService } from './dialService';
import { startDisplayMonitor } from './displayMonitor';
import { createFixStorage } from './fixStorage';
import { createGestureService, type GestureService } from './gestureService';
import { createGuidanceService, type GuidanceService } from './guidanceService';
import { createHuntService, type HuntService } from './huntService';
import { createItemService, type ItemService } from './itemService';
import { createLocationService, type LocationService } from './locationService';
import { createNavigationService, type NavigationService } from './navigationService';
import { createNoticeService, type NoticeService } from './noticeService';
import { startOutboxSender } from './outboxSender';
import { startPhoneReceiver } from './phoneReceiver';
import { createReminderService, type ReminderService } from './reminderService';
import { createSettingsService, type SettingsService } from './settingsService';
import { createStateStorage } from './stateStorage';
import { startTrailRecorder } from './trailRecorder';
import { combineStops, type StopService } from './wearContext';

export interface WearServices {
  store: WearStore;
  clock: WearClock;
  gestureService: GestureService;
  guidanceService: GuidanceService;
  huntService: HuntService;
  itemService: ItemService;
  locationService: LocationService;
  navigationService: NavigationService;
  noticeService: NoticeService;
  reminderService: ReminderService;
  settingsService: SettingsService;
  retryFailedSave: ChangeSaver['retryFailedSave'];
  onCrownTurn: WearDevice['onCrownTurn'];
  startServices(): StopService;
}

export function createWearServices(adapters: WearAdapters): WearServices {
  const store = createWearStore(adapters.clock.getNowMs());
  const context = { adapters, store };
  const storage = createStateStorage(context);
  const fixStorage = createFixStorage(context);
  const noticeService = createNoticeService(context);
  const changeSaver = createChangeSaver(context, storage, noticeService);
  const locationService = createLocationService(context);
  const itemService = createItemService(context, changeSaver, locationService);
  const gestureService = createGestureService(context, itemService, noticeService);
  const guidanceService = createGuidanceService(context, locationService);
  const navigationService = createNavigationService(context);
  const reminderService = createReminderService(context, storage);

  return {
    store,
    clock: adapters.clock,
    gestureService,
    guidanceService,
    huntService: createHuntService(context, changeSaver, locationService),
    itemService,
    locationService,
    navigationService,
    noticeService,
    reminderService,
    settingsService: createSettingsService(context, storage, changeSaver),
    retryFailedSave: changeSaver.retryFailedSave,
    onCrownTurn: (listener) => adapters.device.onCrownTurn(listener),

    startServices: () =>
      combineStops([
        // First, because the other listeners of a fix call `getRecentFix`.
        locationService.startService(),
        gestureService.startService(),
        guidanceService.startService(),
        navigationService.startService(),
        noticeService.startService(),
        reminderService.startService(),
        startDialService(context, itemService),
        startTrailRecorder(context, fixStorage),
        startOutboxSender(context),
        startPhoneReceiver(context, { storage, fixStorage, noticeService }),
        startDisplayMonitor(context),
      ]),
  };
}
