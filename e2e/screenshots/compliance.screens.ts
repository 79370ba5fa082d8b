import { logCoin, SILVER_HOOK } from '../support/complianceSteps';
import { openNewFind, pressButton } from '../support/findSteps';
import { expect, test } from '../support/fixtures';

test('the first check', async ({ preview, phone, captureScreen }) => {
  test.slow();
  await preview.startAs('new', { route: '/more' });
  await preview.setProState('active');
  await logCoin(phone, 'c. 1600');
  await expect(phone.getByText('Where do you detect?')).toBeVisible();
  await captureScreen('compliance-region-prompt');

  await phone.getByText('Where do you detect?').click();
  await phone.getByRole('radio', { name: 'England and Wales' }).click();
  await expect(phone.getByText('Possibly reportable')).toBeVisible();
  await captureScreen('compliance-reportable');

  await pressButton(phone, 'Back');
  await logCoin(phone, '400 years');
  await expect(phone.getByText('Possibly reportable')).toBeVisible();
  await captureScreen('compliance-saved');

  await phone.getByText('No. 2 saved').click();
  await phone.getByText('Reporting rules').click();
  await captureScreen('region-picker');

  await preview.openRoute('/log-find');
  await phone.getByLabel('Estimated age').fill('really old');
  await phone.getByText('Counts as age unknown').scrollIntoViewIfNeeded();
  await captureScreen('log-find-age-unknown');
});

test('likely treasure', async ({ preview, phone, captureScreen }) => {
  test.slow();
  await preview.startAs('sample', { route: '/more' });
  await openNewFind(preview, {
    ...SILVER_HOOK,
    findNumber: 914,
    weightKg: 0.0031,
    depthCm: 18,
    detectorReading: '74',
  });
  await expect(phone.getByText('May be treasure')).toBeVisible();
  await captureScreen('treasure');

  await pressButton(phone, 'How to');
  await captureScreen('treasure-rules');

  await pressButton(phone, 'Close');
  await pressButton(phone, 'Mark as reported');
  await pressButton(phone, /^Reported/);
  await captureScreen('treasure-reported');

  await pressButton(phone, 'Save');
  await openNewFind(preview, {
    ...SILVER_HOOK,
    findNumber: 915,
    category: 'coin',
    title: 'Denarius',
    estAge: 'Hadrian',
    quantity: 6,
  });
  await captureScreen('treasure-hoard');

  await preview.openRoute('/history?filter=toReport');
  await captureScreen('history-to-report');

  const monthAgo = new Date(Date.parse(SILVER_HOOK.createdAt) - 30 * 86_400_000).toISOString();
  await openNewFind(preview, { ...SILVER_HOOK, findNumber: 916, createdAt: monthAgo });
  await captureScreen('treasure-overdue');
});

test('other results', async ({ preview, phone, captureScreen }) => {
  test.slow();
  await preview.startAs('new', { route: '/region' });
  await expect(phone.getByText('Denmark')).toBeVisible();
  await captureScreen('region-picker-free');

  await openNewFind(preview, { title: 'Bun head penny', estAge: 'Victorian' });
  await captureScreen('compliance-locked');

  await preview.setProState('active');
  await captureScreen('compliance-region-required');

  await pressButton(phone, 'Choose region');
  await phone.getByRole('radio', { name: 'Somewhere else' }).click();
  await captureScreen('compliance-region-unsupported');

  await pressButton(phone, 'Change region');
  await phone.getByRole('radio', { name: 'England and Wales' }).click();
  await expect(phone.getByText('No rule matched')).toBeVisible();
  await captureScreen('compliance-no-match');
  await phone.getByText('No rule matched').click();
  await captureScreen('compliance-no-match-rules');
  await pressButton(phone, 'Close');

  await preview.setIsAirplaneMode(true);
  const account = await preview.getAccount();
  await account.evaluate(({ complianceService }) =>
    complianceService.store.setState({ regions: null }),
  );
  await captureScreen('compliance-rules-missing');

  await preview.openRoute('/region');
  await captureScreen('region-picker-offline');
});
