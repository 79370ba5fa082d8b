import { describe, expect, test } from 'vitest';

import { coalesceRanges, eraseRanges, listRemovedRanges } from '../erasedRanges';
import { mergeTracks } from '../mergeTracks';
import { buildRecordingPeriods, isFixEntry, sortEntries } from '../track';

/** Has a fix every 10 ms, and each of `events` as a pair of its type and time. */
function buildTrack(startedAtMs, endedAtMs, ...events) {
  const entries = events.map(([type, recordedAtMs]) => ({ type, recordedAtMs }));
  for (let recordedAtMs = startedAtMs; recordedAtMs <= endedAtMs; recordedAtMs += 10) {
    entries.push({ type: 'fix', recordedAtMs, lat: 52, lon: 1, accuracyM: 4 });
  }
  return { entries, startedAtMs, endedAtMs };
}

function listFixTimes({ entries }) {
  return sortEntries(entries.filter(isFixEntry)).map(({ recordedAtMs }) => recordedAtMs);
}

function listPeriods({ entries, startedAtMs, endedAtMs }) {
  const periods = buildRecordingPeriods(entries, startedAtMs);
  return periods.map(({ startMs, endMs }) => `${startMs}–${endMs ?? endedAtMs}`);
}

test('coalesces the ranges that overlap or touch', () => {
  const ranges = [
    { startMs: 40, endMs: 50 },
    { startMs: 10, endMs: 20 },
    { startMs: 0, endMs: 9 },
    { startMs: 12, endMs: 15 },
  ];

  expect(coalesceRanges(ranges)).toEqual([
    { startMs: 0, endMs: 20 },
    { startMs: 40, endMs: 50 },
  ]);
});

describe('an erased range in the middle of a track', () => {
  const RANGES = [{ startMs: 11, endMs: 30 }];

  test('loses its fixes', () => {
    expect(listFixTimes(eraseRanges(buildTrack(0, 50), RANGES))).toEqual([0, 10, 40, 50]);
  });

  test('becomes a pause', () => {
    expect(listPeriods(eraseRanges(buildTrack(0, 50), RANGES))).toEqual(['0–10', '31–50']);
  });

  test('keeps a pause that began within it', () => {
    const track = buildTrack(0, 50, ['pause', 30], ['resume', 40]);

    expect(listPeriods(eraseRanges(track, RANGES))).toEqual(['0–10', '40–50']);
  });

  test('changes nothing the second time', () => {
    const track = eraseRanges(buildTrack(0, 50), RANGES);

    expect(eraseRanges(track, RANGES)).toBe(track);
  });
});

describe('merged tracks', () => {
  test('hold a shared fix once', () => {
    const track = mergeTracks(buildTrack(0, 20), buildTrack(0, 30), []);

    expect(listFixTimes(track)).toEqual([0, 10, 20, 30]);
  });

  test('pause between two resumed parts', () => {
    const first = buildTrack(0, 30, ['pause', 10], ['resume', 20]);
    const second = buildTrack(0, 60, ['pause', 10], ['resume', 50]);

    expect(listPeriods(mergeTracks(first, second, []))).toEqual(['0–10', '20–30', '50–60']);
  });

  test('continue past the pause at which one of them ended', () => {
    const track = mergeTracks(buildTrack(0, 20, ['pause', 20]), buildTrack(0, 50), []);

    expect(listPeriods(track)).toEqual(['0–50']);
  });

  test('pause between two that do not overlap', () => {
    const track = mergeTracks(buildTrack(0, 10), buildTrack(30, 40), []);

    expect(listPeriods(track)).toEqual(['0–10', '30–40']);
  });

  test.each([
    { startedAtMs: 0, endedAtMs: 10 },
    { startedAtMs: 70, endedAtMs: 80 },
  ])('keep the times $startedAtMs–$endedAtMs of a trim across a pause', (times) => {
    const entries = [
      ...buildTrack(0, 20).entries,
      { type: 'pause', recordedAtMs: 20 },
      ...buildTrack(60, 80, ['resume', 60]).entries,
    ];
    const whole = { entries, startedAtMs: 0, endedAtMs: 80 };
    const trimmed = buildTrack(times.startedAtMs, times.endedAtMs);

    expect(mergeTracks(whole, trimmed, listRemovedRanges(whole, trimmed))).toMatchObject(times);
  });

  test('take no time from one that is wholly erased', () => {
    const track = mergeTracks(buildTrack(0, 10), buildTrack(30, 40), [{ startMs: 0, endMs: 10 }]);

    expect(listPeriods(track)).toEqual(['30–40']);
  });

  test('are empty when each trim erased what the other kept', () => {
    const track = mergeTracks(buildTrack(0, 10), buildTrack(30, 40), [{ startMs: 0, endMs: 40 }]);

    expect(track).toEqual({ entries: [], startedAtMs: 41, endedAtMs: 41 });
  });
});
