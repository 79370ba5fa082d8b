import type { FrameLocator } from '@playwright/test';

import { expect } from './fixtures';

export async function openFlag(phone: FrameLocator, flagNumber: number): Promise<void> {
  await expect(phone.getByTestId('map')).toHaveAttribute('data-idle', 'true');
  await phone.getByRole('button', { name: `Flag marker ${flagNumber}` }).click();
  await phone.getByRole('heading', { name: `Flag ${flagNumber}` }).waitFor();
}

export async function goToFlag(phone: FrameLocator, flagNumber: number): Promise<void> {
  await openFlag(phone, flagNumber);
  await phone.getByRole('button', { name: 'Go to' }).click();
  await phone.getByRole('heading', { name: `Flag ${flagNumber}` }).waitFor({ state: 'detached' });
}
