import type { Find, Position } from '@furrow/core';

import type { CameraTarget } from '../../adapters/map/mapView';
import type { AccountContext } from '../accountContext';

export const FINDSPOT_ZOOM = 18;
const SITE_ZOOM = 16;
const WORLD_CAMERA = { center: { lat: 45, lon: -30 }, zoom: 1 };

/** `accuracyM` is null when the user placed the pin. */
export type Findspot = Pick<Find, 'lat' | 'lon' | 'accuracyM'>;

/** Copies the findspot out of a find, a flag or a fix. */
export function extractFindspot({ lat, lon, accuracyM }: Findspot): Findspot {
  return { lat, lon, accuracyM };
}

function getHuntCenter({ stores }: AccountContext, huntId: string | null): Position | undefined {
  const bbox = huntId && stores.hunt.getState().getById(huntId)?.bbox;
  if (!bbox) return undefined;
  const [west, south, east, north] = bbox;
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

function getLatestFind({ stores }: AccountContext): Find | undefined {
  const finds = [...stores.find.getState().getAll()];
  return finds.sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  )[0];
}

/** Where the map opens for an item without a position: the most relevant place that is known. */
export function getPlacementCamera(
  context: AccountContext,
  huntId: string | null,
): Required<CameraTarget> {
  const center =
    getHuntCenter(context, huntId) ??
    context.locationService.store.getState().latestFix ??
    getLatestFind(context);
  return center ? { center: { lat: center.lat, lon: center.lon }, zoom: SITE_ZOOM } : WORLD_CAMERA;
}
