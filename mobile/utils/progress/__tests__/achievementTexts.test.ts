import { expect, test } from 'vitest';

import { formatHours } from '../achievementTexts';

test('rounds a few hours to the nearest tenth', () => {
  expect(formatHours(6 * 3600 - 10)).toBe('6');
});

test('does not show 100 hours before they are complete', () => {
  expect(formatHours(100 * 3600 - 10)).toBe('99');
});
