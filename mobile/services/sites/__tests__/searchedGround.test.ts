import { getBoundingBoxAround } from '@furrow/core';
import { expect, test, vi } from 'vitest';

import { ORIGIN } from '../../../../core/hunts/track/__tests__/trackFixtures';
import { buildLaneHunt, buildSite, skipYield } from '../../../../core/sites/__tests__/siteFixtures';
import { createAreaMeasurer, createFillLoader } from '../searchedGround';

const SITE = buildSite('site');
const { signal } = new AbortController();

async function collectFills(loadFill, hunts, overrides = {}) {
  const fills = [];
  const bbox = getBoundingBoxAround(ORIGIN, 150);
  await loadFill({ hunts, bbox, signal, onFill: (fill) => fills.push(fill), ...overrides });
  return fills;
}

/** An edited copy of `hunt`, with a spy on the reads of its `simplifiedTrack`. */
function spyOnTrack(hunt) {
  const copy = { ...hunt, notes: 'Edited' };
  return { copy, readTrack: vi.spyOn(copy, 'simplifiedTrack', 'get') };
}

test('rasterizes only the new hunt for the fill', async () => {
  const loadFill = createFillLoader(skipYield);
  const hunt = buildLaneHunt(0);
  await collectFills(loadFill, [hunt]);
  const { copy, readTrack } = spyOnTrack(hunt);

  await collectFills(loadFill, [copy, buildLaneHunt(50)]);

  expect(readTrack).not.toHaveBeenCalled();
});

test('does not rasterize a hunt outside the bbox', async () => {
  const { copy, readTrack } = spyOnTrack(buildLaneHunt(5000));

  await collectFills(createFillLoader(skipYield), [copy]);

  expect(readTrack).not.toHaveBeenCalled();
});

test('drops the ground of a superseded track from the fill', async () => {
  const loadFill = createFillLoader(skipYield);
  const hunt = buildLaneHunt(0);
  const revisedHunts = [buildLaneHunt(50, { id: hunt.id })];
  await collectFills(loadFill, [hunt]);

  const fills = await collectFills(loadFill, revisedHunts);

  expect(fills).toEqual(await collectFills(createFillLoader(skipYield), revisedHunts));
});

test('reports a partial fill while many hunts are new', async () => {
  const hunts = [0, 20, 40, 60, 80].map((eastM) => buildLaneHunt(eastM));

  const [partialFill, wholeFill] = await collectFills(createFillLoader(skipYield), hunts);

  expect(partialFill.length).toBeLessThan(wholeFill.length);
});

test('reports nothing after an abort', async () => {
  const controller = new AbortController();
  const loadFill = createFillLoader(async () => controller.abort());

  expect(await collectFills(loadFill, [buildLaneHunt(0)], { signal: controller.signal })).toEqual(
    [],
  );
});

test('reports no partial fill after a hunt is removed', async () => {
  const loadFill = createFillLoader(skipYield);
  const hunts = [0, 20, 40, 60, 80, 100].map((eastM) => buildLaneHunt(eastM));
  await collectFills(loadFill, hunts);

  expect(await collectFills(loadFill, hunts.slice(1))).toHaveLength(1);
});

test('completes the fill of a request that was aborted after its partial fill', async () => {
  const loadFill = createFillLoader(skipYield);
  const hunts = [0, 20, 40, 60, 80].map((eastM) => buildLaneHunt(eastM));
  const controller = new AbortController();
  await collectFills(loadFill, hunts, {
    signal: controller.signal,
    onFill: () => controller.abort(),
  });

  const fills = await collectFills(loadFill, hunts);

  expect(fills).toEqual((await collectFills(createFillLoader(skipYield), hunts)).slice(-1));
});

test('rasterizes only the new hunt for the area', async () => {
  const { measureSearchedM2 } = createAreaMeasurer(skipYield);
  const hunt = buildLaneHunt(0);
  await measureSearchedM2(SITE, [hunt], signal);
  const { copy, readTrack } = spyOnTrack(hunt);

  const areaM2 = await measureSearchedM2(SITE, [copy, buildLaneHunt(50)], signal);

  expect(areaM2).toBeCloseTo(406, -1);
  expect(readTrack).not.toHaveBeenCalled();
});

test('drops a removed hunt from the area', async () => {
  const { measureSearchedM2 } = createAreaMeasurer(skipYield);
  const hunt = buildLaneHunt(0);
  await measureSearchedM2(SITE, [hunt, buildLaneHunt(50)], signal);

  expect(await measureSearchedM2(SITE, [hunt], signal)).toBeCloseTo(203, -1);
});
