import { MS_PER_HOUR } from '@furrow/core';
import { expect, test } from 'vitest';

import { createTestWatch } from '../../test-utils/createTestWatch';

const REMINDER = { id: 'permission/1', type: 'permissionExpired', suggestedEndAtMs: null };

test('vibrates once for a reminder that the phone repeats, with the wrist lowered', async () => {
  const watch = await createTestWatch();
  await watch.lowerWrist();

  await watch.publishState({ reminders: [REMINDER] });
  await watch.advanceBy(1000);
  await watch.publishState({ reminders: [REMINDER] });

  expect(watch.getVibrations()).toEqual(['reminder']);
});

test('hides a reminder that the phone withdraws', async () => {
  const watch = await createTestWatch({ reminders: [REMINDER] });

  await watch.publishState({ reminders: [] });

  expect(watch.getState().reminder).toBeNull();
});

test('keeps a reminder dismissed across a restart', async () => {
  const watch = await createTestWatch({ reminders: [REMINDER] });
  watch.getServices().reminderService.dismissById(REMINDER.id);
  await watch.advanceBy(0);

  await watch.launchApp();

  expect(watch.getState().reminder).toBeNull();
});

test('warns at low battery', async () => {
  const watch = await createTestWatch();

  watch.device.hardware.setBatteryPercent(15);

  expect(watch.getState().reminder.type).toBe('lowBattery');
});

test('asks about a forgotten hunt, and does not end it', async () => {
  const watch = await createTestWatch();
  await watch.lowerWrist();

  await watch.advanceBy(2 * MS_PER_HOUR);
  await watch.emitFix();

  expect(watch.getState()).toMatchObject({
    reminder: { type: 'inactive' },
    hunt: { status: 'recording' },
  });
});
