import { isFinishedHunt, sortByTime, type Hunt } from '@furrow/core';

export function findLatestFinishedHunt(hunts: readonly Hunt[]): Hunt | undefined {
  return sortByTime(hunts.filter(isFinishedHunt), ({ startedAt }) => startedAt).at(-1);
}
