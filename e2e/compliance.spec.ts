import { logCoin } from './support/complianceSteps';
import { getFinds } from './support/findSteps';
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
