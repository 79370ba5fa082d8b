import type { FrameLocator } from '@playwright/test';

import { pressButton } from './findSteps';

/** Starts on a tab that has the Log find button. */
export async function logCoin(phone: FrameLocator, estAge: string): Promise<void> {
  await pressButton(phone, 'Log find');
  await phone.getByRole('radio', { name: 'Coin' }).click();
  await phone.getByLabel('Estimated age').fill(estAge);
  await pressButton(phone, 'Save find');
}

export const SILVER_HOOK = {
  category: 'jewelry',
  title: 'Dress hook',
  material: 'silver',
  estAge: 'Tudor',
  createdAt: new Date(new Date().setUTCHours(9, 22, 0, 0)).toISOString(),
} as const;
