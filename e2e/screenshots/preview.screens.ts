import { test } from '../support/fixtures';

test('preview', async ({ page, preview, captureScreen }) => {
  await preview.startAs('sample');
  await preview.setIsInForeground(false);
  await captureScreen('preview-lock-screen');

  await preview.setIsInForeground(true);
  await page.getByRole('button', { name: 'Open preview controls' }).click();
  await captureScreen('preview-drawer');

  await page.setViewportSize({ width: 1440, height: 900 });
  await captureScreen('preview-desktop');
});
