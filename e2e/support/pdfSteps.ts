import type { Download, FrameLocator, Page } from '@playwright/test';

import { pressButton } from './findSteps';

export function getPdfPreview(phone: FrameLocator): FrameLocator {
  return phone.getByTitle('Preview of the PDF').contentFrame();
}

/** The preview downloads the file that a phone would share. */
export async function sharePdf(page: Page, phone: FrameLocator): Promise<Download> {
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await pressButton(phone, 'Share PDF');
  return download;
}
