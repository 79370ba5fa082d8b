import type { Find } from '@furrow/core';

import type { RecordQueries } from '../../store/recordStore';

/** `getAll` returns a new array after each change, so a cached index is never outdated. */
const groupIndexCache = new WeakMap<readonly Find[], Map<string, Find[]>>();

function getGroupIndex(finds: readonly Find[]): Map<string, Find[]> {
  const cachedIndex = groupIndexCache.get(finds);
  if (cachedIndex) return cachedIndex;

  const findsByGroupId = new Map<string, Find[]>();
  for (const find of finds) {
    if (!find.groupId) continue;
    const group = findsByGroupId.get(find.groupId) ?? [];
    group.push(find);
    findsByGroupId.set(find.groupId, group);
  }
  groupIndexCache.set(finds, findsByGroupId);
  return findsByGroupId;
}

/** The other finds that were found together with this one. */
export function listCompanions(
  finds: Pick<RecordQueries<Find>, 'getAll'>,
  { id, groupId }: Pick<Find, 'id' | 'groupId'>,
): Find[] {
  const group = groupId ? getGroupIndex(finds.getAll()).get(groupId) : undefined;
  return group?.filter((find) => find.id !== id) ?? [];
}
