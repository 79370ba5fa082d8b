import { expect, test } from 'vitest';

import { sortByTime } from '../sortByTime';

const RECORDS = [
  { id: 'a', createdAt: '2027-01-02T09:00:00Z' },
  { id: 'b', createdAt: '2027-01-02T09:00:00.500Z' },
  { id: 'c', createdAt: '2027-01-02T09:00:00.000Z' },
];

test.each([
  ['oldestFirst', ['a', 'c', 'b']],
  ['newestFirst', ['b', 'a', 'c']],
] as const)('sorts %s and keeps the input order of ties', (order, expectedIds) => {
  const sortedRecords = sortByTime(RECORDS, ({ createdAt }) => createdAt, order);

  expect(sortedRecords.map(({ id }) => id)).toEqual(expectedIds);
});
