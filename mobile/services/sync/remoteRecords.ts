import { getRecordKey, parseJson, rawRecordSchema, type RawRecord } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import { getCollectionPrefix } from '../storage/storageKeys';
import { parseRecordVersion, type RecordVersion } from '../storage/storedRecord';
import { mergeRemoteRecord } from './mergeRules';
import { assertAccountOpen } from './syncFailure';
import type { SyncStore } from './syncState';

/** Stores what the server sends, including the records that only a later release can read. */
export interface RemoteRecordWriter {
  storeRemoteRecords(rawRecords: readonly RawRecord[]): Promise<void>;
}

export function mergeRemoteVersions(
  context: AccountContext,
  versions: readonly RecordVersion[],
): Promise<void> {
  const { serverClock, storage } = context;
  return storage.writeRecords(() => {
    assertAccountOpen(context);
    const clock = serverClock.readClock();
    return versions.flatMap((remote) => {
      const stored = storage.getStoredRecord(remote.record.entity, remote.record.id);
      return mergeRemoteRecord(stored, remote, clock) ?? [];
    });
  });
}

/** Merges the kept records that an update has made readable. Maintains `newerRecordCount`. */
export async function openRemoteRecordWriter(
  context: AccountContext,
  store: SyncStore,
): Promise<RemoteRecordWriter> {
  const { keyValueStore } = context.adapters;
  const keyPrefix = getCollectionPrefix(context.userId, 'unknownRecords');
  const keptEntries = await context.storage.readCollection('unknownRecords');
  const keptKeys = new Set(keptEntries.map(({ key }) => key));

  async function storeRemoteRecords(rawRecords: readonly RawRecord[]): Promise<void> {
    const versions: RecordVersion[] = [];
    const unknownEntries: [string, string][] = [];
    const obsoleteKeys: string[] = [];
    for (const rawRecord of rawRecords) {
      const key = `${keyPrefix}${getRecordKey(rawRecord)}`;
      const version = parseRecordVersion(rawRecord);
      if (version) versions.push(version);
      if (!version && rawRecord.payload) unknownEntries.push([key, JSON.stringify(rawRecord)]);
      else if (keptKeys.has(key)) obsoleteKeys.push(key);
    }

    await mergeRemoteVersions(context, versions);
    assertAccountOpen(context);
    if (unknownEntries.length > 0) await keyValueStore.multiSet(unknownEntries);
    if (obsoleteKeys.length > 0) await keyValueStore.multiRemove(obsoleteKeys);
    for (const [key] of unknownEntries) keptKeys.add(key);
    for (const key of obsoleteKeys) keptKeys.delete(key);
    store.setState({ newerRecordCount: keptKeys.size });
  }

  const readableRecords = keptEntries
    .flatMap(({ json }) => parseJson(json, rawRecordSchema) ?? [])
    .filter((rawRecord) => parseRecordVersion(rawRecord) !== null);
  // After a failed write the records are still kept, so the next launch repeats this.
  await storeRemoteRecords(readableRecords).catch((error: unknown) =>
    context.errorLog.logError('mergeUnknownRecords', error),
  );
  return { storeRemoteRecords };
}
