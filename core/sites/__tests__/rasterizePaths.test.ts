import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getTileKey } from '../searchedGround/cellTiles';
import { rasterizePaths } from '../searchedGround/rasterizePaths';
import { skipYield } from './siteFixtures';

const RADIUS = 2.7;
const MAX_COORDINATE = 40;

function getEdgeDistance(point, from, to) {
  const [deltaX, deltaY] = [to.x - from.x, to.y - from.y];
  const dotProduct = (point.x - from.x) * deltaX + (point.y - from.y) * deltaY;
  const fraction = Math.min(Math.max(dotProduct / (deltaX ** 2 + deltaY ** 2) || 0, 0), 1);
  return Math.hypot(point.x - from.x - fraction * deltaX, point.y - from.y - fraction * deltaY);
}

/** Ignores the cells whose center is within 0.001 of the outline. */
function listWrongCells(tiles, paths) {
  const edges = paths.flatMap((path) => path.map((to, index) => [path[index - 1] ?? to, to]));
  const wrongCells = [];
  for (let y = -MAX_COORDINATE - 5; y < MAX_COORDINATE + 5; y += 1) {
    for (let x = -MAX_COORDINATE - 5; x < MAX_COORDINATE + 5; x += 1) {
      const center = { x: x + 0.5, y: y + 0.5 };
      const distance = Math.min(...edges.map((edge) => getEdgeDistance(center, ...edge)));
      const isSet = ((tiles.get(getTileKey(x >> 5, y >> 5))?.rowBits[y & 31] >>> x) & 1) === 1;
      if (isSet ? distance > RADIUS + 0.001 : distance < RADIUS - 0.001) wrongCells.push({ x, y });
    }
  }
  return wrongCells;
}

test('sets exactly the cells whose center is within the radius of a path', async () => {
  // The constants give repeated points, and edges along an axis, a tile's border or a cell's center.
  const coordinate = fc.oneof(
    fc
      .integer({ min: -100 * MAX_COORDINATE, max: 100 * MAX_COORDINATE })
      .map((value) => value / 100),
    fc.constantFrom(-32, 0, 0.5, 2, 32),
  );
  const path = fc.array(fc.record({ x: coordinate, y: coordinate }), {
    minLength: 1,
    maxLength: 6,
  });
  const property = fc.asyncProperty(fc.tuple(path, path), async (paths) => {
    const tiles = new Map();

    await rasterizePaths(tiles, paths, RADIUS, skipYield);

    expect(listWrongCells(tiles, paths)).toEqual([]);
  });

  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test('rasterizes an edge along a row of 50,000 tiles', async () => {
  const tiles = new Map();

  await rasterizePaths(
    tiles,
    [
      [
        { x: 16, y: 16 },
        { x: 50_000 * 32 - 16, y: 16 },
      ],
    ],
    RADIUS,
    skipYield,
  );

  expect(tiles.size).toBe(50_000);
});
