import { expect, test } from 'vitest';

import { buildFinishedHunt } from '../../../test-utils/buildFinishedHunt';
import { buildHuntSections } from '../huntSections';

test('groups hunts by month, newest first', () => {
  const first = buildFinishedHunt({ startedAt: '2026-12-06T09:00:00.000Z' });
  const second = buildFinishedHunt({ startedAt: '2026-12-27T09:00:00.000Z' });
  const third = buildFinishedHunt({ startedAt: '2027-01-02T09:00:00.000Z' });

  expect(buildHuntSections([second, third, first])).toEqual([
    { key: 'January 2027', data: [third] },
    { key: 'December 2026', data: [second, first] },
  ]);
});

test('uses the month that it was in the field', () => {
  const hunt = buildFinishedHunt({ startedAt: '2027-01-01T02:00:00.000Z', utcOffsetMinutes: -480 });

  expect(buildHuntSections([hunt])[0].key).toBe('December 2026');
});

test('lists an unfinished hunt before newer finished ones', () => {
  const pausedHunt = buildFinishedHunt({ status: 'paused', startedAt: '2026-06-01T09:00:00.000Z' });

  const sections = buildHuntSections([buildFinishedHunt(), pausedHunt]);

  expect(sections.map(({ key }) => key)).toEqual(['In progress', 'January 2027']);
});
