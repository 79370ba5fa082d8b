import { logCoin, SILVER_HOOK } from './support/complianceSteps';
import { getFinds, openNewFind, pressButton } from './support/findSteps';
import { expect, test } from './support/fixtures';

test('acceptance 6: a coin aged 400 years saves with a "possibly reportable" notice', async ({
  preview,
  phone,
}) => {
  await preview.startAs('sample', { route: '/more' });
  await expect(phone.getByText('England and Wales')).toBeVisible();

  await logCoin(phone, '400 years');

  await expect(phone.getByText('Possibly reportable')).toBeVisible();
  await expect(phone.getByText(/^No\. \d+ saved$/)).toBeVisible();
  const savedFinds = (await getFinds(preview)).filter(({ estAge }) => estAge === '400 years');
  expect(savedFinds).toMatchObject([{ category: 'coin', complianceStatus: 'possibly_reportable' }]);
});

test('tracks likely treasure until it is returned, with its reference', async ({
  preview,
  phone,
}) => {
  await preview.startAs('sample', { route: '/more' });
  await openNewFind(preview, { ...SILVER_HOOK, findNumber: 900 });

  await pressButton(phone, 'Mark as reported');
  await pressButton(phone, /^Reported/);
  await phone.getByRole('tab', { name: 'Returned' }).click();
  await phone.getByRole('textbox', { name: 'Reference' }).fill('2027 T12');
  await pressButton(phone, 'Save');

  await expect(phone.getByRole('button', { name: 'Returned 2027 T12' })).toBeVisible();
});
