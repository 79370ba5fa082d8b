import { describe, expect, test } from 'vitest';

import { decideWatchUndo, routeWatchMessage } from '../mergeDecision';
import {
  buildContext,
  buildItem,
  buildRecord,
  decideMerge,
  ITEM_ID,
  USER_ID,
} from './mergeFixtures';

const OTHER_USER_ID = 'a0000000-0000-4000-8000-000000000002';
const UNDO_ID = 'c0000000-0000-4000-8000-000000000002';
const UNDO = { id: UNDO_ID, type: 'undo', itemId: ITEM_ID, itemType: 'find' };

const decideUndo = (undo, options = {}) => decideWatchUndo(undo, buildContext(options));
const routeMessage = (message) => routeWatchMessage(JSON.stringify(message), USER_ID);

describe('redelivery', () => {
  test('skips a duplicate of an edited find and repeats its number', () => {
    const records = [buildRecord('find', ITEM_ID, { findNumber: 42, needsCompletion: false })];

    expect(decideMerge(buildItem(), { records })).toEqual({
      action: 'skip',
      findNumber: 42,
    });
  });

  test('skips an item that was deleted on the phone', () => {
    const records = [buildRecord('find', ITEM_ID, null)];

    expect(decideMerge(buildItem(), { records })).toEqual({
      action: 'skip',
      findNumber: null,
    });
  });
});

describe('undo', () => {
  test('deletes an unedited find', () => {
    const records = [buildRecord('find', ITEM_ID, { findNumber: 1, needsCompletion: true })];

    expect(decideUndo(UNDO, { records })).toBe('delete');
  });

  test('deletes a flag without a note', () => {
    const records = [buildRecord('flag', ITEM_ID, { note: null })];

    expect(decideUndo({ ...UNDO, itemType: 'flag' }, { records })).toBe('delete');
  });

  test('writes a tombstone when it arrives before its item', () => {
    expect(decideUndo(UNDO)).toBe('delete');
  });

  test('spares a find that was edited on the phone', () => {
    const records = [buildRecord('find', ITEM_ID, { findNumber: 1, needsCompletion: false })];

    expect(decideUndo(UNDO, { records })).toBe('keep');
  });

  test('spares a flag that has a note', () => {
    const records = [buildRecord('flag', ITEM_ID, { note: 'Deep signal' })];

    expect(decideUndo({ ...UNDO, itemType: 'flag' }, { records })).toBe('keep');
  });
});

describe('another account', () => {
  test.each([
    ['an item', buildItem({ userId: OTHER_USER_ID })],
    ['an undo', { ...UNDO, userId: OTHER_USER_ID }],
  ])('stores %s for its own user', (_description, message) => {
    expect(routeMessage(message)).toEqual({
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
    expect(routeMessage(buildItem(overrides))).toEqual({ action: 'quarantine', id: ITEM_ID });
  });

  test('keeps an id that is not a UUID for the acknowledgement', () => {
    expect(routeMessage(buildItem({ id: '17' }))).toEqual({ action: 'quarantine', id: '17' });
  });

  test('is quarantined without an id when it is not JSON', () => {
    expect(routeWatchMessage('{"id":', USER_ID)).toEqual({ action: 'quarantine', id: null });
  });
});
