import { overlayImageKeySchema, photoKeySchema } from '@furrow/core';

import { sync } from '../../i18n/en/sync';
import { i18n } from '../../i18n/i18n';
import type { MediaTask, StoredRecord } from '../../services/storage/storedRecord';
import { getMediaTaskStatus } from '../../services/sync/mediaTasks';

const FILE_REFUSAL_CODES = ['payload_too_large', 'unsupported_media_type'];

type TaskMessageKey = Exclude<keyof typeof sync.pending, 'changes' | 'concurrentTrack'>;

function isKeyOf<T extends object>(messages: T, key: PropertyKey): key is keyof T {
  return key in messages;
}

function describeRejection({ code, field }: NonNullable<StoredRecord['rejection']>): string {
  const fieldName = field?.replace('payload.', '') ?? '';
  return i18n.t(`sync.rejections.${isKeyOf(sync.rejections, code) ? code : 'invalid_record'}`, {
    field: i18n.t(`sync.fields.${isKeyOf(sync.fields, fieldName) ? fieldName : 'other'}`),
  });
}

function getTaskMessageKey(task: MediaTask): TaskMessageKey {
  switch (getMediaTaskStatus(task)) {
    case 'queued':
      return task.action === 'upload' ? 'upload' : 'download';
    case 'notUploaded':
    case 'overdue':
      return 'notUploaded';
    case 'failed':
      if (task.failure?.code === 'quota_exceeded') return 'quotaExceeded';
      return FILE_REFUSAL_CODES.includes(task.failure?.code ?? '')
        ? 'fileRefused'
        : 'transferFailed';
  }
}

function describeFiles(tasks: readonly MediaTask[]): string {
  if (tasks.some(({ mediaKey }) => overlayImageKeySchema.safeParse(mediaKey).success)) {
    return i18n.t('sync.files.image');
  }
  const count = tasks.filter(({ mediaKey }) => photoKeySchema.safeParse(mediaKey).success).length;
  return count > 0 ? i18n.t('sync.files.photos', { count }) : i18n.t('sync.files.track');
}

export function getTransferTasks({ mediaTasks = [] }: StoredRecord): MediaTask[] {
  return mediaTasks.filter(({ action }) => action !== 'delete');
}

/** Why the record was refused, or else what it waits for: "Changes to send · 2 photos to upload". */
export function describePendingRecord(stored: StoredRecord): string {
  if (stored.rejection) return describeRejection(stored.rejection);
  if (stored.concurrentTrack) return i18n.t('sync.pending.concurrentTrack');

  const tasks = getTransferTasks(stored);
  const parts: string[] = stored.isDirty ? [i18n.t('sync.pending.changes')] : [];
  for (const messageKey of new Set(tasks.map(getTaskMessageKey))) {
    const files = describeFiles(tasks.filter((task) => getTaskMessageKey(task) === messageKey));
    parts.push(i18n.t(`sync.pending.${messageKey}`, { files }));
  }
  return parts.join(' · ');
}
