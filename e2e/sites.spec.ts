import { expect, test } from './support/fixtures';
import { recordFinishedHunt, TWO_FINDS_AND_A_FLAG } from './support/huntRecords';
import { endHunt } from './support/liveHunt';
import { chooseSiteOption, openSite } from './support/siteSteps';

test('site: a second visit starts with the site and the detector of the first', async ({
  preview,
  phone,
}) => {
  const siteField = phone.getByRole('textbox', { name: 'Site name' });
  const detectorField = phone.getByRole('textbox', { name: 'Detector and settings' });
  await preview.startAs('new');
  await phone.getByRole('button', { name: 'Start hunt' }).click();
  await siteField.fill('Top Field');
  await detectorField.fill('Big coil, Deep');
  await phone.getByRole('button', { name: 'Start recording' }).click();
  await siteField.waitFor({ state: 'detached' });
  await preview.walkMeters(30);
  await endHunt(phone);
  await phone.getByRole('button', { name: 'Close summary' }).click();

  await phone.getByRole('button', { name: 'Start hunt' }).click();

  await expect(siteField).toHaveValue('Top Field');
  await expect(detectorField).toHaveValue('Big coil, Deep');
});

test('site: History leads to the share that all visits searched', async ({ preview, phone }) => {
  await preview.startAs('sample', { route: '/history' });

  await phone.getByRole('tab', { name: 'Sites' }).click();
  await phone.getByRole('button', { name: /^Long Meadow, Last visit/ }).click();

  await expect(phone.getByText(/^About [34]\d% searched$/)).toBeVisible();
  await expect(phone.getByRole('group', { name: 'Visits: 2' })).toBeVisible();
});

test('site: coverage since today leaves out the earlier visits', async ({ preview, phone }) => {
  await preview.startAs('sample', { route: '/more' });
  await openSite(preview, 'Long Meadow');

  await phone.getByRole('button', { name: 'Site layers' }).click();
  await phone.getByRole('radio', { name: /^Visits since a date/ }).click();

  await expect(phone.getByText(/^Not searched since/).last()).toBeAttached();
});

test('site: a merge joins the visits of both', async ({ preview, phone }) => {
  await preview.startAs('sample', { route: '/more' });
  await openSite(preview, 'Long Meadow');

  await chooseSiteOption(phone, 'Merge into another site');
  await phone.getByRole('button', { name: 'Church Piece' }).click();
  await phone.getByRole('button', { name: 'Merge', exact: true }).click();

  await expect(phone.getByRole('group', { name: 'Visits: 6' })).toBeVisible();
});

test('site: Start a hunt here chooses that site, wherever the user stands', async ({
  preview,
  phone,
}) => {
  await preview.startAs('sample', { route: '/history' });
  await openSite(preview, 'Brook Furlong');

  await phone.getByRole('button', { name: 'Start a hunt here' }).click();

  await expect(phone.getByRole('textbox', { name: 'Site name' })).toHaveValue('Brook Furlong');
  await expect(phone.getByRole('radio', { name: /Brook Farm/ })).toBeChecked();
});

test('site: a hunt that is given a site afterwards brings its finds and flags', async ({
  preview,
  phone,
}) => {
  await preview.startAs('new', { route: '/more' });
  await preview.openRoute(`/hunt/${await recordFinishedHunt(preview, TWO_FINDS_AND_A_FLAG)}`);

  await phone.getByRole('button', { name: 'Hunt options' }).click();
  await phone.getByRole('button', { name: 'Choose a site' }).click();
  await phone.getByRole('searchbox').fill('Top Field');
  await phone.getByRole('button', { name: 'New site “Top Field”' }).click();
  await phone.getByRole('searchbox').waitFor({ state: 'detached' });
  await openSite(preview, 'Top Field');

  await expect(phone.getByRole('group', { name: 'Finds: 2' })).toBeVisible();
  await expect(phone.getByRole('button', { name: '1 flag to dig' })).toBeVisible();
});
