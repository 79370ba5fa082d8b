import { expect, test } from 'vitest';

import { buildFinishedHunt } from '../../../test-utils/buildFinishedHunt';
import { canReopenHunt } from '../canReopenHunt';

const hunt = buildFinishedHunt();
const NOON_MS = Date.parse('2027-01-02T12:00:00.000Z');

test('allows a hunt that ended two hours ago', () => {
  expect(canReopenHunt(hunt, [hunt], NOON_MS)).toBe(true);
});

test('refuses yesterday’s hunt', () => {
  expect(canReopenHunt(hunt, [hunt], Date.parse('2027-01-03T08:00:00.000Z'))).toBe(false);
});

test('refuses a hunt that another one followed', () => {
  const laterHunt = buildFinishedHunt({ startedAt: '2027-01-02T11:00:00.000Z' });

  expect(canReopenHunt(hunt, [hunt, laterHunt], NOON_MS)).toBe(false);
});
