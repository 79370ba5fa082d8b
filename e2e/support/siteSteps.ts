import type { FrameLocator } from '@playwright/test';

import type { PreviewDriver } from './previewDriver';

/** Creates the site unless it exists. Resolves to its id. */
export async function openSite(preview: PreviewDriver, name: string): Promise<string> {
  const account = await preview.getAccount();
  const { id } = await account.evaluate(
    ({ siteService }, siteName) => siteService.findOrCreateSite(siteName),
    name,
  );
  await preview.openRoute(`/site/${id}`);
  return id;
}

export async function chooseSiteOption(phone: FrameLocator, name: string): Promise<void> {
  await phone.getByRole('button', { name: 'Site options' }).click();
  await phone.getByRole('button', { name, exact: true }).last().click();
}
