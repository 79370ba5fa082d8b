import { expect, test } from './support/fixtures';
import { recordFinishedHunt } from './support/huntRecords';
import { endHunt, startHunt } from './support/liveHunt';

test('acceptance 12: with contributions off, finishing a hunt makes no anonymized upload', async ({
  page,
  preview,
  phone,
}) => {
  const paths: string[] = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  await preview.startAs('new');

  await startHunt(phone);
  await preview.walkMeters(50);
  await endHunt(phone);
  const account = await preview.getAccount();
  await account.evaluate(({ syncService }) => syncService.syncRecordsAndMedia());
  await preview.openRoute('/contributions');

  await expect(phone.getByRole('switch', { name: 'Contribute my hunts' })).not.toBeChecked();
  expect(paths).toContain('/sync/push');
  expect(paths).not.toContain('/contrib');
});

test('after opting in, finishing a hunt sends rounded figures without a session', async ({
  page,
  preview,
  phone,
}) => {
  await preview.startAs('new', { route: '/contributions' });
  await phone.getByRole('switch', { name: 'Contribute my hunts' }).click();
  const pendingRequest = page.waitForRequest('**/contrib');

  await recordFinishedHunt(preview, [{ walkM: 50 }, { find: { category: 'trash' } }]);

  const request = await pendingRequest;
  expect(await request.headerValue('Authorization')).toBeNull();
  expect(request.postDataJSON()).toEqual({
    id: expect.any(String),
    lat: 51.97,
    lon: -1.39,
    month: new Date().toISOString().slice(0, 7),
    activeMinutes: 0,
    areaM2: 100,
    findCount: 0,
    trashCount: 1,
  });
  await expect(phone.getByText('1 sent from this phone')).toBeVisible();
});

test('a withdrawal in airplane mode completes on reconnecting', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/contributions' });
  await phone.getByRole('switch').click();
  await recordFinishedHunt(preview, [{ walkM: 20 }]);
  await phone.getByText('1 sent from this phone').waitFor();
  await preview.setIsAirplaneMode(true);
  await phone.getByRole('switch').click();
  await phone.getByRole('button', { name: 'Stop and delete' }).click();
  await phone.getByText('Deleting your contributions').waitFor();

  await preview.setIsAirplaneMode(false);

  await expect(phone.getByText('Deleting your contributions')).toBeHidden();
});

test('feedback written in airplane mode is sent on reconnecting', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/feedback' });
  await preview.setIsAirplaneMode(true);
  await phone.getByRole('textbox', { name: 'Message' }).fill('Please add tide times.');
  await phone.getByRole('button', { name: 'Send', exact: true }).click();
  await phone.getByText('Saved to send later').waitFor();

  await preview.setIsAirplaneMode(false);

  await expect(phone.getByText('Your message has reached us.')).toBeVisible();
});
