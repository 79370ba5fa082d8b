import { getPermissionStatus } from '@furrow/core';
import { expect, test } from 'vitest';

import { buildSamplePermissions } from '../samplePermissions';

const NOW_MS = Date.parse('2027-01-08T09:41:00.000Z');

test('builds a signed, a requested, an expired and a verbal permission', () => {
  const statuses = buildSamplePermissions(NOW_MS).map(({ payload }) =>
    getPermissionStatus(payload, NOW_MS),
  );

  expect(statuses).toEqual(['granted', 'requested', 'expired', 'granted']);
});
