import type { InitialCamera } from '../../adapters/map/mapView';
import { getBoundsCenter } from '../../utils/map/mercator';
import { getInitialCamera } from '../map/initialCamera';
import type { Account } from '../openAccount';

const SITE_ZOOM = 17;

/** Where the map opens for an item without a position: on its hunt, or where the user last was. */
export function getPlacementCamera(account: Account, huntId: string | null): InitialCamera {
  const bbox = huntId && account.stores.hunt.getState().getById(huntId)?.bbox;
  if (!bbox) return getInitialCamera(account);
  return { center: getBoundsCenter(bbox), zoom: SITE_ZOOM };
}
