import { expect, test } from 'vitest';

import { createTestWatch, START_MS } from '../../test-utils/createTestWatch';

const COUNTDOWN_MS = 1500;

test('ticks at each step, then plays the pattern of the logged item', async () => {
  const watch = await createTestWatch();

  for (let detent = 0; detent < 6; detent += 1) await watch.turnCrown(1);
  await watch.advanceBy(COUNTDOWN_MS);

  expect(watch.getVibrations()).toEqual(['tick', 'tick', 'tick', 'trash']);
});

test('gives the item the time and position at which the dial opened', async () => {
  const watch = await createTestWatch();
  await watch.emitFix({ lat: 52.1 });

  await watch.turnCrown(2);
  await watch.advanceBy(1000);
  await watch.emitFix({ lat: 52.10001 });
  await watch.turnCrown(2);
  await watch.advanceBy(COUNTDOWN_MS);

  expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find', at: START_MS, lat: 52.1 }]);
});

test('logs nothing after turning back', async () => {
  const watch = await createTestWatch();
  await watch.turnCrown(4);

  await watch.turnCrown(-1);
  await watch.advanceBy(COUNTDOWN_MS);

  expect(watch.getQueuedMessages()).toEqual([]);
});

test('logs under Rain lock', async () => {
  const watch = await createTestWatch();
  await watch.setIsRainLocked(true);

  await watch.turnCrown(4);
  await watch.advanceBy(COUNTDOWN_MS);

  expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find' }]);
});

test('logs a find without a hunt', async () => {
  const watch = await createTestWatch({ hunt: null });

  await watch.turnCrown(4);
  await watch.advanceBy(COUNTDOWN_MS);

  expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find', huntId: null }]);
});

test('ignores a turn while dimmed', async () => {
  const watch = await createTestWatch();
  await watch.lowerWrist();

  await watch.turnCrown(4);
  await watch.advanceBy(COUNTDOWN_MS);

  expect(watch.getQueuedMessages()).toEqual([]);
});

test('ignores a turn that scrolls the controls', async () => {
  const watch = await createTestWatch();
  await watch.showPage('controls');

  await watch.turnCrown(4);
  await watch.advanceBy(COUNTDOWN_MS);

  expect(watch.getQueuedMessages()).toEqual([]);
});

test('logs no flag for a touch while the dial is open', async () => {
  const watch = await createTestWatch();
  await watch.turnCrown(6);

  await watch.tapDisplay();
  await watch.advanceBy(COUNTDOWN_MS);

  expect(watch.getQueuedMessages()).toMatchObject([{ type: 'trash' }]);
});
