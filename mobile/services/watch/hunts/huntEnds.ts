import { HUNT_SPAN_TOLERANCE_MS, type Find, type Flag, type Hunt } from '@furrow/core';

import type { RecordingState } from '../../../store/recordingStore';
import { readTrackEntries } from '../../hunts/trackFiles';
import type { Account } from '../../openAccount';
import type { RecordEdit } from '../../storage/recordEdits';
import type { HuntReport } from './huntReports';
import { getEndMs, getLiveHunt, getStoppedAtMs } from './localHunts';

type HuntItem = (Find | Flag) & { entity: 'find' | 'flag' };

export function listHuntItems({ stores }: Account, huntId: string): HuntItem[] {
  return (['find', 'flag'] as const).flatMap((entity) =>
    stores[entity]
      .getState()
      .getByHuntId(huntId)
      .map((record) => ({ ...record, entity })),
  );
}

export function buildMoveEdit({ entity, id }: HuntItem, hunt: Hunt | null): RecordEdit {
  const changes = { huntId: hunt?.id ?? null, siteId: hunt?.siteId ?? null };
  return { type: 'update', entity, id, changes };
}

async function moveEnd(
  { recordingService }: Account,
  hunt: Hunt,
  endedAtMs: number,
): Promise<void> {
  await recordingService.reviseTrack(hunt.id, (track) => ({ ...track, endedAtMs }));
}

async function isResumedAfter(account: Account, hunt: Hunt, atMs: number): Promise<boolean> {
  const entries = (await readTrackEntries(account, hunt)) ?? [];
  return entries.some(({ type, recordedAtMs }) => type === 'resume' && recordedAtMs > atMs);
}

/** Ends the live hunt at `atMs`, or shortens a finished one. Later fixes are erased. */
export async function applyWatchEnd(account: Account, hunt: Hunt, atMs: number): Promise<void> {
  const { huntMergeLog, recordingService, repository } = account;
  const isResumedOnOtherPhone = hunt.endedAt === null && hunt.id !== getLiveHunt(account)?.id;
  if (isResumedOnOtherPhone) return;

  const { latestStartMs, minEndMs } = huntMergeLog.getState(hunt.id);
  if (atMs < latestStartMs || (await isResumedAfter(account, hunt, atMs))) {
    // Only the earlier part of a joined or resumed hunt has ended.
    await recordingService.addWatchEntries(hunt.id, [{ type: 'pause', recordedAtMs: atMs }]);
    return;
  }

  const endedAtMs = Math.max(atMs, minEndMs, Date.parse(hunt.startedAt));
  const laterItems = listHuntItems(account, hunt.id).filter(
    ({ createdAt }) => Date.parse(createdAt) > endedAtMs + HUNT_SPAN_TOLERANCE_MS,
  );
  const hasContinuedOnPhone = laterItems.some(({ source }) => source === 'phone');
  if (hasContinuedOnPhone || endedAtMs > getEndMs(hunt)) return;

  if (hunt.endedAt === null) await recordingService.endHunt({ atMs: endedAtMs });
  else if (endedAtMs < getEndMs(hunt)) {
    await moveEnd(account, hunt, endedAtMs);
  }
  // These items overtook the `end`.
  await repository.writeEdits(
    laterItems.map((item) =>
      buildMoveEdit(item, recordingService.findHuntAt(Date.parse(item.createdAt))),
    ),
  );
}

/**
 * The phone ends a paused or interrupted hunt where it stopped, but a watch that is out of range
 * may have recorded since. `lastState` is the recording's state before the end.
 */
export async function recordInferredEnd(
  { adapters, huntMergeLog }: Account,
  lastState: RecordingState,
): Promise<void> {
  const hunt = lastState.huntId && huntMergeLog.resolveHunt(lastState.huntId);
  if (!hunt || hunt.endedAt === null || lastState.status === 'recording') return;

  const endedAtMs = getEndMs(hunt);
  const isChosenByUser = endedAtMs < getStoppedAtMs(lastState);
  if (isChosenByUser) return;
  const inferredEnd = { endedAtMs, maxEndMs: adapters.clock.getNowMs() };
  await huntMergeLog.updateState(hunt.id, { inferredEnd });
}

/** Moves an inferred end to the latest activity in `report`, unless the user has trimmed it. */
export async function extendInferredEnd(
  account: Account,
  hunt: Hunt,
  { activityTimesMs }: HuntReport,
): Promise<void> {
  const { huntMergeLog } = account;
  const { inferredEnd } = huntMergeLog.getState(hunt.id);
  if (!inferredEnd || getEndMs(hunt) < inferredEnd.endedAtMs) return;

  const endedAtMs = activityTimesMs.findLast((atMs) => atMs <= inferredEnd.maxEndMs) ?? 0;
  if (endedAtMs <= getEndMs(hunt)) return;
  await moveEnd(account, hunt, endedAtMs);
  await huntMergeLog.updateState(hunt.id, { inferredEnd: { ...inferredEnd, endedAtMs } });
}
