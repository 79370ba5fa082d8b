import { buildItemPosition, formatTimestamp, MS_PER_MINUTE, type Hunt } from '@furrow/core';

import type { PickedPhoto } from '../../adapters/photos/photoPicker';
import type { HuntService } from '../hunts/huntService';
import type { RecordingService } from '../hunts/recordingService';
import type { SyncService } from '../sync/syncService';
import { getDraftOrigin, type FindDraft, type FindOrigin } from './findDraft';
import type { Findspot } from './findspot';

const MAX_TRAIL_OFFSET_MS = MS_PER_MINUTE;
/** A photo that is this close to the draft's time was taken at the same hole. */
const SAME_TIME_MARGIN_MS = 2 * MS_PER_MINUTE;

interface Services {
  huntService: HuntService;
  recordingService: RecordingService;
  syncService: SyncService;
}

/** Values that the form offers, and applies only at the user's request. */
export interface OriginSuggestion {
  kind: 'photoOnTrail' | 'photoWithPosition' | 'photoTime' | 'trailPosition';
  origin: FindOrigin;
  findspot: Findspot | null;
}

async function findTrailPosition(
  { huntService, syncService }: Services,
  hunt: Hunt | null,
  atMs: number,
): Promise<Findspot | null> {
  if (!hunt) return null;
  await syncService.fetchMedia(hunt.trackKey);
  const points = (await huntService.loadTrack(hunt.id))?.points ?? [];
  const [nearest] = points
    .map((point) => ({ point, offsetMs: Math.abs(point.recordedAtMs - atMs) }))
    .filter(({ offsetMs }) => offsetMs <= MAX_TRAIL_OFFSET_MS)
    .sort((first, second) => first.offsetMs - second.offsetMs);
  return nearest ? buildItemPosition(nearest.point, atMs) : null;
}

/** True while the pin is where the phone was when a form for a new find opened. */
function hasPhonePosition({ mode, flagId, groupId, content, initialContent }: FindDraft): boolean {
  return (
    mode === 'new' && !flagId && !groupId && content.findspot?.lat === initialContent.findspot?.lat
  );
}

/** The time of a gallery photo, with the hunt and the position at that time. */
export async function suggestPhotoOrigin(
  services: Services,
  draft: FindDraft,
  { takenAtMs, position }: PickedPhoto,
): Promise<OriginSuggestion | null> {
  if (takenAtMs === null) return null;
  const offsetMs = Math.abs(takenAtMs - Date.parse(getDraftOrigin(draft).createdAt));
  if (offsetMs <= SAME_TIME_MARGIN_MS && draft.content.findspot) return null;

  const hunt = services.recordingService.findHuntAt(takenAtMs);
  const origin = {
    createdAt: formatTimestamp(takenAtMs),
    huntId: hunt?.id ?? null,
    siteId: hunt?.siteId ?? null,
  };
  const findspot = await findTrailPosition(services, hunt, takenAtMs);
  if (findspot) return { kind: 'photoOnTrail', origin, findspot };
  if (position)
    return { kind: 'photoWithPosition', origin, findspot: { ...position, accuracyM: null } };
  return {
    kind: 'photoTime',
    origin,
    findspot: hasPhonePosition(draft) ? null : draft.content.findspot,
  };
}

/** The position of the trail at a time that the user has set. */
export async function suggestTrailPosition(
  services: Services,
  origin: FindOrigin,
): Promise<OriginSuggestion | null> {
  const atMs = Date.parse(origin.createdAt);
  const findspot = await findTrailPosition(
    services,
    services.recordingService.findHuntAt(atMs),
    atMs,
  );
  return findspot && { kind: 'trailPosition', origin, findspot };
}
