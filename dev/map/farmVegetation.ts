import { buildArray, type Circle, type GetRandomBetween } from './farmFeatures';
import { getCellCorners, getCellPoint, interpolatePoint, type FarmPoint } from './farmGrid';
import { LANE_COLUMN, LANE_ROW, STREAM_ROW } from './farmLandmarks';
import { isDetailedCell, pickItem } from './farmParcels';
import type { Parcel } from './sampleFields';

const FOLIAGE_COLORS = ['#1B2F14', '#213818', '#28401B'] as const;
/** Leaves a gateway at each end of a hedge, which also keeps it off the lanes. */
const GATEWAY_FRACTION = 0.04;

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

export function buildVegetation(parcel: Parcel, getBetween: GetRandomBetween): Circle[] {
  const isDetailed = isDetailedCell(parcel);

  function buildCrown(
    kind: 'bush' | 'tree',
    [xM, yM]: FarmPoint,
    scatterM: number,
    radiusM: number,
  ): Circle {
    return {
      kind,
      center: [xM + getBetween(-scatterM, scatterM), yM + getBetween(-scatterM, scatterM)],
      radiusM: radiusM * getBetween(0.6, 1.2),
      color: pickItem(FOLIAGE_COLORS, getBetween),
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
      ...buildArray(Math.floor(getBetween(0, 3)), () =>
        buildTree(interpolatePoint(start, end, getBetween(0.1, 0.9))),
      ).flat(),
    ];
  }

  const woodPoints = buildArray(parcel.landUse === 'wood' ? 168 : 0, (index) =>
    getCellPoint(
      parcel,
      (0.5 + (index % 12) + getBetween(0, 1)) / 13,
      (0.5 + Math.floor(index / 12) + getBetween(0, 1)) / 15,
    ),
  );
  const bankPoints = buildArray(parcel.row === STREAM_ROW ? 6 : 0, () =>
    getCellPoint(parcel, getBetween(0.1, 0.9), 0.07),
  );
  return [
    ...getHedges(parcel).flatMap(buildHedgerow),
    ...[...woodPoints, ...bankPoints].flatMap(buildTree),
  ];
}
