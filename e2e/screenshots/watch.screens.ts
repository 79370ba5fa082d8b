import { getButton, test, WATCH_FIX } from '../support/watch';

const LINK_SCREENS = [
  ['linked', 'watch-linked'],
  ['outOfRange', 'watch-out-of-range'],
  ['appNotInstalled', 'watch-app-not-installed'],
  ['notPaired', 'watch-not-paired'],
] as const;

test('watch screen', async ({ preview, phone, watch, captureScreen }) => {
  await preview.startAs('new', { route: '/more' });
  await captureScreen('watch-tile');
  await getButton(phone, 'Watch').click();
  for (const [watchLinkStatus, name] of LINK_SCREENS) {
    await preview.updateWatch({ watchLinkStatus });
    await captureScreen(name);
  }

  await preview.updateWatch({ watchLinkStatus: 'linked' });
  await preview.setIsStorageFull(true);
  await watch.logItem('flag', WATCH_FIX);
  await captureScreen('watch-unsaved-items');

  await phone.getByText('Turn back to cancel').scrollIntoViewIfNeeded();
  await captureScreen('watch-gestures');
  await phone.getByText('look in Recent').scrollIntoViewIfNeeded();
  await captureScreen('watch-tips');
  await phone.getByRole('switch', { name: 'Gloves' }).scrollIntoViewIfNeeded();
  await captureScreen('watch-practice');
  await getButton(phone, 'Practice pad').click();
  await phone.getByText('Tap or double tap').waitFor({ state: 'detached' });
  await captureScreen('watch-practice-result');
});

test('watch arrivals', async ({ preview, phone, watch, captureScreen }) => {
  await watch.startWithHunt();
  await preview.walkMeters(150);
  await watch.logItem('find');
  await phone.getByText('No. 1 from your watch').waitFor();
  await captureScreen('watch-arrival');

  await preview.updateWatch({ watchLinkStatus: 'outOfRange' });
  await phone.getByRole('alert').click();
  await captureScreen('watch-map-out-of-range');

  await getButton(phone, 'End hunt').click();
  await getButton(phone, 'End and save').click();
  await getButton(phone, '1 watch find to complete').scrollIntoViewIfNeeded();
  await captureScreen('watch-summary-card');
});

test('watch hunt', async ({ page, preview, phone, watch, captureScreen }) => {
  await watch.startWithHunt();
  await preview.walkMeters(150);
  await watch.logItem('find', { lat: null, lon: null, isPhoneInRange: false });
  await phone.getByRole('alert').waitFor();
  await page.evaluate(() => window.furrowPreview.watch.getServices().huntService.endHunt());
  await phone.getByText('Hunt saved from your watch').waitFor();
  await captureScreen('watch-hunt-saved');

  await getButton(phone, /^View$/).click();
  await getButton(phone, '1 watch find to complete').click();
  await getButton(phone, 'Skip').waitFor();
  await captureScreen('watch-completion-no-position');
});

test('watch completion', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/history' });
  await captureScreen('watch-history-card');
  await getButton(phone, '3 watch finds to complete').click();
  await getButton(phone, 'Skip').waitFor();
  await captureScreen('watch-completion');

  await phone.getByRole('radio', { name: 'Coin' }).click();
  await getButton(phone, 'Save and next').click();
  await phone.getByRole('heading', { name: '2 of 3' }).waitFor();
  await getButton(phone, /^Discard No\./).click();
  await captureScreen('watch-completion-discard');

  await getButton(phone, /^Discard$/).click();
  await getButton(phone, 'Save and finish').waitFor();
  await getButton(phone, 'Skip').click();
  await captureScreen('watch-completion-result');
});

test('watch unplaced items', async ({ preview, phone, watch, captureScreen }) => {
  await preview.startAs('sample', { route: '/watch/unplaced', watchGps: 'noSignal' });
  await captureScreen('watch-unplaced-empty');

  await watch.logItem('find', WATCH_FIX);
  await watch.logItem('flag');
  await phone.getByRole('alert').click();
  await captureScreen('watch-unplaced');

  await getButton(phone, 'Choose a hunt').first().click();
  await captureScreen('watch-unplaced-hunts');

  await getButton(phone, 'Long Meadow').first().click();
  await phone.getByRole('alert').click();
  await getButton(phone, 'Choose a hunt').click();
  await getButton(phone, 'Long Meadow').first().click();
  await getButton(phone, 'Place pin at map center').click();
  await captureScreen('watch-unplaced-pin');
});
