import { expect, test, vi } from 'vitest';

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

test('does not offer an expired Undo at a wrist raise, although no timeout ran', async () => {
  const watch = await createTestWatch();
  vi.spyOn(watch.clock, 'startTimeout').mockReturnValue(() => undefined);
  await watch.logItem('flag');
  await watch.lowerWrist();
  await watch.advanceBy(5000);

  await watch.raiseWrist();

  expect(watch.getState().notice).toBeNull();
});
