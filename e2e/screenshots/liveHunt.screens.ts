import { offsetPosition, type LocalPoint } from '@furrow/core';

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
  await preview.startAs('new', { watchGps: 'noSignal' });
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

type GetOffset = (seconds: number) => LocalPoint;

/** One fix a second. `getOffset` gives the meters east and north of a point in the sample farm. */
function buildGpx(durationSeconds: number, accuracyM: number, getOffset: GetOffset): string {
  const points = Array.from({ length: durationSeconds }, (_, seconds) => {
    const { lat, lon } = offsetPosition({ lat: 51.972, lon: -1.3925 }, getOffset(seconds));
    const time = new Date(Date.UTC(2027, 0, 2, 9, 0, seconds)).toISOString();
    return `<trkpt lat="${lat}" lon="${lon}"><time>${time}</time><accuracy>${accuracyM}</accuracy></trkpt>`;
  });
  return `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`;
}

test('reminders and GPS faults', async ({ preview, phone, captureScreen }) => {
  async function replayFixes(
    durationSeconds: number,
    accuracyM: number,
    getOffset: GetOffset,
  ): Promise<void> {
    await preview.loadReplay('fault.gpx', buildGpx(durationSeconds + 5, accuracyM, getOffset));
    await preview.advanceClock(durationSeconds * 1000);
  }

  await preview.startAs('new', { watchGps: 'noSignal' });
  await startHunt(phone);
  await phone.getByRole('button', { name: 'End hunt' }).click();
  await captureScreen('map-end-empty');

  await phone.getByRole('button', { name: 'Not yet' }).click();
  await preview.walkMeters(60);
  await phone.getByRole('button', { name: 'Pause hunt' }).click();
  await phone.getByText('Hunt paused').waitFor();
  await preview.walkMeters(70);
  await captureScreen('map-still-paused');

  await phone.getByRole('button', { name: 'Resume', exact: true }).click();
  await replayFixes(60, 15, (seconds) => ({ eastM: 0, northM: seconds / 2 }));
  await captureScreen('map-gps-poor');

  await replayFixes(40, 5, (seconds) => ({ eastM: 60 * (seconds % 3), northM: 30 + 10 * seconds }));
  await captureScreen('map-gps-jumping');

  await replayFixes(80, 5, (seconds) => ({ eastM: 15 * Math.max(0, seconds - 20), northM: 30 }));
  await captureScreen('map-left-field');

  await phone.getByRole('button', { name: 'I’ve finished' }).click();
  await captureScreen('map-end-when-left');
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
