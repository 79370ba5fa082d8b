import { isFinishedHunt, type Hunt } from '@furrow/core';

import { sortByTime } from '../history/sortByTime';

export function findLatestFinishedHunt(hunts: readonly Hunt[]): Hunt | undefined {
  return sortByTime(hunts.filter(isFinishedHunt), ({ startedAt }) => startedAt).at(-1);
}
