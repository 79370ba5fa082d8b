import { expect, test } from 'vitest';

import { getDistanceM } from '../../../geo';
import { buildPosition, ORIGIN } from '../../track/__tests__/trackFixtures';
import { createHeatmapGrid } from '../heatmapGrid';
import { buildHeatmapThumbnail } from '../heatmapThumbnail';

/** The cell at the origin, after a walk due north or south through `northOffsetsM`. */
function getOriginCell(northOffsetsM) {
  const positions = northOffsetsM.map((northM) => buildPosition(0, northM));
  const edges = positions.slice(1).map((to, index) => ({ from: positions[index], to }));
  const cells = createHeatmapGrid()
    .getChunks(edges)
    .flatMap((chunk) => chunk.cells);
  return cells.find(({ column, row }) => column === 0 && row === 0);
}

test('counts a return after more than 5 m of track as a second pass', () => {
  expect(getOriginCell([0, 20, 0]).passCount).toBe(2);
});

test('counts standing in a cell as one pass', () => {
  expect(getOriginCell([0, 0.9, -0.9, 0.9, -0.9, 0.9, -0.9]).passCount).toBe(1);
});

test('centers the first cell on the start of the track', () => {
  const distancesM = getOriginCell([0, 20]).corners.map((corner) => getDistanceM(ORIGIN, corner));

  expect(distancesM).toEqual(Array(4).fill(expect.closeTo(Math.SQRT2, 1)));
});

test('moves distant cells together in the thumbnail, with north at the top', () => {
  const thumbnail = buildHeatmapThumbnail([
    { regionIndex: 0, column: -3, row: 0, passCount: 1 },
    { regionIndex: 0, column: 1500, row: 1, passCount: 2 },
  ]);

  expect(thumbnail).toEqual({
    columnCount: 6,
    rowCount: 2,
    cells: [
      { column: 0, row: 1, passCount: 1 },
      { column: 5, row: 0, passCount: 2 },
    ],
  });
});
