import {
  areValuesEqual,
  getLocalDayIndex,
  getLocalDayStartMs,
  MS_PER_DAY,
  MS_PER_HOUR,
  type Find,
} from '@furrow/core';

import type { LocalNotification } from '../../adapters/notifier/notifier';
import { i18n } from '../../i18n/i18n';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { formatDeadline } from '../../utils/compliance/reportTexts';
import { formatFindLabel } from '../../utils/finds/findTitle';
import type { AccountContext } from '../accountContext';
import { createRecentRecordIndex } from '../storage/recentRecordIndex';
import type { FindReport } from './complianceResult';
import type { ComplianceService } from './complianceService';

const REMINDER_HOUR = 9;
/** Longer than any region's reporting period, so that an older find needs no reminder. */
const MAX_FIND_AGE_DAYS = 16;

interface DueFind {
  find: Find;
  report: FindReport;
  deadlineMs: number;
}

/** The mornings after the find, three days before the last day, and of the last day. */
function listReminderTimes({ find, deadlineMs }: DueFind): number[] {
  const { createdAt, utcOffsetMinutes } = find;
  const firstDayIndex = getLocalDayIndex(Date.parse(createdAt), utcOffsetMinutes) + 1;
  const lastDayIndex = getLocalDayIndex(deadlineMs - REMINDER_HOUR * MS_PER_HOUR, utcOffsetMinutes);
  return [...new Set([firstDayIndex, lastDayIndex - 3, lastDayIndex])].map(
    (dayIndex) => getLocalDayStartMs(dayIndex, utcOffsetMinutes) + REMINDER_HOUR * MS_PER_HOUR,
  );
}

function getReminderId(index: number): string {
  return `report-reminder-${index}`;
}

/** One notification per morning, which names the earliest deadline among that morning's finds. */
function buildReminders(dueFinds: DueFind[], nowMs: number): LocalNotification[] {
  const remindersByTime = new Map<number, DueFind & { count: number }>();
  for (const dueFind of dueFinds.sort((first, second) => first.deadlineMs - second.deadlineMs)) {
    for (const atMs of listReminderTimes(dueFind).filter((timeMs) => timeMs > nowMs)) {
      const reminder = remindersByTime.get(atMs) ?? { ...dueFind, count: 0 };
      remindersByTime.set(atMs, { ...reminder, count: reminder.count + 1 });
    }
  }
  return [...remindersByTime]
    .slice(0, MAX_FIND_AGE_DAYS)
    .map(([atMs, { find, report, count }], index) => ({
      id: getReminderId(index),
      channel: 'deadlines',
      atMs,
      title: i18n.t('compliance.reminder.title', { count }),
      body: i18n.t('compliance.reminder.body', {
        findLabel: formatFindLabel(find),
        deadline: formatDeadline(find, report),
      }),
      route: count === 1 ? `/find/${find.id}` : '/history?filter=toReport',
    }));
}

/** Keeps the scheduled reminders equal to the finds to report, until the account closes. */
export function startReportReminders(
  { adapters, closeSignal, errorLog, hasProAccess, storage, stores }: AccountContext,
  { getReport, store: rulesStore }: Pick<ComplianceService, 'getReport' | 'store'>,
): void {
  const { clock, device, notifier } = adapters;
  /** Null until the first update, because an earlier launch may have scheduled any of the ids. */
  let scheduledReminders: LocalNotification[] | null = null;
  const listRecentFinds = createRecentRecordIndex({ storage, stores }, 'find');

  function listDueFinds(): DueFind[] {
    const recentFinds = listRecentFinds(clock.getNowMs() - MAX_FIND_AGE_DAYS * MS_PER_DAY);
    return recentFinds.flatMap((find) => {
      const report = getReport(find);
      if (report?.status !== 'to_report' || report.deadlineMs === null) return [];
      return { find, report, deadlineMs: report.deadlineMs };
    });
  }

  const writeReminders = coalesceCalls(async () => {
    if (!hasProAccess() && scheduledReminders === null && !closeSignal.aborted) return;
    const reminders = closeSignal.aborted ? [] : buildReminders(listDueFinds(), clock.getNowMs());
    if (areValuesEqual(reminders, scheduledReminders)) return;

    const scheduledCount = scheduledReminders?.length ?? MAX_FIND_AGE_DAYS;
    for (let index = reminders.length; index < scheduledCount; index += 1) {
      await notifier.cancelNotification(getReminderId(index));
    }
    if (reminders.length > 0 && device.isInForeground()) await notifier.requestPermission();
    for (const reminder of reminders) await notifier.scheduleNotification(reminder);
    scheduledReminders = reminders;
  });

  function updateReminders(): void {
    writeReminders().catch((error: unknown) => errorLog.logError('updateReminders', error));
  }

  const removeListeners = [
    rulesStore.subscribe(updateReminders),
    // Covers a change of Pro access, which has no event.
    device.onForegroundChange(updateReminders),
    stores.find.subscribe(updateReminders),
  ];
  closeSignal.addEventListener('abort', () => {
    for (const removeListener of removeListeners) removeListener();
    updateReminders();
  });
}
