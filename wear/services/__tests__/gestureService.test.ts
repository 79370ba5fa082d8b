import { expect, test } from 'vitest';

import { createTestWatch, HUNT, START_MS, USER_ID } from '../../test-utils/createTestWatch';

test('logs a flag with the hunt, user and fix for a tap', async () => {
  const watch = await createTestWatch();
  await watch.emitFix();

  await watch.tapDisplay();
  await watch.advanceBy(250);

  expect(await watch.drainPhoneInbox()).toEqual([
    {
      id: expect.any(String),
      type: 'flag',
      at: START_MS,
      lat: 52.1,
      lon: 0.9,
      accuracyM: 4,
      userId: USER_ID,
      huntId: HUNT.id,
    },
  ]);
});

test('gives a double tap the time and position of its first touch', async () => {
  const watch = await createTestWatch();
  await watch.emitFix({ lat: 52.1 });

  await watch.tapDisplay();
  await watch.emitFix({ lat: 52.2 });
  await watch.tapDisplay();
  await watch.advanceBy(250);

  expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find', at: START_MS, lat: 52.1 }]);
});

test('saves a pending tap when the wrist is lowered, without a timer', async () => {
  const watch = await createTestWatch();
  await watch.tapDisplay();

  await watch.lowerWrist();

  expect(watch.getQueuedMessages()).toMatchObject([{ type: 'flag' }]);
});

test('ignores the tap that wakes the display', async () => {
  const watch = await createTestWatch();
  await watch.lowerWrist();

  await watch.raiseWrist();
  await watch.tapDisplay();
  await watch.advanceBy(250);

  expect(watch.getQueuedMessages()).toEqual([]);
});

test('ignores a tap under the rain lock', async () => {
  const watch = await createTestWatch();
  watch.device.getServices().gestureService.lockInput();

  await watch.tapDisplay();
  await watch.advanceBy(250);

  expect(watch.getQueuedMessages()).toEqual([]);
});

test('ignores a tap when the linked phone has no hunt', async () => {
  const watch = await createTestWatch({ hunt: null });

  await watch.tapDisplay();
  await watch.advanceBy(250);

  expect(watch.getQueuedMessages()).toEqual([]);
});

test.each([
  ['no hunt is known', null],
  ['the known hunt has ended', { ...HUNT, status: 'finished' }],
])('queues a tap without a huntId when the phone is unreachable and %s', async (_name, hunt) => {
  const watch = await createTestWatch({ hunt });
  await watch.setLinkStatus('outOfRange');

  await watch.tapDisplay();
  await watch.advanceBy(250);

  expect(watch.getQueuedMessages()).toMatchObject([{ type: 'flag', huntId: null }]);
});

test('keeps a tap in its hunt when the hunt ends before the sequence closes', async () => {
  const watch = await createTestWatch();
  await watch.tapDisplay();

  await watch.publishState({ hunt: { ...HUNT, status: 'finished' } });
  await watch.advanceBy(250);

  expect(watch.getQueuedMessages()).toMatchObject([{ huntId: HUNT.id }]);
});
