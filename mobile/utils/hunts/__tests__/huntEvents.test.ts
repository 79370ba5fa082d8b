import { expect, test } from 'vitest';

import { sortEventsByTime } from '../huntEvents';

test('orders finds with one time by their number', () => {
  const createdAt = '2027-01-02T09:00:00.000Z';
  const finds = [2, 3, 1].map((findNumber) => ({ category: 'coin', createdAt, findNumber }));

  expect(sortEventsByTime(finds).map(({ findNumber }) => findNumber)).toEqual([1, 2, 3]);
});
