import { expect, test } from 'vitest';

import { applyRecordingEvent } from '../recordingPeriods';

test('counts a period once when a retried append repeats its lines', () => {
  const events = [
    { type: 'resume', recordedAtMs: 1000 },
    { type: 'pause', recordedAtMs: 5000 },
  ];

  const periods = [...events, ...events].reduce(applyRecordingEvent, []);

  expect(periods).toEqual([{ startMs: 1000, endMs: 5000 }]);
});
