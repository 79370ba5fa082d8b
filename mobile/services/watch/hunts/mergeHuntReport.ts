import { checkPermissionsAt, isFixEntry, type Hunt, type TrackEntry } from '@furrow/core';

import type { Account } from '../../openAccount';
import { buildItemSiteEdits } from '../../sites/siteEdits';
import { createWatchHunt } from './createWatchHunt';
import { applyWatchEnd, extendInferredEnd } from './huntEnds';
import type { HuntReport } from './huntReports';
import { joinConcurrentHunts } from './joinHunts';
import { getEndMs, listLocalHunts } from './localHunts';

/** A version of the track that another phone wrote is downloaded only on request. */
async function fetchTrack({ syncService }: Account, hunt: Hunt): Promise<void> {
  if (hunt.endedAt) await syncService.fetchMedia(hunt.trackKey);
}

/** Checks the hunt's first position from the watch against the user's sites and permissions. */
async function locateHunt(account: Account, hunt: Hunt, { position }: HuntReport): Promise<void> {
  const { huntMergeLog, repository, siteService, stores } = account;
  const { isLocated, isStartedOnWatch } = huntMergeLog.getState(hunt.id);
  if (isLocated || !position) return;

  const permissions = stores.permission.getState().getAll();
  const check = checkPermissionsAt(permissions, position, Date.parse(hunt.startedAt));
  if (isStartedOnWatch && !hunt.siteId) {
    const defaults = siteService.getHuntDefaults(position);
    const changes = {
      siteId: defaults.siteId,
      siteName: hunt.siteName ?? defaults.siteName,
      permissionId: hunt.permissionId ?? check.suggestion?.id ?? defaults.permissionId,
    };
    await repository.writeEdits([
      ...buildItemSiteEdits(stores, hunt, changes.siteId),
      { type: 'update', entity: 'hunt', id: hunt.id, changes },
    ]);
  }
  await huntMergeLog.updateState(hunt.id, { isLocated: true });
}

async function checkPermissions(account: Account, hunt: Hunt, report: HuntReport): Promise<void> {
  const positions = [report.position, ...report.entries.filter(isFixEntry)];
  account.permissionMonitor.checkPositions(
    hunt.id,
    positions.filter((position) => position !== null),
  );
}

function isWithinHunt(hunt: Hunt, { recordedAtMs }: TrackEntry): boolean {
  return recordedAtMs >= Date.parse(hunt.startedAt) && recordedAtMs <= getEndMs(hunt);
}

/** Out of range, the watch records under the old `huntId` after the phone has started a new hunt. */
async function addLaterFixes(account: Account, hunt: Hunt, report: HuntReport): Promise<void> {
  const endMs = getEndMs(hunt);
  const fixes = report.entries.filter((entry) => isFixEntry(entry) && entry.recordedAtMs > endMs);
  const laterHunts = listLocalHunts(account).filter((other) => getEndMs(other) > endMs);
  for (const laterHunt of laterHunts) {
    const entries = fixes.filter((fix) => isWithinHunt(laterHunt, fix));
    if (entries.length > 0) await account.recordingService.addWatchEntries(laterHunt.id, entries);
  }
}

async function addEntries(account: Account, hunt: Hunt, report: HuntReport): Promise<void> {
  const entries = report.entries.filter((entry) => isWithinHunt(hunt, entry));
  if (entries.length > 0) await account.recordingService.addWatchEntries(hunt.id, entries);
}

async function applyEnds(account: Account, hunt: Hunt, report: HuntReport): Promise<void> {
  const { huntMergeLog } = account;
  const { appliedEndsMs } = huntMergeLog.getState(hunt.id);
  const newEndsMs = report.endTimesMs.filter((atMs) => !appliedEndsMs.includes(atMs));
  if (newEndsMs.length === 0) return;

  for (const atMs of newEndsMs) {
    await applyWatchEnd(account, account.repository.getRecord('hunt', hunt.id), atMs);
  }
  await huntMergeLog.updateState(hunt.id, {
    appliedEndsMs: [...appliedEndsMs, ...newEndsMs],
    inferredEnd: null,
  });
}

const MERGE_STEPS = [
  fetchTrack,
  extendInferredEnd,
  locateHunt,
  joinConcurrentHunts,
  addEntries,
  addLaterFixes,
  applyEnds,
  checkPermissions,
];

/** Durable when it resolves, and idempotent. A report about a deleted hunt changes nothing. */
export async function mergeHuntReport(account: Account, report: HuntReport): Promise<void> {
  const { huntMergeLog, storage } = account;
  if (!storage.getStoredRecord('hunt', report.huntId)) await createWatchHunt(account, report);
  await huntMergeLog.updateState(report.huntId, { isKnownToWatch: true });

  for (const runStep of MERGE_STEPS) {
    const hunt = huntMergeLog.resolveHunt(report.huntId);
    if (hunt) await runStep(account, hunt, report);
  }
}
