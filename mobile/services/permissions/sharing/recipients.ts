import { emailSchema, type Permission } from '@furrow/core';

import type { ShareTarget } from '../../../adapters/shareSheet/shareSheet';
import { sortNewestFirst } from '../../../utils/permissions/permissionList';

/** Includes the dashes and direction marks that a number copied from a contacts app carries. */
const PHONE_SEPARATOR_PATTERN = /[\s()./\u2010-\u2015\u202a-\u202e-]/g;
/** The trunk prefix in "+44 (0)7700 900142", which is not dialed after a country code. */
const TRUNK_PREFIX_PATTERN = /(\+\d+\s*)\(0\)/;
const PHONE_NUMBER_PATTERN = /^\+?\d{6,15}$/;

export interface Recipient {
  /** Empty when only an address is known. */
  name: string;
  target: ShareTarget;
}

/** A blank `contact` selects the share sheet. Returns null unless it is one address or number. */
export function parseShareTarget(contact: string): ShareTarget | null {
  if (contact.trim() === '') return { channel: 'other' };
  const email = emailSchema.safeParse(contact.trim());
  if (email.success) return { channel: 'mail', address: email.data };
  const address = contact.replace(TRUNK_PREFIX_PATTERN, '$1').replace(PHONE_SEPARATOR_PATTERN, '');
  return PHONE_NUMBER_PATTERN.test(address) ? { channel: 'sms', address } : null;
}

export function getLandownerRecipient({ ownerName, ownerContact }: Permission): Recipient {
  return { name: ownerName, target: parseShareTarget(ownerContact) ?? { channel: 'other' } };
}

/** Returns one permission for each landowner who has given one, `linkedPermissionId` first. */
export function listLandownerPermissions(
  permissions: readonly Permission[],
  linkedPermissionId: string | null,
): Permission[] {
  const candidates = [
    ...permissions.filter(({ id }) => id === linkedPermissionId),
    ...sortNewestFirst(permissions).filter(({ agreementType }) => agreementType !== null),
  ];
  const permissionsByLandowner = new Map<string, Permission>();
  for (const permission of candidates) {
    const key = JSON.stringify(getLandownerRecipient(permission)).toLowerCase();
    if (!permissionsByLandowner.has(key)) permissionsByLandowner.set(key, permission);
  }
  return [...permissionsByLandowner.values()];
}
