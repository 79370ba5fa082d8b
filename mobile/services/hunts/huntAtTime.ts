import { findSpanAt, MS_PER_HOUR, type Hunt } from '@furrow/core';

import type { RecordingState } from '../../store/recordingStore';

/** A hunt that has been paused for longer than this was probably forgotten. */
const MAX_PAUSE_SPAN_MS = 4 * MS_PER_HOUR;

function getLiveEndMs({ status, periods, lastFixAtMs }: RecordingState): number {
  if (status === 'recording') return Infinity;
  const lastPeriod = periods.at(-1);
  const lastEventMs = lastPeriod?.endMs ?? lastPeriod?.startMs ?? 0;
  if (status === 'paused') return lastEventMs + MAX_PAUSE_SPAN_MS;
  return Math.max(lastEventMs, lastFixAtMs ?? 0);
}

/** The hunt that an item logged at `atMs` joins. Another phone's unfinished hunt does not count. */
export function findHuntAt(
  hunts: readonly Hunt[],
  recording: RecordingState,
  atMs: number,
): Hunt | null {
  const spans = hunts
    .filter(({ id, endedAt }) => endedAt !== null || id === recording.huntId)
    .map((hunt) => {
      const startMs = Date.parse(hunt.startedAt);
      if (hunt.endedAt !== null) return { hunt, startMs, endMs: Date.parse(hunt.endedAt) };
      // `periods` follow the phone's clock when it is set back.
      const liveStartMs = recording.periods[0]?.startMs ?? startMs;
      return { hunt, startMs: liveStartMs, endMs: getLiveEndMs(recording) };
    });
  return findSpanAt(spans, atMs)?.hunt ?? null;
}
