import { expect, test } from 'vitest';

import { splitIntoPushBatches } from '../pushBatches';

test('returns no batch for no records', () => {
  expect(splitIntoPushBatches([])).toEqual([]);
});

test('starts a new batch after 1000 records', () => {
  const batches = splitIntoPushBatches(Array(1001).fill({ payload: null }));

  expect(batches.map((batch) => batch.length)).toEqual([1000, 1]);
});

test('keeps each body under 2 MB when the text has three-byte characters', () => {
  const batches = splitIntoPushBatches(Array(300).fill({ payload: { notes: '銭'.repeat(5000) } }));

  const byteCounts = batches.map((records) => Buffer.byteLength(JSON.stringify({ records })));

  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(2_097_152);
});
