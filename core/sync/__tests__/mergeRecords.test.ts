import { describe, expect, test } from 'vitest';

import { backdateFields } from '../fieldTimes';
import { mergeRecords } from '../mergeRecords';
import { buildTombstone, editRecord } from '../recordEdits';
import {
  ANSWER,
  CREATED_MS,
  FIND,
  HUNT,
  PERMISSION,
  PREFERENCES,
  recomputeFigures,
  REQUEST,
} from './recordFixtures';

function mergeEdits(record, earlierChanges, laterChanges) {
  return mergeRecords(
    editRecord(record, earlierChanges, CREATED_MS + 1000),
    editRecord(record, laterChanges, CREATED_MS + 2000),
  ).payload;
}

describe('fields', () => {
  test('keep edits of different fields', () => {
    expect(mergeEdits(FIND, { title: 'Groat' }, { notes: 'By the oak' })).toMatchObject({
      title: 'Groat',
      notes: 'By the oak',
    });
  });

  test('take the later edit of one field', () => {
    expect(mergeEdits(FIND, { title: 'Penny' }, { title: 'Groat' }).title).toBe('Groat');
  });

  test('ignore a later save of an unchanged value', () => {
    expect(mergeEdits(FIND, { title: 'Groat' }, { title: '', notes: 'Bent' }).title).toBe('Groat');
  });

  test('move a position as a whole', () => {
    expect(mergeEdits(FIND, { lat: 53, accuracyM: null }, { lon: 2 })).toMatchObject({
      lat: 52,
      lon: 2,
      accuracyM: 4,
    });
  });

  test('prefer a value to null at the same time', () => {
    const version = { ...FIND, payload: { ...FIND.payload, material: 'gold' } };

    expect(mergeRecords(FIND, version).payload.material).toBe('gold');
  });

  test('stay unchanged when a later version omits them', () => {
    const version = { ...FIND, updatedAt: '2028-01-01T00:00:00.000Z', payload: { title: 'Groat' } };

    expect(mergeRecords(FIND, version).payload).toEqual({ ...FIND.payload, title: 'Groat' });
  });

  test('lose to an earlier edit once they are backdated', () => {
    const edited = editRecord(FIND, { material: 'silver' }, CREATED_MS + 1000);
    const migrated = backdateFields({ ...FIND, updatedAt: '2028-01-01T00:00:00.000Z' }, [
      'material',
    ]);

    expect(mergeRecords(edited, migrated).payload.material).toBe('silver');
  });

  test('store a time only for what was edited', () => {
    const edited = editRecord(FIND, { title: 'Groat' }, CREATED_MS + 1000);

    expect(mergeRecords(FIND, edited).fieldTimes).toEqual({
      base: CREATED_MS,
      title: CREATED_MS + 1000,
    });
  });
});

describe('photos', () => {
  test('keep concurrent additions', () => {
    const { photoKeys } = mergeEdits(
      FIND,
      { photoKeys: ['front', 'back', 'edge'] },
      { photoKeys: ['front', 'back', 'hole'] },
    );

    expect(photoKeys).toEqual(['front', 'back', 'hole', 'edge']);
  });

  test('stay removed when a later version lists them', () => {
    expect(
      mergeEdits(FIND, { photoKeys: ['back'] }, { photoKeys: ['front', 'back', 'edge'] }),
    ).toMatchObject({ photoKeys: ['back', 'edge'], removedPhotoKeys: ['front'] });
  });

  test('keep a new order', () => {
    const { photoKeys } = mergeEdits(FIND, { photoKeys: ['back', 'front'] }, { title: 'Groat' });

    expect(photoKeys).toEqual(['back', 'front']);
  });
});

describe('recomputed figures', () => {
  test('replace the figures of the same track', () => {
    expect(mergeRecords(HUNT, recomputeFigures(HUNT, 850)).payload.distanceM).toBe(850);
  });

  test('lose to a trim', () => {
    const trimmed = editRecord(HUNT, { trackKey: 'trimmed', distanceM: 400 }, CREATED_MS);

    expect(mergeRecords(trimmed, recomputeFigures(HUNT, 850))).toEqual(trimmed);
  });
});

describe('a permission', () => {
  test('keeps the requested terms over a later edit of the draft', () => {
    expect(mergeEdits(PERMISSION, REQUEST, { siteName: 'Edited' })).toMatchObject({
      status: 'requested',
      siteName: 'Long Meadow',
    });
  });

  test('keeps an answer over a later request', () => {
    expect(mergeEdits(PERMISSION, ANSWER, REQUEST)).toMatchObject(ANSWER);
  });

  test('is revoked despite a later answer, and keeps the signature', () => {
    expect(mergeEdits(PERMISSION, { status: 'revoked' }, ANSWER)).toMatchObject({
      status: 'revoked',
      signatureName: 'Farm Office',
    });
  });

  test('gains photos after its answer', () => {
    expect(mergeEdits(PERMISSION, { photoKeys: ['letter'] }, ANSWER).photoKeys).toEqual(['letter']);
  });
});

test('takes consent from the higher withdrawalCount', () => {
  expect(
    mergeEdits(PREFERENCES, { withdrawalCount: 1 }, { contributeAnonData: true }),
  ).toMatchObject({ contributeAnonData: false, withdrawalCount: 1 });
});

test('keeps a tombstone over a later edit', () => {
  const tombstone = buildTombstone(FIND, CREATED_MS);
  const edited = editRecord(FIND, { title: 'Groat' }, CREATED_MS + 1000);

  expect(mergeRecords(edited, tombstone)).toEqual(tombstone);
});
