import { toCoordinates } from '@furrow/core';
import type { PortalMap } from '@furrow/server/overlays/portal/portalMap';

import { FARM_ORIGIN } from './farmGrid';
import { buildFarmlandStyle } from './farmlandStyle';

/** Only the farm is drawn, so `center` opens the editor there for a user without a site. */
export const FARMLAND_PORTAL_MAP: PortalMap = {
  buildStyle: () => ({ ...buildFarmlandStyle('satellite'), center: toCoordinates(FARM_ORIGIN) }),
  origins: [],
};
