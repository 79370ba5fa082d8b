import {
  getNextWatchFindNumber,
  getNextWatchFlagNumber,
  getOpenFlags,
  getRecentItems,
  isAccurateFix,
  isAtFlag,
  type AccurateFix,
  type FlagOutcome,
  type WatchFlagOutcome,
  type WatchItem,
  type WatchItemType,
  type WatchOpenFlag,
  type WatchUndo,
} from '@furrow/core';

import { selectUnfinishedHunt, selectUserId } from '../store/selectors';
import type { WearState } from '../store/wearStore';
import type { Change, ChangeSaver } from './changeSaver';
import type { LocationService } from './locationService';
import type { WearContext } from './wearContext';

/** The time, position, user, hunt and link at one instant. */
export type ItemSnapshot = Required<Omit<WatchItem, 'id' | 'type' | 'findNumber' | 'flagNumber'>>;

export interface ItemService {
  captureSnapshot(): ItemSnapshot;
  logItem(type: WatchItemType, snapshot?: ItemSnapshot): Promise<void>;
  /** Reopens `closedFlag` in the same write. */
  removeItem(itemId: string, closedFlag?: WatchOpenFlag | null): Promise<void>;
  /** Logs the find or trash, if `outcome` is one, and closes `flag` in the same write. */
  digFlag(flag: WatchOpenFlag, outcome: FlagOutcome): Promise<void>;
  /** Logs no item. A null `outcome` reopens `flag`. */
  setFlagOutcome(flag: WatchOpenFlag, outcome: FlagOutcome | null): Promise<void>;
}

function getSnapshotFix({ lat, lon, accuracyM, at }: ItemSnapshot): AccurateFix | null {
  if (lat === null || lon === null) return null;
  const fix = { lat, lon, accuracyM, recordedAtMs: at };
  return isAccurateFix(fix) ? fix : null;
}

function findFlagAt({ outbox }: WearState, snapshot: ItemSnapshot): WatchOpenFlag | null {
  const fix = getSnapshotFix(snapshot);
  if (!fix) return null;
  return getOpenFlags(outbox, fix).find((flag) => isAtFlag(flag, fix, false)) ?? null;
}

export function createItemService(
  { adapters: { clock, device }, store }: WearContext,
  { saveChange }: ChangeSaver,
  locationService: LocationService,
): ItemService {
  function captureSnapshot(): ItemSnapshot {
    const state = store.getState();
    const hunt = selectUnfinishedHunt(state);
    const fix = locationService.getRecentFix();
    return {
      at: Math.round(clock.getNowMs()),
      lat: fix?.lat ?? null,
      lon: fix?.lon ?? null,
      accuracyM: fix?.accuracyM ?? null,
      userId: selectUserId(state),
      huntId: hunt?.id ?? null,
      huntStartedAtMs: hunt?.startedAtMs ?? null,
      isPhoneInRange: state.isPhoneReachable,
    };
  }

  function buildItem(
    { outbox }: WearState,
    type: WatchItemType,
    snapshot: ItemSnapshot,
  ): WatchItem {
    const item = { id: device.createUuid(), type, ...snapshot };
    if (type === 'trash') return item;
    return type === 'find'
      ? { ...item, findNumber: getNextWatchFindNumber(outbox) }
      : { ...item, flagNumber: getNextWatchFlagNumber(outbox, getSnapshotFix(snapshot)) };
  }

  function buildFlagOutcome(flag: WatchOpenFlag, outcome: FlagOutcome | null): WatchFlagOutcome {
    const { at, userId } = captureSnapshot();
    return { id: device.createUuid(), type: 'flagOutcome', at, userId, flagId: flag.id, outcome };
  }

  function buildRemoval(
    state: WearState,
    itemId: string,
    closedFlag: WatchOpenFlag | null,
  ): Change | null {
    const item = getRecentItems(state.outbox).find(({ id }) => id === itemId);
    if (!item || item.status === 'removing') return null;

    const undo: WatchUndo = {
      id: device.createUuid(),
      type: 'undo',
      itemId,
      itemType: item.type,
      userId: selectUserId(state),
      huntId: item.huntId,
    };
    return {
      messages: closedFlag ? [undo, buildFlagOutcome(closedFlag, null)] : [undo],
      vibration: 'undo',
      // The phone refuses the undo of an item that the user has edited there.
      notice: { type: item.status === 'stored' ? 'removing' : 'removed', undo },
    };
  }

  function setFlagOutcome(flag: WatchOpenFlag, outcome: FlagOutcome | null): Promise<void> {
    const message = buildFlagOutcome(flag, outcome);
    return saveChange('change', () => ({
      messages: [message],
      vibration: outcome ? 'confirmation' : 'undo',
      notice: { type: outcome ? 'flagClosed' : 'flagReopened', flag },
    }));
  }

  return {
    captureSnapshot,
    setFlagOutcome,

    logItem: (type, snapshot = captureSnapshot()) =>
      saveChange(type, (state) => {
        const item = buildItem(state, type, snapshot);
        const nearbyFlag = type === 'flag' ? null : findFlagAt(state, snapshot);
        return {
          messages: [item],
          vibration: type,
          notice: { type: 'saved', item, closedFlag: null, nearbyFlag },
        };
      }),

    removeItem: (itemId, closedFlag = null) =>
      saveChange('change', (state) => buildRemoval(state, itemId, closedFlag)),

    digFlag(flag, outcome) {
      if (outcome === 'nothing') return setFlagOutcome(flag, outcome);

      const snapshot = captureSnapshot();
      return saveChange(outcome, (state) => {
        const item = buildItem(state, outcome, snapshot);
        return {
          messages: [item, buildFlagOutcome(flag, outcome)],
          vibration: outcome,
          notice: { type: 'saved', item, closedFlag: flag, nearbyFlag: null },
        };
      });
    },
  };
}
