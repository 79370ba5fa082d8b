import { expect, test } from 'vitest';

import { deriveFormat2Fields } from '../deriveFormat2Fields';
import { deriveSiteId } from '../generateSites';

const USER_ID = 'a0000000-0000-4000-8000-000000000001';
const OTHER_USER_ID = 'a0000000-0000-4000-8000-000000000002';
const MORNING = '2027-01-02T09:00:00.000Z';
const EVENING = '2027-01-02T18:00:00.000Z';

function buildHunt(overrides) {
  const hunt = { id: 'hunt', siteName: 'Top Field', permissionId: null, startedAt: MORNING };
  return { ...hunt, utcOffsetMinutes: 60, ...overrides };
}

function buildPermission(overrides) {
  const permission = { id: 'permission', siteName: 'Manor Farm', boundary: 'polygon' };
  return { ...permission, answer: 'granted', createdAt: MORNING, ...overrides };
}

function deriveFields(records) {
  const emptyAccount = { hunts: [], finds: [], flags: [], permissions: [] };
  return deriveFormat2Fields({ userId: USER_ID, region: 'denmark', ...emptyAccount, ...records });
}

test('derives a site id as the UUID v5 of the normalized name', () => {
  expect(deriveSiteId(USER_ID, 'Long Meadow')).toBe('93d2c363-b350-5bca-89bf-7c4f0cd25c9f');
});

test.each([
  ['Long Meadow', ' long\u00a0 MEADOW'],
  ['Long Meadow', 'Longmeadow'],
  ['Große Åker', 'GROSSE A\u030aKER'],
  ['Οδός Μύλου', 'ΟΔΌΣ ΜΎΛΟΥ'],
  ['Field \ud83c', 'Field \ufffd'],
])('gives %j and %j one site id', (firstName, secondName) => {
  expect(deriveSiteId(USER_ID, firstName)).toBe(deriveSiteId(USER_ID, secondName));
});

test('keeps names apart that differ in an accent', () => {
  expect(deriveSiteId(USER_ID, 'Åker')).not.toBe(deriveSiteId(USER_ID, 'Aker'));
});

test('gives two users different ids for one name', () => {
  expect(deriveSiteId(USER_ID, 'Åker')).not.toBe(deriveSiteId(OTHER_USER_ID, 'Åker'));
});

test.each([null, ' '])('generates no site for the name %j', (siteName) => {
  expect(deriveFields({ hunts: [buildHunt({ siteName })] }).sites).toEqual([]);
});

test('spells a site as its latest hunt does', () => {
  const hunts = [buildHunt({ startedAt: EVENING }), buildHunt({ siteName: 'top field' })];

  expect(deriveFields({ hunts }).sites).toMatchObject([{ name: 'Top Field' }]);
});

test("gives a site the boundary of its hunt's permission", () => {
  const hunts = [buildHunt({ permissionId: 'permission' })];

  expect(deriveFields({ hunts, permissions: [buildPermission()] }).sites).toMatchObject([
    { name: 'Top Field', permissionId: 'permission', boundary: 'polygon' },
  ]);
});

test('generates a site for a granted permission without hunts, and none for a declined one', () => {
  const declined = buildPermission({ id: 'declined', siteName: 'Glebe', answer: 'declined' });

  expect(deriveFields({ permissions: [buildPermission(), declined] }).sites).toMatchObject([
    { name: 'Manor Farm', boundary: 'polygon' },
  ]);
});

test("gives the user's region only to a find that was checked", () => {
  const finds = ['none', 'not_reportable'].map((complianceStatus) => ({ complianceStatus }));

  expect(deriveFields({ finds }).finds).toMatchObject([{ region: null }, { region: 'denmark' }]);
});

test("numbers each hunt's flags by time and id, with unplaced flags last", () => {
  const flags = [
    { id: 'a', huntId: 'hunt', createdAt: MORNING, isUnplaced: true },
    { id: 'b', huntId: 'hunt', createdAt: EVENING },
    { id: 'd', huntId: 'hunt', createdAt: MORNING },
    { id: 'c', huntId: 'hunt', createdAt: MORNING },
    { id: 'e', huntId: 'other', createdAt: EVENING },
  ];

  const labels = deriveFields({ flags }).flags.map(({ id, flagNumber }) => id + flagNumber);

  expect(labels).toEqual(['c1', 'd2', 'b3', 'e1', 'a4']);
});

test('numbers the flags of all hunts on one site together', () => {
  const hunts = [buildHunt({ id: 'first' }), buildHunt({ id: 'second' })];
  const flags = [
    { id: 'a', huntId: 'first', createdAt: MORNING },
    { id: 'b', huntId: 'second', createdAt: EVENING },
  ];

  expect(deriveFields({ hunts, flags }).flags.map(({ flagNumber }) => flagNumber)).toEqual([1, 2]);
});
