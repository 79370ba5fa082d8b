import { pushResponseSchema, splitIntoPushBatches } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import { createPushMerger } from './mergeRules';
import { assertAccountOpen } from './syncFailure';

export async function pushDirtyRecords(context: AccountContext): Promise<void> {
  const { apiClient, storage } = context;
  const dirtyRecords = storage
    .getPendingRecords()
    .filter(({ isDirty }) => isDirty)
    .map(({ record }) => record);

  for (const records of splitIntoPushBatches(dirtyRecords)) {
    const response = await apiClient.sendRequest({
      method: 'POST',
      path: '/sync/push',
      body: { records },
      responseSchema: pushResponseSchema,
    });
    const mergePushResult = createPushMerger(response);
    await storage.writeRecords(() => {
      assertAccountOpen(context);
      return records.flatMap(
        (sent) => mergePushResult(storage.getStoredRecord(sent.entity, sent.id), sent) ?? [],
      );
    });
  }
}
