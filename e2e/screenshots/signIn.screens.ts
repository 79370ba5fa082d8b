import type { Page } from '@playwright/test';

import { test } from '../support/fixtures';
import {
  continueWithProvider,
  generateEmail,
  getServerUrl,
  readLatestMail,
  requestLink,
  requestLinkRemotely,
} from '../support/signIn';

/** Answers the next request to `urlPattern` with a refusal that the dev server cannot be made to give. */
function refuseNextRequest(page: Page, urlPattern: string, status: number, code: string) {
  const json = { error: { code, message: code, retryAfterSeconds: 600 } };
  return page.route(urlPattern, (route) => route.fulfill({ status, json }), { times: 1 });
}

// The server's pages forbid the style and script that a capture injects.
test.use({ bypassCSP: true });

test('sign-in form', async ({ page, preview, phone, captureScreen }) => {
  const sendButton = phone.getByRole('button', { name: 'Email me a link' });
  await preview.startAs('signedOut');
  await captureScreen('sign-in');

  await phone.getByRole('textbox').fill('digger@example');
  await sendButton.click();
  await captureScreen('sign-in-invalid');

  await preview.setIsAirplaneMode(true);
  await phone.getByRole('textbox').fill('digger@example.com');
  await sendButton.click();
  await captureScreen('sign-in-offline');

  await preview.setIsAirplaneMode(false);
  await requestLink(page, generateEmail());
  await captureScreen('sign-in-check-mail');

  await refuseNextRequest(page, '**/auth/magic', 429, 'rate_limited');
  await phone.getByRole('button', { name: 'Send it again' }).click();
  await phone.getByText('Too many tries').waitFor();
  await captureScreen('sign-in-rate-limited');

  await phone.getByRole('button', { name: 'Use another address' }).click();
  await phone.getByRole('button', { name: 'Continue with Google' }).click();
  await captureScreen('sign-in-chooser');

  await preview.answerPrompt('Cancel');
  await captureScreen('sign-in-canceled');
});

test('sign-in outcomes', async ({ page, preview, phone, captureScreen }) => {
  async function captureOutcome(title: string, name: string) {
    await phone.getByRole('heading', { name: title }).waitFor();
    await captureScreen(name);
    await phone.getByRole('button', { name: 'Back', exact: true }).click();
    await phone.getByRole('heading', { name: 'Get your hunts back' }).waitFor();
  }
  await preview.startAs('signedOut');
  await phone.getByRole('button', { name: 'Restore account' }).click();
  await captureScreen('restore');

  await continueWithProvider(page, 'Google', 'new');
  await captureOutcome('No account to restore', 'restore-not-found');

  await refuseNextRequest(page, '**/auth/restore', 400, 'identity_invalid');
  await continueWithProvider(page, 'Google', 'new');
  await captureOutcome('Couldn’t confirm it’s you', 'verify-refused');

  await refuseNextRequest(page, '**/auth/verify', 410, 'link_expired');
  await preview.openRoute('/verify?token=expired');
  await phone.getByRole('heading', { name: 'Link expired' }).waitFor();
  await captureScreen('verify-expired');
});

test('unconfirmed address', async ({ page, preview, phone, captureScreen }) => {
  const json = { error: { code: 'email_unconfirmed', message: '', email: generateEmail() } };
  await page.route('**/auth/google', (route) => route.fulfill({ status: 409, json }));
  await preview.startAs('signedOut');
  await continueWithProvider(page, 'Google', 'new');
  await phone.getByRole('heading', { name: 'Confirm your email' }).waitFor();
  await captureScreen('verify-confirm-email');

  await phone.getByRole('button', { name: 'Email me a link' }).click();
  await phone.getByRole('heading', { name: 'Check your email' }).waitFor();
  await captureScreen('verify-confirm-email-mailed');
});

test('unrequested link', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('signedOut', { route: '/verify?token=cut-off' });
  await phone.getByRole('heading', { name: 'Link not valid' }).waitFor();
  await captureScreen('verify-invalid');

  const { appRoute } = await requestLinkRemotely(page, generateEmail());
  await preview.setIsAirplaneMode(true);
  await preview.openRoute(appRoute);
  await phone.getByRole('heading', { name: 'No connection' }).waitFor();
  await captureScreen('verify-offline');

  await preview.setIsAirplaneMode(false);
  await page.route('**/auth/verify', (route) =>
    captureScreen('verify-pending').then(() => route.continue()),
  );
  await phone.getByRole('button', { name: 'Try again' }).click();
  await phone.getByRole('heading', { name: 'Is this your account?' }).waitFor();
  await captureScreen('verify-confirm');
});

test('mail and link pages', async ({ page, preview, captureScreen }) => {
  await preview.startAs('signedOut');
  const { mailUrl, linkUrl } = await requestLinkRemotely(page, generateEmail());
  await page.goto(mailUrl);
  await captureScreen('mail-sign-in');

  await page.goto(linkUrl);
  await captureScreen('link-page');

  const { origin, searchParams } = new URL(linkUrl);
  await page.request.post(`${origin}/auth/verify`, { data: { token: searchParams.get('token') } });
  await page.reload();
  await captureScreen('link-page-used');

  await page.goto(linkUrl.slice(0, -4));
  await captureScreen('link-page-invalid');
});

test('restore mail', async ({ page, captureScreen }) => {
  const data = { email: generateEmail(), intent: 'restore' };
  await page.request.post(`${await getServerUrl(page)}/auth/magic`, { data });
  const { mailUrl, linkUrl } = await readLatestMail(page, data.email);
  await page.goto(mailUrl);
  await captureScreen('mail-restore');

  await page.goto(linkUrl);
  await captureScreen('link-page-restore');
});
