import { analyzeTrack, buildHeatmapThumbnail, offsetPosition } from '@furrow/core';
import { expect, test } from 'vitest';

import { createThumbnailLocator } from '../thumbnailLocator';

function buildPosition(eastM, northM = 0) {
  return offsetPosition({ lat: 52, lon: -1 }, { eastM, northM });
}

/** 60 m due north at 1 m/s. */
function buildWalk(startNorthM) {
  return Array.from({ length: 61 }, (_, index) => ({
    ...buildPosition(0, startNorthM + index),
    type: 'fix',
    accuracyM: 4,
    recordedAtMs: (startNorthM + index) * 1000,
  }));
}

const { heatmapCells } = analyzeTrack([...buildWalk(0), ...buildWalk(1000)]);
const locateCell = createThumbnailLocator(heatmapCells, buildHeatmapThumbnail(heatmapCells));

test('follows the thumbnail where it moves two fields together', () => {
  expect(locateCell(buildPosition(0, 1060))).toEqual({ column: 0, row: 0 });
  expect(locateCell(buildPosition(0, 60))).toEqual({ column: 0, row: 35 });
});

test('moves a position just beside the searched ground onto it', () => {
  expect(locateCell(buildPosition(6, 1040))).toEqual({ column: 0, row: 10 });
});

test('gives no cell to a distant position', () => {
  expect(locateCell(buildPosition(0, 500))).toBeNull();
});
