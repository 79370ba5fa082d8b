import { expect, test } from 'vitest';

import { drawBoundary, getInteriorPosition, isInsideBoundary } from '..';
import { buildFields, buildOutline } from './permissionFixtures';

test('draws each field as its own outline', () => {
  const { path } = drawBoundary(buildFields([0, 200]), { width: 30, height: 10, padding: 0 });

  expect(path).toBe('M0 10L10 10L10 0L0 0ZM20 10L30 10L30 0L20 0Z');
});

test('finds a position inside an L-shaped field', () => {
  const field = buildOutline([
    [0, 0],
    [200, 0],
    [200, 40],
    [40, 40],
    [40, 200],
    [0, 200],
  ]);

  expect(isInsideBoundary(getInteriorPosition(field), field)).toBe(true);
});
