import { expect, test } from 'vitest';

import { applyPhoneMessage, EMPTY_OUTBOX, enqueueMessage, getOutboxCounts } from '../outbox';
import { phoneMessageSchema } from '../phoneMessage';
import { watchMessageSchema } from '../watchMessage';
import { outboxCases } from './watchCases.json';

function applyStep(outbox, { enqueue, receive, nowMs }) {
  return enqueue
    ? enqueueMessage(outbox, watchMessageSchema.parse(enqueue))
    : applyPhoneMessage(outbox, phoneMessageSchema.parse(receive), nowMs);
}

// The Apple Watch app's Swift tests run the same cases.
for (const { name, steps, expectedIds, expectedCounts } of outboxCases) {
  test(name, () => {
    const outbox = steps.reduce(applyStep, EMPTY_OUTBOX);

    expect(outbox.entries.map(({ message }) => message.id)).toEqual(expectedIds);
    expect(getOutboxCounts(outbox)).toEqual(expectedCounts);
  });
}
