import { expect, test } from './support/fixtures';
import { recordFinishedHunt } from './support/huntRecords';
import { readFigure } from './support/liveHunt';
import { closeLayersSheet, toggleLayer, zoomOutTo } from './support/mapTools';
import { getPhoneUser } from './support/portalSteps';

test.describe('Hunt Detail', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.startAs('new', { route: '/history' });
    await preview.openRoute(`/hunt/${await recordFinishedHunt(preview, [{ walkM: 60 }])}`);
  });

  test('acceptance 9: the heatmap toggle opens the Paywall for a free user', async ({ phone }) => {
    await phone.getByRole('switch', { name: 'Heatmap' }).click();

    await expect(phone.getByRole('button', { name: /^Restore/ })).toBeVisible();
  });

  test('shows the heatmap with its legend to a Pro user', async ({ preview, phone }) => {
    await preview.setProState('active');

    await phone.getByRole('switch', { name: 'Heatmap' }).click();

    await expect(phone.getByRole('img', { name: /^Heatmap legend/ })).toBeVisible();
  });
});

test.describe('the Map of a Pro user', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.startAs('new');
    await preview.setProState('active');
  });

  test('keeps the grid and its size across a relaunch', async ({ preview, phone }) => {
    await toggleLayer(phone, 'Grid');
    await phone.getByRole('tab', { name: /^25 m/ }).click();
    await phone.getByRole('tab', { name: /^25 m/, selected: true }).waitFor();

    await preview.relaunchApp();

    await expect(phone.getByText('25 m grid', { exact: true })).toBeVisible();
  });

  test('asks to zoom in when the grid is too fine to draw', async ({ phone }) => {
    await toggleLayer(phone, 'Grid');
    await closeLayersSheet(phone);

    await zoomOutTo(phone, 15);

    await expect(phone.getByText('Zoom in for the 10 m grid')).toBeVisible();
  });

  test('measures the distance between two taps', async ({ page, phone }) => {
    await phone.getByRole('button', { name: 'Map layers' }).click();
    await phone.getByRole('button', { name: /Measure/ }).click();
    await phone.getByRole('heading', { name: 'Map layers' }).waitFor({ state: 'detached' });
    await expect(phone.getByTestId('map').last()).toHaveAttribute('data-zoom', '15.5');

    await page.mouse.click(100, 300);
    await page.mouse.click(300, 300);

    // One point spans 1.04 m at zoom 15.5 and latitude 52.
    await expect.poll(() => readFigure(phone, 'Distance', 'm')).toBeCloseTo(208, -0.5);
  });

  test('closes the loop when its first point is tapped', async ({ page, preview, phone }) => {
    await preview.openRoute('/measure');
    await expect(phone.getByTestId('map').last()).toHaveAttribute('data-zoom', '15.5');
    await page.mouse.click(100, 300);
    await page.mouse.click(300, 300);
    await page.mouse.click(300, 150);

    await phone.getByRole('button', { name: 'Point 1' }).click();

    await expect.poll(() => readFigure(phone, 'Perimeter', 'm')).toBeCloseTo(624, -1);
  });

  test('shows an overlay while measuring', async ({ page, preview, phone }) => {
    await (await getPhoneUser(page)).addSampleOverlay();

    await preview.openRoute('/measure');

    await expect(phone.getByTestId('map').last()).toHaveAttribute(
      'data-sources',
      /overlay-.*drawing/,
    );
  });
});
