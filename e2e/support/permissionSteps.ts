import type { FrameLocator, Page } from '@playwright/test';

import { pressButton } from './findSteps';
import type { PreviewDriver } from './previewDriver';

/** Fractions of the viewport's width and height, between the editor's title bar and its panel. */
export const FIELD_CORNERS = [
  { x: 0.25, y: 0.24 },
  { x: 0.8, y: 0.27 },
  { x: 0.75, y: 0.43 },
  { x: 0.2, y: 0.4 },
];

export async function tapCorners(
  page: Page,
  phone: FrameLocator,
  corners = FIELD_CORNERS,
): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await phone.getByRole('dialog').locator('[data-idle="true"]').waitFor();
  for (const [index, { x, y }] of corners.entries()) {
    await page.mouse.click(x * width, y * height);
    await phone.getByRole('img', { name: `Point ${index + 1}` }).waitFor();
  }
}

export async function drawTwoFields(page: Page, phone: FrameLocator): Promise<void> {
  const westCorners = FIELD_CORNERS.map(({ x, y }) => ({ x: x / 2, y: y * 0.7 }));
  await tapCorners(page, phone, westCorners);
  await pressButton(phone, 'Add field');
  await tapCorners(
    page,
    phone,
    westCorners.map(({ x, y }) => ({ x: x + 0.45, y })),
  );
}

/** Completes New request for Home Close, which belongs to Hill Farm. */
export async function fillRequest(page: Page, phone: FrameLocator): Promise<void> {
  await phone.getByRole('textbox', { name: 'Site name' }).fill('Home Close');
  await pressButton(phone, 'Draw the boundary');
  await tapCorners(page, phone);
  await pressButton(phone, 'Use this boundary');
  await phone.getByRole('radio', { name: '6 months' }).click();
  await phone.getByRole('textbox', { name: 'Landowner' }).fill('Hill Farm');
  await phone.getByRole('textbox', { name: 'Their email or mobile' }).fill('hill-farm@example.com');
  await phone.getByRole('textbox', { name: 'Your name' }).fill('Test Detectorist');
  await pressButton(phone, 'Start from the usual ones');
}

/** Opens the detail of a complete draft for Home Close, which belongs to Hill Farm. */
export async function openCompleteDraft(preview: PreviewDriver): Promise<void> {
  const account = await preview.getAccount();
  const draft = await account.evaluate(({ permissionService }) =>
    permissionService.createDraft({
      siteName: 'Home Close',
      ownerName: 'Hill Farm',
      ownerContact: 'hill-farm@example.com',
      requesterName: 'Test Detectorist',
      conditions: 'Fill every hole.',
      validFrom: '2020-01-01',
      validTo: '2099-12-31',
      boundary: {
        type: 'Polygon',
        coordinates: [
          [
            [-1.4, 51.97],
            [-1.397, 51.97],
            [-1.398, 51.972],
            [-1.4, 51.97],
          ],
        ],
      },
    }),
  );
  await preview.openRoute(`/permissions/${draft.id}`);
}

/** Confirms the open dialog, sends from the composer, and resolves to the link in the message. */
export async function sendLink(preview: PreviewDriver, phone: FrameLocator): Promise<string> {
  await pressButton(phone, 'Send by email');
  await preview.answerPrompt('Send');
  await phone.getByRole('button', { name: 'Send the link again' }).waitFor();
  const [message] = await preview.getSentMessages();
  const shareUrl = message?.body.match(/http\S+/)?.[0];
  if (!shareUrl) throw new Error(`Expected a link in the sent message: ${message?.body}`);
  return shareUrl;
}

export async function signAnswer(
  landownerPage: Page,
  answer: 'Approve' | 'Decline',
): Promise<void> {
  await landownerPage.getByRole('radio', { name: answer }).check();
  await landownerPage.getByLabel('Sign with your full name').fill('Hill Farm Office');
  await landownerPage.getByRole('button', { name: 'Sign and send' }).click();
  await landownerPage.getByText('Hill Farm Office').first().waitFor();
  await landownerPage.close();
}

/** Sends the draft whose detail is open, and answers it on the landowner's page. */
export async function sendAndAnswer(
  { page, phone, preview }: { page: Page; phone: FrameLocator; preview: PreviewDriver },
  answer: 'Approve' | 'Decline',
): Promise<void> {
  await pressButton(phone, 'Send request');
  const shareUrl = await sendLink(preview, phone);
  const landownerPage = await page.context().newPage();
  await landownerPage.goto(shareUrl);
  await signAnswer(landownerPage, answer);
}
