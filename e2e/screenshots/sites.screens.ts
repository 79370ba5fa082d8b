import { createFind, getFinds, pressButton } from '../support/findSteps';
import { test } from '../support/fixtures';
import { tapCorners } from '../support/permissionSteps';
import { chooseSiteOption, openSite } from '../support/siteSteps';

test('sites of a season', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/history' });
  await phone.getByRole('tab', { name: 'Sites' }).click();
  await captureScreen('sites');

  await phone.getByRole('button', { name: /^Long Meadow, Last visit/ }).click();
  await phone.getByRole('progressbar', { name: 'Searched ground' }).waitFor();
  await captureScreen('site');

  await phone.getByRole('button', { name: 'Show full list' }).click();
  await captureScreen('site-expanded');

  await phone.getByRole('button', { name: 'Start a hunt here' }).click();
  await captureScreen('site-start-hunt');
});

test('site states', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/more' });
  await openSite(preview, 'Barn Leys');
  await phone
    .getByText(/m² searched$/)
    .last()
    .waitFor();
  await captureScreen('site-no-boundary');

  await chooseSiteOption(phone, 'Choose its permission');
  await phone.getByRole('radio', { name: 'None' }).waitFor();
  await captureScreen('site-permission');
  await phone.getByRole('radio', { name: 'None' }).click();

  await openSite(preview, 'Mill Ground');
  await phone.getByRole('progressbar', { name: 'Searched ground' }).waitFor();
  await captureScreen('site-since-date');

  await phone.getByRole('button', { name: 'Site layers' }).click();
  await captureScreen('site-layers');
  await phone.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();

  const siteId = await openSite(preview, 'Long Meadow');
  const { lat, lon } = (await getFinds(preview)).find((find) => find.siteId === siteId) ?? {};
  await createFind(preview, { lat, lon, findNumber: 901 });
  await createFind(preview, { lat, lon, findNumber: 902 });
  await chooseSiteOption(phone, 'Edit the boundary');
  await pressButton(phone, 'Use this boundary');
  await phone.getByText('joined the site').waitFor();
  await captureScreen('site-records-linked');

  await phone.getByText('joined the site').click();
  await chooseSiteOption(phone, 'Edit the boundary');
  await pressButton(phone, 'Clear all points');
  await phone.getByRole('button', { name: 'Remove boundary' }).waitFor();
  await captureScreen('site-boundary-remove');
});

test('site merge', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/more' });
  await openSite(preview, 'Long Meadow');
  await phone.getByRole('button', { name: 'Site options' }).click();
  await captureScreen('site-menu');

  await phone.getByRole('button', { name: 'Merge into another site' }).click();
  await phone.getByRole('button', { name: 'Brook Furlong' }).waitFor();
  await captureScreen('site-merge-target');

  await phone.getByRole('button', { name: 'Brook Furlong' }).click();
  await phone.getByRole('button', { name: 'Merge', exact: true }).waitFor();
  await captureScreen('site-merge');

  await phone.getByRole('button', { name: 'Merge', exact: true }).click();
  await phone.getByText('Sites merged').click();
  await captureScreen('site-merged');

  await chooseSiteOption(phone, 'Edit the boundary');
  await phone.getByRole('button', { name: 'Use this boundary' }).waitFor();
  await captureScreen('site-merged-boundary');

  await phone.getByRole('button', { name: 'Use this boundary' }).click();
  await chooseSiteOption(phone, 'Delete site');
  await phone.getByText('Delete this site?').waitFor();
  await captureScreen('site-delete');
});

test('sites of a new account', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/history' });
  await phone.getByRole('tab', { name: 'Sites' }).click();
  await phone.getByText('No sites yet').waitFor();
  await captureScreen('sites-empty');

  await phone.getByRole('button', { name: 'New site' }).click();
  await phone.getByRole('button', { name: 'Add site' }).click();
  await captureScreen('site-form-error');

  await phone
    .getByRole('textbox', { name: 'Name' })
    .fill('The big field behind Upper Swalcliffe Grange');
  await phone.getByRole('button', { name: 'Add site' }).click();
  await phone.getByText('Not on the map yet').waitFor();
  await captureScreen('site-new');

  await phone.getByRole('button', { name: 'Draw the boundary' }).click();
  await tapCorners(page, phone);
  await preview.relaunchApp('/more');
  await phone.getByRole('heading', { name: 'More' }).waitFor();
  await openSite(preview, 'The big field behind Upper Swalcliffe Grange');
  await phone.getByRole('button', { name: 'Draw the boundary' }).click();
  await phone.getByRole('img', { name: 'Point 4' }).waitFor();
  await captureScreen('site-boundary-restored');

  await phone.getByText('you hadn’t saved').click();
  await phone.getByRole('button', { name: 'Use this boundary' }).click();
  await phone.getByText('Not searched yet').last().waitFor();
  await captureScreen('site-no-visits');

  await preview.openRoute(`/site/${crypto.randomUUID()}`);
  await captureScreen('site-deleted');

  await preview.openRoute('/permissions/new?type=agreement');
  await phone.getByRole('button', { name: 'Use your sites’ outlines' }).click();
  await phone.getByRole('switch').click();
  await captureScreen('site-outlines');

  await phone.getByRole('button', { name: 'Done' }).click();
  await captureScreen('site-outlines-form');
});
