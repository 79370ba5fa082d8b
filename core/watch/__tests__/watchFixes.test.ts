import { describe, expect, test } from 'vitest';

import { EMPTY_FIX_HISTORY } from '../../hunts/track/fixTrust';
import {
  addWatchFix,
  getWatchItemFix,
  INITIAL_SAMPLER_STATE,
  isChunkDue,
  packFix,
  reduceSampler,
} from '../watchFixes';
import { chunking, packing, sampling } from './cases/fixes.json';
import itemFixCases from './cases/itemFix.json';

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

describe('getWatchItemFix', () => {
  test.each(itemFixCases)('$name', ({ fixes, nowMs, expected }) => {
    const fix = getWatchItemFix(fixes.reduce(addWatchFix, EMPTY_FIX_HISTORY), nowMs);

    expect(fix && { lat: fix.lat, accuracyM: fix.accuracyM }).toEqual(expected);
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
