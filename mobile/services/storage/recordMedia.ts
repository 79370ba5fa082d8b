import { getTrackKey, type Entity, type Payload, type SyncRecordOf } from '@furrow/core';

type MediaKeyGetters = { [E in Entity]?: (id: string, payload: Payload<E>) => readonly string[] };

/** A file is transferred once, so a record names it only when its contents are final. */
const MEDIA_KEY_GETTERS: MediaKeyGetters = {
  find: (_findId, { photoKeys }) => photoKeys,
  hunt: (huntId, { status }) => (status === 'finished' ? [getTrackKey(huntId)] : []),
  overlay: (_overlayId, { imageKey }) => [imageKey],
};

export function getMediaKeys<E extends Entity>(record: SyncRecordOf<E>): readonly string[] {
  if (!record.payload) return [];
  return MEDIA_KEY_GETTERS[record.entity]?.(record.id, record.payload) ?? [];
}
