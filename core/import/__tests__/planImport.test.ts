import { expect, test } from 'vitest';

import { formatFindNumber } from '../../finds';
import {
  buildKml,
  buildPolygon,
  buildTrack,
  listRecords,
  planContents,
  planFinds,
} from './importFixtures';

const TRACK = buildTrack(['2021-05-14T10:00:00Z', '2021-05-14T11:00:00Z']);
const SITE_KML = buildKml(`<name>Top Field</name>${buildPolygon()}`);

test.each([
  ['during the hunt', '2021-05-14 10:30,52,-1', true],
  ['4 minutes after it, without a position', '2021-05-14 11:04,,', true],
  ['on its day and ground, without a time', '2021-05-14,52,-1', true],
  ['an hour after it', '2021-05-14 12:00,52,-1', false],
  ['on its day, elsewhere', '2021-05-14,53,-1', false],
])('decides whether a find %s joins a hunt', async (_, cells, joinsHunt) => {
  const earlierPlan = await planContents(`<gpx>${TRACK}</gpx>`);

  const [find] = await planFinds(`Item,Date,Lat,Lon\nGroat,${cells}`, { earlierPlan });

  expect(find.huntId).toBe(joinsHunt ? earlierPlan.records.hunt[0].id : null);
});

test('dates an undated waypoint by the one track of its file that holds it', async () => {
  const plan = await planContents(`<gpx><wpt lat="52" lon="-1"/>${TRACK}</gpx>`);

  expect(listRecords(plan, 'find')).toMatchObject([
    { huntId: plan.records.hunt[0].id, createdAt: '2021-05-14T10:00:00.000Z' },
  ]);
});

test.each([
  ['find', 'position', 'Item,Lat,Lon\nGroat,52,-1'],
  ['find', 'name', 'Item,Field\nGroat,top  field'],
  ['hunt', 'position', `<gpx>${buildTrack([null, null], 'Morning')}</gpx>`],
])('gives a %s the site that matches its %s', async (entity, _, contents) => {
  const earlierPlan = await planContents(SITE_KML);

  const plan = await planContents(contents, { earlierPlan });

  expect(listRecords(plan, entity)).toMatchObject([{ siteId: earlierPlan.records.site[0].id }]);
});

test('creates one site for the spellings of a new name', async () => {
  const plan = await planContents('Item,Field\nGroat,Top Field\nBell,top field');

  expect(listRecords(plan, 'site')).toMatchObject([{ name: 'Top Field' }]);
});

test.each([
  ['CSV', 'Item,Field\nGroat,Top Field'],
  ['GPX', `<gpx><wpt lat="52" lon="-1"/>${TRACK}${buildTrack([null, null])}</gpx>`],
  ['KML', SITE_KML],
])('plans nothing for a %s file that was imported before', async (_, contents) => {
  const plan = await planContents(contents, { earlierPlan: await planContents(contents) });

  expect(Object.values(plan.records).flat()).toEqual([]);
});

test('adds only the new rows of a sheet that has grown, also when rows are equal', async () => {
  const earlierPlan = await planContents('Item,Depth\nButton,4\nGroat,6');

  const finds = await planFinds('Item;Depth\nBell;9\nGroat;6\nButton;4\nButton;4', { earlierPlan });

  expect(finds.map(({ title }) => title)).toEqual(['Bell', 'Button']);
});

test('gives a number that is in use a suffix that no other find has', async () => {
  const earlierPlan = await planContents('No,Item\n12,Groat');

  const finds = await planFinds('No,Item\n12,Bell\n12b,Key\n13,Spur\n13,Seal', { earlierPlan });

  expect(finds.map(formatFindNumber)).toEqual(['12c', '12b', '13', '13b']);
});

test('numbers the names of outlines that would share one', async () => {
  const earlierPlan = await planContents(SITE_KML);
  const outlines = [53, 54].map(
    (lat) => `<name>Top Field</name>${buildPolygon(`-1,${lat} -0.99,${lat} -1,${lat}.01`)}`,
  );

  const plan = await planContents(buildKml(...outlines), { earlierPlan });

  expect(listRecords(plan, 'site')).toMatchObject([
    { name: 'Top Field (2)' },
    { name: 'Top Field (3)' },
  ]);
});

test('names a hunt after its site when its track is named after its time', async () => {
  const earlierPlan = await planContents(SITE_KML);
  const gpx = `<gpx>${TRACK.replace('Top Field', '2021-05-14 10:00:00')}</gpx>`;

  const plan = await planContents(gpx, { earlierPlan });

  expect(listRecords(plan, 'hunt')).toMatchObject([{ siteName: 'Top Field' }]);
});
