import type { PreviewDriver } from './support/previewDriver';
import { DESKTOP_VIEWPORT, expect, getButton, test } from './support/watch';

const DIAL_COUNTDOWN_MS = 1500;

async function getPhoneRecords(preview: PreviewDriver, entity: 'hunt' | 'find' | 'flag') {
  const account = await preview.getAccount();
  return account.evaluate(({ stores }, name) => stores[name].getState().getAll(), entity);
}

test.use({ viewport: DESKTOP_VIEWPORT });

test('watch hunt: Start shows a live hunt on the phone', async ({ watch, phone }) => {
  await watch.startWithoutHunt();

  await watch.tapButton('Start hunt');

  await expect(getButton(phone, 'End hunt')).toBeVisible();
});

test('watch hunt: Pause pauses the phone', async ({ watch, phone }) => {
  await watch.startWithHunt();
  await watch.showControls();

  await watch.tapButton('Pause');

  await expect(getButton(phone, 'Resume')).toBeVisible();
});

test('watch hunt: a hunt without the phone arrives with its trail', async ({ watch, preview }) => {
  await watch.startWithoutHunt();
  await preview.setIsPhoneLeft(true);
  await preview.killApp();
  await watch.tapButton('Start hunt');
  await preview.walkMeters(50);
  await watch.showControls();
  await watch.holdButton('Hold to end');

  await preview.setIsPhoneLeft(false);
  await preview.relaunchApp();

  await expect
    .poll(() => getPhoneRecords(preview, 'hunt'))
    .toMatchObject([{ status: 'finished', distanceM: expect.closeTo(50, -1) }]);
});

test('watch hunt: a bag number shown out of range is kept by the phone', async ({
  watch,
  preview,
}) => {
  await watch.startWithHunt();
  await preview.updateWatch({ watchLinkStatus: 'outOfRange' });
  await watch.tapDisplay(2);
  await watch.tapButton('Undo');
  await watch.tapDisplay(2);
  await watch.display.getByText('No. 2').waitFor();

  await preview.updateWatch({ watchLinkStatus: 'linked' });

  await expect.poll(() => getPhoneRecords(preview, 'find')).toMatchObject([{ findNumber: 2 }]);
});

test('watch hunt: Rain lock ignores taps, and the crown logs trash', async ({ watch, preview }) => {
  await watch.startWithHunt();
  await watch.showControls();
  await watch.tapButton('Rain lock');

  await watch.tapDisplay(2);
  await watch.turnCrown(3);
  await preview.advanceClock(DIAL_COUNTDOWN_MS);

  await expect
    .poll(() => getPhoneRecords(preview, 'find'))
    .toMatchObject([{ category: 'trash', findNumber: null }]);
});

test('watch hunt: Gloves takes a slow double tap as a find', async ({ watch, preview }) => {
  await watch.startWithHunt();
  await watch.showControls();
  await watch.display.getByRole('switch', { name: 'Gloves' }).hover();
  await watch.tapAtPointer(1);
  await preview.restartWatch();

  await watch.tapDisplay(2, 600);

  await expect(watch.display.getByText('No. 1')).toBeVisible();
});

test('watch hunt: Flags shows the distance back to a flag', async ({ watch, preview }) => {
  await watch.startWithHunt();
  await watch.tapDisplay(1);
  await preview.walkMeters(14);

  await watch.showControls();
  await watch.tapButton('Flags');

  await expect(watch.display.getByText(/^(1[345] m|4\d ft)$/)).toBeVisible();
});

test('watch hunt: Nothing at a flag closes it on the phone', async ({ watch, preview }) => {
  await watch.startWithHunt();
  await watch.tapDisplay(1);
  await watch.showControls();
  await watch.tapButton('Flags');

  await watch.tapButton('Nothing');

  await expect.poll(() => getPhoneRecords(preview, 'flag')).toMatchObject([{ outcome: 'nothing' }]);
});

test('watch hunt: a low battery warns on the wrist', async ({ watch, panel }) => {
  await watch.startWithHunt();

  await panel.getByRole('radio', { name: '15%' }).check();

  await expect(watch.display.getByText('Battery low')).toBeVisible();
});
