import { expect, test } from 'vitest';

import { buildRecordingPeriods } from '../recordingPeriods';

test('counts a period once when a retried append repeats its lines', () => {
  const events = [
    { type: 'pause', recordedAtMs: 1000 },
    { type: 'resume', recordedAtMs: 5000 },
  ];

  expect(buildRecordingPeriods([...events, ...events], 0)).toEqual([
    { startMs: 0, endMs: 1000 },
    { startMs: 5000, endMs: null },
  ]);
});

test('ends the period before a resume without a pause at its last fix', () => {
  const entries = [
    { type: 'fix', recordedAtMs: 1000 },
    { type: 'resume', recordedAtMs: 9000 },
    { type: 'watchFix', recordedAtMs: 7000 },
  ];

  expect(buildRecordingPeriods(entries, 0)[0]).toEqual({ startMs: 0, endMs: 7000 });
});
