import { expect, test } from 'vitest';

import { buildPosition } from '../../hunts/track/__tests__/trackFixtures';
import { findSiteAt } from '../findSiteAt';
import { buildSite, buildSquare, buildTrackHunt } from './siteFixtures';

const SITES = [
  buildSite('farm', { boundary: buildSquare(300) }),
  buildSite('field', { boundary: buildSquare(100) }),
  buildSite('beach'),
  buildSite('shore', { mergedIntoId: 'beach' }),
];
const HUNTS = [
  buildTrackHunt([[buildPosition(1000, 0), buildPosition(1400, 400)]], { siteId: 'shore' }),
];

test.each([
  ['inside one boundary', 200, 200, 'farm'],
  ['inside two boundaries', 50, 50, 'field'],
  ['8 m outside a boundary', 308, 50, 'farm'],
  ['30 m outside a boundary', 330, 50, undefined],
  ['near the track of a merged site', 1200, 230, 'beach'],
  ['inside the bbox of a distant track', 1010, 390, undefined],
])('resolves a position %s', (_name, eastM, northM, expectedId) => {
  expect(findSiteAt(SITES, HUNTS, buildPosition(eastM, northM))?.id).toBe(expectedId);
});
