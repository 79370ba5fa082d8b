import path from 'node:path';

import { DESKTOP_VIEWPORT, getButton, test } from '../support/watch';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const DIAMETERS_DP = [227, 192];
const NOTICE_DURATION_MS = 5000;
const MAX_FIX_AGE_MS = 10_000;

test.use({ viewport: DESKTOP_VIEWPORT, deviceScaleFactor: 2 });

test('wear', async ({ preview, watch }) => {
  const { display } = watch;

  async function captureWatch(name: string, expectedText: string): Promise<void> {
    await display.getByText(expectedText).waitFor();
    for (const watchDiameterDp of DIAMETERS_DP) {
      await preview.updateWatch({ watchDiameterDp });
      await display.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `wear-${watchDiameterDp}`, `${name}.png`),
      });
    }
  }

  await watch.startWithHunt();
  const account = await preview.getAccount();
  await preview.setIsInForeground(false);
  await captureWatch('ready', 'Long Meadow');
  await watch.tapDisplay(1);
  await captureWatch('flag-saved', 'Flagged');
  await getButton(display, 'Undo').click();
  await captureWatch('undone', 'Flag removed');
  await watch.tapDisplay(2);
  await captureWatch('find-saved', 'Bag #1');
  await preview.advanceClock(NOTICE_DURATION_MS);

  await preview.updateWatch({ isWristRaised: false });
  await captureWatch('dimmed', '1 find');
  await preview.updateWatch({ isWristRaised: true, watchLinkStatus: 'outOfRange' });
  await watch.tapDisplay(2);
  await captureWatch('find-queued', 'Bag number to follow');
  await preview.advanceClock(NOTICE_DURATION_MS);
  await captureWatch('items-waiting', '1 waiting');
  await preview.updateWatch({ watchLinkStatus: 'linked', watchGps: 'noSignal' });
  await captureWatch('bag-numbers', 'Bag numbers');

  await preview.advanceClock(2 * MAX_FIX_AGE_MS);
  await captureWatch('no-gps', 'No GPS');
  await preview.updateWatch({ isWatchStorageFull: true });
  await watch.tapDisplay(1);
  await captureWatch('save-failed', 'Flag not saved');
  await preview.updateWatch({ isWatchStorageFull: false });
  await getButton(display, 'Try again').click();
  await captureWatch('saved-without-gps', 'Saved without watch GPS');
  await preview.advanceClock(NOTICE_DURATION_MS);

  await account.evaluate(({ recordingService }) => recordingService.pauseHunt());
  await captureWatch('paused', 'Paused');
  await account.evaluate(({ recordingService }) => recordingService.resumeHunt());
  await getButton(display, 'Show controls').click();
  await captureWatch('controls', 'Undo last');
  await getButton(display, 'Rain lock').click();
  await captureWatch('rain-lock', 'Rain lock on');
  await preview.updateWatch({ watchGps: 'denied' });
  await captureWatch('location-denied', 'Location off');

  const hunt = await account.evaluate(({ recordingService }) => recordingService.endHunt());
  await captureWatch('hunt-ended', 'Hunt ended');
  await account.evaluate(({ huntService }, huntId) => huntService.deleteHunt(huntId), hunt.id);
  await captureWatch('no-hunt', 'No hunt running');
  await preview.updateWatch({ watchGps: 'on', watchLinkStatus: 'outOfRange' });
  await captureWatch('no-phone', 'No phone nearby');
});
