import type { Feature } from 'geojson';

import { buildArray, buildLines, buildPolygon } from './farmFeatures';
import { getCellPoint, getGridVertex, type FarmPoint } from './farmGrid';
import { FARMYARD, GRID_RADIUS } from './farmParcels';

/** Each of these runs along the south or west edge of the cells with this index. */
export const LANE_ROW = 0;
export const LANE_COLUMN = 2;
export const STREAM_ROW = 2;

const CELL_COUNT = 2 * GRID_RADIUS + 1;
const SAMPLES_PER_CELL = 32;

/** West, south, east, north, in metres from the center of the farmyard. */
type Rectangle = readonly [number, number, number, number];

const TILE_ROOF = ['#7A4A36', '#5A3528'] as const;
const SLATE_ROOF = ['#6A7072', '#4B5053'] as const;
const YARDS: Rectangle[] = [
  [-22, 4, 22, 40],
  [-2, 40, 2, 52],
];
const BUILDINGS: { outline: Rectangle; roofColors: readonly [string, string] }[] = [
  { outline: [-22, 33, -6, 42], roofColors: TILE_ROOF },
  { outline: [-26, 10, -18, 29], roofColors: TILE_ROOF },
  { outline: [12, 16, 25, 41], roofColors: SLATE_ROOF },
  { outline: [-12, -4, 18, 8], roofColors: SLATE_ROOF },
];

function buildRing([west, south, east, north]: Rectangle): FarmPoint[] {
  const [xM, yM] = getCellPoint(FARMYARD, 0.5, 0.5);
  return [
    [xM + west, yM + south],
    [xM + west, yM + north],
    [xM + east, yM + north],
    [xM + east, yM + south],
  ];
}

/** Each roof is a lit and a shaded slope, which meet along its longer axis. */
function buildRoofs(): Feature[] {
  return BUILDINGS.flatMap(({ outline, roofColors: [litColor, shadedColor] }) => {
    const [west, south, east, north] = outline;
    const litSlope: Rectangle =
      east - west > north - south
        ? [west, (south + north) / 2, east, north]
        : [west, south, (west + east) / 2, north];
    return [
      buildPolygon('roof', buildRing(outline), shadedColor),
      buildPolygon('roof', buildRing(litSlope), litColor),
    ];
  });
}

function buildLanes(): Feature {
  return buildLines('lane', [
    buildArray(CELL_COUNT + 1, (index) => getGridVertex(index - GRID_RADIUS, LANE_ROW)),
    buildArray(CELL_COUNT + 1, (index) => getGridVertex(LANE_COLUMN, index - GRID_RADIUS)),
  ]);
}

function buildStream(): Feature {
  const course = buildArray(CELL_COUNT * SAMPLES_PER_CELL, (index): FarmPoint => {
    const column = Math.floor(index / SAMPLES_PER_CELL) - GRID_RADIUS;
    const [xM, yM] = getCellPoint({ column, row: STREAM_ROW }, (index / SAMPLES_PER_CELL) % 1, 0);
    return [xM, yM + 3 * Math.sin(xM / 9) + 2 * Math.sin(xM / 23)];
  });
  return buildLines('stream', [course]);
}

function buildContours(): Feature {
  const contours = buildArray(21, (level) =>
    buildArray(110, (index): FarmPoint => {
      const xM = index * 10 - 500;
      return [
        xM,
        level * 66 -
          600 +
          46 * Math.sin(xM / 120 + level * 0.35) +
          10 * Math.sin(xM / 43 + level * 0.7),
      ];
    }),
  );
  return buildLines('contour', contours);
}

export function buildLandmarks(): Feature[] {
  return [
    buildLanes(),
    buildStream(),
    buildContours(),
    ...YARDS.map((yard) => buildPolygon('yard', buildRing(yard))),
    ...buildRoofs(),
  ];
}
