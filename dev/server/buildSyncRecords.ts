import { randomUUID } from 'node:crypto';

import {
  FIND_DEFAULTS,
  FLAG_DEFAULTS,
  getTrackKey,
  HUNT_DEFAULTS,
  type Payload,
  type SyncRecord,
} from '@furrow/core';

const TIMESTAMP = '2027-01-02T10:00:00.000Z';

/** Finds with one number would be given suffixes by the server. */
let lastFindNumber = 0;

function buildVersion(): Pick<SyncRecord, 'id' | 'updatedAt' | 'deletedAt'> {
  return { id: randomUUID(), updatedAt: TIMESTAMP, deletedAt: null };
}

export function buildFindRecord(overrides: Partial<Payload<'find'>> = {}): SyncRecord<'find'> {
  lastFindNumber += 1;
  return {
    entity: 'find',
    ...buildVersion(),
    payload: {
      ...FIND_DEFAULTS,
      lat: 52.6309123,
      lon: 1.2974456,
      findNumber: lastFindNumber,
      category: 'coin',
      title: 'Hammered penny',
      notes: 'Clipped on one side. Ten paces from the oak.',
      estAge: '13th century',
      depthCm: 14,
      weightKg: 0.0014,
      accuracyM: 3.8,
      source: 'phone',
      createdAt: TIMESTAMP,
      utcOffsetMinutes: 60,
      ...overrides,
    },
  };
}

export function buildHuntRecord(overrides: Partial<Payload<'hunt'>> = {}): SyncRecord<'hunt'> {
  const version = buildVersion();
  return {
    entity: 'hunt',
    ...version,
    payload: {
      ...HUNT_DEFAULTS,
      trackKey: getTrackKey(version.id),
      siteName: 'Long Meadow',
      status: 'finished',
      startedAt: '2027-01-02T08:00:00.000Z',
      endedAt: TIMESTAMP,
      utcOffsetMinutes: 60,
      activeSeconds: 6600,
      idleSeconds: 600,
      distanceM: 2140.25,
      areaM2: 3980.5,
      bbox: [1.297, 52.63, 1.299, 52.632],
      simplifiedTrack: ['_p~iF~ps|U\\{?}`@'],
      recordingDeviceId: randomUUID(),
      ...overrides,
    },
  };
}

export function buildFlagRecord(huntId: string): SyncRecord<'flag'> {
  return {
    entity: 'flag',
    ...buildVersion(),
    payload: {
      ...FLAG_DEFAULTS,
      lat: 52.631,
      lon: 1.298,
      huntId,
      flagNumber: 1,
      utcOffsetMinutes: 60,
      source: 'watch',
      createdAt: TIMESTAMP,
    },
  };
}
