import type { SyncRecord } from './entities';
import { getTrackKey } from './mediaKeys';

/** The files that belong to `record`, and are erased when it no longer names them. */
export function getMediaKeys(record: SyncRecord | undefined): readonly string[] {
  if (!record?.payload) return [];
  switch (record.entity) {
    case 'find':
      return record.payload.photoKeys;
    case 'hunt':
      return [getTrackKey(record.id)];
    case 'overlay':
      return [record.payload.imageKey];
    default:
      return [];
  }
}
