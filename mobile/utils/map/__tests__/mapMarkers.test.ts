import { expect, test } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { buildMapMarkers } from '../mapMarkers';

const FLAG = { id: 'flag', lat: 52, lon: -1, note: null };

test('orders finds before flags, and flags before trash', () => {
  const events = [
    buildFindInput({ category: 'trash' }),
    FLAG,
    buildFindInput({ category: 'coin' }),
  ];

  expect(buildMapMarkers(events).map(({ glyph }) => glyph)).toEqual(['coin', 'flag', 'trash']);
});

test.each([
  ['Find marker 7: Groat', buildFindInput({ findNumber: 7, title: 'Groat' })],
  ['Find marker 7: Relic', buildFindInput({ findNumber: 7, title: '', category: 'relic' })],
  ['Flag marker', FLAG],
  ['Flag marker: Deep signal', { ...FLAG, note: 'Deep signal' }],
])('labels a marker "%s"', (expectedLabel, event) => {
  const [marker] = buildMapMarkers([event]);

  expect(marker.getAccessibilityLabel()).toBe(expectedLabel);
});
