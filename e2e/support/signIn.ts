import { randomUUID } from 'node:crypto';

import {
  receivedMailSchema,
  SERVER_ADDRESS_PATH,
  serverAddressSchema,
} from '@furrow/dev/server/devApi';
import type { Page } from '@playwright/test';

import { createPreviewDriver, getPhoneLocator } from './previewDriver';

export function generateEmail() {
  return `digger-${randomUUID().slice(0, 8)}@example.com`;
}

export async function getServerUrl({ request }: Page) {
  const response = await request.get(SERVER_ADDRESS_PATH);
  return serverAddressSchema.parse(await response.json()).url;
}

export async function readLatestMail(page: Page, email: string) {
  const mailListUrl = `${await getServerUrl(page)}/dev/mail`;
  const response = await page.request.get(mailListUrl, { params: { to: email } });
  const [mail] = receivedMailSchema.array().parse(await response.json());
  if (!mail?.linkUrl) throw new Error(`No link was mailed to ${email}`);
  return {
    mailUrl: `${mailListUrl}/${mail.id}`,
    linkUrl: mail.linkUrl,
    appRoute: `/verify${new URL(mail.linkUrl).search}`,
  };
}

/** Requests a link through the form on the screen. */
export async function requestLink(page: Page, email: string) {
  const phone = getPhoneLocator(page);
  await phone.getByRole('textbox', { name: 'Email' }).fill(email);
  await phone.getByRole('button', { name: /^Email me/ }).click();
  await phone.getByRole('heading', { name: 'Check your email' }).waitFor();
  return readLatestMail(page, email);
}

/** Requests a link as another device does. */
export async function requestLinkRemotely(page: Page, email: string) {
  await page.request.post(`${await getServerUrl(page)}/auth/magic`, { data: { email } });
  return readLatestMail(page, email);
}

export async function continueWithProvider(
  page: Page,
  provider: 'Google' | 'Apple',
  user: 'new' | 'sample',
) {
  const preview = createPreviewDriver(page);
  await getPhoneLocator(page)
    .getByRole('button', { name: `Continue with ${provider}` })
    .click();
  await preview.answerPrompt(await preview.getTestEmail(user));
}

export async function confirmAccountAction(page: Page, name: 'Sign out' | 'Delete account') {
  const phone = getPhoneLocator(page);
  await createPreviewDriver(page).openRoute('/account');
  await phone.getByRole('button', { name }).click();
  await phone.getByRole('dialog').getByRole('button', { name }).click();
  await phone.getByRole('heading', { name: 'Sign in to Furrow' }).waitFor();
}

/** Revokes the session on the server, and waits until the app has been refused. */
export async function expireSession(page: Page) {
  await createPreviewDriver(page).expireSession();
  await getPhoneLocator(page).getByRole('heading', { name: 'Please sign in again' }).waitFor();
}
