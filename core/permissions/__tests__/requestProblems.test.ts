import { expect, test } from 'vitest';

import { combinePolygons, getRequestProblems } from '..';
import {
  buildFields,
  buildOutline,
  buildPermissionPayload,
  buildRectangle,
} from './permissionFixtures';

const NOW_MS = Date.parse('2027-06-15T12:00Z');
const CROSSED_OUTLINE = buildOutline([
  [0, 0],
  [90, 90],
  [90, 0],
  [0, 90],
]);

function buildCircle(vertexCount) {
  const angles = Array.from(
    { length: vertexCount },
    (_, index) => (2 * Math.PI * index) / vertexCount,
  );
  return buildOutline(angles.map((angle) => [100 * Math.cos(angle), 100 * Math.sin(angle)]));
}

test.each([
  ['no contact or conditions', { ownerContact: '', conditions: '' }],
  ['only today', { validFrom: '2027-06-15', validTo: '2027-06-15' }],
  ['no last day', { validTo: null }],
  ['two fields that overlap along their hedge', { boundary: buildFields([0, 97]) }],
  [
    '204 vertices in two fields',
    { boundary: combinePolygons([buildCircle(200), buildFields([500])]) },
  ],
  ['200 vertices', { boundary: buildCircle(200) }],
])('accepts a request with %s', (_name, overrides) => {
  expect(getRequestProblems(buildPermissionPayload(overrides), NOW_MS)).toEqual([]);
});

test.each([
  ['requesterName', 'missing', ''],
  ['ownerName', 'missing', '  '],
  ['siteName', 'missing', ''],
  ['validFrom', 'missing', null],
  ['validTo', 'beforeStart', '2026-12-31'],
  ['validTo', 'inPast', '2027-06-14'],
  ['boundary', 'missing', null],
  ['boundary', 'selfCrossing', CROSSED_OUTLINE],
  ['boundary', 'tooSmall', buildRectangle(3, 3)],
  ['boundary', 'tooSmall', combinePolygons([buildRectangle(3, 3), buildFields([500])])],
  ['boundary', 'overlapping', buildFields([0, 20])],
  ['boundary', 'tooLarge', buildRectangle(60_000, 100)],
  ['boundary', 'tooManyVertices', buildCircle(201)],
])('reports %s as %s', (field, code, value) => {
  const terms = buildPermissionPayload({ [field]: value });

  expect(getRequestProblems(terms, NOW_MS)).toEqual([{ field, code }]);
});
