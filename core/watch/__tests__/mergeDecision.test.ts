import { describe, expect, test } from 'vitest';

import { buildItem, buildRecord, decideMerge, ITEM_ID } from './mergeFixtures';

const OTHER_USER_ID = 'a0000000-0000-4000-8000-000000000002';
const UNDO_ID = 'c0000000-0000-4000-8000-000000000002';
const UNDO = { id: UNDO_ID, type: 'undo', itemId: ITEM_ID, itemType: 'find' };

describe('redelivery', () => {
  test('skips a duplicate of an edited find and repeats its number', () => {
    const records = [buildRecord('find', ITEM_ID, { findNumber: 42, needsCompletion: false })];

    expect(decideMerge(buildItem(), { records })).toEqual({
      action: 'skip',
      id: ITEM_ID,
      findNumber: 42,
    });
  });

  test('skips an item that was deleted on the phone', () => {
    const records = [buildRecord('find', ITEM_ID, null)];

    expect(decideMerge(buildItem(), { records })).toEqual({
      action: 'skip',
      id: ITEM_ID,
      findNumber: null,
    });
  });
});

describe('undo', () => {
  test('deletes an unedited find', () => {
    const records = [buildRecord('find', ITEM_ID, { findNumber: 1, needsCompletion: true })];

    expect(decideMerge(UNDO, { records })).toEqual({ action: 'delete', undo: UNDO });
  });

  test('deletes a flag without a note', () => {
    const records = [buildRecord('flag', ITEM_ID, { note: null })];

    expect(decideMerge({ ...UNDO, itemType: 'flag' }, { records }).action).toBe('delete');
  });

  test('writes a tombstone when it arrives before its item', () => {
    expect(decideMerge(UNDO)).toEqual({ action: 'delete', undo: UNDO });
  });

  test('spares a find that was edited on the phone', () => {
    const records = [buildRecord('find', ITEM_ID, { findNumber: 1, needsCompletion: false })];

    expect(decideMerge(UNDO, { records })).toEqual({
      action: 'skip',
      id: UNDO_ID,
      findNumber: null,
    });
  });

  test('spares a flag that has a note', () => {
    const records = [buildRecord('flag', ITEM_ID, { note: 'Deep signal' })];

    expect(decideMerge({ ...UNDO, itemType: 'flag' }, { records }).action).toBe('skip');
  });
});

describe('another account', () => {
  test.each([
    ['an item', buildItem({ userId: OTHER_USER_ID })],
    ['an undo', { ...UNDO, userId: OTHER_USER_ID }],
  ])('stores %s for its own user', (_description, message) => {
    expect(decideMerge(message)).toEqual({
      action: 'storeForUser',
      userId: OTHER_USER_ID,
      message,
    });
  });
});

describe('malformed message', () => {
  test.each([
    ['an unknown type', { type: 'photo' }],
    ['a latitude out of range', { lat: 91 }],
    ['a time after the year 9999', { at: 9e15 }],
  ])('is quarantined with its id when it has %s', (_description, overrides) => {
    expect(decideMerge(buildItem(overrides))).toEqual({ action: 'quarantine', id: ITEM_ID });
  });

  test('keeps an id that is not a UUID for the acknowledgement', () => {
    expect(decideMerge(buildItem({ id: '17' }))).toEqual({ action: 'quarantine', id: '17' });
  });

  test('is quarantined without an id when it is not JSON', () => {
    expect(decideMerge('{"id":')).toEqual({ action: 'quarantine', id: null });
  });
});
