import type { FrameLocator } from '@playwright/test';

export async function startHunt(phone: FrameLocator, siteName = 'Long Meadow'): Promise<void> {
  await phone.getByRole('button', { name: 'Start hunt' }).click();
  await phone.getByRole('textbox', { name: 'Site name' }).fill(siteName);
  await phone.getByRole('button', { name: 'Start recording' }).click();
  await phone.getByRole('heading', { name: 'New hunt' }).waitFor({ state: 'detached' });
}

export async function endHunt(phone: FrameLocator): Promise<void> {
  await phone.getByRole('button', { name: 'End hunt' }).click();
  await phone.getByRole('button', { name: 'End and save' }).click();
  await phone.getByRole('heading', { name: 'End this hunt?' }).waitFor({ state: 'detached' });
}

export function pressFlag(phone: FrameLocator): Promise<void> {
  return phone.getByRole('button', { name: 'Flag', exact: true }).click();
}

/** Reads the number of the visible figure titled `label`, which must be displayed in `unit`. */
export async function readFigure(
  phone: FrameLocator,
  label: string,
  unit: string,
): Promise<number> {
  const figure = phone.getByRole('group', { name: new RegExp(`^${label}: [\\d,.]+ ${unit}$`) });
  return Number.parseFloat((await figure.innerText()).replaceAll(',', ''));
}
