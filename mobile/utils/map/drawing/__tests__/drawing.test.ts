import { offsetPosition } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { buildDrawingSources } from '../drawingSources';
import { createDrawingState, reduceDrawing } from '../drawingState';
import { measureDrawing } from '../measureDrawing';

function buildVertex(eastM, northM) {
  return offsetPosition({ lat: 52, lon: -1 }, { eastM, northM });
}

const SOUTH_WEST = buildVertex(0, 0);
const SOUTH_EAST = buildVertex(100, 0);
const NORTH_EAST = buildVertex(100, 100);
const NORTH_WEST = buildVertex(0, 100);
const SQUARE = [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST];

describe('reduceDrawing', () => {
  const line = createDrawingState([SOUTH_WEST, SOUTH_EAST]);

  test('appends a vertex', () => {
    const { vertices } = reduceDrawing(line, { type: 'add', position: NORTH_EAST });

    expect(vertices).toEqual([SOUTH_WEST, SOUTH_EAST, NORTH_EAST]);
  });

  test('inserts a vertex into the nearest edge, and makes it the last', () => {
    const position = buildVertex(110, 50);

    const { vertices } = reduceDrawing(createDrawingState(SQUARE), { type: 'insert', position });

    expect(vertices).toEqual([NORTH_EAST, NORTH_WEST, SOUTH_WEST, SOUTH_EAST, position]);
  });

  test('moves only the dragged vertex', () => {
    const { vertices } = reduceDrawing(line, { type: 'move', index: 0, position: NORTH_WEST });

    expect(vertices).toEqual([NORTH_WEST, SOUTH_EAST]);
  });

  test('ignores a vertex on top of another', () => {
    expect(reduceDrawing(line, { type: 'add', position: SOUTH_WEST })).toBe(line);
  });

  test('ignores a vertex past the limit of 200', () => {
    const state = createDrawingState(
      Array.from({ length: 200 }, (_, eastM) => buildVertex(eastM, 0)),
    );

    expect(reduceDrawing(state, { type: 'add', position: NORTH_EAST })).toBe(state);
  });

  test.each([
    { type: 'add', position: NORTH_EAST },
    { type: 'move', index: 1, position: NORTH_EAST },
    { type: 'clear' },
  ] as const)('undoes $type', (action) => {
    expect(reduceDrawing(reduceDrawing(line, action), { type: 'undo' })).toEqual(line);
  });
});

describe('measureDrawing', () => {
  test('leaves a line open', () => {
    expect(measureDrawing('line', SQUARE).lengthM).toBeCloseTo(300, -1);
  });

  test('includes the closing edge in the perimeter', () => {
    expect(measureDrawing('polygon', SQUARE).lengthM).toBeCloseTo(400, -1);
  });

  test('measures the area of a polygon', () => {
    expect(measureDrawing('polygon', SQUARE).areaM2).toBeCloseTo(10_000, -2);
  });

  test('gives a self-crossing outline a crossing and no area', () => {
    const measurement = measureDrawing('polygon', [SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST]);

    expect(measurement).toMatchObject({ areaM2: null, crossings: [expect.anything()] });
  });
});

test('does not fill a self-crossing outline', () => {
  const measurement = measureDrawing('polygon', [SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST]);

  const fillSource = buildDrawingSources(measurement).find(({ id }) => id === 'drawing-fill');

  expect(fillSource.data).toEqual({ type: 'FeatureCollection', features: [] });
});
