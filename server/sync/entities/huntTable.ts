import type { EntityTable } from '../entityTable';

export const huntTable: EntityTable<'hunt'> = {
  tableName: 'hunts',
  columnTypes: {
    siteName: 'text',
    notes: 'text',
    permissionId: 'uuid',
    status: 'text',
    startedAt: 'timestamptz',
    endedAt: 'timestamptz',
    utcOffsetMinutes: 'integer',
    activeSeconds: 'integer',
    idleSeconds: 'integer',
    distanceM: 'float8',
    areaM2: 'float8',
    bbox: 'float8[]',
    simplifiedTrack: 'text[]',
    summarySharedAt: 'timestamptz',
    recordingDeviceId: 'uuid',
  },
};
