import { createFind, openNewFind, pressButton, takePhotos } from '../support/findSteps';
import { expect, test } from '../support/fixtures';

const MISSING_PHOTO_KEY = 'photo-00000000-0000-4000-8000-000000000000.jpg';

test('log find during a hunt', async ({ preview, phone, captureScreen }) => {
  test.slow();
  await preview.startAs('new', { route: '/more' });
  const account = await preview.getAccount();
  await account.evaluate(({ recordingService }) => recordingService.startHunt());
  await preview.walkMeters(300);
  await createFind(preview, { title: 'Tombac button', category: 'button', findNumber: null });
  await createFind(preview, { title: 'Musket ball', category: 'relic', findNumber: null });
  await createFind(preview, { title: 'Roman bronze', findNumber: null });
  await preview.openRoute('/log-find');
  await expect(phone.getByRole('button', { name: 'Move pin' })).toBeVisible();
  await captureScreen('log-find-empty');

  await phone.getByRole('radio', { name: 'Coin' }).click();
  await takePhotos(phone, 2);
  await captureScreen('log-find-camera');

  await pressButton(phone, 'Done');
  await phone.getByLabel('Title').fill('Hammered silver penny');
  await phone.getByLabel('Estimated age').fill('c. 1600');
  await phone.getByLabel('Depth (cm)').fill('18');
  await phone.getByLabel('Target ID').fill('74');
  await phone.getByRole('radio', { name: 'Silver' }).click();
  await phone.getByRole('radio', { name: 'Coin' }).click();
  await captureScreen('log-find');

  await phone.getByRole('button', { name: 'Move pin' }).click();
  await captureScreen('log-find-move-pin');

  await pressButton(phone, 'Use this spot');
  await pressButton(phone, /Today/);
  await phone.getByLabel('Time', { exact: true }).fill('09:43');
  await captureScreen('log-find-origin');

  await pressButton(phone, /^Hunt/);
  await expect(phone.getByText('Which hunt?')).toBeVisible();
  await captureScreen('log-find-hunt-picker');

  await phone.getByRole('dialog').getByRole('radio', { checked: true }).click();
  await pressButton(phone, 'Done');
  await expect(phone.getByText('Put the pin there')).toBeVisible();
  await phone.getByText('Another from this hole').scrollIntoViewIfNeeded();
  await captureScreen('log-find-end');

  await pressButton(phone, 'Close');
  await captureScreen('log-find-discard');
});

test('log find with problems', async ({ preview, phone, captureScreen }) => {
  test.slow();
  await preview.startAs('sample', { route: '/log-find', gpsSignal: 'off', cameraAccess: 'denied' });
  await phone.getByLabel('Depth (cm)').fill('900');
  await pressButton(phone, 'Save find');
  await captureScreen('log-find-invalid');

  await phone.getByLabel('Depth (cm)').fill('9');
  await phone.getByRole('radio', { name: 'Trash' }).click();
  await phone.getByRole('radio', { name: '250 g' }).click();
  await captureScreen('log-find-trash');

  await pressButton(phone, 'Camera');
  await captureScreen('log-find-camera-denied');

  const account = await preview.getAccount();
  await account.evaluate(({ adapters: { cameraPermission } }) => {
    cameraPermission.getAccess = () => Promise.reject(new Error('The camera is in use'));
  });
  await preview.setIsInForeground(false);
  await preview.setIsInForeground(true);
  await expect(phone.getByText('The camera didn’t start')).toBeVisible();
  await captureScreen('log-find-camera-failed');

  await preview.relaunchApp('/more');
  await expect(phone.getByText('This find isn’t saved yet')).toBeVisible();
  await captureScreen('log-find-restored');

  await preview.setIsStorageFull(true);
  await phone.getByRole('radio', { name: 'Relic' }).click();
  await captureScreen('log-find-storage-full');

  await phone.getByLabel('Weight (g)').scrollIntoViewIfNeeded();
  await captureScreen('log-find-no-fix');

  await pressButton(phone, /^Place pin/);
  await captureScreen('log-find-place-pin');
});

test('log find with six photos', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/more' });
  await preview.setIsStorageFull(true);
  await preview.openRoute('/log-find');
  await expect(phone.getByText('Couldn’t start a find')).toBeVisible();
  await captureScreen('log-find-open-failed');

  await preview.setIsStorageFull(false);
  await pressButton(phone, 'Try again');
  await takePhotos(phone, 6);
  await pressButton(phone, 'Turn light on');
  await phone.getByRole('radio', { name: '2×' }).click();
  await captureScreen('log-find-camera-full');

  await pressButton(phone, 'Done');
  await captureScreen('log-find-six-photos');

  await pressButton(phone, 'Photo 2 of 6');
  await captureScreen('log-find-viewer');
});

test('next find number', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/more' });
  await pressButton(phone, /^Next find number/);
  await phone.getByRole('textbox', { name: 'Number' }).fill('3');
  await pressButton(phone, 'Save');
  await captureScreen('next-find-number');
});

test('find detail with photos', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/more' });
  const account = await preview.getAccount();
  const find = await account.evaluate(({ stores }) =>
    stores.find
      .getState()
      .getAll()
      .find(({ photoKeys }) => photoKeys.length > 1),
  );
  await preview.openRoute(`/find/${find?.id}`);
  await expect(phone.getByRole('button', { name: 'Photo 1 of' })).toBeVisible();
  await captureScreen('find-detail');

  await phone.getByLabel('Pin', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen('find-detail-map');
  await phone.getByRole('button', { name: 'Delete find' }).scrollIntoViewIfNeeded();
  await captureScreen('find-detail-end');

  await phone.getByRole('button', { name: 'Photo 1 of' }).click();
  await phone.getByRole('radio', { name: 'Photo 2 of' }).click();
  await captureScreen('find-detail-viewer');

  await pressButton(phone, 'Close');
  await pressButton(phone, 'Edit find');
  await captureScreen('find-edit');

  await pressButton(phone, /\d:\d\d/);
  await pressButton(phone, /^Date:/);
  await captureScreen('find-edit-calendar');

  await pressButton(phone, /^Site/);
  await phone.getByRole('radio', { name: 'Long Meadow' }).waitFor();
  await captureScreen('site-picker');

  await phone.getByPlaceholder('Find or add a site').fill('The big field behind Swalcliffe Grange');
  await captureScreen('site-picker-new-name');
});

test('find detail without photos', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/find/unknown' });
  await captureScreen('find-detail-not-found');

  await openNewFind(preview, {
    category: 'other',
    title: '',
    source: 'watch',
    needsCompletion: true,
  });
  await expect(phone.getByText('Quick find from your watch')).toBeVisible();
  await captureScreen('find-detail-quick-find');

  await openNewFind(preview, {
    findNumber: 2,
    category: 'jewelry',
    title: 'Silver-gilt annular brooch with six raised collets and a broken pin',
    photoKeys: [MISSING_PHOTO_KEY],
  });
  await expect(phone.getByText('Remove this photo')).toBeVisible();
  await captureScreen('find-detail-missing-photo');
  await pressButton(phone, 'Remove this photo');
  await captureScreen('find-detail-remove-photo');
  await pressButton(phone, 'Cancel');

  await pressButton(phone, 'Delete find');
  await captureScreen('find-detail-delete');
  await pressButton(phone, 'Cancel');

  const group = { groupId: crypto.randomUUID(), region: 'netherlands', depthCm: 42 };
  await preview.setProState('active');
  await createFind(preview, { ...group, findNumber: 3, title: 'Duit of the Province of Utrecht' });
  await createFind(preview, { ...group, findNumber: 4, title: 'Purse bar', category: 'relic' });
  await openNewFind(preview, { ...group, findNumber: 5, title: 'Stuiver' });
  await phone.getByText('The legal limit for digging').scrollIntoViewIfNeeded();
  await captureScreen('find-detail-depth-limit');

  await phone.getByRole('button', { name: /Purse bar/ }).scrollIntoViewIfNeeded();
  await captureScreen('find-detail-found-with');
});

test('find number issued twice', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/more' });
  const account = await preview.getAccount();
  await account.evaluate(async ({ findService, stores }) => {
    const [find] = stores.find.getState().getAll();
    if (find) await findService.createFind({ ...find, id: crypto.randomUUID(), photoKeys: [] });
  });
  await expect(phone.getByText(/Mark the later bag/)).toBeVisible();
  await captureScreen('find-number-suffix');
});
