import type { EntityTable } from '../entityTable';

export const siteTable: EntityTable<'site'> = {
  tableName: 'sites',
  columnTypes: {
    name: 'text',
    boundary: 'jsonb',
    notes: 'text',
    permissionId: 'uuid',
    mergedIntoId: 'uuid',
    coverageStartDate: 'date',
    importId: 'uuid',
    importKey: 'text',
  },
};
