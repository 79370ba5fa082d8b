import {
  checkPermissionsAt,
  findSiteAt,
  findValidSitePermission,
  sortByTime,
  type Hunt,
  type Position,
} from '@furrow/core';

import type { AccountContext } from '../accountContext';

export type HuntDefaults = Pick<
  Hunt,
  'siteId' | 'siteName' | 'permissionId' | 'detectorDescription'
>;

export function getHuntDefaults(
  { adapters, stores }: AccountContext,
  position: Position | null,
): HuntDefaults {
  const nowMs = adapters.clock.getNowMs();
  const hunts = stores.hunt.getState().getAll();
  const permissions = stores.permission.getState().getAll();
  const site = position && findSiteAt(stores.site.getState().getAll(), hunts, position);
  const permission =
    (site && findValidSitePermission(site, permissions, nowMs)) ??
    (position && checkPermissionsAt(permissions, position, nowMs).suggestion);
  const recordedHunts = hunts.filter(({ importId }) => !importId);
  const latestHunt = sortByTime(recordedHunts, ({ startedAt }) => startedAt).at(-1);
  return {
    siteId: site?.id ?? null,
    siteName: site?.name ?? (permission?.siteName || null),
    permissionId: permission?.id ?? null,
    detectorDescription: latestHunt?.detectorDescription ?? null,
  };
}
