import type { FrameLocator } from '@playwright/test';

import type { PreviewDriver } from './previewDriver';

/** Opens the payment sheet from the Paywall, and taps `paymentOption` on it. */
export async function subscribeToPro(
  preview: PreviewDriver,
  phone: FrameLocator,
  paymentOption = 'Pay',
): Promise<void> {
  await phone.getByRole('button', { name: 'Subscribe for' }).click();
  await preview.answerPrompt(paymentOption);
}
