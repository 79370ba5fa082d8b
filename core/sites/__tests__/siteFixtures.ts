import { computeBoundingBox } from '../../geo';
import { computeCoverageAreaM2, simplifyTrack } from '../../hunts';
import { buildPosition } from '../../hunts/track/__tests__/trackFixtures';
import { buildRectangle } from '../../permissions/__tests__/permissionFixtures';
import { getTrackKey, HUNT_DEFAULTS, SITE_DEFAULTS } from '../../records';

export async function skipYield() {}

export function buildSite(id, overrides = {}) {
  return { ...SITE_DEFAULTS, id, name: id, ...overrides };
}

/** Its south-west corner is `eastM` east of `ORIGIN`. */
export function buildSquare(sideM, eastM = 0) {
  return buildRectangle(sideM, sideM, buildPosition(eastM, 0));
}

/** A one-hour hunt along `segments`. */
export function buildTrackHunt(segments, overrides = {}) {
  const id = crypto.randomUUID();
  return {
    ...HUNT_DEFAULTS,
    id,
    trackKey: getTrackKey(id),
    status: 'finished',
    startedAt: '2027-01-02T09:00:00.000Z',
    endedAt: '2027-01-02T10:00:00.000Z',
    utcOffsetMinutes: 0,
    distanceM: 100,
    areaM2: computeCoverageAreaM2(segments),
    bbox: computeBoundingBox(segments.flat()),
    simplifiedTrack: simplifyTrack(segments),
    ...overrides,
  };
}

/** A lane of 100 m, due north from `eastM` east of `ORIGIN`. It covers 203 m². */
export function buildLaneHunt(eastM, overrides = {}) {
  return buildTrackHunt([[buildPosition(eastM, 0), buildPosition(eastM, 100)]], overrides);
}
