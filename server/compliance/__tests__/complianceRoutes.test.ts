import { complianceResponseSchema, matchComplianceRule } from '@furrow/core';
import supertest from 'supertest';
import { expect, test } from 'vitest';

import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient } from '../../test-utils/testClient';

const { server } = await setUpTestServer();

async function fetchRegions() {
  const { http } = await createUserClient(server);
  const { body } = await http.get('/compliance/rules').expect(200);
  return complianceResponseSchema.parse(body).regions;
}

test('requires a session', async () => {
  const response = await supertest(server.url).get('/compliance/rules');

  expect(response.status).toBe(401);
});

test('serves the regions in alphabetical order', async () => {
  const regions = await fetchRegions();

  expect(regions.map(({ name }) => name)).toEqual([
    'Denmark',
    'England and Wales',
    'France',
    'Ireland',
    'Netherlands',
    'Northern Ireland',
    'Norway',
    'Scotland',
    'Sweden',
    'US federal land',
  ]);
});

test('covers every category except trash in every region', async () => {
  for (const { rules } of await fetchRegions()) {
    expect(new Set(rules.map(({ category }) => category))).toEqual(
      new Set(['coin', 'relic', 'jewelry', 'button', 'token', 'other']),
    );
  }
});

test('has a notice for each region that requires a permit', async () => {
  const regions = await fetchRegions();

  expect(regions.filter(({ permitNotice }) => permitNotice).map(({ id }) => id)).toEqual([
    'france',
    'ireland',
    'northern-ireland',
    'sweden',
    'us-federal',
  ]);
});

test.each([
  ['england-wales', 'coin', 1827],
  ['norway', 'coin', 1649],
  ['norway', 'relic', 1917],
  ['sweden', 'button', 1849],
  ['us-federal', 'relic', 1977],
] as const)(
  'in %s, the latest %s that matches in 2027 is from %i',
  async (regionId, category, year) => {
    const { rules } = (await fetchRegions()).find(({ id }) => id === regionId);

    const matchingYears = [year, year + 1].filter((candidateYear) =>
      matchComplianceRule({ category, estAge: String(candidateYear) }, rules, 2027),
    );

    expect(matchingYears).toEqual([year]);
  },
);

test.each([
  ['ireland', '1916', { count: 72, unit: 'hour' }],
  ['northern-ireland', '1916', { count: 14, unit: 'day' }],
  ['ireland', '2015', null],
  ['denmark', '2015', null],
])('in %s, a relic of %s matches with the period %o', async (regionId, estAge, reportPeriod) => {
  const { rules } = (await fetchRegions()).find(({ id }) => id === regionId);

  expect(matchComplianceRule({ category: 'relic', estAge }, rules, 2027)).toMatchObject({
    reportPeriod,
  });
});

test('limits the depth in the Netherlands only', async () => {
  const regions = await fetchRegions();

  expect(regions.filter(({ maxDepthCm }) => maxDepthCm)).toMatchObject([
    { id: 'netherlands', maxDepthCm: 30 },
  ]);
});

test('cites only official sources', async () => {
  const rules = (await fetchRegions()).flatMap((region) => region.rules);

  expect([...new Set(rules.map(({ sourceUrl }) => new URL(sourceUrl).hostname))]).toEqual([
    'natmus.dk',
    'www.legislation.gov.uk',
    'www.legifrance.gouv.fr',
    'revisedacts.lawreform.ie',
    'www.inspectie-oe.nl',
    'www.communities-ni.gov.uk',
    'lovdata.no',
    'treasuretrovescotland.co.uk',
    'www.riksdagen.se',
    'uscode.house.gov',
    'www.ecfr.gov',
  ]);
});
