import type { SyncRecord } from './entities';

/** The files that belong to `record`, and are erased when it no longer names them. */
export function getMediaKeys(record: SyncRecord | undefined): readonly string[] {
  if (!record?.payload) return [];
  switch (record.entity) {
    case 'find':
    case 'permission':
      return record.payload.photoKeys;
    case 'hunt':
      return [record.payload.trackKey];
    case 'overlay':
      return [record.payload.imageKey];
    default:
      return [];
  }
}
