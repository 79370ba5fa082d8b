import { expect, test } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { buildMapMarkers } from '../mapMarkers';

const FLAG = { id: 'flag', lat: 52, lon: -1, note: null, flagNumber: 3, closedAt: null };
const DUG_FLAG = { ...FLAG, id: 'dugFlag', closedAt: '2027-01-02T09:00:00.000Z' };

test('orders open flags, then finds, dug flags and trash', () => {
  const events = [
    buildFindInput({ id: 'trash', category: 'trash' }),
    DUG_FLAG,
    buildFindInput({ id: 'coin', category: 'coin' }),
    FLAG,
  ];

  expect(buildMapMarkers(events).map(({ id }) => id)).toEqual(['flag', 'coin', 'dugFlag', 'trash']);
});

test.each([
  ['Find marker 7: Groat', buildFindInput({ findNumber: 7, title: 'Groat' })],
  ['Find marker 7: Relic', buildFindInput({ findNumber: 7, title: '', category: 'relic' })],
  ['Flag marker 3', FLAG],
  ['Flag marker 3, dug', DUG_FLAG],
  ['Flag marker 3: Deep signal', { ...FLAG, note: 'Deep signal' }],
])('labels a marker "%s"', (expectedLabel, event) => {
  const [marker] = buildMapMarkers([event]);

  expect(marker.getAccessibilityLabel()).toBe(expectedLabel);
});
