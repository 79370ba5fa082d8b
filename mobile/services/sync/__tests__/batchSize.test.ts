import { expect, test } from 'vitest';

import { FakeClock } from '../../../../dev/fakes/FakeClock';
import { createBatchSize } from '../batchSize';

test.each([
  [100, 262_144],
  [10_000, 65_536],
  [40_000, 16_384],
])('follows a full batch of %i ms with %i bytes', async (durationMs, expectedBytes) => {
  const clock = new FakeClock(0);
  const batchSize = createBatchSize(clock);

  await batchSize.measureRequest(
    async () => clock.advanceBy(durationMs),
    () => true,
  );

  expect(batchSize.getMaxBytes()).toBe(expectedBytes);
});

test('halves after a failed request', async () => {
  const batchSize = createBatchSize(new FakeClock(0));

  const request = batchSize.measureRequest(
    () => Promise.reject(new Error('Timeout')),
    () => true,
  );

  await expect(request).rejects.toThrow('Timeout');
  expect(batchSize.getMaxBytes()).toBe(32_768);
});
