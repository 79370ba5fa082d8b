import { expect, test } from 'vitest';

import { getProState, hasProAccess } from '../proAccess';

test('keeps access past proExpiresAt while the server still reports isPro', () => {
  expect(hasProAccess({ isPro: true, proExpiresAt: '2001-01-01T00:00:00.000Z' })).toBe(true);
});

test('denies access without a user', () => {
  expect(hasProAccess(null)).toBe(false);
});

test.each([
  ['free', { isPro: false, proExpiresAt: null }],
  ['active', { isPro: true, proExpiresAt: '2027-06-01T00:00:00.000Z' }],
  ['lapsed', { isPro: false, proExpiresAt: '2026-06-01T00:00:00.000Z' }],
])('reports the state %s', (expectedState, user) => {
  expect(getProState(user)).toBe(expectedState);
});
