import { expect, test } from './support/fixtures';
import {
  continueWithProvider,
  generateEmail,
  requestLink,
  requestLinkRemotely,
} from './support/signIn';
import { DESKTOP_VIEWPORT } from './support/watch';

test('signs in from a cold start through the mail and its page', async ({
  page,
  preview,
  phone,
}) => {
  await preview.startAs('signedOut');
  const { mailUrl } = await requestLink(page, generateEmail());

  await page.goto(mailUrl);
  await page.getByRole('link').first().click();
  await page.getByRole('link', { name: 'Open Furrow' }).click();

  await expect(phone.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('signs in when the link reaches the running app', async ({ page, preview, phone, panel }) => {
  const email = generateEmail();
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await preview.startAs('signedOut');
  await requestLink(page, email);

  await panel
    .getByRole('article', { name: email })
    .getByRole('button', { name: 'Open link in the app' })
    .click();

  await expect(phone.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('signs in during onboarding once an unrequested link is confirmed', async ({
  page,
  preview,
  phone,
}) => {
  await preview.startAs('firstLaunch');
  await phone.getByRole('button', { name: 'Get started' }).click();
  const { appRoute } = await requestLinkRemotely(page, generateEmail());

  await preview.openRoute(appRoute);
  await phone.getByRole('button', { name: 'Yes, sign in' }).click();

  await expect(phone.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('keeps the account when a switch is canceled', async ({ page, preview, phone }) => {
  await preview.startAs('new', { route: '/more' });
  const { appRoute } = await requestLinkRemotely(page, generateEmail());

  await preview.relaunchApp(appRoute);
  await phone.getByRole('button', { name: 'Cancel' }).click();
  await phone.getByRole('tab', { name: 'More' }).click();

  await expect(phone.getByText(await preview.getTestEmail('new'))).toBeVisible();
});

test('switches accounts after a confirmation', async ({ page, preview, phone }) => {
  const email = generateEmail();
  await preview.startAs('new', { route: '/more' });
  const { appRoute } = await requestLinkRemotely(page, email);

  await preview.openRoute(appRoute);
  await phone.getByRole('button', { name: 'Switch accounts' }).click();
  await phone.getByRole('tab', { name: 'More' }).click();

  await expect(phone.getByText(email)).toBeVisible();
});

test('leads from an invalid link to sign-in', async ({ preview, phone }) => {
  await preview.startAs('signedOut', { route: '/verify?token=cut-off' });

  await phone.getByRole('button', { name: 'Back to sign-in' }).click();

  await expect(phone.getByRole('heading', { name: 'Sign in to Furrow' })).toBeVisible();
});

for (const provider of ['Google', 'Apple'] as const) {
  test(`signs in with ${provider}`, async ({ page, preview, phone }) => {
    await preview.startAs('signedOut');

    await continueWithProvider(page, provider, 'new');

    await expect(phone.getByRole('tab', { name: 'Map' })).toBeVisible();
  });
}
