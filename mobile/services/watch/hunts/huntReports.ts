import {
  getWatchItemPosition,
  isAccurateFix,
  isFixEntry,
  isWatchHuntEvent,
  isWatchItem,
  sortEntries,
  type Position,
  type TrackEntry,
  type WatchMessage,
} from '@furrow/core';

/** What one batch of messages says about one hunt. Any other message can still be in transit. */
export interface HuntReport {
  huntId: string;
  startedAtMs: number;
  /** The times of the start and of every event, item and fix, in ascending order. */
  activityTimesMs: number[];
  /** The fixes, pauses and resumes, oldest first. */
  entries: TrackEntry[];
  /** The `at` of each `end`, in ascending order. */
  endTimesMs: number[];
  /** That of the start, or else of the first fix or item. */
  position: Position | null;
}

function listEntries(message: WatchMessage): TrackEntry[] {
  if (message.type === 'pause' || message.type === 'resume') {
    return [{ type: message.type, recordedAtMs: message.at }];
  }
  if (message.type !== 'fixes') return [];
  return message.fixes
    .map(([recordedAtMs, lat, lon, accuracyM]) => ({ recordedAtMs, lat, lon, accuracyM }))
    .filter(isAccurateFix)
    .map((fix) => ({ ...fix, type: 'watchFix' }));
}

function sortTimes(timesMs: number[]): number[] {
  return timesMs.sort((firstMs, secondMs) => firstMs - secondMs);
}

function buildReport(huntId: string, startedAtMs: number, messages: WatchMessage[]): HuntReport {
  const entries = sortEntries(messages.flatMap(listEntries));
  const events = messages.filter(isWatchHuntEvent);
  const items = messages.filter(isWatchItem);
  const positions = [
    ...events.map(({ lat = null, lon = null }) =>
      lat === null || lon === null ? null : { lat, lon },
    ),
    entries.find(isFixEntry),
    ...items.map(getWatchItemPosition),
  ];
  return {
    huntId,
    startedAtMs,
    entries,
    activityTimesMs: sortTimes([
      startedAtMs,
      ...entries.map(({ recordedAtMs }) => recordedAtMs),
      ...[...events, ...items].map(({ at }) => at),
    ]),
    endTimesMs: sortTimes(events.filter(({ type }) => type === 'end').map(({ at }) => at)),
    position: positions.find(Boolean) ?? null,
  };
}

/** In the order of `startedAtMs`. A message without `huntStartedAtMs` belongs to no report. */
export function buildHuntReports(messages: readonly WatchMessage[]): HuntReport[] {
  const groupsByHuntId = new Map<string, { startedAtMs: number; messages: WatchMessage[] }>();
  for (const message of messages) {
    if (!('huntStartedAtMs' in message) || !message.huntId || !message.huntStartedAtMs) continue;
    const { huntId, huntStartedAtMs: startedAtMs } = message;
    const group = groupsByHuntId.get(huntId) ?? { startedAtMs, messages: [] };
    group.messages.push(message);
    groupsByHuntId.set(huntId, group);
  }
  return [...groupsByHuntId]
    .map(([huntId, group]) => buildReport(huntId, group.startedAtMs, group.messages))
    .sort((first, second) => first.startedAtMs - second.startedAtMs);
}
