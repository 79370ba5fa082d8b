import { MS_PER_HOUR, type Hunt } from '@furrow/core';

import type { RecordingState } from '../../../store/recordingStore';
import type { Account } from '../../openAccount';

/** Two unfinished hunts with a longer time without activity between them are separate outings. */
export const MAX_JOINED_BREAK_MS = MS_PER_HOUR;

/** The unfinished hunt of this phone. */
export function getLiveHunt({ recordingService, stores }: Account): Hunt | undefined {
  const { huntId } = recordingService.store.getState();
  return huntId ? stores.hunt.getState().getById(huntId) : undefined;
}

/** The hunts that this phone or its watch recorded. */
export function listLocalHunts({ deviceId, stores }: Account): Hunt[] {
  return stores.hunt
    .getState()
    .getAll()
    .filter(({ importId, recordingDeviceId }) => !importId && recordingDeviceId === deviceId);
}

export function getEndMs({ endedAt }: Hunt): number {
  return endedAt === null ? Infinity : Date.parse(endedAt);
}

/** Excludes `endedAt`, so that a hunt does not overlap one that starts at its end. */
export function selectTimesWithin(hunt: Hunt, timesMs: readonly number[]): number[] {
  const startMs = Date.parse(hunt.startedAt);
  const endMs = getEndMs(hunt);
  return timesMs.filter((atMs) => atMs >= startMs && atMs < endMs);
}

/** The time of the live hunt's latest start, pause or resume. */
export function getStatusChangedAtMs({ periods }: RecordingState): number {
  const period = periods.at(-1);
  return period?.endMs ?? period?.startMs ?? 0;
}

/** The last time at which a paused or interrupted hunt was recording. */
export function getStoppedAtMs(state: RecordingState): number {
  const changedAtMs = getStatusChangedAtMs(state);
  return state.status === 'paused' ? changedAtMs : Math.max(changedAtMs, state.lastFixAtMs ?? 0);
}
