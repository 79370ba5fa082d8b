import type { WearAdapters } from '../adapters/adapters';
import type { WearDevice } from '../adapters/device/device';
import { createWearStore, type WearStore } from '../store/wearStore';
import { startDisplayMonitor } from './displayMonitor';
import { createGestureService, type GestureService } from './gestureService';
import { createItemService, type ItemService } from './itemService';
import { createLocationService, type LocationService } from './locationService';
import { createNoticeService } from './noticeService';
import { startOutboxSender } from './outboxSender';
import { startPhoneReceiver } from './phoneReceiver';
import { createStateStorage } from './stateStorage';
import { combineStops, runInBackground, type StopService } from './wearContext';

export interface WearServices {
  store: WearStore;
  gestureService: GestureService;
  itemService: ItemService;
  locationService: LocationService;
  /** Does nothing when the services are running. */
  startServices(): void;
  /** Also stops the GPS. Queued messages stay in storage and in the transport. */
  stopServices(): void;
  exitApp(): void;
  onBackPress: WearDevice['onBackPress'];
}

export function createWearServices(adapters: WearAdapters): WearServices {
  const store = createWearStore(adapters.clock.getNowMs());
  const context = { adapters, store };
  const storage = createStateStorage(context);
  const noticeService = createNoticeService(context);
  const locationService = createLocationService(context);
  const itemService = createItemService(context, { storage, locationService, noticeService });
  const gestureService = createGestureService(context, itemService);
  let stopRunningServices: StopService | null = null;

  function stopServices(): void {
    stopRunningServices?.();
    stopRunningServices = null;
  }

  return {
    store,
    gestureService,
    itemService,
    locationService,
    stopServices,
    onBackPress: (listener) => adapters.device.onBackPress(listener),

    startServices() {
      stopRunningServices ??= combineStops([
        gestureService.startService(),
        noticeService.startService(),
        locationService.startService(),
        startOutboxSender(context),
        startPhoneReceiver(context, storage),
        startDisplayMonitor(context),
      ]);
    },

    exitApp() {
      stopServices();
      runInBackground('exitApp', adapters.device.exitApp());
    },
  };
}
