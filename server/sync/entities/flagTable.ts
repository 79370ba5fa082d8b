import type { EntityTable } from '../entityTable';

export const flagTable: EntityTable<'flag'> = {
  tableName: 'flags',
  columnTypes: {
    lat: 'float8',
    lon: 'float8',
    huntId: 'uuid',
    accuracyM: 'float8',
    siteId: 'uuid',
    flagNumber: 'integer',
    note: 'text',
    closedAt: 'timestamptz',
    outcome: 'text',
    source: 'text',
    createdAt: 'timestamptz',
    utcOffsetMinutes: 'integer',
    importId: 'uuid',
    importKey: 'text',
  },
  // A flag is reachable only through its hunt, so the user could never delete one left behind.
  parent: { entity: 'hunt', column: 'hunt_id' },
};
