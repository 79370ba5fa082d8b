import {
  getNextUpdatedAt,
  isKnownTimeZone,
  isNewerVersion,
  UNREQUESTED_FIELDS,
} from '@furrow/core';

import type { EntityTable } from '../entityTable';

export const permissionTable: EntityTable<'permission'> = {
  tableName: 'permissions',
  columnTypes: {
    requesterName: 'text',
    ownerName: 'text',
    ownerContact: 'text',
    siteName: 'text',
    boundary: 'jsonb',
    validFrom: 'date',
    validTo: 'date',
    conditions: 'text',
    timeZone: 'text',
    status: 'text',
    shareToken: 'text',
    answer: 'text',
    respondedAt: 'timestamptz',
    signatureName: 'text',
    agreementType: 'text',
    photoKeys: 'text[]',
    removedPhotoKeys: 'text[]',
    createdAt: 'timestamptz',
    importId: 'uuid',
    importKey: 'text',
  },

  getRefusalReason({ payload }) {
    if (!payload || isKnownTimeZone(payload.timeZone)) return null;
    return 'Expected an IANA time zone as timeZone';
  },

  /** A push can edit a draft or revoke. It changes nothing else, whatever its `updatedAt`. */
  mergeVersions(pushed, stored) {
    const isRevocation = pushed.payload.status === 'revoked';
    const isPushedNewer = !stored || isNewerVersion(pushed, stored);
    const updatedAt = isPushedNewer ? pushed.updatedAt : getNextUpdatedAt(stored);

    if (stored && stored.payload.status !== 'draft') {
      if (!isRevocation || stored.payload.status === 'revoked') return stored;
      return { updatedAt, payload: { ...stored.payload, status: 'revoked' } };
    }
    if (!isPushedNewer && !isRevocation) return stored;
    const status = isRevocation ? 'revoked' : 'draft';
    return { updatedAt, payload: { ...pushed.payload, ...UNREQUESTED_FIELDS, status } };
  },
};
