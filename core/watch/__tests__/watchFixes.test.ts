import { describe, expect, test } from 'vitest';

import {
  getAgedFix,
  INITIAL_SAMPLER_STATE,
  isChunkDue,
  packFix,
  reduceSampler,
} from '../watchFixes';
import { aging, chunking, packing, sampling } from './cases/fixes.json';

describe('reduceSampler', () => {
  test.each(sampling)('$name', ({ events, expectedTimesMs }) => {
    let state = INITIAL_SAMPLER_STATE;

    const timesMs = events.flatMap((event) => {
      const result = reduceSampler(state, event);
      state = result.state;
      return result.sample?.recordedAtMs ?? [];
    });

    expect(timesMs).toEqual(expectedTimesMs);
  });
});

describe('getAgedFix', () => {
  test.each(aging)('$name', ({ fix, nowMs, expectedAccuracyM }) => {
    expect(getAgedFix(fix, nowMs)?.accuracyM ?? null).toBe(expectedAccuracyM);
  });
});

describe('packFix', () => {
  test.each(packing)('$name', ({ fix, expected }) => {
    expect(packFix(fix)).toEqual(expected);
  });
});

describe('isChunkDue', () => {
  test.each(chunking)('$name', ({ buffer, expected }) => {
    expect(isChunkDue(buffer)).toBe(expected);
  });
});
