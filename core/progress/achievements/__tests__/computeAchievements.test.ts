import { expect, test } from 'vitest';

import { computeAchievements } from '../computeAchievements';

const NOW = { epochMs: Date.parse('2027-06-01T12:00:00Z'), utcOffsetMinutes: 0 };
const TIMESTAMP = '2027-01-02T09:00:00Z';

function computeAchievement(code, records) {
  const achievements = computeAchievements(
    { hunts: [], finds: [], permissions: [], ...records },
    NOW,
  );
  return achievements.find((achievement) => achievement.code === code);
}

function buildHunt(overrides) {
  const figures = { endedAt: '2027-01-02T09:15:00Z', pausedSeconds: 240, areaM2: 400 };
  return {
    status: 'finished',
    startedAt: TIMESTAMP,
    utcOffsetMinutes: 0,
    ...figures,
    ...overrides,
  };
}

function buildTrash(weightKg, createdAt = TIMESTAMP) {
  return { category: 'trash', quantity: 1, weightKg, createdAt };
}

test('dates an unlock by the record that reached the target, in any input order', () => {
  const finds = [
    buildTrash(0.6, '2027-03-01T09:00:00Z'),
    buildTrash(0.6, '2027-01-01T09:00:00Z'),
    buildTrash(0.6, '2027-02-01T09:00:00Z'),
  ];

  expect(computeAchievement('heavyPouch', { finds }).unlockedAt).toBe('2027-02-01T09:00:00Z');
});

test('reaches 1 kg with ten items of 100 g', () => {
  const finds = Array.from({ length: 10 }, () => buildTrash(0.1));

  expect(computeAchievement('heavyPouch', { finds }).unlockedAt).toBe(TIMESTAMP);
});

test('counts a weighed item in a weighed bag once', () => {
  const hunts = [buildHunt({ id: 'hunt', trashKg: 0.75 })];
  const finds = [{ ...buildTrash(0.5), huntId: 'hunt' }];

  expect(computeAchievement('heavyPouch', { hunts, finds }).progress).toBe(0.75);
});

test('keeps a streak achievement after the streak has ended', () => {
  const dates = ['2026-12-19', '2026-12-26', '2027-01-02', '2027-01-09'];
  const hunts = dates.map((date) => buildHunt({ startedAt: `${date}T09:00:00Z` }));

  expect(computeAchievement('fourWeeks', { hunts }).unlockedAt).toBe('2027-01-09T09:00:00Z');
});

test.each([
  ['wideSweep', 800],
  ['hundredHours', 1320],
  ['openBook', 1],
])('sums the progress of %s over finished hunts', (code, progress) => {
  const hunts = [{}, { summarySharedAt: TIMESTAMP }, { status: 'recording' }].map(buildHunt);

  expect(computeAchievement(code, { hunts })).toMatchObject({ progress, unlockedAt: null });
});

test('counts as documented only a non-trash find with a photo and a depth', () => {
  const find = { category: 'coin', photoKeys: ['photo'], depthCm: 0, createdAt: TIMESTAMP };
  const changes = [{}, { photoKeys: [] }, { depthCm: null }, { category: 'trash' }];
  const finds = changes.map((change) => ({ ...find, ...change }));

  expect(computeAchievement('recorder', { finds }).progress).toBe(1);
});

test.each([
  ['granted', TIMESTAMP],
  ['declined', null],
])('reads the answer %s of a revoked permission', (answer, expectedUnlockedAt) => {
  const permissions = [{ status: 'revoked', answer, respondedAt: TIMESTAMP }];

  expect(computeAchievement('goodNeighbor', { permissions }).unlockedAt).toBe(expectedUnlockedAt);
});

test.each([
  ['verbal', TIMESTAMP],
  ['paper', TIMESTAMP],
  [null, null],
])(
  'reads the agreement type %s of an unanswered permission',
  (agreementType, expectedUnlockedAt) => {
    const permissions = [{ agreementType, answer: null, respondedAt: null, createdAt: TIMESTAMP }];

    expect(computeAchievement('goodNeighbor', { permissions }).unlockedAt).toBe(expectedUnlockedAt);
  },
);
