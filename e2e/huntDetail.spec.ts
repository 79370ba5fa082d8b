import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { recordFinishedHunt, STACKED_MARKERS, TWO_FINDS_AND_A_FLAG } from './support/huntRecords';

/** A marker lets touches through to the map, which Playwright would report as an obstruction. */
async function tapMarker(marker: Locator) {
  await marker.click({ force: true });
}

test('lists all four markers at one position', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/history' });
  await preview.openRoute(`/hunt/${await recordFinishedHunt(preview, STACKED_MARKERS)}`);

  await tapMarker(phone.getByRole('button', { name: /and 3 more here/ }));

  await expect(phone.getByRole('dialog').getByRole('button', { name: /09:42/ })).toContainText([
    'Flag 1',
    'Denarius',
    'Livery button',
    'Posy ring',
  ]);
});

test.describe('a finished hunt with two finds and a flag', () => {
  test.beforeEach(async ({ preview, phone }) => {
    await preview.startAs('new', { route: '/history' });
    await recordFinishedHunt(preview, TWO_FINDS_AND_A_FLAG);
    await phone.getByRole('button', { name: /^Long Meadow/ }).click();
  });

  test('acceptance 5: tapping the flag marker shows the flag', async ({ phone }) => {
    await tapMarker(phone.getByRole('button', { name: 'Flag marker' }));

    await expect(phone.getByRole('heading', { name: 'Flag 1', exact: true })).toBeVisible();
    await expect(phone.getByRole('textbox', { name: 'Note' })).toHaveValue('Deep iron signal');
  });

  test('opens Find Detail from a find marker', async ({ phone }) => {
    await tapMarker(phone.getByRole('button', { name: 'Find marker 1: Hammered penny' }));

    await phone.getByRole('button', { name: 'View find' }).click();

    await expect(phone.getByRole('heading', { name: 'No. 1' })).toBeVisible();
  });

  test('turns the flag into a find', async ({ phone }) => {
    await phone.getByRole('button', { name: /^Flag 1 09:42/ }).click();

    await phone.getByRole('button', { name: 'Log as find' }).click();
    await phone.getByRole('radio', { name: 'Relic' }).click();
    await phone.getByRole('button', { name: 'Save find' }).click();

    await expect(phone.getByRole('heading', { name: '3 finds', exact: true })).toBeVisible();
  });

  test('shows only the markers logged by the time that is scrubbed to', async ({ phone }) => {
    await phone.getByRole('slider', { name: 'Replay time' }).click();

    await expect(phone.getByRole('button', { name: /marker/ })).toHaveCount(1);
  });

  test('stops the replay at the end of the hunt', async ({ phone }) => {
    const slider = phone.getByRole('slider', { name: 'Replay time' });
    await slider.click();
    await expect(slider).toHaveAttribute('aria-valuetext', '09:42');

    await phone.getByRole('button', { name: 'Play replay' }).click();

    await expect(slider).toHaveAttribute('aria-valuetext', '09:43');
    await expect(phone.getByRole('button', { name: 'Play replay' })).toBeVisible();
  });

  test('returns from the summary without stacking a second Hunt Detail', async ({ phone }) => {
    await phone.getByRole('button', { name: 'View summary' }).click();
    await phone.getByRole('button', { name: 'View hunt' }).click();

    await phone.getByRole('button', { name: 'Back' }).click();

    await expect(phone.getByRole('heading', { name: 'History' })).toBeVisible();
  });

  test('shows a new name in History', async ({ phone }) => {
    await phone.getByRole('button', { name: 'Hunt options' }).click();
    await phone.getByRole('button', { name: 'Edit name and notes' }).click();

    await phone.getByRole('textbox', { name: 'Site name' }).fill('  Top   Field ');
    await phone.getByRole('button', { name: 'Save' }).click();
    await phone.getByRole('button', { name: 'Back' }).click();

    await expect(phone.getByRole('button', { name: /^Top Field,/ })).toBeVisible();
  });

  test('says before a deletion that the finds are kept', async ({ phone }) => {
    await phone.getByRole('button', { name: 'Hunt options' }).click();

    await phone.getByRole('button', { name: 'Delete hunt' }).click();

    await expect(phone.getByText('Its 2 finds are kept in History.')).toBeVisible();
  });

  test('keeps the finds when the hunt is deleted', async ({ phone }) => {
    await phone.getByRole('button', { name: 'Hunt options' }).click();
    await phone.getByRole('button', { name: 'Delete hunt' }).click();

    await phone.getByRole('button', { name: 'Delete', exact: true }).click();

    await expect(phone.getByText('No hunts yet')).toBeVisible();
    await phone.getByRole('tab', { name: 'Finds' }).click();
    await expect(phone.getByRole('button', { name: /No\. \d/ })).toHaveCount(2);
  });
});
