import type { Entity, Payload, SyncRecord } from './entities';

/** The field of each entity that holds its media key or keys. */
export const MEDIA_FIELDS: { [E in Entity]: (keyof Payload<E> & string) | null } = {
  find: 'photoKeys',
  flag: null,
  hunt: 'trackKey',
  overlay: 'imageKey',
  permission: 'photoKeys',
  preferences: null,
  site: null,
};

/** The files that belong to `record`, and are erased when it no longer names them. */
export function getMediaKeys(record: SyncRecord | undefined): readonly string[] {
  const field = record && MEDIA_FIELDS[record.entity];
  if (!field || !record.payload) return [];
  const payload: Record<string, unknown> = record.payload;
  return [payload[field]].flat().map(String);
}
