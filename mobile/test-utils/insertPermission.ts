import { offsetPosition } from '@furrow/core';

import {
  buildPermissionPayload,
  buildRectangle,
} from '../../core/permissions/__tests__/permissionFixtures';
import { FIELD_ORIGIN } from './walking';

export const GRANTED = {
  status: 'granted',
  answer: 'granted',
  agreementType: 'signed',
  signatureName: 'Farm Office',
  respondedAt: '2027-01-01T12:00:00.000Z',
} as const;

/** Inserts a complete draft for Long Meadow, whose boundary surrounds `FIELD_ORIGIN`. */
export function insertPermission({ account }, overrides = {}) {
  const boundary = buildRectangle(
    200,
    100,
    offsetPosition(FIELD_ORIGIN, { eastM: -100, northM: -50 }),
  );
  const payload = buildPermissionPayload({ boundary, ...overrides });
  return account.repository.insertRecord('permission', crypto.randomUUID(), payload);
}
