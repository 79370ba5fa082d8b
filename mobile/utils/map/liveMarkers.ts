import { isOpenFlag, isTrash, type Find, type Flag } from '@furrow/core';

import type { PlacedFind } from './findDots';
import { filterByArea, type QueryArea } from './queryArea';

/** The flags of the hunt `huntId`, and the open flags of every visit in `area`. */
export function selectLiveFlags(
  flags: readonly Flag[],
  huntId: string | null,
  area: QueryArea | null,
): Flag[] {
  const huntFlags = flags.filter((flag) => huntId !== null && flag.huntId === huntId);
  const openFlags = area ? filterByArea(flags, area).filter(isOpenFlag) : [];
  return [...new Set([...huntFlags, ...openFlags])];
}

/** The finds in `area` that are not in the hunt `huntId`. */
export function selectEarlierFinds(
  finds: readonly Find[],
  huntId: string | null,
  area: QueryArea,
  isTrashVisible: boolean,
): PlacedFind[] {
  return filterByArea(finds, area).filter(
    (find) => (huntId === null || find.huntId !== huntId) && (isTrashVisible || !isTrash(find)),
  );
}
