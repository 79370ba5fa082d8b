import { test } from '../support/fixtures';

test('onboarding', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('firstLaunch');
  await captureScreen('onboarding-welcome');

  await phone.getByRole('button', { name: 'Get started' }).click();
  await captureScreen('onboarding-privacy');

  await phone.getByRole('button', { name: 'Continue' }).click();
  await captureScreen('onboarding-location');

  await phone.getByRole('button', { name: 'Allow location' }).click();
  await captureScreen('onboarding-location-prompt');

  await preview.answerPrompt('Allow while using app');
  await captureScreen('onboarding-background');

  await phone.getByRole('button', { name: 'Not now' }).click();
  await captureScreen('onboarding-camera');
});
