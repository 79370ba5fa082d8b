import { describe, expect, test } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { buildFinishedHunt } from '../../../test-utils/buildFinishedHunt';
import { searchFinds, searchHunts } from '../historySearch';

function buildFind(fields) {
  return buildFindInput({ utcOffsetMinutes: 0, ...fields });
}

const meadow = buildFinishedHunt({ siteName: 'Long Meadow', notes: 'Damp soil' });
const glebe = buildFinishedHunt({ siteName: 'St Mary’s Glèbe' });
const HUNTS = [meadow, glebe];
const FINDS = [
  buildFind({ findNumber: 1, title: 'Écu of Louis XV', huntId: meadow.id }),
  buildFind({ findNumber: 2, title: '25 Øre', notes: 'Under the oak', huntId: glebe.id }),
  buildFind({ findNumber: 25, title: '', category: 'button' }),
];

describe('searchFinds', () => {
  test.each([
    ['a title without its accent, case or padding', '  ECU ', [1]],
    ['a letter that has no decomposition', 'ore', [2]],
    ['notes', 'oak', [2]],
    ['a site name typed with a straight apostrophe', "mary's glebe", [2]],
    ['terms from different fields, in any order', 'meadow louis', [1]],
    ['the title shown for an untitled find', 'Button 25', [25]],
    ['a bare number, in the text or as the find number', '25', [2, 25]],
    ['only the find number after "No."', 'No. 25', [25]],
    ['a find number with leading zeros', '#025', [25]],
    ['every find for a blank query', '  ', [1, 2, 25]],
    ['nothing when one term is absent', 'louis oak', []],
    ['nothing for a regular expression', '.*', []],
  ])('matches %s', (_description, query, expectedNumbers) => {
    expect(searchFinds(FINDS, HUNTS, query).map((find) => find.findNumber)).toEqual(
      expectedNumbers,
    );
  });

  test('matches the new name of a renamed site', () => {
    searchFinds(FINDS, HUNTS, 'meadow');

    const matches = searchFinds(FINDS, [{ ...meadow, siteName: 'Top Field' }], 'top');

    expect(matches.map((find) => find.findNumber)).toEqual([1]);
  });
});

describe('searchHunts', () => {
  test.each([
    ['its site name', 'GLEBE', glebe],
    ['its notes', 'damp', meadow],
    ['one of its finds', 'louis', meadow],
  ])('matches a hunt by %s', (_description, query, expectedHunt) => {
    expect(searchHunts(HUNTS, FINDS, query)).toEqual([expectedHunt]);
  });
});

describe('across fields', () => {
  const field = buildFinishedHunt({ siteName: 'Spring Field', notes: 'Wheat stubble' });
  const flags = [{ huntId: field.id, note: 'Under the oak' }];
  const finds = [
    buildFind({ title: 'Penny', material: 'silver', detectorReading: '74', huntId: field.id }),
    buildFind({ title: 'Posy ring', category: 'jewelry', createdAt: '2026-10-04T09:00:00.000Z' }),
  ];

  test.each([
    ['ring', ['Posy ring']],
    ['stubble penny', ['Penny']],
    ['stubble', []],
    ['january', ['Penny']],
    ['4 oct 2026', ['Posy ring']],
    ['jewellery', ['Posy ring']],
    ['silver 74', ['Penny']],
  ])('"%s" matches the finds %j', (query, expectedTitles) => {
    expect(searchFinds(finds, [field], query).map(({ title }) => title)).toEqual(expectedTitles);
  });

  test.each([
    ['oak', 1],
    ['stubble penny', 1],
    ['january', 1],
    ['ring', 0],
  ])('"%s" matches %i hunts', (query, expectedCount) => {
    expect(searchHunts([field], finds, query, { flags })).toHaveLength(expectedCount);
  });
});

test.each([
  ['muenze', 'Münze'],
  ['munze', 'Münze'],
  ['Münze', 'Muenze'],
  ['gaard', 'Gård'],
  ['thor', 'Þórr'],
  ['altin', 'ALTIN'],
  ['altin', 'Altın'],
  ['zloty', 'Złoty'],
  ['ecu', 'L’écu'],
  ['οβολος', 'ΟΒΟΛΌΣ'],
  ['петр', 'Пётр'],
  ['通寶', '乾隆通寶'],
])('"%s" matches the title "%s"', (query, title) => {
  expect(searchFinds([buildFind({ title })], [], query)).toHaveLength(1);
});
