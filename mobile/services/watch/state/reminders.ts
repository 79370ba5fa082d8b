import {
  getPermissionStatus,
  isPermissionValid,
  type Hunt,
  type PermissionStatus,
  type PhoneReminder,
} from '@furrow/core';

import type { RecordingState } from '../../../store/recordingStore';
import type { Account } from '../../openAccount';
import { getLiveHunt, getStatusChangedAtMs } from '../hunts/localHunts';

/** For a permission that is not valid. One that is `granted` has a later `validFrom`. */
const PERMISSION_REMINDER_TYPES: Partial<Record<PermissionStatus, PhoneReminder['type']>> = {
  expired: 'permissionExpired',
  revoked: 'permissionRevoked',
  declined: 'permissionDeclined',
  granted: 'permissionNotStarted',
};

/** `occasion` must stay the same while the cause lasts, because the watch vibrates per `id`. */
function buildReminder(
  type: PhoneReminder['type'],
  occasion: string | number,
  suggestedEndAtMs: number | null = null,
): PhoneReminder {
  return { id: `${type}/${occasion}`, type, suggestedEndAtMs };
}

function getRecordingReminder(recording: RecordingState): PhoneReminder | null {
  const { departure, lastFixAtMs, reminder } = recording;
  const changedAtMs = getStatusChangedAtMs(recording);
  switch (reminder) {
    case 'notRecording':
    case 'notSaving':
      return buildReminder(
        'trailNotRecording',
        reminder === 'notSaving' ? changedAtMs : Math.max(changedAtMs, lastFixAtMs ?? 0),
      );
    case 'stillPaused':
      return buildReminder('stillPaused', changedAtMs);
    case 'leftField':
      return departure && buildReminder('leftField', departure.atMs, departure.atMs);
    case 'stationary':
      return departure && buildReminder('longStop', departure.atMs, departure.atMs);
    case null:
      return null;
  }
}

function getPermissionReminder(account: Account, hunt: Hunt, nowMs: number): PhoneReminder | null {
  const permissionId =
    hunt.permissionId ?? account.huntMergeLog.getState(hunt.id).warningPermissionId;
  const permission = permissionId && account.stores.permission.getState().getById(permissionId);
  if (!permission || isPermissionValid(permission, nowMs)) return null;

  const type = PERMISSION_REMINDER_TYPES[getPermissionStatus(permission, nowMs)];
  return type ? buildReminder(type, hunt.id) : null;
}

export function buildReminders(account: Account, nowMs: number): PhoneReminder[] {
  const hunt = getLiveHunt(account);
  if (!hunt) return [];
  return [
    getPermissionReminder(account, hunt, nowMs),
    getRecordingReminder(account.recordingService.store.getState()),
  ].filter((reminder) => reminder !== null);
}
