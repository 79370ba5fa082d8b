import { getDurationSeconds } from '@furrow/core';
import { expect, test } from 'vitest';

import { createRecordingApp, walkNorth } from '../../../../test-utils/walking';

async function createEndedApp() {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 60 });
  return { ...app, hunt: await app.recordingService.endHunt() };
}

async function resumeAfterTenMinutes() {
  const app = await createEndedApp();
  app.adapters.clock.advanceBy(600_000);
  await app.recordingService.reopenHunt(app.hunt.id);
  await walkNorth(app, { northM: 200, distanceM: 60 });
  return app.recordingService.endHunt();
}

test('adds the later walk, but not the way to it', async () => {
  expect((await resumeAfterTenMinutes()).distanceM).toBeCloseTo(120, 0);
});

test('counts the time since the end as a pause', async () => {
  expect(getDurationSeconds(await resumeAfterTenMinutes())).toBe(120);
});

test('refuses while another hunt is unfinished', async () => {
  const { hunt, recordingService } = await createEndedApp();
  await recordingService.startHunt();

  await expect(recordingService.reopenHunt(hunt.id)).rejects.toThrow('is unfinished');
});

test('leaves the hunt finished when location is denied', async () => {
  const { account, adapters, hunt, recordingService } = await createEndedApp();
  adapters.locationProvider.access.permission = 'denied';

  await expect(recordingService.reopenHunt(hunt.id)).rejects.toThrow('location access is denied');

  expect(account.repository.getRecord('hunt', hunt.id)).toEqual(hunt);
});
