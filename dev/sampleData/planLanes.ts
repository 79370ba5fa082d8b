import { createLocalProjection, type Position } from '@furrow/core';
import { degreesToRadians } from '@turf/helpers';

import type { SampleField } from '../map/sampleFields';
import type { Activity } from '../simulation/activities';

/** Keeps the lanes inside the boundary despite GPS noise. */
const HEADLAND_WIDTH_M = 4;

/** Part of a field's width, as fractions from its left edge when facing along the furrows. */
export type Strip = readonly [start: number, end: number];

interface LaneOptions {
  strip: Strip;
  laneSpacingM: number;
  speedMps: number;
  maxLaneLengthM?: number;
}

interface LanePlan {
  startPosition: Position;
  activity: Activity;
  durationSeconds: number;
}

/** Plans lanes along the furrows that cover `strip` of the rectangle inscribed in `field`. */
export function planLanes(
  field: SampleField,
  { strip: [stripStart, stripEnd], laneSpacingM, speedMps, maxLaneLengthM = Infinity }: LaneOptions,
): LanePlan {
  const projection = createLocalProjection(field.center);
  const sine = Math.sin(degreesToRadians(field.laneBearingDeg));
  const cosine = Math.cos(degreesToRadians(field.laneBearingDeg));
  const corners = field.boundary.map((corner) => projection.toLocalPoint(corner));
  const getExtentM = (east: number, north: number): number =>
    2 *
    (Math.min(...corners.map(({ eastM, northM }) => Math.abs(eastM * east + northM * north))) -
      HEADLAND_WIDTH_M);

  const laneLengthM = Math.min(getExtentM(sine, cosine), maxLaneLengthM);
  const widthM = getExtentM(cosine, -sine);
  const laneCount = Math.floor((widthM * (stripEnd - stripStart)) / laneSpacingM);
  const alongM = -laneLengthM / 2;
  const acrossM = widthM * (stripStart - 0.5);
  return {
    startPosition: projection.toPosition({
      eastM: alongM * sine + acrossM * cosine,
      northM: alongM * cosine - acrossM * sine,
    }),
    activity: {
      type: 'lanes',
      bearingDeg: field.laneBearingDeg,
      laneLengthM,
      laneSpacingM,
      speedMps,
    },
    durationSeconds: Math.floor((laneCount * (laneLengthM + laneSpacingM)) / speedMps),
  };
}
