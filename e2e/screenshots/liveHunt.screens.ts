import { test } from '../support/fixtures';
import { pressFlag, startHunt } from '../support/liveHunt';

test('live hunt', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample');
  await captureScreen('map-idle');

  await phone.getByRole('button', { name: 'Start hunt' }).click();
  await phone.getByRole('radio', { name: 'Long Meadow', exact: true }).click();
  await captureScreen('map-start-sheet');

  await phone.getByRole('button', { name: 'Start recording' }).click();
  await phone.getByRole('button', { name: 'Pause hunt' }).waitFor();
  await preview.walkMeters(240);
  await pressFlag(phone);
  await captureScreen('map-flagged');

  for (const category of ['Coin', 'Relic']) {
    await preview.walkMeters(130);
    await phone.getByRole('button', { name: 'Log find' }).click();
    await phone.getByRole('radio', { name: category }).click();
    await phone.getByRole('button', { name: 'Save find' }).click();
    await phone.getByRole('button', { name: 'Save find' }).waitFor({ state: 'detached' });
  }
  await preview.walkMeters(160);
  await phone.getByRole('button', { name: 'Undo' }).waitFor({ state: 'detached' });
  await captureScreen('map-recording');

  await phone.getByRole('button', { name: 'Map layers' }).click();
  await phone.getByRole('radio', { name: 'Outdoors' }).click();
  await captureScreen('map-layers');

  await phone.getByRole('button', { name: 'Close' }).click();
  await phone.getByRole('button', { name: 'Pause hunt' }).click();
  await captureScreen('map-paused-outdoors');

  await phone.getByRole('button', { name: 'End hunt' }).click();
  await captureScreen('map-end-dialog');
});

test('recording problems', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new');
  await captureScreen('map-new-user');
  await startHunt(phone, 'The far side of Church Piece, below the old orchard');
  await preview.walkMeters(140);

  await preview.setIsStorageFull(true);
  await preview.walkMeters(5);
  await captureScreen('map-track-unsaved');

  await preview.setIsStorageFull(false);
  await preview.walkMeters(5);
  await preview.setGpsSignal('weak');
  await preview.advanceClock(20_000);
  await captureScreen('map-gps-weak');

  await preview.setGpsSignal('off');
  await preview.advanceClock(60_000);
  await captureScreen('map-gps-stopped');

  await pressFlag(phone);
  await captureScreen('map-flag-refused');

  await preview.relaunchApp();
  await phone.getByText('Your hunt was interrupted').waitFor();
  await captureScreen('map-interrupted');
});

test('location problems', async ({ preview, captureScreen }) => {
  await preview.startAs('new', { locationAccess: 'undetermined', gpsSignal: 'off' });
  await captureScreen('map-location-undetermined');

  await preview.setLocationAccess('denied');
  await captureScreen('map-location-denied');

  await preview.setLocationAccess('approximate');
  await captureScreen('map-location-approximate');

  await preview.setLocationAccess('switchedOff');
  await captureScreen('map-location-off');

  await preview.setLocationAccess('always');
  await captureScreen('map-gps-waiting');
});
