import type { WatchItem, WatchItemType, WatchMessage } from '@furrow/core';
import { Mutex } from 'async-mutex';

import { addWatchMessage } from '../store/durableState';
import { selectUndoableItem, selectUnfinishedHunt } from '../store/selectors';
import type { LocationService } from './locationService';
import type { NoticeService } from './noticeService';
import { playVibration } from './playVibration';
import type { StateStorage } from './stateStorage';
import type { WearContext } from './wearContext';

/** The time, position, user and hunt at one instant. */
export type ItemSnapshot = Required<Omit<WatchItem, 'id' | 'type'>>;

/** A failed write never rejects: it vibrates and shows a notice that holds the message. */
export interface ItemService {
  captureSnapshot(): ItemSnapshot;
  logItem(type: WatchItemType, snapshot?: ItemSnapshot): Promise<void>;
  undoLastItem(): Promise<void>;
  retryFailedSave(): Promise<void>;
}

interface ItemServiceDependencies {
  storage: StateStorage;
  locationService: LocationService;
  noticeService: NoticeService;
}

export function createItemService(
  context: WearContext,
  { storage, locationService, noticeService }: ItemServiceDependencies,
): ItemService {
  const { adapters, store } = context;
  // A second press of Undo or Try again must see the result of the first.
  const mutex = new Mutex();

  function captureSnapshot(): ItemSnapshot {
    const state = store.getState();
    const fix = locationService.getRecentFix();
    return {
      at: Math.round(adapters.clock.getNowMs()),
      lat: fix?.lat ?? null,
      lon: fix?.lon ?? null,
      accuracyM: fix?.accuracyM ?? null,
      userId: state.outbox.huntState?.userId ?? null,
      huntId: selectUnfinishedHunt(state)?.id ?? null,
    };
  }

  async function saveMessage(message: WatchMessage): Promise<void> {
    locationService.recordActivity();
    try {
      await storage.updateState((state) => addWatchMessage(state, message));
    } catch (error) {
      console.warn(`Saving ${message.type} ${message.id} failed:`, error);
      playVibration(context, 'failure');
      noticeService.showNotice({ type: 'saveFailed', message });
      return;
    }

    playVibration(context, message.type);
    noticeService.showNotice(
      message.type === 'undo'
        ? { type: 'undone', itemType: message.itemType }
        : { type: 'saved', item: message },
    );
  }

  return {
    captureSnapshot,

    logItem: (type, snapshot = captureSnapshot()) =>
      mutex.runExclusive(() =>
        saveMessage({ id: adapters.device.createUuid(), type, ...snapshot }),
      ),

    undoLastItem: () =>
      mutex.runExclusive(async () => {
        const item = selectUndoableItem(store.getState());
        if (!item) return;
        await saveMessage({
          id: adapters.device.createUuid(),
          type: 'undo',
          itemId: item.id,
          itemType: item.type,
          userId: item.userId,
          huntId: item.huntId,
        });
      }),

    retryFailedSave: () =>
      mutex.runExclusive(async () => {
        const { notice } = store.getState();
        if (notice?.type === 'saveFailed') await saveMessage(notice.message);
      }),
  };
}
