import { expect, test } from 'vitest';

import { buildHeatmapDrawing } from '../heatmapDrawing';

function buildGrid(columnCount, rowCount, getPassCount) {
  const cells = Array.from({ length: columnCount * rowCount }, (_, index) => ({
    column: index % columnCount,
    row: Math.floor(index / columnCount),
    passCount: getPassCount(index),
  }));
  return { columnCount, rowCount, cells };
}

function countSquaresByLevel({ paths }) {
  return paths.map((path) => path.split('M').length - 1);
}

test('draws four or more passes at the last level', () => {
  const drawing = buildHeatmapDrawing(buildGrid(6, 1, (index) => index + 1));

  expect(countSquaresByLevel(drawing)).toEqual([1, 1, 1, 3]);
});

test('draws 20,000 cells as 578 squares', () => {
  const drawing = buildHeatmapDrawing(buildGrid(200, 100, () => 1));

  expect(countSquaresByLevel(drawing)).toEqual([578, 0, 0, 0]);
});

test('shows the mean of merged cells', () => {
  const drawing = buildHeatmapDrawing(buildGrid(96, 1, (index) => (index % 2 === 0 ? 1 : 3)));

  expect(countSquaresByLevel(drawing)).toEqual([0, 48, 0, 0]);
});

test('rotates a tall heatmap so that its northern cell is on the right', () => {
  const drawing = buildHeatmapDrawing(buildGrid(1, 3, (index) => (index === 0 ? 2 : 1)));

  expect(drawing).toMatchObject({ columnCount: 3, rowCount: 1, isRotated: true });
  expect(drawing.paths[1]).toBe('M2.25 0.25h.5v.5h-.5z');
});

test('projects a cell of a rotated heatmap to the center of its square', () => {
  const drawing = buildHeatmapDrawing(buildGrid(1, 3, () => 1));

  expect(drawing.projectCell({ column: 0, row: 0 })).toEqual({ x: 2.5, y: 0.5 });
});
