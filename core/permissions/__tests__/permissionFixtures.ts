import { offsetPosition } from '../../geo';
import { PERMISSION_DEFAULTS, type Payload } from '../../records';
import { buildBoundary, combinePolygons } from '../boundary';

export const FIELD_CORNER = { lat: 52.63, lon: 1.297 };

/** Each offset is meters east and north of `origin`. */
export function buildOutline(offsetsM: number[][], origin = FIELD_CORNER) {
  return buildBoundary(
    offsetsM.map(([eastM = 0, northM = 0]) => offsetPosition(origin, { eastM, northM })),
  );
}

export function buildRectangle(widthM: number, heightM: number, origin = FIELD_CORNER) {
  return buildOutline(
    [
      [0, 0],
      [widthM, 0],
      [widthM, heightM],
      [0, heightM],
    ],
    origin,
  );
}

/** Squares of 100 m, whose south-west corners are `eastOffsetsM` east of `FIELD_CORNER`. */
export function buildFields(eastOffsetsM: number[]) {
  return combinePolygons(
    eastOffsetsM.flatMap(
      (eastM) => buildRectangle(100, 100, offsetPosition(FIELD_CORNER, { eastM, northM: 0 })) ?? [],
    ),
  );
}

/** A complete draft. */
export function buildPermissionPayload(
  overrides: Partial<Payload<'permission'>> = {},
): Payload<'permission'> {
  return {
    requesterName: 'Sample Detectorist',
    ownerName: 'Manor Farm',
    ownerContact: 'manor-farm@example.com',
    siteName: 'Long Meadow',
    boundary: buildRectangle(200, 100),
    validFrom: '2027-01-01',
    validTo: '2099-09-30',
    conditions: 'Fill every hole.',
    timeZone: 'Europe/London',
    ...PERMISSION_DEFAULTS,
    createdAt: '2027-01-01T10:00:00.000Z',
    ...overrides,
  };
}
