import { findChromiumPath } from './findChromiumPath';

/** Prints `html` in a Chromium that has no scripts or network. */
export async function printPdf(html: string): Promise<Buffer> {
  // Every server test loads this module, and Playwright is slow to import.
  const { chromium } = await import('@playwright/test');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: 'A4' });
  } finally {
    await browser.close();
  }
}
