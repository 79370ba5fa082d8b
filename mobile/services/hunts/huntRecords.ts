import {
  analyzeTrack,
  formatTimestamp,
  getTrackKey,
  HUNT_DEFAULTS,
  simplifyTrack,
  type Hunt,
} from '@furrow/core';

import type { AccountContext } from '../accountContext';
import { readTrackEntries } from './trackFiles';

export interface NewHuntInput {
  siteName?: string | null;
  permissionId?: string | null;
}

/** Collapses whitespace. Returns null for a blank `siteName`. */
export function normalizeSiteName(siteName: string | null): string | null {
  return siteName?.trim().replace(/\s+/g, ' ') || null;
}

export function insertHuntRecord(
  { adapters, deviceId, repository }: AccountContext,
  { siteName = null, permissionId = null }: NewHuntInput,
): Promise<Hunt> {
  const nowMs = adapters.clock.getNowMs();
  const huntId = adapters.device.createUuid();
  return repository.insertRecord('hunt', huntId, {
    ...HUNT_DEFAULTS,
    siteName: normalizeSiteName(siteName),
    permissionId,
    status: 'recording',
    startedAt: formatTimestamp(nowMs),
    utcOffsetMinutes: adapters.clock.getUtcOffsetMinutes(nowMs),
    trackKey: getTrackKey(huntId),
    recordingDeviceId: deviceId,
  });
}

/** Summarizes the whole track file, which includes fixes that came too late for the live figures. */
export async function finishHuntRecord(
  context: AccountContext,
  huntId: string,
  endedAtMs: number,
): Promise<Hunt> {
  const entries = await readTrackEntries(context, context.repository.getRecord('hunt', huntId));
  const { figures, bbox, points, segments } = analyzeTrack(entries ?? []);
  const { segmentCount, ...huntFigures } = figures;
  return context.repository.updateRecord('hunt', huntId, {
    ...huntFigures,
    status: 'finished',
    endedAt: formatTimestamp(Math.max(endedAtMs, points.at(-1)?.recordedAtMs ?? 0)),
    bbox,
    simplifiedTrack: simplifyTrack(segments),
  });
}
