import type { LocationFix } from '@furrow/core';

import type { HostState } from './hostState';

type ReplayState = Pick<HostState, 'replay' | 'replayFixes'>;

export function getReplayStatus({
  replay,
  replayFixes,
}: ReplayState): 'none' | 'waiting' | 'playing' | 'finished' {
  if (!replay) return 'none';
  if (replay.timeOffsetMs === null) return 'waiting';
  return replay.nextFixIndex < replayFixes.length ? 'playing' : 'finished';
}

/** Returns the undelivered fixes up to `nowMs`, in file order and with the file's intervals. */
export function getDueReplayFixes(
  { replay, replayFixes }: ReplayState,
  nowMs: number,
): LocationFix[] {
  if (!replay || replay.timeOffsetMs === null) return [];
  const dueFixes: LocationFix[] = [];
  let fix = replayFixes[replay.nextFixIndex];
  while (fix && fix.recordedAtMs + replay.timeOffsetMs <= nowMs) {
    dueFixes.push({ ...fix, recordedAtMs: fix.recordedAtMs + replay.timeOffsetMs });
    fix = replayFixes[replay.nextFixIndex + dueFixes.length];
  }
  return dueFixes;
}
