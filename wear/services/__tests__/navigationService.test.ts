import { expect, test } from 'vitest';

import { createTestWatch, HUNT } from '../../test-utils/createTestWatch';

test.each([
  ['controls', 'face'],
  ['flags', 'face'],
  ['recent', 'controls'],
])('Back goes from %s to %s', async (page, expectedPage) => {
  const watch = await createTestWatch();
  await watch.showPage(page);

  await watch.pressBack();

  expect(watch.getState().page).toBe(expectedPage);
});

test.each(['recording', 'paused'])('Back stays in the app during a %s hunt', async (status) => {
  const watch = await createTestWatch({ hunt: { ...HUNT, status } });

  await watch.pressBack();

  expect(watch.device.processStore.getState().services).not.toBeNull();
});

test('Back leaves the app without a hunt', async () => {
  const watch = await createTestWatch({ hunt: null });

  await watch.pressBack();

  expect(watch.device.processStore.getState().services).toBeNull();
});

test.each([
  ['controls', 'face'],
  ['recent', 'face'],
  ['flags', 'flags'],
])('lowering the wrist on %s leaves %s', async (page, expectedPage) => {
  const watch = await createTestWatch();
  await watch.showPage(page);

  await watch.lowerWrist();

  expect(watch.getState().page).toBe(expectedPage);
});
