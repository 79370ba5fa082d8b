import { expect, test } from 'vitest';

import { findPressedMarkers, stackMarkers, type MapMarker } from '../markerStacks';

/** At zoom 18, 0.0001° of longitude spans 37 points. */
function buildMarker(id: string, lon: number): MapMarker {
  return { id, position: { lat: 52, lon }, glyph: 'coin', getAccessibilityLabel: () => id };
}

function getPressedIds(markers: MapMarker[], lon: number, zoom = 18) {
  return findPressedMarkers(stackMarkers(markers, zoom), { lat: 52, lon }, zoom).map(
    ({ id }) => id,
  );
}

test('reports all four markers at one position', () => {
  const markers = ['a', 'b', 'c', 'd'].map((id) => buildMarker(id, 0));

  expect(getPressedIds(markers, 0)).toEqual(['a', 'b', 'c', 'd']);
});

test('omits a marker outside the touch target', () => {
  expect(getPressedIds([buildMarker('a', 0), buildMarker('b', 0.0001)], 0)).toEqual(['a']);
});

test('reports markers that overlap only when zoomed out', () => {
  expect(getPressedIds([buildMarker('a', 0), buildMarker('b', 0.0001)], 0, 16)).toEqual(['a', 'b']);
});

test('reports the nearer of two pressed markers first', () => {
  expect(getPressedIds([buildMarker('a', 0), buildMarker('b', 0.0001)], 0.00006)).toEqual([
    'b',
    'a',
  ]);
});

test('reports a hidden marker when the opposite edge of its stack is pressed', () => {
  expect(getPressedIds([buildMarker('a', 0), buildMarker('b', 0.00006)], -0.00005)).toEqual([
    'a',
    'b',
  ]);
});

test.each([0.00004, -0.00004])(
  'stacks pairs in a column with a step of %d° of latitude',
  (stepDeg) => {
    // The step spans 24 points.
    const markers = Array.from({ length: 10 }, (_, index) => ({
      ...buildMarker(String(index), 0),
      position: { lat: 52 + index * stepDeg, lon: 0 },
    }));

    const stacks = stackMarkers(markers, 18);

    expect(stacks.map((stack) => stack.markers.length)).toEqual([2, 2, 2, 2, 2]);
  },
);
