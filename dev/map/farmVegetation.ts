import type { RandomSource } from '../simulation/randomSource';
import { buildArray, type Circle } from './farmFeatures';
import { getCellCorners, getCellPoint, interpolatePoint, type FarmPoint } from './farmGrid';
import { LANE_COLUMN, LANE_ROW, STREAM_ROW } from './farmLandmarks';
import { isDetailedCell } from './farmParcels';
import type { Parcel } from './sampleFields';

const FOLIAGE_COLORS = ['#1B2F14', '#213818', '#28401B'] as const;
/** Leaves a gateway at each end of a hedge, which also keeps it off the lanes. */
const GATEWAY_FRACTION = 0.04;
const WOOD_ROW_COUNT = 13;

type Edge = readonly [FarmPoint, FarmPoint];

/** The west and south edges of `parcel`, unless a lane or the stream runs there. */
export function getHedges(parcel: Parcel): Edge[] {
  const [southWest, northWest, , southEast] = getCellCorners(parcel, 0);
  const hedgeEnds: FarmPoint[] = [];
  if (parcel.column !== LANE_COLUMN) hedgeEnds.push(northWest);
  if (parcel.row !== LANE_ROW && parcel.row !== STREAM_ROW) hedgeEnds.push(southEast);
  return hedgeEnds.map((end) => [
    interpolatePoint(southWest, end, GATEWAY_FRACTION),
    interpolatePoint(southWest, end, 1 - GATEWAY_FRACTION),
  ]);
}

export function buildVegetation(parcel: Parcel, random: RandomSource): Circle[] {
  const isDetailed = isDetailedCell(parcel);

  function buildCrown(
    kind: 'bush' | 'tree',
    [xM, yM]: FarmPoint,
    scatterM: number,
    radiusM: number,
  ): Circle {
    return {
      kind,
      center: [
        xM + random.getFloat(-scatterM, scatterM),
        yM + random.getFloat(-scatterM, scatterM),
      ],
      radiusM: radiusM * random.getFloat(0.6, 1.2),
      color: random.pickItem(FOLIAGE_COLORS),
    };
  }

  function buildTree(point: FarmPoint): Circle[] {
    if (!isDetailed) return [buildCrown('tree', point, 1, 7)];
    return [
      buildCrown('tree', point, 0, 5),
      ...buildArray(5, () => buildCrown('bush', point, 3.6, 2.8)),
    ];
  }

  function buildHedgerow([start, end]: Edge): Circle[] {
    const bushCount = isDetailed ? 90 : 14;
    return [
      ...buildArray(bushCount, (index) =>
        buildCrown(
          'bush',
          interpolatePoint(start, end, index / (bushCount - 1)),
          1.3,
          isDetailed ? 1.7 : 3,
        ),
      ),
      ...buildArray(random.getInteger(0, 2), () =>
        buildTree(interpolatePoint(start, end, random.getFloat(0.1, 0.9))),
      ).flat(),
    ];
  }

  function getWoodFraction(index: number): number {
    return (index + random.getFloat(0.5, 1.5)) / (WOOD_ROW_COUNT + 1);
  }

  const woodPoints = buildArray(parcel.landUse === 'wood' ? WOOD_ROW_COUNT ** 2 : 0, (index) =>
    getCellPoint(
      parcel,
      getWoodFraction(index % WOOD_ROW_COUNT),
      getWoodFraction(Math.floor(index / WOOD_ROW_COUNT)),
    ),
  );
  const bankPoints = buildArray(parcel.row === STREAM_ROW ? 6 : 0, () =>
    getCellPoint(parcel, random.getFloat(0.1, 0.9), 0.07),
  );
  return [
    ...getHedges(parcel).flatMap(buildHedgerow),
    ...[...woodPoints, ...bankPoints].flatMap(buildTree),
  ];
}
