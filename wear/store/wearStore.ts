import {
  EMPTY_OUTBOX,
  outboxSchema,
  type CurrentHunt,
  type WatchFixChunk,
  type WatchItem,
  type WatchItemType,
  type WatchOpenFlag,
  type WatchReminder,
  type WatchUndo,
} from '@furrow/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** It is stored under one key, so each write is atomic. Format 1 lacks the keys with a default. */
export const durableStateSchema = z.object({
  outbox: outboxSchema,
  isRainLocked: z.boolean().default(false),
  /** The ids of answered reminders, and of ended hunts whose totals were closed. */
  dismissedIds: z.array(z.string()).default([]),
});
export type DurableState = z.infer<typeof durableStateSchema>;

export const EMPTY_DURABLE_STATE = durableStateSchema.parse({ outbox: EMPTY_OUTBOX });

export interface SavedNotice {
  type: 'saved';
  item: WatchItem;
  /** The flag that `item` closed. */
  closedFlag: WatchOpenFlag | null;
  /** The open flag at the position of `item`. */
  nearbyFlag: WatchOpenFlag | null;
}

/** A message that covers the face. Gestures keep working under it. */
export type Notice =
  | SavedNotice
  | { type: 'flagClosed' | 'flagReopened'; flag: WatchOpenFlag }
  | { type: 'removing' | 'removed' | 'kept'; undo: WatchUndo }
  | { type: 'saveFailed'; subject: WatchItemType | 'change' }
  | { type: 'noHunt' };

export type GpsStatus = 'off' | 'searching' | 'ready' | 'denied';

export type Page = 'face' | 'controls' | 'recent' | 'flags';

export interface Guidance {
  flag: WatchOpenFlag;
  otherFlagCount: number;
  /** Null without a fix. */
  distanceM: number | null;
  arrowDeg: number | null;
  /** Null until the wearer is at `flag`. */
  arrivalRadiusM: number | null;
}

export interface WearState extends DurableState {
  /** False until storage and the link status have been read. */
  isLoaded: boolean;
  /** `getCurrentHunt(outbox)`, kept here so that a fix does not have to read the whole outbox. */
  hunt: CurrentHunt | null;
  /** Unacknowledged, oldest first. */
  chunks: WatchFixChunk[];
  isTrailSaveFailing: boolean;
  /** Advances each second while the display is awake, and each minute while it is dimmed. */
  nowMs: number;
  isDimmed: boolean;
  isPhoneReachable: boolean;
  gpsStatus: GpsStatus;
  page: Page;
  notice: Notice | null;
  reminder: WatchReminder | null;
  /** `turnedAtMs` is the start of the countdown, on the monotonic clock. */
  dial: { selection: WatchItemType; turnedAtMs: number } | null;
  /** Null unless `page` is `flags` and an open flag is near. */
  guidance: Guidance | null;
}

export type WearStore = StoreApi<WearState>;

export function createWearStore(nowMs: number): WearStore {
  return createStore<WearState>(() => ({
    ...EMPTY_DURABLE_STATE,
    isLoaded: false,
    hunt: null,
    chunks: [],
    isTrailSaveFailing: false,
    nowMs,
    isDimmed: false,
    isPhoneReachable: false,
    gpsStatus: 'off',
    page: 'face',
    notice: null,
    reminder: null,
    dial: null,
    guidance: null,
  }));
}
