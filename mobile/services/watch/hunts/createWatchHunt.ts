import { HUNT_DEFAULTS } from '@furrow/core';

import { deleteTrackFile } from '../../hunts/trackFiles';
import { writeTrackVersion } from '../../hunts/trackVersions';
import type { Account } from '../../openAccount';
import { applyWatchEnd } from './huntEnds';
import type { HuntReport } from './huntReports';
import {
  getLiveHunt,
  getStoppedAtMs,
  listLocalHunts,
  MAX_JOINED_BREAK_MS,
  selectTimesWithin,
} from './localHunts';

async function endAbandonedHunt({ recordingService }: Account, nextStartMs: number): Promise<void> {
  const state = recordingService.store.getState();
  const isStopped = state.status === 'paused' || state.status === 'interrupted';
  if (isStopped && nextStartMs - getStoppedAtMs(state) > MAX_JOINED_BREAK_MS) {
    await recordingService.endHunt();
  }
}

async function insertFinishedHunt(
  account: Account,
  { entries, huntId, startedAtMs }: HuntReport,
  endedAtMs: number,
  detectorDescription: string | null,
): Promise<void> {
  const { fields } = await writeTrackVersion(account, { entries, startedAtMs, endedAtMs });
  try {
    await account.repository.insertRecord('hunt', huntId, {
      ...HUNT_DEFAULTS,
      ...fields,
      detectorDescription,
      status: 'finished',
      utcOffsetMinutes: account.adapters.clock.getUtcOffsetMinutes(startedAtMs),
      recordingDeviceId: account.deviceId,
    });
  } catch (error) {
    await deleteTrackFile(account, fields.trackKey);
    throw error;
  }
}

/**
 * Creates the record of a hunt that was started on the watch. It becomes the live hunt if it can.
 * Otherwise, until its `end` arrives, it is stored as finished at its last known activity.
 */
export async function createWatchHunt(account: Account, report: HuntReport): Promise<void> {
  const { adapters, huntMergeLog, recordingService } = account;
  const { activityTimesMs, endTimesMs, huntId, startedAtMs } = report;
  const knownHunts = listLocalHunts(account).filter(
    ({ id }) => huntMergeLog.getState(id).isKnownToWatch,
  );
  for (const hunt of knownHunts) {
    const isEndInTransit = selectTimesWithin(hunt, [startedAtMs]).length > 0;
    if (isEndInTransit) await applyWatchEnd(account, hunt, startedAtMs);
  }
  await endAbandonedHunt(account, startedAtMs);

  const hasEnd = endTimesMs.length > 0;
  const hasSuccessor = knownHunts.some(({ startedAt }) => Date.parse(startedAt) > startedAtMs);
  const isLive = !hasEnd && !hasSuccessor && !getLiveHunt(account);
  const endedAtMs = Math.max(startedAtMs, endTimesMs[0] ?? activityTimesMs.at(-1) ?? 0);
  await huntMergeLog.updateState(huntId, {
    isKnownToWatch: true,
    isStartedOnWatch: true,
    inferredEnd: isLive || hasEnd ? null : { endedAtMs, maxEndMs: adapters.clock.getNowMs() },
  });
  const { detectorDescription } = account.siteService.getHuntDefaults(null);
  if (isLive) {
    await recordingService.startWatchHunt({ id: huntId, startedAtMs, detectorDescription });
  } else {
    await insertFinishedHunt(account, report, endedAtMs, detectorDescription);
  }
}
