import { expect, test } from 'vitest';

import { listSearchedHunts } from '../searchedGround/searchedHunts';
import { getSiteIndex } from '../siteIndex';
import { summarizeSites } from '../siteSummary';
import { buildLaneHunt, buildSite } from './siteFixtures';

const INDEX = getSiteIndex([buildSite('a'), buildSite('b'), buildSite('c', { mergedIntoId: 'b' })]);

function summarizeRecords(records) {
  return summarizeSites(INDEX, { hunts: [], finds: [], flags: [], ...records });
}

test('lists the latest visited site first, with the hunts of its merged sites', () => {
  const summaries = summarizeRecords({ hunts: [buildLaneHunt(0, { siteId: 'c' })] });

  expect(summaries.map(({ site, visits }) => [site.id, visits.length])).toEqual([
    ['b', 1],
    ['a', 0],
  ]);
});

test('does not count an empty hunt as a visit', () => {
  const hunts = [buildLaneHunt(0, { siteId: 'a', distanceM: 3 })];

  expect(summarizeRecords({ hunts })[0].visits).toEqual([]);
});

test('leaves pauses, trash and finds without a hunt out of the find rate', () => {
  const hunt = buildLaneHunt(0, { siteId: 'a', pausedSeconds: 1800 });
  const find = { siteId: 'a', huntId: hunt.id, category: 'coin', quantity: 3 };
  const finds = [find, { ...find, category: 'trash' }, { ...find, huntId: null }];

  expect(summarizeRecords({ hunts: [hunt], finds })[0].findsPerHour).toBe(6);
});

test('compares coverageStartDate with the local date of a hunt', () => {
  const index = getSiteIndex([buildSite('a', { coverageStartDate: '2027-01-03' })]);
  const hunt = buildLaneHunt(0, { siteId: 'a', startedAt: '2027-01-02T21:00:00.000Z' });
  const sydneyHunt = { ...hunt, utcOffsetMinutes: 660 };

  expect(listSearchedHunts([hunt, sydneyHunt], index)).toEqual([sydneyHunt]);
});
