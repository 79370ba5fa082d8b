import {
  formatTimestamp,
  formatTrackEntries,
  getTrackKey,
  HUNT_DEFAULTS,
  TRACK_FILE_HEADER,
  type Hunt,
  type Payload,
  type TrackEntry,
} from '@furrow/core';

import type { AccountContext } from '../../accountContext';
import { getMediaPath } from '../../media/mediaPaths';
import type { RecordEdit } from '../../storage/recordEdits';
import { openAccountState } from '../../storage/storedState';
import type { TrackRecorder } from '../trackRecorder';

function buildItemEdits(
  { stores }: AccountContext,
  sourceHuntId: string,
  huntId: string,
  startedAtMs: number,
): RecordEdit[] {
  return (['find', 'flag'] as const).flatMap((entity) =>
    stores[entity]
      .getState()
      .getByHuntId(sourceHuntId)
      .filter(({ createdAt }) => Date.parse(createdAt) >= startedAtMs)
      .map(({ id }): RecordEdit => ({ type: 'update', entity, id, changes: { huntId } })),
  );
}

/**
 * For a reopened `hunt` whose track another phone has replaced, as by a trim. Stores what `recorder`
 * has recorded since the reopening, and the items of that time, as a new unfinished hunt.
 */
export async function splitReopenedHunt(
  context: AccountContext,
  hunt: Hunt,
  recorder: TrackRecorder,
): Promise<{ hunt: Hunt; entries: TrackEntry[] }> {
  const { adapters, deviceId, repository, userId } = context;
  const startedAtMs = (await openAccountState(context, 'lastReopenedAtMs')).store.getState();
  const entries = recorder.track.entries.filter(({ recordedAtMs }) => recordedAtMs > startedAtMs);
  const id = adapters.device.createUuid();
  const payload: Payload<'hunt'> = {
    ...HUNT_DEFAULTS,
    siteId: hunt.siteId,
    siteName: hunt.siteName,
    permissionId: hunt.permissionId,
    detectorDescription: hunt.detectorDescription,
    status: recorder.isPaused() ? 'paused' : 'recording',
    startedAt: formatTimestamp(startedAtMs),
    utcOffsetMinutes: adapters.clock.getUtcOffsetMinutes(startedAtMs),
    trackKey: getTrackKey(id),
    recordingDeviceId: deviceId,
  };

  const trackText = TRACK_FILE_HEADER + formatTrackEntries(entries);
  await adapters.fileStore.appendText(getMediaPath(userId, payload.trackKey), trackText);
  await repository.writeEdits([
    { type: 'insert', entity: 'hunt', id, payload },
    ...buildItemEdits(context, hunt.id, id, startedAtMs),
  ]);
  return { hunt: repository.getRecord('hunt', id), entries };
}
