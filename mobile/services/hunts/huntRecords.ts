import { formatTimestamp, getTrackKey, HUNT_DEFAULTS, type Hunt } from '@furrow/core';

import type { AccountContext } from '../accountContext';

export type NewHuntInput = Partial<
  Pick<Hunt, 'siteId' | 'siteName' | 'permissionId' | 'detectorDescription'>
>;

export interface WatchHuntInput extends NewHuntInput {
  id: string;
  startedAtMs: number;
}

/** Collapses whitespace. Returns null for a blank `siteName`. */
export function normalizeSiteName(siteName: string | null): string | null {
  return siteName?.trim().replace(/\s+/g, ' ') || null;
}

export function insertHuntRecord(
  { adapters, deviceId, repository }: AccountContext,
  { id, startedAtMs, ...details }: WatchHuntInput,
): Promise<Hunt> {
  return repository.insertRecord('hunt', id, {
    ...HUNT_DEFAULTS,
    siteId: details.siteId ?? null,
    siteName: normalizeSiteName(details.siteName ?? null),
    permissionId: details.permissionId ?? null,
    detectorDescription: details.detectorDescription?.trim() || null,
    status: 'recording',
    startedAt: formatTimestamp(startedAtMs),
    utcOffsetMinutes: adapters.clock.getUtcOffsetMinutes(startedAtMs),
    trackKey: getTrackKey(id),
    recordingDeviceId: deviceId,
  });
}
