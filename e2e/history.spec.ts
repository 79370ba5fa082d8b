import { expect, test } from './support/fixtures';
import { startRecordedHunt } from './support/huntRecords';

test('acceptance 1: History shows its empty state to a new account', async ({ preview, phone }) => {
  await preview.startAs('new');

  await phone.getByRole('tab', { name: 'History' }).click();

  await expect(phone.getByText('No hunts yet — start one from the map.')).toBeVisible();
});

test('opens a hunt from its card', async ({ preview, phone }) => {
  await preview.startAs('sample', { route: '/history' });

  await phone
    .getByRole('button', { name: /^Long Meadow/ })
    .first()
    .click();

  await expect(phone.getByText('Damp soil, good depth.')).toBeVisible();
});

test('searches the finds by number', async ({ preview, phone }) => {
  await preview.startAs('sample', { route: '/history' });
  await phone.getByRole('tab', { name: 'Finds' }).click();

  await phone.getByRole('button', { name: 'Search' }).click();
  await phone.getByRole('searchbox').fill(' no. 12 ');

  await expect(phone.getByRole('button', { name: /No\. \d+/ })).toHaveText([/No\. 12 /]);
});

test('returns to the live map from a hunt in progress', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/history' });
  await startRecordedHunt(preview, [{ walkM: 20 }]);

  await phone.getByRole('button', { name: /Recording.*Long Meadow/ }).click();

  await expect(phone.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('keeps the selected filter in view after a change of tab', async ({ preview, phone }) => {
  await preview.startAs('sample', { route: '/history' });
  await phone.getByRole('tab', { name: 'Finds' }).click();
  await phone.getByRole('radio', { name: 'Trash' }).click();

  await phone.getByRole('tab', { name: 'Hunts' }).click();
  await phone.getByRole('tab', { name: 'Finds' }).click();

  await expect(phone.getByRole('radio', { name: 'Trash', checked: true })).toBeInViewport();
});
