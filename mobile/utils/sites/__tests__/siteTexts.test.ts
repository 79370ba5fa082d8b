import { expect, test } from 'vitest';

import { buildSite, buildSquare } from '../../../../core/sites/__tests__/siteFixtures';
import { describeCoverage } from '../siteTexts';

const SITE = buildSite('site', { boundary: buildSquare(200) });

test.each([
  [0, 'Not searched yet', '4 ha to go'],
  [100, 'Under 1% searched', '4 of 4 ha to go'],
  [32_000, 'About 80% searched', '0.8 of 4 ha to go'],
  [40_100, 'About 100% searched', '0 of 4 ha to go'],
])('describes %d m² of four hectares', (searchedM2, summary, remainder) => {
  expect(describeCoverage(SITE, searchedM2, 'metric')).toMatchObject({ summary, remainder });
});

test('gives a rounded area for a site without a boundary', () => {
  expect(describeCoverage(buildSite('site'), 2928, 'metric')).toEqual({
    summary: 'About 2,900 m² searched',
    remainder: null,
    fraction: null,
  });
});
