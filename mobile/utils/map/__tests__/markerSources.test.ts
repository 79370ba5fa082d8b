import { readdirSync } from 'node:fs';
import path from 'node:path';

import { FIND_CATEGORIES } from '@furrow/core';
import { expect, test } from 'vitest';

import { MAP_SLOTS } from '../../../adapters/map/mapSource';
import { buildFindDotsSource } from '../findDots';
import { buildPositionSource } from '../pointSources';
import { buildMarkersSource } from '../spriteSources';

const POSITION = { lat: 52, lon: -1 };

function getSpriteNames(marker, markerCount = 1) {
  const topMarker = { position: POSITION, glyph: 'flag', ...marker };
  const { data } = buildMarkersSource([{ topMarker, markers: Array(markerCount).fill(topMarker) }]);
  return data.features.map(({ properties }) => properties.name);
}

function countDots(findCount) {
  const finds = Array.from({ length: findCount }, (_, index) => ({
    category: 'coin',
    lat: 52 + Math.floor(index / 100) / 1e5,
    lon: (index % 100) / 1e5,
  }));
  return buildFindDotsSource(finds, 18).data.features[0].geometry.coordinates.length;
}

test.each([
  [{ flagNumber: 3, isOpen: true }, ['flag-1', 'digit-3']],
  [{ flagNumber: 120, isOpen: false }, ['dug-flag-3', 'digit-1', 'digit-2', 'digit-0']],
  [{ flagNumber: 1000, isOpen: true }, ['flag']],
])('draws the flag %j as %j', (flag, expectedNames) => {
  expect(getSpriteNames({ flag })).toEqual(expectedNames);
});

test.each([
  [2, ['coin', 'badge', 'digit-2']],
  [12, ['coin', 'badge', 'digit-9', 'plus']],
])('draws a stack of %d with its count', (markerCount, expectedNames) => {
  expect(getSpriteNames({ glyph: 'coin' }, markerCount)).toEqual(expectedNames);
});

test.each(FIND_CATEGORIES)('has a sprite for the category %s', (category) => {
  expect(readdirSync(path.join(__dirname, '../../../assets/map'))).toContain(`${category}.png`);
});

test('draws the position dot above the markers', () => {
  const dotLayer = buildPositionSource({ ...POSITION, accuracyM: 4 }).layers.at(-1);
  const [markerLayer] = buildMarkersSource([]).layers;

  expect(MAP_SLOTS.indexOf(dotLayer.slot)).toBeGreaterThan(MAP_SLOTS.indexOf(markerLayer.slot));
});

test('draws a dot for each of 800 finds', () => {
  expect(countDots(800)).toBe(800);
});

test('draws at most 800 dots for 10,000 finds', () => {
  expect(countDots(10_000)).toBeLessThanOrEqual(800);
});
