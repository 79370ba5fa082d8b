import { getDistanceM } from '@furrow/core';
import { expect, test } from 'vitest';

import { getPerspectiveMatrix } from '../perspective';
import { fitImageInBox } from '../placement';
import { moveHandle } from '../quad';

function parsePoints(text) {
  return text
    .split(' ')
    .map((pair) => pair.split(',').map(Number))
    .map(([x, y]) => ({ x, y }));
}

function formatPoints(points) {
  return points.map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`).join(' ');
}

function transformPoint(matrix, { x, y }) {
  const getRow = (index) => matrix[index] * x + matrix[4 + index] * y + matrix[12 + index];
  return { x: getRow(0) / getRow(3), y: getRow(1) / getRow(3) };
}

const RECTANGLE = parsePoints('0,0 400,0 400,200 0,200');

test.each([
  ['a corner moves alone', 'topRight', { x: 5, y: -7 }, '0,0 405,-7 400,200 0,200'],
  ['the whole image moves', 'move', { x: 5, y: 7 }, '5,7 405,7 405,207 5,207'],
  [
    'the image grows about its center',
    'rotate',
    { x: 0, y: -100 },
    '-200,-100 600,-100 600,300 -200,300',
  ],
  [
    'the image turns about its center',
    'rotate',
    { x: 100, y: 100 },
    '300,-100 300,300 100,300 100,-100',
  ],
])('%s', (_description, handle, offset, expected) => {
  expect(formatPoints(moveHandle(RECTANGLE, handle, offset))).toBe(expected);
});

test("the perspective matrix puts each of the image's corners on its handle", () => {
  const matrix = getPerspectiveMatrix(parsePoints('30,10 500,60 420,390 -20,250'), 400, 200);

  const corners = RECTANGLE.map((corner) => transformPoint(matrix, corner));

  expect(formatPoints(corners)).toBe('30,10 500,60 420,390 -20,250');
});

test('a new image keeps its aspect ratio on the ground at 60°N', () => {
  const corners = fitImageInBox([10, 60, 10.01, 60.01], 1.5).map(([lon, lat]) => ({ lat, lon }));

  expect(getDistanceM(corners[0], corners[1]) / getDistanceM(corners[1], corners[2])).toBeCloseTo(
    1.5,
    2,
  );
});
