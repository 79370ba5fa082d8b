import { MS_PER_HOUR } from '../time/durations';
import { getCurrentHunt, type CurrentHunt } from './currentHunt';
import type { Outbox } from './outbox';
import type { PhoneReminder } from './phoneMessage';
import { getRecentItems } from './recentItems';

/** Ascending. Each level warns once per hunt. */
const LOW_BATTERY_PERCENTS = [5, 15];
const INACTIVITY_TIMEOUT_MS = 2 * MS_PER_HOUR;

export interface WatchReminder extends Omit<PhoneReminder, 'type'> {
  /** The watch raises `lowBattery` and `inactive` itself. */
  type: PhoneReminder['type'] | 'lowBattery' | 'inactive';
}

/** A pause or resume on the watch withdraws these before the phone has answered. */
const REQUIRED_STATUSES: Partial<Record<PhoneReminder['type'], CurrentHunt['status']>> = {
  stillPaused: 'paused',
  trailNotRecording: 'recording',
};

function getPhoneReminders({ huntState }: Outbox, hunt: CurrentHunt): WatchReminder[] {
  if (huntState?.hunt?.id !== hunt.id) return [];
  return huntState.reminders.filter(
    ({ type }) => (REQUIRED_STATUSES[type] ?? hunt.status) === hunt.status,
  );
}

function getBatteryReminders(hunt: CurrentHunt, batteryPercent: number): WatchReminder[] {
  const level = LOW_BATTERY_PERCENTS.find((percent) => batteryPercent <= percent);
  if (level === undefined) return [];
  return [{ id: `lowBattery/${hunt.id}/${level}`, type: 'lowBattery', suggestedEndAtMs: null }];
}

/** Covers a forgotten hunt while the phone is out of range. It repeats after each timeout. */
function getInactivityReminders(outbox: Outbox, hunt: CurrentHunt, nowMs: number): WatchReminder[] {
  const activeAtMs = Math.max(hunt.statusChangedAtMs, getRecentItems(outbox)[0]?.atMs ?? 0);
  const contactAtMs = outbox.huntState?.publishedAtMs ?? 0;
  const sinceMs = Math.max(activeAtMs, contactAtMs);
  const timeoutCount = Math.floor((nowMs - sinceMs) / INACTIVITY_TIMEOUT_MS);
  if (timeoutCount < 1) return [];
  return [{ id: `inactive/${sinceMs}/${timeoutCount}`, type: 'inactive', suggestedEndAtMs: null }];
}

/** The reminders of the unfinished hunt, most important first. */
export function getWatchReminders(
  outbox: Outbox,
  { batteryPercent, nowMs }: { batteryPercent: number; nowMs: number },
): WatchReminder[] {
  const hunt = getCurrentHunt(outbox);
  if (!hunt || hunt.status === 'finished') return [];
  return [
    ...getPhoneReminders(outbox, hunt),
    ...getBatteryReminders(hunt, batteryPercent),
    ...getInactivityReminders(outbox, hunt, nowMs),
  ];
}
