import { expect, test } from 'vitest';

import { needsDateOrder } from '../plan/importPlan';
import { listRecords, planContents, planFinds } from './importFixtures';

function buildSheet(header, ...rows) {
  return [`Item;${header}`, ...rows.map((row) => `Groat;${row}`)].join('\n');
}

test.each([
  ['Depth', '12,5', 12.5],
  ['Depth in cm', '12', 12],
  ['Depth (in)', '7 1/2', 19.05],
  ['Depth (m)', '0.2', 20],
  ['Depth (cm)', '7½"', 19.05],
  ['Depth', '~4 Inches', 10.16],
  ['Depth', '1\' 2"', 35.56],
  ['Depth', 'n/a', null],
])('reads "%s" %s as %s cm', async (header, cell, expectedCm) => {
  expect((await planFinds(buildSheet(header, cell)))[0].depthCm).toBe(expectedCm);
});

test('reads a depth without a unit in the units of the user', async () => {
  const [find] = await planFinds(buildSheet('Depth', '4'), { unitSystem: 'imperial' });

  expect(find.depthCm).toBe(10.16);
});

test.each([
  ['3,1', 0.00125],
  ['3.1', 1.25],
  ['1.250,5', 0.00125],
  ['1,250.5', 1.25],
])('reads 1,250 g beside %s as %s kg', async (otherCell, expectedKg) => {
  expect((await planFinds(buildSheet('Weight', '1,250', otherCell)))[0].weightKg).toBe(expectedKg);
});

test.each([
  ['Weight', '1,250', 'ambiguousNumber'],
  ['Depth', '6-8 in', 'unreadableNumber'],
  ['Depth', '900', 'unreadableNumber'],
  ['Date found', '2049-01-01', 'unreadableDate'],
  ['Date found', 'May 2019', 'partialDate'],
  ['NGR', 'SP 418 30', 'unreadablePosition'],
])('warns of the %s %s and keeps it in the notes', async (header, cell, reason) => {
  const plan = await planContents(buildSheet(header, cell));

  expect(plan.warnings).toMatchObject([{ rowNumber: 2, reason, value: cell }]);
  expect(listRecords(plan, 'find')[0].notes).toContain(`${header}: ${cell}`);
});

test.each([
  ['Lat;Long', '51,972;-1,3925'],
  ['Lat;Long', '5.1972E+01;-1.3925E+00'],
  ['GPS', 'N51 58.320 W1 23.550'],
  ['WKT', 'POINT (-1.3925 51.972)'],
  ['Lat deg;Lat min;N/S;Lon deg;Lon min;E/W', '51;58.32;N;1;23.55;W'],
  ['Latitude (N);Longitude (W)', '51.972;1.3925'],
  ['Grid ref', 'sp 41827 30564'],
  ['Easting;Northing', '441827;230564'],
  ['Square;Easting;Northing', 'SP;41827;30564'],
])('reads a position from %s', async (header, row) => {
  const [{ lat, lon }] = await planFinds(buildSheet(header, row));

  expect([lat, lon]).toEqual([expect.closeTo(51.972, 4), expect.closeTo(-1.3925, 4)]);
});

test('lists the rows without a position', async () => {
  const plan = await planContents(buildSheet('Lat;Lon', '52;-1', ';', '0;0'));

  expect(plan.unplacedItems).toMatchObject([{ rowNumber: 3 }, { rowNumber: 4 }]);
});

test.each([
  ['21/09/2019', '2019-04-03'],
  ['09/21/2019', '2019-03-04'],
])('reads 03/04/2019 above %s as %s', async (laterCell, expectedDate) => {
  const [find] = await planFinds(buildSheet('Date', '03/04/2019', laterCell));

  expect(find.createdAt).toContain(expectedDate);
});

test.each([
  ['no date settles it', ['03/04/2019', '05/06/2019']],
  ['the dates disagree', ['03/04/2019', '21/09/2019', '09/21/2019']],
])('asks for the date order when %s', async (_, cells) => {
  expect(needsDateOrder(await planContents(buildSheet('Date', ...cells)))).toBe(true);
});

test('reads a date and a time in the time zone of the phone', async () => {
  const [find] = await planFinds(buildSheet('Date;Time', '2019-09-21;2:05 pm'), {
    getUtcOffsetMinutes: () => 60,
  });

  expect(find).toMatchObject({ createdAt: '2019-09-21T13:05:00.000Z', utcOffsetMinutes: 60 });
});

test('files a find without a date under the earliest date, and says so in its notes', async () => {
  const [find] = await planFinds(buildSheet('Date', '', '2021-05-14', '2019-09-21'));

  expect(find).toMatchObject({ createdAt: '2019-09-21T12:00:00.000Z', notes: 'No date.' });
});

test.each([
  ['Edward I penny', 'coin'],
  ['Ring pull', 'trash'],
  ['Junk ring', 'jewelry'],
  ['Coin weight', 'relic'],
  ['Mystery', 'other'],
])('gives "%s" the category %s', async (title, category) => {
  expect(await planFinds(`Item\n${title}`)).toMatchObject([{ category }]);
});

test.each([
  ['Cu alloy', 'copper_alloy'],
  ['Silver plated', null],
])('reads the metal "%s" as %s', async (cell, material) => {
  expect(await planFinds(buildSheet('Metal', cell))).toMatchObject([{ material }]);
});
