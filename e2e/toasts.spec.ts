import type { Locator } from '@playwright/test';

import { logCoin } from './support/complianceSteps';
import { pressButton } from './support/findSteps';
import { expect, test } from './support/fixtures';
import { TOAST_SCENES } from './support/toastScenes';

test.use({ viewport: { width: 320, height: 568 } });

/** A trial click waits until the button is still, and fails while another element covers it. */
async function measureReachableButtons(buttons: Locator[]) {
  const boxes: unknown[] = [];
  for (const button of buttons) {
    await button.click({ trial: true });
    boxes.push(await button.boundingBox());
  }
  return boxes;
}

for (const { name, buttonName, fixedButtonNames, openScene } of TOAST_SCENES) {
  test(`a toast neither covers nor moves a button: ${name}`, async ({ preview, phone }) => {
    await openScene(preview, phone);
    const buttons = [buttonName, ...fixedButtonNames].map((label) =>
      phone.getByRole('button', { name: label, exact: true }),
    );
    const boxesWithoutToast = await measureReachableButtons(buttons);

    await pressButton(phone, buttonName);

    await expect(phone.getByTestId('toast')).toBeInViewport({ ratio: 1 });
    expect(await measureReachableButtons(buttons)).toEqual(boxesWithoutToast);
  });
}

test('a tall toast does not cover the position at the center of the map', async ({
  preview,
  phone,
}) => {
  await preview.startAs('new');
  await preview.setProState('active');

  await logCoin(phone, 'c. 1600');

  await phone.getByText('Where do you detect?').click({ trial: true });
  await expect(async () => {
    const toastRect = await phone
      .getByTestId('toast')
      .evaluate((toast) => toast.getBoundingClientRect());
    const mapRect = await phone.getByTestId('map').evaluate((map) => map.getBoundingClientRect());
    expect(mapRect.top + mapRect.height / 2 - toastRect.bottom).toBeGreaterThan(20);
  }).toPass();
});
