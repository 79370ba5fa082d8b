import type { BoundingBox } from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { findLatestFinishedHunt } from '../hunts/latestHunt';
import type { AccountServices } from '../openAccount';

/** The latest site hunted inside `bbox`, or a numbered name. No other area has the result. */
export function suggestAreaName(
  { huntService, offlineAreaService }: AccountServices,
  bbox: BoundingBox,
): string {
  const usedNames = new Set(offlineAreaService.store.getState().areas.map(({ name }) => name));
  const hunts = huntService
    .getFinishedHuntsNear(bbox)
    .filter(({ siteName }) => siteName && !usedNames.has(siteName));

  let name = findLatestFinishedHunt(hunts)?.siteName;
  for (let areaNumber = 1; !name || usedNames.has(name); areaNumber += 1) {
    name = i18n.t('offline.picker.numberedName', { areaNumber });
  }
  return name;
}
