import { expect, test, vi } from 'vitest';

import { buildFindRecord } from '../../test-utils/records';
import { mergePushedRecords } from '../mergePushedRecords';
import { validateRecords } from '../validateRecords';

test.each([
  ['validation', (records) => validateRecords(records, { id: crypto.randomUUID() })],
  ['merge', (records) => mergePushedRecords(records, new Map())],
])('the event loop runs during the %s of a large push', async (_name, processRecords) => {
  const handleOtherRequest = vi.fn();
  setImmediate(handleOtherRequest);

  await processRecords(Array.from({ length: 100 }, () => buildFindRecord()));

  expect(handleOtherRequest).toHaveBeenCalled();
});
