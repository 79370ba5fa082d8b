import { describe, expect, test } from 'vitest';

import { getArrowDeg, isAtFlag, updateCourse } from '../flagGuidance';
import { arrival, arrow, course } from './cases/flagGuidance.json';

function roundDegrees(degrees) {
  return degrees === null ? null : Math.round(degrees) % 360;
}

describe('getArrowDeg', () => {
  test.each(arrow)('$name', ({ position, flag, expectedRoundedDeg, ...headings }) => {
    expect(roundDegrees(getArrowDeg(position, flag, headings))).toBe(expectedRoundedDeg);
  });
});

describe('updateCourse', () => {
  test.each(course)('$name', ({ positions, expectedRoundedDeg }) => {
    expect(roundDegrees(positions.reduce(updateCourse, null).bearingDeg)).toBe(expectedRoundedDeg);
  });
});

describe('isAtFlag', () => {
  test.each(arrival)('$name', ({ flag, fix, wasAtFlag, expected }) => {
    expect(isAtFlag(flag, fix, wasAtFlag)).toBe(expected);
  });
});
