import type { EntityTable } from '../entityTable';

export const preferencesTable: EntityTable<'preferences'> = {
  tableName: 'preferences',
  columnTypes: {
    unitSystem: 'text',
    region: 'text',
    contributeAnonData: 'boolean',
    withdrawalCount: 'integer',
    contributionSecrets: 'text[]',
    findNumberReset: 'jsonb',
  },

  findViolation({ id, deletedAt }, user) {
    if (id !== user.id) {
      return {
        code: 'not_allowed',
        field: null,
        message: "Expected the user's id as the id of preferences",
      };
    }
    // A tombstone is final, so it would block every later change.
    return deletedAt
      ? { code: 'not_allowed', field: null, message: 'Preferences cannot be deleted' }
      : null;
  },
};
