import { getPhotoKey } from '@furrow/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createTestApp } from '../../../test-utils/createTestApp';
import { renderComponent } from '../../../test-utils/renderApp';
import { FindPhoto } from '../FindPhoto';

const PHOTO_KEY = getPhotoKey(crypto.randomUUID());

async function renderMissingPhoto() {
  const app = await createTestApp();
  const onMediaDownload = jest.spyOn(app.account.syncService, 'onMediaDownload');
  await renderComponent(app, () => <FindPhoto photoKey={PHOTO_KEY} />);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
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
