import { getTrackKey, isLikelyTreasure, parseTrackFile, syncRecordSchema } from '@furrow/core';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { polygon } from '@turf/helpers';
import { expect, test } from 'vitest';

import { SAMPLE_FIELDS } from '../../map/sampleFields';
import { buildSampleUser } from '../buildSampleUser';

const NOW = '2027-01-08T00:00:00.000Z';
const { records, trackTextsByKey, photoSvgsByKey } = buildSampleUser(Date.parse(NOW));
const hunts = records.filter(({ entity }) => entity === 'hunt');
const finds = records.filter(({ entity }) => entity === 'find');

test('builds only valid records', () => {
  expect(records.filter((record) => !syncRecordSchema.safeParse(record).success)).toEqual([]);
});

test('dates no record in the future', () => {
  expect(records.filter(({ updatedAt }) => updatedAt > NOW)).toEqual([]);
});

test('keeps every track inside its field', () => {
  const outOfBoundsHunts = hunts.filter(({ id, payload }) => {
    const { boundary } = SAMPLE_FIELDS.find(({ name }) => name === payload.siteName);
    const outline = polygon([[...boundary, boundary[0]].map(({ lat, lon }) => [lon, lat])]);
    return parseTrackFile(trackTextsByKey[getTrackKey(id)]).some(
      (fix) => !booleanPointInPolygon([fix.lon, fix.lat], outline),
    );
  });

  expect(outOfBoundsHunts.map(({ payload }) => payload.siteName)).toEqual([]);
});

test('draws every photo that a find refers to', () => {
  expect(finds.flatMap(({ payload }) => payload.photoKeys)).toEqual(Object.keys(photoSvgsByKey));
});

test('numbers every find except trash', () => {
  const unnumberedFinds = finds.filter(({ payload }) => payload.findNumber === null);

  expect(unnumberedFinds).toEqual(finds.filter(({ payload }) => payload.category === 'trash'));
});

test('has one likely treasure', () => {
  const treasures = finds.filter(({ payload }) => isLikelyTreasure(payload, 2027));

  expect(treasures.map(({ payload }) => payload.title)).toEqual(['Medieval annular brooch']);
});

test('has open and dug flags', () => {
  const flags = records.filter(({ entity }) => entity === 'flag');

  expect(new Set(flags.map(({ payload }) => payload.outcome))).toEqual(new Set([null, 'nothing']));
});
