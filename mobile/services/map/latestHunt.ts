import type { Hunt } from '@furrow/core';

import { sortByTime } from '../history/sortByTime';

export function findLatestFinishedHunt(hunts: readonly Hunt[]): Hunt | undefined {
  const finishedHunts = hunts.filter(({ status }) => status === 'finished');
  return sortByTime(finishedHunts, ({ startedAt }) => startedAt).at(-1);
}
