import { analyzeTrack, formatTimestamp, simplifyTrack, type Hunt } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import { readTrackEntries } from './trackFiles';

export interface NewHuntInput {
  siteName?: string | null;
  permissionId?: string | null;
}

/** Collapses whitespace. A blank name is no name. */
export function normalizeSiteName(siteName: string | null): string | null {
  return siteName?.trim().replace(/\s+/g, ' ') || null;
}

export function insertHuntRecord(
  { adapters, deviceId, repository }: AccountContext,
  { siteName = null, permissionId = null }: NewHuntInput,
): Promise<Hunt> {
  const nowMs = adapters.clock.getNowMs();
  return repository.insertRecord('hunt', adapters.device.createUuid(), {
    siteName: normalizeSiteName(siteName),
    notes: '',
    permissionId,
    status: 'recording',
    startedAt: formatTimestamp(nowMs),
    endedAt: null,
    utcOffsetMinutes: adapters.clock.getUtcOffsetMinutes(nowMs),
    activeSeconds: 0,
    idleSeconds: 0,
    distanceM: 0,
    areaM2: 0,
    bbox: null,
    simplifiedTrack: [],
    summarySharedAt: null,
    recordingDeviceId: deviceId,
  });
}

/** Summarizes the whole track file, which includes fixes that came too late for the live figures. */
export async function finishHuntRecord(
  context: AccountContext,
  huntId: string,
  endedAtMs: number,
): Promise<Hunt> {
  const entries = await readTrackEntries(context, huntId);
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
