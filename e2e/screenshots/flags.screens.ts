import { test } from '../support/fixtures';
import { goToFlag, openFlag } from '../support/flagSteps';
import { startRecordedHunt } from '../support/huntRecords';
import { pressFlag, startHunt } from '../support/liveHunt';
import { getPhoneUser } from '../support/portalSteps';

test('the way to a flag, on each base map', async ({ page, preview, phone, captureScreen }) => {
  test.slow();
  await preview.startAs('sample');
  const huntId = await startRecordedHunt(preview, [
    { walkM: 250 },
    { flagNote: 'Iron?' },
    { walkM: 220 },
    { find: { title: 'Hammered penny' } },
    { walkM: 55 },
    { flagNote: 'Deep signal' },
    { walkM: 240 },
  ]);
  const account = await preview.getAccount();
  await account.evaluate(({ flagService, stores }, id) => {
    const flag = stores.flag.getState().getByHuntId(id).at(-1);
    if (flag) flagService.startGuidance(flag.id);
  }, huntId);
  await captureScreen('flag-guidance');

  await preview.setProState('active');
  await account.evaluate(({ mapSettingsService }) =>
    mapSettingsService.updateSettings({
      baseStyle: 'outdoors',
      isGridVisible: true,
      isLiveHeatmapVisible: true,
    }),
  );
  await captureScreen('flag-guidance-outdoors');

  await (await getPhoneUser(page)).addSampleOverlay();
  await account.evaluate(({ mapSettingsService }) =>
    mapSettingsService.updateSettings({ baseStyle: 'satellite' }),
  );
  await phone.locator('[data-sources*="overlay-"]').waitFor();
  await captureScreen('flag-guidance-overlay');

  await preview.setGpsSignal('off');
  await preview.advanceClock(70_000);
  await captureScreen('flag-guidance-no-fix');
});

test('digging a flag', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new');
  await startHunt(phone);
  await preview.walkMeters(40);
  await pressFlag(phone);
  await preview.advanceClock(7000);
  await goToFlag(phone, 1);
  await captureScreen('flag-arrived');

  await openFlag(phone, 1);
  await captureScreen('flag-sheet');

  await phone.getByRole('dialog').getByRole('button', { name: 'Nothing there' }).click();
  await phone.getByText('Nothing at Flag 1').waitFor();
  await preview.walkMeters(8);
  await phone.getByRole('button', { name: 'Trash', exact: true }).click();
  await captureScreen('flag-dug');

  await preview.advanceClock(7000);
  await openFlag(phone, 1);
  await captureScreen('flag-dug-sheet');
  await phone.getByRole('button', { name: 'Move flag' }).click();
  await captureScreen('flag-move');
});
