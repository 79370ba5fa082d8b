import type { EntityTable } from '../entityTable';

export const findTable: EntityTable<'find'> = {
  tableName: 'finds',
  columnTypes: {
    lat: 'float8',
    lon: 'float8',
    huntId: 'uuid',
    siteId: 'uuid',
    groupId: 'uuid',
    findNumber: 'integer',
    findNumberSuffix: 'text',
    category: 'text',
    title: 'text',
    notes: 'text',
    estAge: 'text',
    material: 'text',
    quantity: 'integer',
    detectorReading: 'text',
    depthCm: 'float8',
    weightKg: 'float8',
    accuracyM: 'float8',
    photoKeys: 'text[]',
    removedPhotoKeys: 'text[]',
    region: 'text',
    complianceStatus: 'text',
    reportStatus: 'text',
    reportReference: 'text',
    source: 'text',
    needsCompletion: 'boolean',
    createdAt: 'timestamptz',
    utcOffsetMinutes: 'integer',
    importId: 'uuid',
    importKey: 'text',
  },

  async onWrite(client, userId, payloads) {
    await client.query(
      'UPDATE users SET highest_find_number = $2 WHERE id = $1 AND highest_find_number < $2',
      [userId, Math.max(...payloads.map(({ findNumber }) => findNumber ?? 0))],
    );
  },
};
