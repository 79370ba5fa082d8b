import { buildContribution, isFinishedHunt, sortByTime, type Contribution } from '@furrow/core';

import type { ReadonlyRecordStores } from '../../store/recordStore';

const EXAMPLE_VALUES: Omit<Contribution, 'id'> = {
  lat: 52.63,
  lon: 1.29,
  month: '2026-09',
  activeMinutes: 150,
  areaM2: 4200,
  findCount: 4,
  trashCount: 11,
};

interface SampleContribution {
  contribution: Contribution;
  source: 'latestHunt' | 'example';
}

/** For display only. It uses the latest hunt with a trail, if there is one. */
export function buildSampleContribution(
  id: string,
  stores: ReadonlyRecordStores,
): SampleContribution {
  const hunts = stores.hunt.getState().getAll();
  const huntsWithTrail = hunts.filter((hunt) => isFinishedHunt(hunt) && hunt.bbox);
  const hunt = sortByTime(huntsWithTrail, ({ startedAt }) => startedAt).at(-1);
  const contribution =
    hunt && buildContribution(id, hunt, stores.find.getState().getByHuntId(hunt.id));

  if (contribution) return { contribution, source: 'latestHunt' };
  return { contribution: { id, ...EXAMPLE_VALUES }, source: 'example' };
}
