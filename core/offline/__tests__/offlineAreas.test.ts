import { describe, expect, test } from 'vitest';

import { OFFLINE_DETAIL_ZOOMS, type OfflineArea, type OfflineRegion } from '../offlineArea';
import { findExceededOfflineLimit, getFreeOfflineBytes, getOfflineUsage } from '../offlineLimits';
import { countUniqueTilePacks, estimateDownload, getTileZoomRange } from '../tilePacks';

/** Inside one tile of zoom 11 (0.176° wide), and across 2 × 2 tiles of zoom 15 (0.011° wide). */
const REGION: OfflineRegion = {
  bbox: [0.001, 0.001, 0.02, 0.02],
  baseStyle: 'satellite',
  minZoom: 10,
  maxZoom: 18,
};

function buildArea(changes: Partial<OfflineArea> = {}): OfflineArea {
  return { ...REGION, id: 'id', name: 'Farm', sizeBytes: 1000, status: 'ready', ...changes };
}

describe('getTileZoomRange', () => {
  test.each([
    ['satellite', 18, 16],
    ['satellite', 14, 16],
    ['satellite', 13, 14],
    ['outdoors', 15, 16],
    ['outdoors', 14, 14],
    ['outdoors', 10, 14],
  ] as const)('maps %s zoom 10 to %d onto tiles 11 to %d', (baseStyle, maxZoom, expectedZoom) => {
    expect(getTileZoomRange({ ...REGION, baseStyle, maxZoom })).toEqual({
      minZoom: 11,
      maxZoom: expectedZoom,
    });
  });
});

describe('estimateDownload', () => {
  test('adds the tile packs of both bands', () => {
    expect(estimateDownload(REGION)).toEqual({ tilePackCount: 5, sizeBytes: 6_300_000 });
  });

  test('omits the detail band for a low maxZoom', () => {
    expect(estimateDownload({ ...REGION, maxZoom: 12 }).tilePackCount).toBe(1);
  });

  test('counts the tile packs on both sides of the antimeridian', () => {
    const estimate = estimateDownload({ ...REGION, bbox: [179.999, 0.001, -179.999, 0.002] });

    expect(estimate.tilePackCount).toBe(4);
  });
});

describe('findExceededOfflineLimit', () => {
  test('accepts a fifth area', () => {
    expect(findExceededOfflineLimit(Array(4).fill(buildArea()), REGION)).toBeNull();
  });

  test('refuses a sixth area', () => {
    expect(findExceededOfflineLimit(Array(5).fill(buildArea()), REGION)).toBe('areaCount');
  });

  test('accepts an estimate that equals the rest of 500 MB', () => {
    expect(findExceededOfflineLimit([buildArea({ sizeBytes: 493_700_000 })], REGION)).toBeNull();
  });

  test('refuses an estimate one byte over the rest of 500 MB', () => {
    const areas = [buildArea({ sizeBytes: 493_700_001 })];

    expect(findExceededOfflineLimit(areas, REGION)).toBe('totalSizeBytes');
  });

  test('refuses more than 750 tile packs across all areas', () => {
    const area = buildArea({ bbox: [0.001, 0.001, 0.22, 0.22] });
    const region = { ...REGION, bbox: [1.001, 0.001, 1.22, 0.22] };

    expect(findExceededOfflineLimit([area], region)).toBe('tilePackCount');
  });

  test('accepts a region whose tile packs are already stored', () => {
    const area = buildArea({ bbox: [0.001, 0.001, 0.22, 0.22] });

    expect(findExceededOfflineLimit([area], area)).toBeNull();
  });
});

test('has no free bytes when downloads turned out larger than the limit', () => {
  expect(getFreeOfflineBytes([buildArea({ sizeBytes: 510_000_000 })])).toBe(0);
});

test('counts a tile pack that three regions share once', () => {
  const shiftedRegion = { ...REGION, bbox: [0.012, 0.012, 0.03, 0.03] };

  expect(countUniqueTilePacks([REGION, shiftedRegion, REGION])).toBe(8);
});

test('counts the tile packs of each base style separately', () => {
  expect(countUniqueTilePacks([REGION, { ...REGION, baseStyle: 'outdoors' }])).toBe(10);
});

test('includes the selected region in the usage of both limits', () => {
  const area = buildArea({ baseStyle: 'outdoors', sizeBytes: 43_700_000 });

  expect(getOfflineUsage([area], REGION)).toEqual({ totalSizeBytes: 0.1, tilePackCount: 10 / 750 });
});

test.each(['satellite', 'outdoors'])('each detail level of %s has its own tiles', (baseStyle) => {
  const tileZooms = Object.values(OFFLINE_DETAIL_ZOOMS).map(
    (maxZoom) => getTileZoomRange({ ...REGION, baseStyle, maxZoom }).maxZoom,
  );

  expect(tileZooms).toEqual([14, 16]);
});
