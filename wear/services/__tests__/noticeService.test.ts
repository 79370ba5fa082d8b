import { expect, test } from 'vitest';

import { createTestWatch } from '../../test-utils/createTestWatch';

test('shows a confirmation for 5 s', async () => {
  const watch = await createTestWatch();
  await watch.logItem('flag');
  await watch.advanceBy(4999);
  expect(watch.getState().notice.type).toBe('saved');

  await watch.advanceBy(1);

  expect(watch.getState().notice).toBeNull();
});

test('gives a second confirmation its own 5 s', async () => {
  const watch = await createTestWatch();
  await watch.logItem('flag');
  await watch.advanceBy(3000);

  await watch.logItem('find');
  await watch.advanceBy(4999);

  expect(watch.getState().notice.item.type).toBe('find');
});

test('does not announce a find number that its confirmation showed', async () => {
  const watch = await createTestWatch();
  await watch.logItem('find');

  await watch.acknowledgeFirstMessage(42);
  await watch.advanceBy(5000);

  expect(watch.getState().notice).toBeNull();
});

test('announces a find number that arrived while dimmed at the next wrist raise', async () => {
  const watch = await createTestWatch();
  await watch.logItem('find');
  await watch.lowerWrist();
  await watch.acknowledgeFirstMessage(42);
  await watch.advanceBy(60_000);

  await watch.raiseWrist();

  expect(watch.getState().notice).toEqual({ type: 'findNumbers' });
});

test("announces a late find number only after another item's Undo has expired", async () => {
  const watch = await createTestWatch();
  await watch.logItem('find');
  await watch.logItem('flag');
  await watch.acknowledgeFirstMessage(42);
  expect(watch.getState().notice.type).toBe('saved');

  await watch.advanceBy(5000);

  expect(watch.getState().notice).toEqual({ type: 'findNumbers' });
});
