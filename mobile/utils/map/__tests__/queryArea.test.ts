import { getBoundingBoxAround, offsetPosition } from '@furrow/core';
import { expect, test } from 'vitest';

import { filterByArea, getQueryArea } from '../queryArea';

function buildViewport({ eastM = 0, zoom = 18 } = {}) {
  const center = offsetPosition({ lat: 52, lon: -1 }, { eastM, northM: 0 });
  return { center, zoom, bounds: getBoundingBoxAround(center, 50 * 2 ** (18 - zoom)) };
}

test('keeps the area during a short pan', () => {
  const area = getQueryArea(null, buildViewport());

  expect(getQueryArea(area, buildViewport({ eastM: 40 }))).toBe(area);
});

test('moves the area before the viewport leaves it', () => {
  const viewport = buildViewport({ eastM: 80 });

  const area = getQueryArea(getQueryArea(null, buildViewport()), viewport);

  expect(area.center).toEqual(viewport.center);
});

test('shrinks the area after zooming in', () => {
  const area = getQueryArea(getQueryArea(null, buildViewport({ zoom: 14 })), buildViewport());

  expect(area.radiusM).toBeCloseTo(141, 0);
});

test('has no area when zoomed far out', () => {
  expect(getQueryArea(null, buildViewport({ zoom: 9 }))).toBeNull();
});

test('selects the records on both sides of the antimeridian', () => {
  const records = [179.5, -179.5, 0, null].map((lon) => ({ lat: lon === null ? null : 0, lon }));

  expect(filterByArea(records, { bbox: [179, -1, -179, 1] }).map(({ lon }) => lon)).toEqual([
    179.5, -179.5,
  ]);
});
