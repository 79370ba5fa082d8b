import type { Payload } from '../records/entities';
import type { PermissionTerms } from '../records/permission';
import { getLocalDate } from './localDate';

export type PermissionStatus = Payload<'permission'>['status'] | 'expired';

export function hasPeriodEnded({ validTo, timeZone }: PermissionTerms, nowMs: number): boolean {
  return validTo !== null && validTo < getLocalDate(nowMs, timeZone);
}

/** A granted permission or an unanswered request expires when `validTo` ends in its time zone. */
export function getPermissionStatus(
  permission: Payload<'permission'>,
  nowMs: number,
): PermissionStatus {
  const canExpire = permission.status === 'granted' || permission.status === 'requested';
  return canExpire && hasPeriodEnded(permission, nowMs) ? 'expired' : permission.status;
}

/** Whether `permission` is granted and `nowMs` is within its dates. */
export function isPermissionValid(permission: Payload<'permission'>, nowMs: number): boolean {
  const { validFrom, timeZone } = permission;
  const hasStarted = validFrom !== null && validFrom <= getLocalDate(nowMs, timeZone);
  return hasStarted && getPermissionStatus(permission, nowMs) === 'granted';
}

/** A request that the landowner has not answered, including one that has lapsed or was withdrawn. */
export function isUnansweredRequest({
  status,
  shareToken,
  answer,
}: Payload<'permission'>): boolean {
  return status === 'requested' || (shareToken !== null && answer === null);
}

export type UnsignedAgreementType = 'verbal' | 'paper';

/** Null unless the permission is the user's own record of an agreement. */
export function getUnsignedAgreementType({
  agreementType,
}: Payload<'permission'>): UnsignedAgreementType | null {
  return agreementType === 'verbal' || agreementType === 'paper' ? agreementType : null;
}

/** Whether the server has the answer only from a phone, because a restored backup lacked it. */
export function isAnswerCopy({
  answer,
  agreementType,
  shareToken,
}: Payload<'permission'>): boolean {
  return answer !== null && agreementType !== 'signed' && shareToken === null;
}
