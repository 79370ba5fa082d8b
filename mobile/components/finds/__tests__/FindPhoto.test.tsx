import { getPhotoKey } from '@furrow/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createTestApp } from '../../../test-utils/createTestApp';
import { renderComponent } from '../../../test-utils/renderApp';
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
  ['notUploaded', 'It appears once your other phone has synced.'],
  ['lowSpace', 'Free up some space on your phone to download it.'],
  ['available', 'Couldn’t open this photo'],
])('explains the fetch result %s', async (fetchResult, expectedText) => {
  await renderMissingPhoto(fetchResult);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
