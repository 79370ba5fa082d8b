import { parseJson } from '@furrow/core';
import { z } from 'zod';

import type { ServiceAdapters } from '../../../../adapters/adapters';
import type { Clock } from '../../../../adapters/clock/clock';
import { convertRecords } from './convertRecords';
import { convertUnsentLinks } from './convertUnsentLinks';
import { convertWatchItems } from './convertWatchItems';
import type { AccountValues } from './format1Storage';

const ACCOUNT_KEY_PATTERN = /^users\/([^/]+)\/(.+)$/;

function convertDrafts(values: AccountValues): void {
  for (const [key, json] of values) {
    const draft = key.startsWith('findDrafts/') && parseJson(json, z.looseObject({}));
    if (draft) values.set(key, JSON.stringify({ ...draft, findNumberSuffix: null }));
  }
}

function convertAccount(userId: string, values: AccountValues, clock: Clock): void {
  const unplacedIds = convertWatchItems(values, clock);
  convertRecords(userId, values, unplacedIds);
  convertUnsentLinks(values);
  convertDrafts(values);
  const ratingPrompt = values.get('reviewPrompt');
  if (ratingPrompt) values.set('ratingPrompt', ratingPrompt);
  values.delete('reviewPrompt');
}

/**
 * Fills `keyValueStore` from `legacyStore`, which it does not change, so that it can run again. A
 * value that needs no conversion, or that cannot be parsed, is copied as it is. Files stay in place.
 */
export async function migrateToFormat2(adapters: ServiceAdapters): Promise<void> {
  const { clock, keyValueStore, legacyStore } = adapters;
  const entries: [string, string][] = [];
  const valuesByUserId = new Map<string, AccountValues>();

  for (const [key, json] of await legacyStore.readEntries()) {
    const [, userId, accountKey] = ACCOUNT_KEY_PATTERN.exec(key) ?? [];
    if (userId && accountKey) {
      const values: AccountValues = valuesByUserId.get(userId) ?? new Map();
      valuesByUserId.set(userId, values.set(accountKey, json));
    } else entries.push([key, json]);
  }
  for (const [userId, values] of valuesByUserId) {
    convertAccount(userId, values, clock);
    for (const [key, json] of values) entries.push([`users/${userId}/${key}`, json]);
  }
  await keyValueStore.multiSet(entries);
}
