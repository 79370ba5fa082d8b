import { pressButton } from '../support/findSteps';
import { test } from '../support/fixtures';
import {
  FIELD_CORNERS,
  fillRequest,
  openCompleteDraft,
  sendAndAnswer,
  sendLink,
  tapCorners,
} from '../support/permissionSteps';

test.slow();

test('permission list and detail', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/more' });
  await pressButton(phone, /Permissions/);
  await captureScreen('permissions');
  await pressButton(phone, /^Mill Ground/);
  await captureScreen('permission-expired');
  await pressButton(phone, 'Back');
  await pressButton(phone, /^Long Meadow/);
  await captureScreen('permission-granted');
  await phone.getByRole('button', { name: 'Delete permission' }).scrollIntoViewIfNeeded();
  await captureScreen('permission-terms');
  await pressButton(phone, 'Revoke permission');
  await captureScreen('permission-revoke');
  await pressButton(phone, 'Revoke');
  await phone.getByText('Permission revoked').click();
  await preview.openRoute('/');
  await pressButton(phone, 'Start hunt');
  await captureScreen('permission-start-warning');
  await pressButton(phone, 'Start recording');
  await phone.getByRole('button', { name: 'Got it' }).waitFor();
  await captureScreen('permission-live-warning');
});

test('expired verbal permission', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/permissions' });
  await pressButton(phone, /^Brook Furlong/);
  await captureScreen('permission-verbal');

  const account = await preview.getAccount();
  await account.evaluate(async ({ repository, stores }) => {
    const dates = { validFrom: '2020-01-01', validTo: '2020-12-31' };
    for (const { id, agreementType } of stores.permission.getState().getAll()) {
      if (agreementType === 'verbal') await repository.updateRecord('permission', id, dates);
    }
  });
  await phone.getByRole('button', { name: 'Renew it' }).waitFor();
  await captureScreen('permission-verbal-expired');
});

test('new request', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/more' });
  await pressButton(phone, /Permissions/);
  await phone.getByText('No permissions yet').waitFor();
  await captureScreen('permissions-empty');
  await pressButton(phone, 'New request');
  await captureScreen('permission-form');
  await pressButton(phone, 'Review and send');
  await phone.getByText('Check the fields').click();
  await captureScreen('permission-form-errors');
  await fillRequest(page, phone);
  await pressButton(phone, /^Last day/);
  await captureScreen('permission-form-date');
  await pressButton(phone, 'Edit boundary');
  await captureScreen('permission-boundary');
  await pressButton(phone, 'Clear all points');
  await tapCorners(
    page,
    phone,
    [...FIELD_CORNERS].sort((first, second) => first.y - second.y),
  );
  await captureScreen('permission-boundary-crossing');
  await phone.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await pressButton(phone, 'Discard');
  await pressButton(phone, 'Review and send');
  await captureScreen('permission-confirm');
  await pressButton(phone, 'Send by email');
  await preview.answerPrompt('Cancel');
  await phone.getByText('Link not sent yet', { exact: true }).waitFor();
  await captureScreen('permission-unsent');
});

test('draft and answer', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/more' });
  await openCompleteDraft(preview);
  await captureScreen('permission-draft');
  await sendAndAnswer({ page, phone, preview }, 'Decline');
  await phone.getByText('Declined and signed by').waitFor();
  await captureScreen('permission-declined');
  await preview.openRoute('/permissions/unknown');
  await captureScreen('permission-not-found');
});

test('request without a reply', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/more' });
  await openCompleteDraft(preview);
  await pressButton(phone, 'Edit');
  await phone.getByRole('textbox', { name: 'Site name' }).fill('Home Close East');
  await pressButton(phone, 'Close');
  await captureScreen('permission-form-discard');
  await pressButton(phone, 'Discard');
  await pressButton(phone, 'Send request');
  await sendLink(preview, phone);
  await phone.getByText('Request shared').click();
  await captureScreen('permission-waiting');

  await pressButton(phone, 'Edit');
  await captureScreen('permission-replace');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, 'Delete permission');
  await captureScreen('permission-delete');
});

test('linked hunt and its summary', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample');
  await captureScreen('permission-map');
  await pressButton(phone, 'Start hunt');
  await captureScreen('permission-start-suggestion');
  await pressButton(phone, 'Close');
  const account = await preview.getAccount();
  const huntId = await account.evaluate(
    ({ stores }) =>
      stores.hunt
        .getState()
        .getAll()
        .find(({ permissionId }) => permissionId)?.id,
  );
  await preview.openRoute(`/hunt/${huntId}/summary`);
  await pressButton(phone, 'Share with landowner');
  await captureScreen('share-summary-recipient');
  await pressButton(phone, 'Preview message');
  await phone.getByText('Send this summary?').waitFor();
  await captureScreen('share-summary-confirm');
  await pressButton(phone, 'Cancel');
  await phone.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await pressButton(phone, 'View hunt');
  await captureScreen('permission-hunt-detail');
});
