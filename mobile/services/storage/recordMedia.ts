import { getMediaKeys, type SyncRecord } from '@furrow/core';

/** A file is transferred once, so this omits the track of a hunt until the hunt is finished. */
export function getFinalMediaKeys(record: SyncRecord | undefined): readonly string[] {
  const isUnfinishedHunt = record?.entity === 'hunt' && record.payload?.status !== 'finished';
  return isUnfinishedHunt ? [] : getMediaKeys(record);
}
