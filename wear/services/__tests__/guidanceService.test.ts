import { MS_PER_MINUTE } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { buildOpenFlag, createTestWatch, getPosition } from '../../test-utils/createTestWatch';

const NEAR_FLAG = buildOpenFlag(3, 14);
const OPEN_FLAGS = [buildOpenFlag(1, 90), NEAR_FLAG, buildOpenFlag(2, -40)];

async function createGuidingWatch() {
  const watch = await createTestWatch({ openFlags: OPEN_FLAGS });
  await watch.emitFix();
  await watch.showPage('flags');
  return watch;
}

test('leads to the nearest flag', async () => {
  const watch = await createGuidingWatch();

  expect(watch.getState().guidance).toMatchObject({
    flag: NEAR_FLAG,
    otherFlagCount: 2,
    distanceM: expect.closeTo(14, 1),
  });
});

test('keeps its flag when another becomes nearer', async () => {
  const watch = await createGuidingWatch();

  await watch.moveTo(getPosition(-30));

  expect(watch.getState().guidance.flag).toEqual(NEAR_FLAG);
});

test('selects the nearest flag once a first fix arrives', async () => {
  const watch = await createTestWatch({ openFlags: OPEN_FLAGS });
  await watch.showPage('flags');

  await watch.emitFix();

  expect(watch.getState().guidance.flag).toEqual(NEAR_FLAG);
});

test.each([
  [2, 2],
  [-2, 1],
])('a turn of %i detents selects flag %i', async (detentCount, expectedNumber) => {
  const watch = await createGuidingWatch();

  await watch.turnCrown(detentCount);

  expect(watch.getState().guidance.flag.flagNumber).toBe(expectedNumber);
});

test('turns the arrow with the compass', async () => {
  const watch = await createGuidingWatch();

  watch.device.hardware.setHeadingDeg(90);

  expect(watch.getState().guidance.arrowDeg).toBeCloseTo(270);
});

test('turns the arrow with the direction of travel without a compass', async () => {
  const watch = await createGuidingWatch();

  await watch.moveTo(getPosition(-6));

  expect(watch.getState().guidance.arrowDeg).toBeCloseTo(180);
});

test('stops the compass while dimmed', async () => {
  const watch = await createGuidingWatch();

  await watch.lowerWrist();

  expect(watch.device.hardware.isCompassRunning()).toBe(false);
});

test('vibrates once on arrival, with the wrist lowered', async () => {
  const watch = await createGuidingWatch();
  await watch.lowerWrist();

  for (const northM of [9, 11, 8, 12]) await watch.moveTo(getPosition(northM));

  expect(watch.getVibrations()).toEqual(['arrival']);
});

test('returns to the face when dimmed 15 minutes after it opened', async () => {
  const watch = await createGuidingWatch();
  await watch.lowerWrist();

  await watch.advanceBy(15 * MS_PER_MINUTE);
  await watch.emitFix();

  expect(watch.getState().page).toBe('face');
});

describe('closing a flag', () => {
  test.each([
    ['find', [{ type: 'find', findNumber: 215 }]],
    ['trash', [{ type: 'trash' }]],
    ['nothing', []],
  ])('as %s queues its item and its outcome', async (outcome, expectedItems) => {
    const watch = await createGuidingWatch();

    await watch.getServices().itemService.digFlag(NEAR_FLAG, outcome);

    expect(watch.getQueuedMessages()).toMatchObject([
      ...expectedItems,
      { type: 'flagOutcome', flagId: NEAR_FLAG.id, outcome },
    ]);
  });

  test('leads on to the next flag', async () => {
    const watch = await createGuidingWatch();

    await watch.getServices().itemService.digFlag(NEAR_FLAG, 'nothing');

    expect(watch.getState().guidance).toMatchObject({ flag: { flagNumber: 2 }, otherFlagCount: 1 });
  });

  test.each([
    [11, NEAR_FLAG],
    [9, null],
  ])('is offered for a find %i m north only within the accuracy', async (northM, expectedFlag) => {
    const watch = await createTestWatch({ openFlags: OPEN_FLAGS });
    await watch.moveTo(getPosition(northM));

    await watch.logItem('find');

    expect(watch.getState().notice.nearbyFlag).toEqual(expectedFlag);
  });
});
