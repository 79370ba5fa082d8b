import { expect, test } from 'vitest';

import { createTestApp } from '../../../test-utils/createTestApp';
import { buildFix, createRecordingApp, deliverFix } from '../../../test-utils/walking';
import { getGpsWarning } from '../gpsSignal';

test('waits for the first fix', async () => {
  const { account } = await createTestApp();

  expect(getGpsWarning(account)).toBe('waiting');
});

test('does not warn of a stale fix without a hunt', async () => {
  const app = await createTestApp();
  app.services.locationService.reportFixes([buildFix(app)]);

  app.adapters.clock.advanceBy(60_000);

  expect(getGpsWarning(app.account)).toBeNull();
});

test('does not warn of one coarse fix after an accurate one', async () => {
  const app = await createRecordingApp();
  await deliverFix(app);

  await deliverFix(app, { accuracyM: 40 });

  expect(getGpsWarning(app.account)).toBeNull();
});

test('warns of a weak signal when only coarse fixes arrive', async () => {
  const app = await createRecordingApp();

  await deliverFix(app, { accuracyM: 40 });

  expect(getGpsWarning(app.account)).toBe('weak');
});

test('warns of a silent background task although the foreground signal is good', async () => {
  const app = await createRecordingApp();
  app.adapters.clock.advanceBy(60_000);

  app.services.locationService.reportFixes([buildFix(app)]);

  expect(getGpsWarning(app.account)).toBe('stopped');
});
