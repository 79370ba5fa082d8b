import { randomUUID } from 'node:crypto';

import type { Payload, SyncRecord } from '@furrow/core';

const TIMESTAMP = '2027-01-02T10:00:00.000Z';

function buildVersion(): Pick<SyncRecord, 'id' | 'updatedAt' | 'deletedAt'> {
  return { id: randomUUID(), updatedAt: TIMESTAMP, deletedAt: null };
}

export function buildFindRecord(overrides: Partial<Payload<'find'>> = {}): SyncRecord<'find'> {
  return {
    entity: 'find',
    ...buildVersion(),
    payload: {
      lat: 52.6309123,
      lon: 1.2974456,
      huntId: null,
      findNumber: 1,
      category: 'coin',
      title: 'Hammered penny',
      notes: 'Clipped on one side. Ten paces from the oak.',
      estAge: '13th century',
      depthCm: 14,
      weightKg: 0.0014,
      accuracyM: 3.8,
      photoKeys: [],
      complianceStatus: 'none',
      source: 'phone',
      needsCompletion: false,
      createdAt: TIMESTAMP,
      utcOffsetMinutes: 60,
      ...overrides,
    },
  };
}

export function buildHuntRecord(overrides: Partial<Payload<'hunt'>> = {}): SyncRecord<'hunt'> {
  return {
    entity: 'hunt',
    ...buildVersion(),
    payload: {
      siteName: 'Long Meadow',
      notes: '',
      permissionId: null,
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
      summarySharedAt: null,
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
      lat: 52.631,
      lon: 1.298,
      huntId,
      accuracyM: null,
      note: null,
      source: 'watch',
      createdAt: TIMESTAMP,
    },
  };
}
