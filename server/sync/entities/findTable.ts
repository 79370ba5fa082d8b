import type { EntityTable } from '../entityTable';

export const findTable: EntityTable<'find'> = {
  tableName: 'finds',
  columnTypes: {
    lat: 'float8',
    lon: 'float8',
    huntId: 'uuid',
    findNumber: 'integer',
    category: 'text',
    title: 'text',
    notes: 'text',
    estAge: 'text',
    depthCm: 'integer',
    weightKg: 'float8',
    accuracyM: 'float8',
    photoKeys: 'text[]',
    complianceStatus: 'text',
    source: 'text',
    needsCompletion: 'boolean',
    createdAt: 'timestamptz',
    utcOffsetMinutes: 'integer',
  },

  async onWrite(client, userId, payloads) {
    await client.query(
      'UPDATE users SET highest_find_number = $2 WHERE id = $1 AND highest_find_number < $2',
      [userId, Math.max(...payloads.map(({ findNumber }) => findNumber))],
    );
  },
};
