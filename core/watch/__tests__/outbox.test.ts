import { describe, expect, test } from 'vitest';

import { getCurrentHunt, getHuntElapsedMs, getOutboxCounts } from '../currentHunt';
import { getOpenFlags } from '../flagGuidance';
import { getNextWatchFindNumber, getNextWatchFlagNumber } from '../itemNumbers';
import {
  applyPhoneMessage,
  canSendMessages,
  EMPTY_OUTBOX,
  enqueueMessage,
  getCurrentSettings,
} from '../outbox';
import { getRecentItems } from '../recentItems';
import { getWatchReminders } from '../watchReminders';
import currentHuntCases from './cases/currentHunt.json';
import itemNumberCases from './cases/itemNumbers.json';
import openFlagCases from './cases/openFlags.json';
import outboxCases from './cases/outbox.json';
import defaults from './cases/outboxDefaults.json';
import recentItemCases from './cases/recentItems.json';
import reminderCases from './cases/reminders.json';

/** `enqueue`, `receive` and `receive.hunt` each override the keys of their entry in `defaults`. */
function applyStep(outbox, { enqueue, receive, acknowledgedIds = [] }) {
  if (enqueue) return enqueueMessage(outbox, { ...defaults.message, ...enqueue });

  const hunt = receive.hunt === null ? null : { ...defaults.hunt, ...receive.hunt };
  const huntState = { ...defaults.huntState, ...receive, hunt };
  const acknowledgements = acknowledgedIds.map((id) => ({ id, findNumber: null }));
  return applyPhoneMessage(outbox, { huntState, acknowledgements }, huntState.publishedAtMs);
}

/** A case's `expected` holds some of these keys. */
function describeOutbox(outbox, { nowMs, position, batteryPercent }) {
  const hunt = getCurrentHunt(outbox);
  return {
    ids: outbox.entries.map(({ message }) => message.id),
    counts: getOutboxCounts(outbox),
    canSend: canSendMessages(outbox),
    isGlovesEnabled: getCurrentSettings(outbox).isGlovesEnabled,
    hunt: hunt && { id: hunt.id, status: hunt.status, elapsedMs: getHuntElapsedMs(hunt, nowMs) },
    nextFindNumber: getNextWatchFindNumber(outbox),
    nextFlagNumber: getNextWatchFlagNumber(outbox, position),
    recentItems: getRecentItems(outbox),
    openFlagIds: getOpenFlags(outbox, position).map(({ id }) => id),
    reminderIds: getWatchReminders(outbox, { batteryPercent, nowMs }).map(({ id }) => id),
  };
}

describe.each([
  ['outbox', outboxCases],
  ['current hunt', currentHuntCases],
  ['item numbers', itemNumberCases],
  ['recent items', recentItemCases],
  ['open flags', openFlagCases],
  ['reminders', reminderCases],
])('%s', (_subject, cases) => {
  test.each(cases)('$name', ({ steps, expected, ...query }) => {
    const outbox = steps.reduce(applyStep, EMPTY_OUTBOX);

    expect(describeOutbox(outbox, { ...defaults.query, ...query })).toMatchObject(expected);
  });
});
