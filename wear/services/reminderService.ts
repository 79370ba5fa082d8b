import { getWatchReminders } from '@furrow/core';

import type { StateStorage } from './stateStorage';
import { combineStops, playVibration, type StopService, type WearContext } from './wearContext';

const MAX_DISMISSED_ID_COUNT = 30;

/** Maintains `reminder`, and vibrates once for each. */
export interface ReminderService {
  /** Adds `id` to `dismissedIds`. */
  dismissById(id: string): void;
  startService(): StopService;
}

export function createReminderService(
  context: WearContext,
  storage: StateStorage,
): ReminderService {
  const { adapters, store } = context;
  const announcedIds = new Set<string>();
  let batteryPercent = 100;

  function refreshReminder(): void {
    const { outbox, nowMs, dismissedIds, reminder } = store.getState();
    const reminders = getWatchReminders(outbox, { batteryPercent, nowMs }).filter(
      ({ id }) => !dismissedIds.includes(id),
    );
    if (reminders.some(({ id }) => !announcedIds.has(id))) playVibration(context, 'reminder');
    for (const { id } of reminders) announcedIds.add(id);
    if (reminders[0]?.id !== reminder?.id) store.setState({ reminder: reminders[0] ?? null });
  }

  return {
    dismissById: (id) =>
      storage.forceUpdate(({ dismissedIds }) => ({
        dismissedIds: [...dismissedIds, id].slice(-MAX_DISMISSED_ID_COUNT),
      })),

    startService: () =>
      combineStops([
        adapters.device.onBatteryChange((percent) => {
          batteryPercent = percent;
          refreshReminder();
        }),
        store.subscribe(({ outbox, nowMs, dismissedIds }, previous) => {
          const isChanged =
            outbox !== previous.outbox ||
            nowMs !== previous.nowMs ||
            dismissedIds !== previous.dismissedIds;
          if (isChanged) refreshReminder();
        }),
      ]),
  };
}
