import {
  getSpanDistanceMs,
  isWatchItem,
  routeWatchMessage,
  type WatchAcknowledgement,
  type WatchInboxEntry,
  type WatchMessage,
  type WatchMessageRoute,
} from '@furrow/core';

import type { Account } from '../openAccount';
import type { WatchArrival } from './arrivals';
import { buildHuntReports } from './hunts/huntReports';
import { mergeHuntReport } from './hunts/mergeHuntReport';
import { createMessageMerger, type MergeResult } from './messageMerger';
import { deferMessage, quarantineMessage } from './retainedMessages';
import type { WatchSettingsService } from './watchSettingsService';

export type RoutedEntry = WatchInboxEntry & WatchMessageRoute;

interface MergedBatch {
  /** The entries whose effect is durable. The others must be merged again. */
  mergedKeys: string[];
  acknowledgements: WatchAcknowledgement[];
  arrivals: WatchArrival[];
}

/** An undo has no time, and sorts after its item. */
function getSortTimeMs(entry: RoutedEntry): number {
  return 'message' in entry && 'at' in entry.message ? entry.message.at : Number.MAX_SAFE_INTEGER;
}

/** Oldest first, so that the phone numbers finds in the order in which they were dug. */
export function routeEntries(entries: readonly WatchInboxEntry[], userId: string): RoutedEntry[] {
  return entries
    .map((entry) => ({ ...entry, ...routeWatchMessage(entry.json, userId) }))
    .sort((first, second) => getSortTimeMs(first) - getSortTimeMs(second));
}

async function mergeHunts(
  account: Account,
  messages: readonly WatchMessage[],
): Promise<{ arrivals: WatchArrival[]; failedHuntIds: Set<unknown> }> {
  const { closeSignal, errorLog, huntMergeLog } = account;
  const arrivals: WatchArrival[] = [];
  const failedHuntIds = new Set<string>();
  for (const report of buildHuntReports(messages)) {
    if (closeSignal.aborted) break;
    try {
      const wasFinished = huntMergeLog.resolveHunt(report.huntId)?.status === 'finished';
      await mergeHuntReport(account, report);
      const hunt = huntMergeLog.resolveHunt(report.huntId);
      if (hunt?.status === 'finished' && !wasFinished) arrivals.push({ id: hunt.id, type: 'hunt' });
    } catch (error) {
      errorLog.logError('mergeWatchHunt', error);
      failedHuntIds.add(report.huntId);
    }
  }
  return { arrivals, failedHuntIds };
}

/** False for a message that can be merged while the hunt's track file is on another phone. */
function dependsOnHuntMerge({ huntMergeLog }: Account, message: WatchMessage): boolean {
  if (!isWatchItem(message)) return message.type !== 'undo';
  const hunt = message.huntId ? huntMergeLog.resolveHunt(message.huntId) : null;
  const needsTrackPosition = message.lat === null && message.isPhoneInRange !== false;
  return !hunt || getSpanDistanceMs(hunt, message.at) > 0 || needsTrackPosition;
}

/** Hunts come first, so that an item finds its hunt. A failure is logged, and blocks no other hunt. */
export async function mergeEntries(
  account: Account,
  settingsService: WatchSettingsService,
  entries: readonly RoutedEntry[],
): Promise<MergedBatch> {
  const { keyValueStore } = account.adapters;
  const messages = entries.flatMap((entry) => (entry.action === 'merge' ? [entry.message] : []));
  const { arrivals, failedHuntIds } = await mergeHunts(account, messages);
  const mergeMessage = createMessageMerger(account, settingsService);

  async function mergeEntry(entry: RoutedEntry): Promise<MergeResult> {
    if (entry.action === 'merge') return mergeMessage(entry.message);
    if (entry.action === 'quarantine') await quarantineMessage(keyValueStore, entry.json);
    else await deferMessage(keyValueStore, entry.userId, entry.message);
    return {};
  }

  function isBlocked(message: WatchMessage): boolean {
    const hasHuntFailed = 'huntId' in message && failedHuntIds.has(message.huntId);
    return hasHuntFailed && dependsOnHuntMerge(account, message);
  }

  const batch: MergedBatch = { mergedKeys: [], acknowledgements: [], arrivals };
  for (const entry of entries) {
    if (account.closeSignal.aborted) break;
    if (entry.action === 'merge' && isBlocked(entry.message)) continue;
    const message = entry.action === 'quarantine' ? entry : entry.message;
    try {
      const { arrival, ...answer } = await mergeEntry(entry);
      batch.mergedKeys.push(entry.key);
      if (message.id) batch.acknowledgements.push({ id: message.id, findNumber: null, ...answer });
      if (arrival) batch.arrivals.push(arrival);
    } catch (error) {
      account.errorLog.logError('mergeWatchMessage', error);
    }
  }
  return batch;
}
