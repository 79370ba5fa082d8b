import { toCoordinates } from '@furrow/core';
import type { PortalMap } from '@furrow/server/overlays/portal/portalMap';

import { FARM_ORIGIN } from './farmGrid';
import { buildFarmlandStyle } from './farmlandStyle';

/** The style has no data outside the farm, so the editor's default `center` is `FARM_ORIGIN`. */
export const FARMLAND_PORTAL_MAP: PortalMap = {
  buildStyle: () => ({ ...buildFarmlandStyle('satellite'), center: toCoordinates(FARM_ORIGIN) }),
  origins: [],
};
