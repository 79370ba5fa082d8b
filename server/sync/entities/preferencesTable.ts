import type { EntityTable } from '../entityTable';

export const preferencesTable: EntityTable<'preferences'> = {
  tableName: 'preferences',
  columnTypes: {
    unitSystem: 'text',
    region: 'text',
    contributeAnonData: 'boolean',
    withdrawalCount: 'integer',
    contributionSecrets: 'text[]',
  },

  getRefusalReason({ id, deletedAt }, userId) {
    if (id !== userId) return "Expected the user's id as the id of preferences";
    // A tombstone is final, so it would block every later change.
    return deletedAt ? 'Preferences cannot be deleted' : null;
  },
};
