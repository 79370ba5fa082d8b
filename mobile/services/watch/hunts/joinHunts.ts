import {
  joinNotes,
  selectNewEntries,
  type Hunt,
  type RecordChanges,
  type TrackEntry,
} from '@furrow/core';

import { readTrackEntries } from '../../hunts/trackFiles';
import type { Account } from '../../openAccount';
import { buildItemSiteEdits } from '../../sites/siteEdits';
import { buildMoveEdit, listHuntItems } from './huntEnds';
import type { HuntReport } from './huntReports';
import { getEndMs, listLocalHunts, MAX_JOINED_BREAK_MS, selectTimesWithin } from './localHunts';

/**
 * Another hunt during which the watch was active in `hunt`. Comparing spans alone would join a
 * forgotten hunt to every later one.
 */
function findConcurrentHunt(account: Account, hunt: Hunt, report: HuntReport): Hunt | undefined {
  const { getState } = account.huntMergeLog;
  if (!getState(report.huntId).isStartedOnWatch) return undefined;

  const endMs = getEndMs(hunt);
  const timesMs = [report.startedAtMs, ...selectTimesWithin(hunt, report.activityTimesMs)];
  const { inferredEnd } = getState(hunt.id);
  const isStillRunning = inferredEnd !== null && report.endTimesMs.length === 0;

  return listLocalHunts(account).find((other) => {
    if (other.id === hunt.id) return false;
    if (selectTimesWithin(other, timesMs).length > 0) return true;
    if (getEndMs(other) <= endMs) return false;

    const otherStartMs = Date.parse(other.startedAt);
    if (!isStillRunning || getState(other.id).isKnownToWatch) return otherStartMs < endMs;
    // A watch without GPS reports nothing between two items.
    return otherStartMs <= Math.min(endMs + MAX_JOINED_BREAK_MS, inferredEnd.maxEndMs);
  });
}

/** What the user entered on the phone takes precedence. */
function mergeDetails(phoneHunt: Hunt, watchHunt: Hunt): RecordChanges<'hunt'> {
  const { siteId, siteName } = phoneHunt.siteName ? phoneHunt : watchHunt;
  return {
    siteId,
    siteName,
    permissionId: phoneHunt.permissionId ?? watchHunt.permissionId,
    detectorDescription: phoneHunt.detectorDescription ?? watchHunt.detectorDescription,
    trashKg: phoneHunt.trashKg ?? watchHunt.trashKg,
    notes: joinNotes(phoneHunt.notes, watchHunt.notes),
  };
}

async function readEntries(account: Account, hunt: Hunt): Promise<TrackEntry[]> {
  await account.syncService.fetchMedia(hunt.trackKey);
  const entries = await readTrackEntries(account, hunt);
  if (!entries) throw new Error(`Cannot join hunt ${hunt.id}: ${hunt.trackKey} is missing`);
  return entries;
}

/** Each step can be repeated, and `source` is deleted last, so an interrupted join loses nothing. */
async function joinHunts(account: Account, watchHunt: Hunt, phoneHunt: Hunt): Promise<Hunt> {
  const { huntMergeLog, huntService, recordingService, repository } = account;
  // A trim of the phone's hunt must not erase what the watch recorded in its own.
  const isPhoneHuntTrimmed = phoneHunt.endedAt !== null && phoneHunt.erasedRanges.length > 0;
  const [target, source] =
    watchHunt.endedAt && !isPhoneHuntTrimmed ? [phoneHunt, watchHunt] : [watchHunt, phoneHunt];
  const startTimesMs = [target, source].map(({ startedAt }) => Date.parse(startedAt));
  const startedAtMs = Math.min(...startTimesMs);
  const latestStartMs = Math.max(...startTimesMs);
  // A hunt that was ended while paused must not pause the rest of the joined one.
  const isKept = ({ type, recordedAtMs }: TrackEntry): boolean =>
    type !== 'pause' || recordedAtMs !== getEndMs(phoneHunt);
  const entries = (await readEntries(account, source)).filter(isKept);
  // The later start ends any pause of the earlier hunt. A `resume` alone would mark an interruption.
  entries.push(
    { type: 'pause', recordedAtMs: latestStartMs },
    { type: 'resume', recordedAtMs: latestStartMs },
  );

  if (target.endedAt) {
    await recordingService.reviseTrack(target.id, (track) => ({
      entries: [...track.entries.filter(isKept), ...selectNewEntries(track.entries, entries)],
      startedAtMs,
      endedAtMs: Math.max(track.endedAtMs, getEndMs(source)),
    }));
  } else {
    await recordingService.moveHuntStart(startedAtMs);
    await recordingService.addWatchEntries(target.id, entries);
  }

  const details = mergeDetails(phoneHunt, watchHunt);
  await repository.writeEdits(buildItemSiteEdits(account.stores, target, details.siteId ?? null));
  const hunt = await repository.updateRecord('hunt', target.id, details);
  const items = listHuntItems(account, source.id);
  await repository.writeEdits(items.map((item) => buildMoveEdit(item, hunt)));
  const states = [target, source].map(({ id }) => huntMergeLog.getState(id));
  const phoneEndMs = phoneHunt.endedAt ? getEndMs(phoneHunt) : 0;
  await huntMergeLog.updateState(target.id, {
    isKnownToWatch: true,
    latestStartMs: Math.max(latestStartMs, ...states.map((state) => state.latestStartMs)),
    minEndMs: Math.max(phoneEndMs, ...states.map(({ minEndMs }) => minEndMs)),
    inferredEnd: hunt.endedAt ? huntMergeLog.getState(watchHunt.id).inferredEnd : null,
  });
  await huntMergeLog.updateState(source.id, { joinedHuntId: target.id });
  await huntService.deleteHunt(source.id);
  return hunt;
}

/** Makes one hunt of `hunt` and each hunt that the phone started while the devices were apart. */
export async function joinConcurrentHunts(
  account: Account,
  hunt: Hunt,
  report: HuntReport,
): Promise<void> {
  const phoneHunt = findConcurrentHunt(account, hunt, report);
  if (!phoneHunt) return;
  await joinConcurrentHunts(account, await joinHunts(account, hunt, phoneHunt), report);
}
