import { getNextUpdatedAt, isNewerVersion } from '@furrow/core';

import type { EntityTable } from '../entityTable';

export const preferencesTable: EntityTable<'preferences'> = {
  tableName: 'preferences',
  columnTypes: {
    unitSystem: 'text',
    region: 'text',
    contributeAnonData: 'boolean',
    withdrawalCount: 'integer',
  },

  getRefusalReason({ id, deletedAt }, userId) {
    if (id !== userId) return "Expected the user's id as the id of preferences";
    // A tombstone is final, so it would block every later change.
    return deletedAt ? 'Preferences cannot be deleted' : null;
  },

  /**
   * Last write wins, except that consent comes from the version with the higher `withdrawalCount`.
   * Otherwise a phone that missed a withdrawal would undo it by changing any other preference.
   */
  mergeVersions(pushed, stored) {
    if (!stored) return pushed;
    const [newer, older] = isNewerVersion(pushed, stored) ? [pushed, stored] : [stored, pushed];
    const { contributeAnonData, withdrawalCount } = older.payload;
    if (withdrawalCount <= newer.payload.withdrawalCount) return newer;

    return {
      updatedAt: getNextUpdatedAt(newer),
      payload: { ...newer.payload, contributeAnonData, withdrawalCount },
    };
  },
};
