import type { Hunt, PermissionWarning, PhoneReminder } from '@furrow/core';

import type { RecordingState } from '../../../store/recordingStore';
import type { Account } from '../../openAccount';
import { getLiveHunt, getStatusChangedAtMs } from '../hunts/localHunts';

const PERMISSION_REMINDER_TYPES: Record<PermissionWarning['reason'], PhoneReminder['type']> = {
  expired: 'permissionExpired',
  revoked: 'permissionRevoked',
  declined: 'permissionDeclined',
  notStarted: 'permissionNotStarted',
  unanswered: 'permissionUnanswered',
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

function getPermissionReminder({ permissionMonitor }: Account, hunt: Hunt): PhoneReminder | null {
  const { warning } = permissionMonitor.store.getState();
  if (!warning) return null;
  return buildReminder(
    PERMISSION_REMINDER_TYPES[warning.reason],
    `${hunt.id}/${warning.permission.id}`,
  );
}

export function buildReminders(account: Account): PhoneReminder[] {
  const hunt = getLiveHunt(account);
  if (!hunt) return [];
  return [
    getPermissionReminder(account, hunt),
    getRecordingReminder(account.recordingService.store.getState()),
  ].filter((reminder) => reminder !== null);
}
