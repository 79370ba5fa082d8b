import type { Feature } from 'geojson';

import type { RandomSource } from '../simulation/randomSource';
import {
  buildArray,
  buildLines,
  buildPolygon,
  type Circle,
  type FeatureKind,
} from './farmFeatures';
import { getCellCorners, getCellPoint, type FarmPoint, type GridCell } from './farmGrid';
import { HEADLAND_FRACTION, SAMPLE_FIELDS, type LandUse, type Parcel } from './sampleFields';

/** Cells on each side of the origin: enough to fill a phone's screen at zoom 15. */
export const GRID_RADIUS = 6;
const DETAIL_RADIUS = 2;

export const FARMYARD: Parcel = { column: 1, row: -1, landUse: 'farmyard', furrowAxis: 'east' };
const FIXED_PARCELS: Parcel[] = [
  ...SAMPLE_FIELDS,
  FARMYARD,
  { column: -1, row: 1, landUse: 'wood', furrowAxis: 'east' },
];

const WEIGHTED_LAND_USES: readonly LandUse[] = [
  ...Array<LandUse>(6).fill('pasture'),
  ...Array<LandUse>(3).fill('ploughed'),
  ...Array<LandUse>(2).fill('stubble'),
  'wood',
];

const GROUND_COLORS: Record<LandUse, readonly string[]> = {
  ploughed: ['#3E3123', '#423425', '#3A2E22'],
  stubble: ['#4D472A', '#494529', '#534A2D'],
  pasture: ['#2C3E1F', '#324422', '#374623', '#2E4225'],
  wood: ['#152310'],
  farmyard: ['#334523'],
};

/** Only the cells around the sample fields get the detail that shows at high zoom. */
export function isDetailedCell({ column, row }: GridCell): boolean {
  return Math.max(Math.abs(column), Math.abs(row)) <= DETAIL_RADIUS;
}

export function buildParcels(random: RandomSource): Parcel[] {
  const indices = buildArray(2 * GRID_RADIUS + 1, (index) => index - GRID_RADIUS);
  return indices.flatMap((row) =>
    indices.map(
      (column): Parcel =>
        FIXED_PARCELS.find((parcel) => parcel.column === column && parcel.row === row) ?? {
          column,
          row,
          landUse: random.pickItem(WEIGHTED_LAND_USES),
          furrowAxis: random.pickItem(['north', 'east']),
        },
    ),
  );
}

/** A line along the furrows, `fraction` of the way across the worked ground. */
function buildStripe(parcel: Parcel, fraction: number): FarmPoint[] {
  const across = HEADLAND_FRACTION + fraction * (1 - 2 * HEADLAND_FRACTION);
  return [HEADLAND_FRACTION, 1 - HEADLAND_FRACTION].map((along) =>
    parcel.furrowAxis === 'north'
      ? getCellPoint(parcel, across, along)
      : getCellPoint(parcel, along, across),
  );
}

function buildStripes(parcel: Parcel, stripeCount: number, phase = 0.5): FarmPoint[][] {
  return buildArray(stripeCount, (index) => buildStripe(parcel, (index + phase) / stripeCount));
}

export function buildGround(parcel: Parcel, random: RandomSource): Feature[] {
  const { landUse } = parcel;
  const color = random.pickItem(GROUND_COLORS[landUse]);
  if (landUse === 'ploughed' || landUse === 'stubble') {
    return [
      buildPolygon(landUse, getCellCorners(parcel, HEADLAND_FRACTION / 2), color),
      buildLines('furrow', buildStripes(parcel, isDetailedCell(parcel) ? 64 : 24)),
      buildLines('tramline', [...buildStripes(parcel, 4, 0.45), ...buildStripes(parcel, 4, 0.55)]),
    ];
  }
  const ground = buildPolygon(landUse, getCellCorners(parcel, 0), color);
  return landUse === 'pasture' ? [ground, buildLines('ridge', buildStripes(parcel, 11))] : [ground];
}

/** Patches of damp and dry ground, and tussocks, which break up the flat colors. */
export function buildGroundTexture(parcel: Parcel, random: RandomSource): Circle[] {
  function scatterCircles(
    kind: FeatureKind,
    count: number,
    radiusM: number,
    margin: number,
  ): Circle[] {
    return buildArray(count, (index) => ({
      kind,
      center: getCellPoint(
        parcel,
        random.getFloat(margin, 1 - margin),
        random.getFloat(margin, 1 - margin),
      ),
      radiusM: index % 2 === 0 ? radiusM : radiusM / 2,
    }));
  }
  if (parcel.landUse === 'wood') return [];
  return [
    ...scatterCircles('lightPatch', 4, 28, 0.2),
    ...scatterCircles('darkPatch', 4, 28, 0.2),
    ...scatterCircles(
      'tussock',
      isDetailedCell(parcel) && parcel.landUse === 'pasture' ? 120 : 0,
      1,
      0.03,
    ),
  ];
}
