import { getPhotoKey } from '@furrow/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { createTestApp } from '../../../test-utils/createTestApp';
import { pressButton } from '../../../test-utils/pressButton';
import { renderApp, renderComponent } from '../../../test-utils/renderApp';
import { FindPhoto } from '../FindPhoto';

const PHOTO_KEY = getPhotoKey(crypto.randomUUID());

async function renderMissingPhoto(fetchResult = new Promise(() => undefined)) {
  const app = await createTestApp();
  jest.spyOn(app.account.syncService, 'fetchMedia').mockResolvedValue(fetchResult);
  const onMediaDownload = jest.spyOn(app.account.syncService, 'onMediaDownload');
  await renderComponent(app, () => <FindPhoto photoKey={PHOTO_KEY} />);
  await act(async () => fireEvent(screen.UNSAFE_getByType(Image), 'error'));
  const [reportDownload] = onMediaDownload.mock.lastCall;
  return reportDownload;
}

test('loads a missing photo once it has been downloaded', async () => {
  const reportDownload = await renderMissingPhoto();

  act(() => reportDownload(PHOTO_KEY));

  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(1);
});

test('keeps the placeholder when another photo is downloaded', async () => {
  const reportDownload = await renderMissingPhoto();

  act(() => reportDownload(getPhotoKey(crypto.randomUUID())));

  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);
});

test('says that a missing photo is downloading', async () => {
  await renderMissingPhoto();

  expect(screen.getByText('Downloading photo…')).toBeOnTheScreen();
});

test.each([
  ['offline', 'It downloads when you have signal.'],
  ['notUploaded', 'It isn’t in your backup. If another phone has it, sync that phone.'],
  ['lowSpace', 'Free up some space on your phone to download it.'],
  ['available', 'Couldn’t open this photo'],
])('explains the fetch result %s', async (fetchResult, expectedText) => {
  await renderMissingPhoto(fetchResult);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe("a find's page", () => {
  async function renderFind(fetchResult) {
    const app = await createTestApp();
    jest.spyOn(app.account.syncService, 'fetchMedia').mockResolvedValue(fetchResult);
    const { id } = await app.account.findService.createFind(
      buildFindInput({ photoKeys: [PHOTO_KEY] }),
    );
    await renderApp(app, `/find/${id}`);
    return () => app.account.repository.getRecord('find', id);
  }

  test('removes a photo that was never backed up', async () => {
    const getFind = await renderFind('notUploaded');

    await pressButton('Remove this photo');
    await pressButton('Remove');

    expect(getFind().photoKeys).toEqual([]);
  });

  test('does not offer that while the server cannot be asked', async () => {
    await renderFind('offline');

    expect(screen.queryByRole('button', { name: 'Remove this photo' })).toBeNull();
  });
});
