import { describe, expect, test } from 'vitest';

import { getLocalDate, getPermissionStatus, isPermissionValid } from '..';
import { buildPermissionPayload } from './permissionFixtures';

describe.each([
  ['Pacific/Auckland', '2027-06-15', '2027-06-14T12:00Z', '2027-06-15T12:00Z'],
  ['Europe/London', '2027-06-15', '2027-06-14T23:00Z', '2027-06-15T23:00Z'],
  ['America/Los_Angeles', '2027-06-15', '2027-06-15T07:00Z', '2027-06-16T07:00Z'],
  // The clocks go back, so this day has 25 hours.
  ['Europe/London', '2027-10-31', '2027-10-30T23:00Z', '2027-11-01T00:00Z'],
])('a permission in %s for %s', (timeZone, date, startsAt, endsAt) => {
  const permission = buildPermissionPayload({
    status: 'granted',
    timeZone,
    validFrom: date,
    validTo: date,
  });

  test('is not valid before validFrom', () => {
    expect(isPermissionValid(permission, Date.parse(startsAt) - 1)).toBe(false);
  });

  test('is valid from the first millisecond of validFrom', () => {
    expect(isPermissionValid(permission, Date.parse(startsAt))).toBe(true);
  });

  test('is valid through the last millisecond of validTo', () => {
    expect(isPermissionValid(permission, Date.parse(endsAt) - 1)).toBe(true);
  });

  test('expires at the following midnight', () => {
    expect(getPermissionStatus(permission, Date.parse(endsAt))).toBe('expired');
  });
});

test.each([
  ['draft', 'draft'],
  ['requested', 'expired'],
  ['declined', 'declined'],
  ['revoked', 'revoked'],
])('reports a %s permission as %s after validTo', (status, expectedStatus) => {
  const permission = buildPermissionPayload({ status, validTo: '2027-01-07' });

  expect(getPermissionStatus(permission, Date.parse('2027-01-08T09:00Z'))).toBe(expectedStatus);
});

test('uses UTC for a time zone that the device does not know', () => {
  expect(getLocalDate(Date.parse('2027-06-15T23:30Z'), 'Europe/Unknown')).toBe('2027-06-15');
});
