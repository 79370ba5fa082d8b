import { expect, test } from 'vitest';

import { summarizeArrivals } from '../arrivals';

const FIND = { id: 'find', type: 'find', findNumber: 7, outcome: 'saved' };
const FLAG = { id: 'flag', type: 'flag', findNumber: null, outcome: 'saved' };

test('describes one arrival individually', () => {
  expect(summarizeArrivals([FIND])).toEqual({ kind: 'single', arrival: FIND });
});

test('counts a burst by type', () => {
  expect(summarizeArrivals([FIND, { ...FLAG, outcome: 'unplaced' }])).toEqual({
    kind: 'added',
    counts: { find: 1, flag: 1, trash: 0 },
    unplacedCount: 1,
  });
});

test('announces a finished hunt instead of its items', () => {
  expect(summarizeArrivals([{ id: 'hunt', type: 'hunt' }, FIND])).toEqual({
    kind: 'hunt',
    huntId: 'hunt',
  });
});

test('omits an item that arrives with its undo', () => {
  expect(summarizeArrivals([FIND, { ...FIND, outcome: 'undone' }])).toBeNull();
});

test('counts a burst of undos', () => {
  const arrivals = [FIND, FLAG].map((arrival) => ({ ...arrival, outcome: 'undone' }));

  expect(summarizeArrivals(arrivals)).toEqual({ kind: 'undone', undoneCount: 2 });
});
