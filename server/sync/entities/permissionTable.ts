import { isKnownTimeZone, UNREQUESTED_FIELDS } from '@furrow/core';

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
    isLinkUnsent: 'boolean',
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

  findViolation({ payload }) {
    if (typeof payload?.timeZone !== 'string' || isKnownTimeZone(payload.timeZone)) return null;
    return { code: 'not_allowed', field: null, message: 'Expected an IANA time zone as timeZone' };
  },

  /** A push can write a draft, a verbal or paper agreement, a copy of an answer, or a revocation. */
  resetServerFields({
    status,
    agreementType,
    shareToken,
    answer,
    respondedAt,
    signatureName,
    ...otherFields
  }) {
    if (status === undefined) return otherFields;
    if (answer && respondedAt && signatureName) {
      return {
        ...otherFields,
        answer,
        respondedAt,
        signatureName,
        shareToken: null,
        status: status === 'revoked' ? status : answer,
        agreementType: answer === 'granted' ? 'copy' : null,
      };
    }
    const isUnsigned = agreementType === 'verbal' || agreementType === 'paper';
    const isStatusAllowed = status === 'revoked' || (status === 'granted' && isUnsigned);
    return {
      ...otherFields,
      ...UNREQUESTED_FIELDS,
      status: isStatusAllowed ? status : 'draft',
      agreementType: isUnsigned ? agreementType : null,
    };
  },
};
