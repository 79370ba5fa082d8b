import { MS_PER_DAY } from '@furrow/core';
import { expect, test } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { createTestApp, TEST_START_MS } from '../../../test-utils/createTestApp';
import { createRecentRecordIndex } from '../recentRecordIndex';

/** The index has already been read with a bound that excludes the find. */
async function createIndexWithOldFind() {
  const { account } = await createTestApp();
  const { id } = await account.findService.createFind(buildFindInput());
  const listFinds = createRecentRecordIndex(account, 'find');
  listFinds(TEST_START_MS + MS_PER_DAY);
  return { account, id, listFinds };
}

test('lists an old find whose time is corrected to a recent one', async () => {
  const { account, id, listFinds } = await createIndexWithOldFind();

  await account.findService.updateFind(id, { createdAt: '2027-01-05T09:00:00.000Z' });

  expect(listFinds(TEST_START_MS + MS_PER_DAY)).toMatchObject([{ id }]);
});

test('lists an old find after the clock is set back', async () => {
  const { id, listFinds } = await createIndexWithOldFind();

  expect(listFinds(TEST_START_MS - MS_PER_DAY)).toMatchObject([{ id }]);
});
