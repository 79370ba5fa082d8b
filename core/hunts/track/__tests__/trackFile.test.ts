import { expect, test } from 'vitest';

import { formatTrackEntries, parseTrackFile, TRACK_FILE_HEADER } from '../trackFile';

const FIX = {
  type: 'fix',
  recordedAtMs: 1798880400000,
  lat: 51.972,
  lon: -1.3925,
  accuracyM: 12.5,
};
const PAUSE = { type: 'pause', recordedAtMs: 1798880403000 };

test('reads back the entries after the header', () => {
  expect(parseTrackFile(TRACK_FILE_HEADER + formatTrackEntries([FIX, PAUSE]))).toEqual([
    FIX,
    PAUSE,
  ]);
});

test.each([FIX, PAUSE])('ignores a $type line cut at any length and keeps the next', (entry) => {
  const line = formatTrackEntries([entry]);

  for (let length = 0; length < line.length; length += 1) {
    expect(parseTrackFile(line.slice(0, length) + formatTrackEntries([FIX]))).toEqual([FIX]);
  }
});

test('keeps a fix with a fractional time and centimeter accuracy', () => {
  const text = formatTrackEntries([{ ...FIX, recordedAtMs: 1000.4, accuracyM: 0.02 }]);

  expect(parseTrackFile(text)).toEqual([{ ...FIX, recordedAtMs: 1000, accuracyM: 0.1 }]);
});

test('ignores a line whose latitude is out of range', () => {
  expect(parseTrackFile('1000,95.0000000,1.0000000,4.0,fix')).toEqual([]);
});
