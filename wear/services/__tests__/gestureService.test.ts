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
      huntStartedAtMs: HUNT.startedAtMs,
      flagNumber: 4,
      isPhoneInRange: true,
    },
  ]);
});

test('gives a double tap the time and position of its first touch', async () => {
  const watch = await createTestWatch();
  await watch.emitFix({ lat: 52.1 });

  await watch.tapDisplay();
  await watch.emitFix({ lat: 52.100001 });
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
  await watch.setIsRainLocked(true);

  await watch.tapDisplay();
  await watch.advanceBy(250);

  expect(watch.getQueuedMessages()).toEqual([]);
});

test('refuses a tap without a hunt, and says so', async () => {
  const watch = await createTestWatch({ hunt: null });

  await watch.tapDisplay();
  await watch.advanceBy(250);

  expect(watch.getQueuedMessages()).toEqual([]);
  expect(watch.getState().notice).toEqual({ type: 'noHunt' });
  expect(watch.getVibrations()).toEqual(['failure']);
});

test.each([
  ['no hunt is known', 'linked', null],
  ['no hunt is known', 'outOfRange', null],
  ['the known hunt has ended', 'outOfRange', { ...HUNT, status: 'finished' }],
])('logs a double tap without a huntId when %s and the link is %s', async (_name, status, hunt) => {
  const watch = await createTestWatch({ hunt });
  await watch.setLinkStatus(status);

  await watch.tapDisplay();
  await watch.tapDisplay();
  await watch.advanceBy(250);

  expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find', huntId: null }]);
});

test('takes a slow double tap as a find once Gloves is turned on', async () => {
  const watch = await createTestWatch();
  await watch.getServices().settingsService.setIsGlovesEnabled(true);

  await watch.tapDisplay();
  await watch.advanceBy(500);
  await watch.tapDisplay();
  await watch.advanceBy(550);

  expect(watch.getQueuedMessages()).toMatchObject([{ type: 'settings' }, { type: 'find' }]);
});

test('keeps a tap in its hunt when the hunt ends before the sequence closes', async () => {
  const watch = await createTestWatch();
  await watch.tapDisplay();

  await watch.publishState({ hunt: { ...HUNT, status: 'finished' } });
  await watch.advanceBy(250);

  expect(watch.getQueuedMessages()).toMatchObject([{ huntId: HUNT.id }]);
});
