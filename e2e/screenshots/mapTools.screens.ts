import { test } from '../support/fixtures';
import { startHunt } from '../support/liveHunt';
import { closeLayersSheet, createOfflineAreas, toggleLayer, zoomOutTo } from '../support/mapTools';

test('live heatmap and grid', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new');
  await phone.getByRole('button', { name: 'Map layers' }).click();
  await captureScreen('tools-locked');

  await closeLayersSheet(phone);
  await preview.setProState('active');
  await startHunt(phone);
  await preview.walkMeters(700);
  await toggleLayer(phone, 'Heatmap');
  await phone.getByRole('switch', { name: 'Grid' }).click();
  await captureScreen('tools-sheet');

  await closeLayersSheet(phone);
  await captureScreen('tools-live');

  await zoomOutTo(phone, 15);
  await captureScreen('tools-grid-hint');
});

test('heatmap of a finished hunt', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/history' });
  await preview.setProState('active');
  await phone
    .getByRole('button', { name: /^Long Meadow/ })
    .first()
    .click();
  await captureScreen('tools-detail-trail');

  await phone.getByRole('switch', { name: 'Heatmap' }).click();
  await captureScreen('tools-detail-heatmap');
});

test('measurement', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('new');
  await preview.openRoute('/measure');
  await captureScreen('tools-measure-locked');

  await preview.setProState('active');
  await captureScreen('tools-measure-empty');

  await page.mouse.click(30, 140);
  await page.mouse.click(260, 160);
  await page.mouse.click(220, 250);
  await captureScreen('tools-measure-distance');

  await phone.getByRole('tab', { name: 'Area' }).click();
  await captureScreen('tools-measure-area');

  await page.mouse.click(180, 132);
  await phone.getByText('The outline crosses itself').waitFor();
  await captureScreen('tools-measure-self-crossing');
});

test('new offline area', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/offline-areas' });
  await preview.setProState('active');
  await captureScreen('offline-empty');

  await phone.getByRole('button', { name: 'New area' }).click();
  await captureScreen('offline-picker');

  await phone.getByRole('button', { name: 'Next' }).click();
  await captureScreen('offline-name');

  await phone.getByRole('button', { name: 'Close' }).click();
  await phone.getByRole('textbox').waitFor({ state: 'detached' });
  await zoomOutTo(phone, 8);
  await captureScreen('offline-too-large');

  await preview.openRoute(`/offline-areas/${crypto.randomUUID()}`);
  await captureScreen('offline-deleted');
});

test('offline area list', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/more' });
  await preview.setProState('active');
  await createOfflineAreas(preview, ['Manor Farm']);
  await preview.advanceClock(10_000);
  await captureScreen('offline-tile');

  await phone.getByRole('button', { name: /Offline areas/ }).click();
  await preview.setIsAirplaneMode(true);
  await createOfflineAreas(preview, ['The far side of Church Piece, below the old orchard']);
  await captureScreen('offline-failed');

  await phone.getByRole('button', { name: /^Show The far side/ }).click();
  await captureScreen('offline-detail-failed');

  await phone.getByRole('button', { name: 'Back', exact: true }).click();
  await preview.setIsAirplaneMode(false);
  await createOfflineAreas(preview, ['Mill Ground']);
  await preview.advanceClock(4000);
  await captureScreen('offline-list');

  await createOfflineAreas(preview, ['Glebe Estate', 'Long Meadow']);
  await preview.advanceClock(10_000);
  await captureScreen('offline-full');

  await phone.getByRole('button', { name: 'Delete Long Meadow' }).click();
  await captureScreen('offline-delete');

  await phone.getByRole('button', { name: 'Cancel' }).click();
  await phone.getByRole('button', { name: 'Show Long Meadow on the map' }).click();
  await captureScreen('offline-detail');

  await phone.getByRole('button', { name: 'Back', exact: true }).click();
  await preview.setProState('lapsed');
  await captureScreen('offline-lapsed');
});
