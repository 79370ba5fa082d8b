import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { backdateFields } from '../fieldTimes';
import { mergeRecords } from '../mergeRecords';
import { buildTombstone, editRecord } from '../recordEdits';
import { ANSWER, CREATED_MS, FIND, HUNT, PERMISSION, PREFERENCES, REQUEST } from './recordFixtures';

const PARAMETERS = { seed: 11, numRuns: 300 };

/** Few distinct times, so that ties are common. */
const timeArbitrary = fc.integer({ min: CREATED_MS, max: CREATED_MS + 3 });
const photosArbitrary = fc.record({
  photoKeys: fc.shuffledSubarray(['front', 'back', 'edge', 'hole']),
});

const CASES = [
  {
    record: FIND,
    changesArbitrary: fc.oneof(
      photosArbitrary,
      fc.constantFrom({ title: 'A' }, { title: 'B' }, { lat: 53 }, { lon: 2, accuracyM: null }),
    ),
  },
  {
    record: HUNT,
    changesArbitrary: fc.constantFrom(
      { notes: 'A' },
      { trackKey: 'trimmed', distanceM: 400 },
      { trackKey: 'resumed', distanceM: 1200 },
      { figuresVersion: 2, distanceM: 850 },
      { erasedRanges: [{ startMs: 0, endMs: 9 }] },
      { erasedRanges: [{ startMs: 10, endMs: 30 }] },
      { erasedRanges: [{ startMs: 20, endMs: 40 }] },
    ),
  },
  {
    record: PREFERENCES,
    changesArbitrary: fc.constantFrom(
      { unitSystem: 'imperial' },
      { contributeAnonData: true },
      { contributeAnonData: false, withdrawalCount: 1 },
      { withdrawalCount: 10 },
      { contributionSecrets: ['first'] },
      { contributionSecrets: ['second'] },
    ),
  },
  {
    record: PERMISSION,
    changesArbitrary: fc.oneof(
      photosArbitrary,
      fc.constantFrom({ siteName: 'A' }, { validTo: null }, { status: 'revoked' }),
      fc.constantFrom(
        { status: 'granted', agreementType: 'verbal' },
        REQUEST,
        { ...REQUEST, shareToken: 'other' },
        ANSWER,
        { ...ANSWER, agreementType: 'copy', shareToken: null, respondedAt: '2028' },
        { ...ANSWER, status: 'declined', answer: 'declined', agreementType: null },
      ),
    ),
  },
];

function buildVersion(record, { baseMs, edits, extraFields, backdatedFields, isDeleted }) {
  if (isDeleted) return buildTombstone(record, baseMs);
  const updatedAt = new Date(baseMs).toISOString();
  const payload = { ...record.payload, ...extraFields };
  return edits.reduce(
    (version, [changes, timeMs]) => editRecord(version, changes, timeMs),
    backdateFields({ ...record, updatedAt, payload }, backdatedFields),
  );
}

describe.each(CASES)('merging versions of $record.entity', ({ record, changesArbitrary }) => {
  const versionArbitrary = fc
    .record({
      baseMs: timeArbitrary,
      edits: fc.array(fc.tuple(changesArbitrary, timeArbitrary), { maxLength: 4 }),
      extraFields: fc.constantFrom({}, { laterField: 1 }, { laterField: null }),
      backdatedFields: fc.subarray(['title', 'notes', 'unitSystem', 'siteName']),
      isDeleted: fc.nat(14).map((roll) => roll === 7),
    })
    .map((options) => buildVersion(record, options));
  const versionsArbitrary = fc.tuple(versionArbitrary, versionArbitrary, versionArbitrary);

  function assertProperty(checkVersions) {
    fc.assert(fc.property(versionsArbitrary, checkVersions), PARAMETERS);
  }

  test('is commutative', () => {
    assertProperty(([first, second]) => {
      expect(mergeRecords(first, second)).toEqual(mergeRecords(second, first));
    });
  });

  test('is associative', () => {
    assertProperty(([first, second, third]) => {
      expect(mergeRecords(mergeRecords(first, second), third)).toEqual(
        mergeRecords(first, mergeRecords(second, third)),
      );
    });
  });

  test('is idempotent', () => {
    assertProperty(([first, second]) => {
      const merged = mergeRecords(first, second);

      expect(mergeRecords(first, first)).toEqual(first);
      expect(mergeRecords(merged, second)).toEqual(merged);
    });
  });
});
