import { pressButton } from './support/findSteps';
import { expect, test } from './support/fixtures';
import { recordFinishedHunt } from './support/huntRecords';
import {
  drawTwoFields,
  fillRequest,
  openCompleteDraft,
  sendAndAnswer,
  sendLink,
  signAnswer,
  tapCorners,
} from './support/permissionSteps';

test('acceptance 7: a permission that ended yesterday shows as expired', async ({
  preview,
  phone,
}) => {
  // The sample user's permission for Mill Ground has yesterday as its `validTo`.
  await preview.startAs('sample', { route: '/more' });

  await pressButton(phone, /Permissions/);

  const card = phone.getByRole('button', { name: /^Mill Ground/ });
  await expect(card.getByText('Expired')).toBeVisible();
});

test('acceptance 8: canceling the share dialog sends nothing', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/more' });
  const huntId = await recordFinishedHunt(preview, [{ walkM: 20 }]);
  await preview.openRoute(`/hunt/${huntId}/summary`);
  await pressButton(phone, 'Share with landowner');
  await phone.getByRole('textbox', { name: 'Email or mobile' }).fill('hill-farm@example.com');
  await pressButton(phone, 'Preview message');

  await pressButton(phone, 'Cancel');

  await expect(phone.getByText('Send this summary?')).toBeHidden();
  const account = await preview.getAccount();
  const hunt = await account.evaluate(
    ({ repository }, id) => repository.getRecord('hunt', id),
    huntId,
  );
  expect(await preview.getSentMessages()).toEqual([]);
  expect(hunt.summarySharedAt).toBeNull();
});

test('landowner: approves a new request, and the phone shows the signature', async ({
  page,
  preview,
  phone,
}) => {
  await preview.startAs('new', { route: '/permissions/new' });
  await fillRequest(page, phone);
  await pressButton(phone, 'Review and send');
  const shareUrl = await sendLink(preview, phone);
  const landownerPage = await page.context().newPage();
  await landownerPage.goto(shareUrl);

  await signAnswer(landownerPage, 'Approve');

  await expect(phone.getByText('Granted', { exact: true })).toBeVisible();
  await expect(phone.getByText('Hill Farm Office')).toBeVisible();
});

test.describe('a complete draft', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.startAs('new', { route: '/more' });
    await openCompleteDraft(preview);
  });

  test('landowner: declines, and the phone shows the signed refusal', async ({
    page,
    preview,
    phone,
  }) => {
    await sendAndAnswer({ page, phone, preview }, 'Decline');

    await expect(phone.getByText('Declined and signed by')).toBeVisible();
  });

  test('landowner: an approval is on the phone after a relaunch without signal', async ({
    page,
    preview,
    phone,
  }) => {
    await sendAndAnswer({ page, phone, preview }, 'Approve');
    await phone.getByText('Approved and signed by').waitFor();

    await preview.setIsAirplaneMode(true);
    await preview.relaunchApp('/permissions');
    await pressButton(phone, /^Home Close, Granted/);

    await expect(phone.getByText('Hill Farm Office')).toBeVisible();
  });

  test('landowner: the link in the preview’s panel opens the request', async ({
    page,
    panel,
    preview,
    phone,
  }) => {
    await pressButton(phone, 'Send request');
    const shareUrl = await sendLink(preview, phone);
    await page.getByRole('button', { name: 'Open preview controls' }).click();
    const landownerPagePromise = page.context().waitForEvent('page');

    await panel.getByRole('link', { name: shareUrl }).click();

    const landownerPage = await landownerPagePromise;
    await expect(landownerPage.getByRole('heading', { name: 'Home Close' })).toBeVisible();
  });

  test('sending the link again asks again, and shows the same link', async ({ preview, phone }) => {
    await pressButton(phone, 'Send request');
    const shareUrl = await sendLink(preview, phone);

    await pressButton(phone, 'Send the link again');

    await expect(phone.getByRole('dialog').getByText(shareUrl)).toBeVisible();
  });
});

test('dragging a corner across the opposite edge explains the crossing', async ({
  page,
  preview,
  phone,
}) => {
  await preview.startAs('new', { route: '/permissions/new' });
  await pressButton(phone, 'Draw the boundary');
  await tapCorners(page, phone);

  await phone.getByRole('img', { name: 'Point 1' }).hover();
  await page.mouse.down();
  await page.mouse.move(370, 300, { steps: 4 });
  await page.mouse.up();

  await expect(phone.getByText('The outline crosses itself')).toBeVisible();
});

test('a second field is added to the boundary', async ({ page, preview, phone }) => {
  await preview.startAs('new', { route: '/permissions/new' });
  await pressButton(phone, 'Draw the boundary');

  await drawTwoFields(page, phone);
  await pressButton(phone, 'Use this boundary');

  await expect(phone.getByText(/^2 fields · /)).toBeVisible();
});
