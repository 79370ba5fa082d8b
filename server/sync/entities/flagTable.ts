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
};
