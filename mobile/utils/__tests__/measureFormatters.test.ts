import { expect, test } from 'vitest';

import { createMeasureFormatters } from '../measureFormatters';

const { formatArea, formatFindspot } = createMeasureFormatters('metric');

test('groups thousands and appends the unit', () => {
  expect(formatArea(3140)).toEqual({ value: '3,140', unit: 'm²', text: '3,140 m²' });
});

test('shows a British findspot as a grid reference with its accuracy', () => {
  expect(formatFindspot({ lat: 51.506377, lon: 0.078658, accuracyM: 3.2 })).toBe(
    'TQ 44358 80653 · ±3\u00a0m',
  );
});

test('shows a findspot outside Britain as coordinates', () => {
  expect(formatFindspot({ lat: 39.82, lon: -77.23, accuracyM: null })).toBe('39.82000, -77.23000');
});
