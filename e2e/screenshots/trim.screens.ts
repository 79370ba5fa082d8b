import { pressButton } from '../support/findSteps';
import { test } from '../support/fixtures';
import { insertRemoteHunt } from '../support/huntRecords';
import { dragHandle, recordForgottenHunt } from '../support/trimSteps';

test('trim a forgotten hunt', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/more' });
  const huntId = await recordForgottenHunt(preview, [1, 4, 60]);
  await phone.getByText(/^Badge earned/).click();
  await preview.openRoute(`/hunt/${huntId}/summary`);
  await captureScreen('hunt-summary-forgotten');

  await phone.getByRole('button', { name: 'Trim hunt' }).click();
  await phone.getByRole('slider', { name: 'End time' }).waitFor();
  await captureScreen('trim-suggested');

  await pressButton(phone, 'Trim hunt');
  await captureScreen('trim-confirm-pins');

  await pressButton(phone, 'Trim and erase pin');
  await phone.getByRole('img', { name: 'Heatmap' }).scrollIntoViewIfNeeded();
  await captureScreen('hunt-summary-trimmed');

  await phone.getByText('Hunt trimmed').click();
  await preview.setIsAirplaneMode(true);
  await preview.openRoute(`/hunt/${await insertRemoteHunt(preview, huntId)}/trim`);
  await captureScreen('trim-offline');

  const account = await preview.getAccount();
  await account.evaluate(({ huntCorrectionService }) => {
    huntCorrectionService.loadTrimPlan = () => Promise.reject(new Error('Simulated read failure'));
  });
  await preview.openRoute(`/hunt/${huntId}/trim`);
  await phone.getByText('Nothing has been erased.').waitFor();
  await captureScreen('trim-unreadable-track');
});

test('trim both ends', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/history' });
  await phone
    .getByRole('button', { name: /^Long Meadow/ })
    .first()
    .click();
  await pressButton(phone, 'Hunt options');
  await pressButton(phone, 'Trim hunt');
  await phone.getByRole('slider', { name: 'End time' }).waitFor();
  await captureScreen('trim');

  await dragHandle(page, phone.getByRole('slider', { name: 'End time' }), -70);
  await dragHandle(page, phone.getByRole('slider', { name: 'Start time' }), 50);
  await captureScreen('trim-both-ends');

  await pressButton(phone, 'Trim hunt');
  await captureScreen('trim-confirm');
});
