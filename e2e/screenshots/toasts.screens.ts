import { pressButton } from '../support/findSteps';
import { test } from '../support/fixtures';
import { TOAST_SCENES } from '../support/toastScenes';

for (const { name, buttonName, openScene } of TOAST_SCENES) {
  test(`toast: ${name}`, async ({ preview, phone, captureScreen }) => {
    await openScene(preview, phone);
    await pressButton(phone, buttonName);
    await phone.getByTestId('toast').waitFor();
    await captureScreen(`toast-${name}`);
  });
}

test('toast with a detail row', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { isAirplaneMode: true });
  await pressButton(phone, 'Log find');
  await phone.getByRole('radio', { name: 'Jewelry' }).click();
  await phone.getByRole('textbox', { name: /age/i }).fill('Roman');
  await pressButton(phone, 'Save find');
  await phone.getByTestId('toast').waitFor();
  await captureScreen('toast-detail-map');
  await phone.getByRole('tab', { name: 'History' }).click();
  await captureScreen('toast-detail-history');
});
