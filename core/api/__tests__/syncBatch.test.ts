import { expect, test } from 'vitest';

import { API_LIMITS } from '../limits';
import { takeSyncBatch } from '../syncBatch';

const PUSH_LIMITS = { maxCount: API_LIMITS.pushRecordCount, maxBytes: API_LIMITS.syncBatchBytes };

test('takes no more records than a push holds', () => {
  expect(takeSyncBatch(Array(1001).fill({ payload: null }), PUSH_LIMITS)).toHaveLength(1000);
});

test('keeps text of three bytes a character within the body size of a push', () => {
  const records = takeSyncBatch(Array(300).fill({ notes: '銭'.repeat(5000) }), PUSH_LIMITS);

  expect(new TextEncoder().encode(JSON.stringify({ records })).length).toBeLessThan(2_097_152);
});

test('takes one record that exceeds maxBytes', () => {
  expect(takeSyncBatch(['first', 'second'], { maxCount: 10, maxBytes: 1 })).toEqual(['first']);
});
