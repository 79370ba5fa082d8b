import { isEmptyHunt, isFinishedHunt, type Hunt } from '@furrow/core';

import type { ReadonlyRecordStores } from '../../store/recordStore';

/** As `listCountedHunts` for one hunt, at a cost that does not grow with the account. */
export function isCountedHunt(stores: ReadonlyRecordStores, hunt: Hunt): boolean {
  const itemCount =
    stores.find.getState().getByHuntId(hunt.id).length +
    stores.flag.getState().getByHuntId(hunt.id).length;
  return isFinishedHunt(hunt) && !isEmptyHunt(hunt, itemCount);
}
