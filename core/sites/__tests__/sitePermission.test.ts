import { expect, test } from 'vitest';

import { buildPermissionPayload } from '../../permissions/__tests__/permissionFixtures';
import { findValidSitePermission } from '../sitePermission';
import { buildSquare } from './siteFixtures';

const NOW_MS = Date.parse('2027-06-01T09:00:00.000Z');
const FARM = {
  ...buildPermissionPayload({ status: 'granted', boundary: buildSquare(100) }),
  id: 'farm',
};

test.each([
  ['drawn 10 m over its hedge', buildSquare(100, 10), FARM],
  ['that is half as wide again', buildSquare(150), undefined],
  ['that is a narrow strip beside it', buildSquare(10, 101), undefined],
])('decides whether a permission covers a site %s', (_, boundary, expected) => {
  expect(findValidSitePermission({ boundary, permissionId: null }, [FARM], NOW_MS)).toBe(expected);
});

test.each([
  ['granted', 'linked'],
  ['revoked', 'farm'],
])('chooses between a covering permission and a linked one that is %s', (status, expectedId) => {
  const linked = { ...FARM, id: 'linked', status, boundary: null };
  const site = { boundary: buildSquare(50), permissionId: 'linked' };

  expect(findValidSitePermission(site, [FARM, linked], NOW_MS).id).toBe(expectedId);
});
