import { expect, test } from 'vitest';

import { formatElapsedTime } from '../elapsedTime';

test('formats elapsed time with padded minutes and seconds', () => {
  expect(formatElapsedTime(6128)).toBe('1:42:08');
});

test('shows zero elapsed time when the clock has gone back', () => {
  expect(formatElapsedTime(-5)).toBe('0:00:00');
});
