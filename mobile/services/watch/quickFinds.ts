import type { Find } from '@furrow/core';

/** The finds that still lack details, in the order they were dug. A `huntId` limits them to one hunt. */
export function selectQuickFinds(finds: readonly Find[], huntId?: string): Find[] {
  return finds
    .filter((find) => find.needsCompletion && (!huntId || find.huntId === huntId))
    .sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
        (first.findNumber ?? 0) - (second.findNumber ?? 0),
    );
}
