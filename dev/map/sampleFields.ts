import type { Position } from '@furrow/core';

import { getBearingDeg, getCellCorners, getCellPoint, toPosition, type GridCell } from './farmGrid';

/** The strip of grass between a hedge and the worked ground, as a fraction of the field. */
export const HEADLAND_FRACTION = 0.045;

export type LandUse = 'ploughed' | 'stubble' | 'pasture' | 'wood' | 'farmyard';

export interface Parcel extends GridCell {
  landUse: LandUse;
  furrowAxis: 'north' | 'east';
}

export interface SampleField extends Parcel {
  name: string;
  center: Position;
  /** A convex ring, clockwise from the south-west corner, which is not repeated. */
  boundary: Position[];
  /** The direction of the furrows, in degrees clockwise from north. */
  laneBearingDeg: number;
}

function buildSampleField(name: string, parcel: Parcel): SampleField {
  const corners = getCellCorners(parcel, HEADLAND_FRACTION);
  const [southWest, northWest, , southEast] = corners;
  return {
    ...parcel,
    name,
    center: toPosition(getCellPoint(parcel, 0.5, 0.5)),
    boundary: corners.map(toPosition),
    laneBearingDeg: getBearingDeg(southWest, parcel.furrowAxis === 'north' ? northWest : southEast),
  };
}

/** The fields of an invented farm, each of roughly one hectare. */
export const SAMPLE_FIELDS = [
  buildSampleField('Long Meadow', { column: 0, row: 0, landUse: 'ploughed', furrowAxis: 'north' }),
  buildSampleField('Church Piece', { column: 1, row: 0, landUse: 'stubble', furrowAxis: 'north' }),
  buildSampleField('Mill Ground', { column: 1, row: 1, landUse: 'ploughed', furrowAxis: 'east' }),
  buildSampleField('Home Close', { column: 0, row: -1, landUse: 'pasture', furrowAxis: 'east' }),
  buildSampleField('Brook Furlong', { column: 0, row: 1, landUse: 'pasture', furrowAxis: 'north' }),
  buildSampleField('Barn Leys', { column: -1, row: 0, landUse: 'pasture', furrowAxis: 'north' }),
] as const;
