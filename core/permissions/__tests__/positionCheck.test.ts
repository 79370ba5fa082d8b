import { expect, test } from 'vitest';

import { checkPermissionsAt } from '..';
import { offsetPosition } from '../../geo';
import { buildPermissionPayload, FIELD_CORNER } from './permissionFixtures';

const NOW_MS = Date.parse('2027-06-15T12:00Z');
const INSIDE = offsetPosition(FIELD_CORNER, { eastM: 50, northM: 50 });
const OUTSIDE = offsetPosition(FIELD_CORNER, { eastM: -50, northM: 50 });
const granted = buildPermissionPayload({ status: 'granted' });
const revoked = buildPermissionPayload({ status: 'revoked', createdAt: '2027-03-01T10:00:00Z' });

test('suggests a valid permission and does not warn of a revoked one that overlaps it', () => {
  expect(checkPermissionsAt([revoked, granted], INSIDE, NOW_MS)).toEqual({
    suggestion: granted,
    warning: null,
  });
});

test('neither suggests nor warns outside every boundary', () => {
  expect(checkPermissionsAt([revoked, granted], OUTSIDE, NOW_MS)).toEqual({
    suggestion: null,
    warning: null,
  });
});

test('neither suggests nor warns inside a draft', () => {
  expect(checkPermissionsAt([buildPermissionPayload()], INSIDE, NOW_MS)).toEqual({
    suggestion: null,
    warning: null,
  });
});

test.each([
  ['expired', { status: 'granted', validTo: '2027-06-14' }],
  ['revoked', { status: 'revoked' }],
  ['declined', { status: 'declined' }],
  ['unanswered', { status: 'requested' }],
  ['unanswered', { status: 'requested', validTo: '2027-06-14' }],
  ['unanswered', { status: 'revoked', shareToken: 'token' }],
  ['notStarted', { status: 'granted', validFrom: '2027-06-16' }],
])('warns with the reason %s', (reason, overrides) => {
  const permission = buildPermissionPayload(overrides);

  expect(checkPermissionsAt([permission], INSIDE, NOW_MS).warning).toEqual({ permission, reason });
});

test('warns of the newest of two invalid permissions', () => {
  const expired = { ...granted, validTo: '2027-02-01' };

  expect(checkPermissionsAt([expired, revoked], INSIDE, NOW_MS).warning.reason).toBe('revoked');
});
