import { describe, expect, test } from 'vitest';

import { isGridLegible } from '../gridSource';
import { buildChunkedHeatmapSources, buildHeatmapSources } from '../heatmapSources';
import { getFrameBounds } from '../mercator';

function buildCell({ passCount = 1, column = 0, row = 0, lon = column * 0.00002 }) {
  const corners = [
    { lat: 0, lon },
    { lat: 0, lon: lon + 0.00002 },
    { lat: 0.00002, lon: lon + 0.00002 },
    { lat: 0.00002, lon },
  ];
  return { regionIndex: 0, column, row, passCount, corners };
}

describe('heatmap sources', () => {
  test.each([
    [1, '#FFD84D'],
    [2, '#FF9A2E'],
    [3, '#FF5C47'],
    [4, '#EE55E0'],
    [9, '#EE55E0'],
  ])('colors a cell with %d passes %s', (passCount, color) => {
    const [source] = buildHeatmapSources([buildCell({ passCount })]);

    expect(source.data).toMatchObject({ features: [{ properties: { color } }] });
  });

  test('merges adjacent cells of one row and color into one rectangle', () => {
    const [source] = buildHeatmapSources([2, 0, 1].map((column) => buildCell({ column })));

    expect(
      source.data.features[0].geometry.coordinates.map(([ring]) => ring.map(([lon]) => lon)),
    ).toEqual([[0, 0.00006, 0.00006, 0, 0]]);
  });

  test('keeps the gap between two cells of one row', () => {
    const [source] = buildHeatmapSources([0, 2].map((column) => buildCell({ column })));

    expect(source.data.features[0].geometry.coordinates).toHaveLength(2);
  });

  test('limits a source to 200 polygons', () => {
    const sources = buildHeatmapSources(
      Array.from({ length: 450 }, (_, row) => buildCell({ row })),
    );

    expect(sources.map(({ data }) => data.features[0].geometry.coordinates.length)).toEqual([
      200, 200, 50,
    ]);
  });

  test('omits a chunk outside the bounding box', () => {
    const chunks = [
      { id: 'near', cells: [buildCell({ lon: 0 })] },
      { id: 'far', cells: [buildCell({ lon: 2 })] },
    ];

    const sources = buildChunkedHeatmapSources(chunks, [-1, -1, 1, 1]);

    expect(sources.map(({ id }) => id)).toEqual(['heatmap-near']);
  });

  test('reuses the source of an unchanged chunk', () => {
    const chunk = { id: 'near', cells: [buildCell({})] };
    const [firstSource] = buildChunkedHeatmapSources([chunk], [-1, -1, 1, 1]);

    const [secondSource] = buildChunkedHeatmapSources([chunk], [-2, -2, 2, 2]);

    expect(secondSource).toBe(firstSource);
  });
});

describe('isGridLegible', () => {
  test.each([
    [5, 17, true],
    [5, 16, false],
    [25, 15, true],
    [25, 13, false],
  ] as const)('for %d m cells at zoom %d is %s', (sizeM, zoom, expected) => {
    expect(isGridLegible(sizeM, { center: { lat: 52, lon: 0 }, zoom })).toBe(expected);
  });
});

describe('getFrameBounds', () => {
  const frameSize = { width: 512, height: 512 };

  test('spans the four central tiles of zoom 2 in a frame of half the world', () => {
    const bbox = getFrameBounds({ center: { lat: 0, lon: 0 }, zoom: 1 }, frameSize);

    expect(bbox).toEqual([-90, expect.closeTo(-66.5133, 3), 90, expect.closeTo(66.5133, 3)]);
  });

  test('wraps across the antimeridian', () => {
    const [west, , east] = getFrameBounds({ center: { lat: 0, lon: 170 }, zoom: 1 }, frameSize);

    expect([west, east]).toEqual([80, -100]);
  });
});
