import { expect, test } from 'vitest';

import { reassignColumn } from '../table/matchColumns';
import { planContents, planFinds } from './importFixtures';

const CSV = 'Item,Date,Depth (cm),Notes\nGroat,2019-09-21,12,"Bent, £40"\n';

async function matchFields(contents) {
  return (await planContents(contents)).tableFormat.columns.map(({ field }) => field);
}

test.each([
  ['UTF-8', CSV],
  ['UTF-8 with a byte order mark', `\uFEFF${CSV}`],
  ['UTF-16 LE', Buffer.from(`\uFEFF${CSV}`, 'utf16le')],
  ['UTF-16 BE', Buffer.from(`\uFEFF${CSV}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(CSV, 'latin1')],
  ['a row of units', CSV.replace(' (cm),Notes', ',Notes\n,,mm,').replace('12', '120')],
  ['mixed line endings', CSV.replace('\n', '\r')],
  ['a title and blank rows', `Finds,,,\n,,,\n\n${CSV},,,\n`],
  ['semicolons', 'sep=;\nITEM;DATE;DEPTH_CM;NOTES\r\nGroat;21.09.2019;12,0;Bent, £40'],
  ['tabs', 'item\tdate found\tdepth\tcomments\nGroat\t21 Sep 2019\t120 mm\tBent, £40'],
  [
    'spaces around cells',
    ' Item , Date , Depth , Notes\n Groat , 2019-09-21 , 12 , "Bent, £40" \n',
  ],
])('reads a sheet with %s', async (_, contents) => {
  expect(await planFinds(contents)).toMatchObject([
    { title: 'Groat', createdAt: '2019-09-21T12:00:00.000Z', depthCm: 12, notes: 'Bent, £40' },
  ]);
});

test('reads every row of a sheet with many chunks', async () => {
  const rows = Array.from(
    { length: 1500 },
    (_, index) => `${index + 1},Groat,"${'a,\n'.repeat(40)}"`,
  );

  const finds = await planFinds(['No,Item,Notes', ...rows].join('\r\n'));

  expect(finds.map(({ findNumber }) => findNumber)).toEqual(rows.map((_, index) => index + 1));
});

test.each([
  ['Find,Description\n12,Groat', ['findNumber', 'title']],
  ['Find,Description\nGroat,Bent', ['title', 'notes']],
  ['Item,Location\nGroat,Top Field', ['title', 'site']],
  ['Item,Location\nGroat,SP 418 305', ['title', 'position']],
  ['Coin,Date,Date found\nWheat cent,1943,5/14/2021', ['title', 'age', 'date']],
  ['What I dug,Day it was found,How deep\nGroat,21/9/19,4', ['title', 'date', 'depth']],
  ['Item,Date reported\nGroat,21/9/19', ['title', 'notes']],
  ['Name,X,Y\nGroat,-1.39,51.97', ['title', 'longitude', 'latitude']],
  ['Name,X,Y\nGroat,441827,230564', ['title', 'easting', 'northing']],
  ['Groat,21/09/2019,SP 418 305\nBell,22/09/2019,SP 419 306', ['title', 'date', 'position']],
])('matches the columns of %j', async (contents, expectedFields) => {
  expect(await matchFields(contents)).toEqual(expectedFields);
});

test('keeps an unmatched column in the notes, under its header', async () => {
  const [find] = await planFinds('Item,Date,Condition,Notes\nGroat,2019-09-21,Fine,By the gate');

  expect(find.notes).toBe('By the gate\nCondition: Fine');
});

test('reads a column as the field that the user chose', async () => {
  const columnFields = reassignColumn(['title', 'notes'], 1, 'title');

  const [find] = await planFinds('Item,Ruler\nCoin,Edward I', { choices: { columnFields } });

  expect(find).toMatchObject({ title: 'Edward I', notes: 'Item: Coin\nNo date.' });
});

test('skips headings and totals, with their row numbers', async () => {
  const plan = await planContents('No,Item\n\n2019,\n1,Groat\nNo,Item\nTotal,1');

  expect(plan.skippedItems).toMatchObject([
    { rowNumber: 3, reason: 'headingRow' },
    { rowNumber: 5, reason: 'headingRow' },
    { rowNumber: 6, reason: 'totalRow' },
  ]);
});

test('warns of a row with more cells than headers', async () => {
  const plan = await planContents('Item,Depth\nGroat,12,5');

  expect(plan.warnings).toMatchObject([{ rowNumber: 2, reason: 'extraCells', value: '5' }]);
});
