import { expect, test } from 'vitest';

import { createTestApp } from '../../../test-utils/createTestApp';
import { buildFix, createRecordingApp, deliverFix } from '../../../test-utils/walking';
import { getGpsWarning } from '../gpsSignal';

function getWarning({ account }) {
  return getGpsWarning(account.locationService, account.recordingService.store.getState());
}

test('waits for the first fix', async () => {
  expect(getWarning(await createTestApp())).toBe('waiting');
});

test('does not warn of a stale fix without a hunt', async () => {
  const app = await createTestApp();
  app.services.locationService.reportFixes([buildFix(app)]);

  app.adapters.clock.advanceBy(60_000);

  expect(getWarning(app)).toBeNull();
});

test('does not warn of one coarse fix after an accurate one', async () => {
  const app = await createRecordingApp();
  await deliverFix(app);

  await deliverFix(app, { accuracyM: 40 });

  expect(getWarning(app)).toBeNull();
});

test('warns of a weak signal when only coarse fixes arrive', async () => {
  const app = await createRecordingApp();

  await deliverFix(app, { accuracyM: 40 });

  expect(getWarning(app)).toBe('weak');
});

test('warns of a silent background task although the foreground signal is good', async () => {
  const app = await createRecordingApp();
  app.adapters.clock.advanceBy(60_000);

  app.services.locationService.reportFixes([buildFix(app)]);

  expect(getWarning(app)).toBe('stopped');
});
