import { decodeSimplifiedTrack, type Position } from '@furrow/core';

import type { Clock } from '../../adapters/clock/clock';
import type { CameraTarget } from '../../adapters/map/mapView';
import { findLatestFinishedHunt } from '../hunts/latestHunt';
import type { AccountServices } from '../openAccount';
import { RECENTER_ZOOM } from './followController';

const OVERVIEW_LAT = 25;
const OVERVIEW_ZOOM = 1.5;
const MINUTES_PER_LONGITUDE_DEGREE = 4;

/** The latest fix, else the end of the live trail, else the end of the latest hunt. */
export function findLastKnownPosition({
  locationService,
  recordingService,
  stores,
}: AccountServices): Position | undefined {
  const { latestFix } = locationService.store.getState();
  if (latestFix) return latestFix;

  const { trailChunks } = recordingService.store.getState();
  const trailEnd = trailChunks
    .flatMap(({ segments }) => segments)
    .at(-1)
    ?.at(-1);
  if (trailEnd) return trailEnd;

  const hunts = stores.hunt.getState().getAll();
  const hunt = findLatestFinishedHunt(
    hunts.filter(({ simplifiedTrack }) => simplifiedTrack.length > 0),
  );
  return hunt && decodeSimplifiedTrack(hunt.simplifiedTrack).at(-1)?.at(-1);
}

/** Centers on the last known position or, without one, on the longitude of the UTC offset. */
export function getInitialCamera(account: AccountServices, clock: Clock): Required<CameraTarget> {
  const position = findLastKnownPosition(account);
  if (position) return { center: { lat: position.lat, lon: position.lon }, zoom: RECENTER_ZOOM };

  const lon = clock.getUtcOffsetMinutes(clock.getNowMs()) / MINUTES_PER_LONGITUDE_DEGREE;
  return { center: { lat: OVERVIEW_LAT, lon: Math.min(lon, 180) }, zoom: OVERVIEW_ZOOM };
}
