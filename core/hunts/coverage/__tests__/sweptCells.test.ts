import { expect, test } from 'vitest';

import { visitSweptSpans } from '../sweptCells';

const CELL_SIZE_M = 0.01;

test.each([
  { eastM: 5, northM: 0 },
  { eastM: -5, northM: 0 },
  { eastM: 0, northM: 5 },
  { eastM: 0, northM: -5 },
  { eastM: 3, northM: 4 },
  { eastM: -3, northM: 4 },
  { eastM: 4, northM: -3 },
  { eastM: -4, northM: -3 },
  { eastM: 5, northM: 1e-12 },
])('sweeps a 10 m² band and two half circles on the way to $eastM, $northM', (to) => {
  const edge = { from: { eastM: 0, northM: 0 }, to };
  let cellCount = 0;

  visitSweptSpans(edge, CELL_SIZE_M, (_row, firstColumn, lastColumn) => {
    cellCount += lastColumn - firstColumn + 1;
  });

  expect(cellCount * CELL_SIZE_M ** 2).toBeCloseTo(13.14, 2);
});
