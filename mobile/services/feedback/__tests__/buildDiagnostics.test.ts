import { expect, test } from 'vitest';

import { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import { buildDiagnostics } from '../buildDiagnostics';

const ENTRY = { loggedAt: '2027-01-02T09:00:00.000Z', operation: 'saveFind' };

function summarizeMessage(message) {
  const errorLog = { getEntries: () => [{ ...ENTRY, message }] };
  return buildDiagnostics(new FakeDevice(), errorLog).recentErrors[0];
}

test.each([
  'RangeError: Cannot project 51.97203, -1.39251',
  'RangeError: Invalid grid reference SP 41827 30564',
  'RangeError: Cannot decode _p~iF~ps|U',
  'RangeError: Cannot save Long Meadow',
])('keeps only the type of "%s"', (message) => {
  expect(summarizeMessage(message)).toEqual({
    ...ENTRY,
    errorType: 'RangeError',
    httpStatus: null,
  });
});

test('does not read a thrown string as a type', () => {
  expect(summarizeMessage('Banbury: no tiles').errorType).toBe('Unknown');
});

test('keeps the status of a refused request', () => {
  expect(summarizeMessage('ApiError: /sync/push answered 503: no error body').httpStatus).toBe(503);
});
