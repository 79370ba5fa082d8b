import { getTrackKey } from '@furrow/core';
import { expect, test } from 'vitest';

import { listUserFiles } from '../../../../server/test-utils/mediaFiles';
import { insertHunt } from '../../../test-utils/buildFinishedHunt';
import {
  captureRequests,
  disconnectPhone,
  readMedia,
  reconnectPhone,
  setUpSyncServer,
  syncPhones,
} from '../../../test-utils/syncedApps';
import { getMediaPath } from '../../media/mediaPaths';

const { server, signInPhone } = await setUpSyncServer();

async function writeTrack({ adapters, account }, contents) {
  const trackKey = getTrackKey(crypto.randomUUID());
  await adapters.fileStore.appendText(getMediaPath(account.userId, trackKey), contents);
  return trackKey;
}

async function insertHuntWithTrack(phone) {
  return insertHunt(phone, { trackKey: await writeTrack(phone, 'field and road') });
}

async function replaceTrack(phone, hunt) {
  const trackKey = await writeTrack(phone, 'field');
  await phone.account.repository.updateRecord('hunt', hunt.id, { trackKey });
  return trackKey;
}

test('erases a superseded track on both phones and on the server', async () => {
  const first = await signInPhone();
  const hunt = await insertHuntWithTrack(first);
  await syncPhones(first);
  const second = await signInPhone(first.email);

  const trackKey = await replaceTrack(first, hunt);
  await syncPhones(first, second);

  expect(await readMedia(first, hunt.trackKey)).toBeNull();
  expect(await readMedia(second, hunt.trackKey)).toBeNull();
  expect(listUserFiles(server, first.account.userId)).toEqual([trackKey]);
});

test('erases a superseded track without a network', async () => {
  const phone = await signInPhone();
  await disconnectPhone(phone);
  const hunt = await insertHuntWithTrack(phone);

  await replaceTrack(phone, hunt);

  await expect.poll(() => readMedia(phone, hunt.trackKey)).toBeNull();
});

test('never uploads a track that was superseded offline', async () => {
  const phone = await signInPhone();
  await disconnectPhone(phone);
  const trackKey = await replaceTrack(phone, await insertHuntWithTrack(phone));
  const requests = captureRequests(phone);

  await reconnectPhone(phone);

  const paths = requests.map(({ path }) => path).filter((path) => path.startsWith('/media/track'));
  expect(paths).toEqual([`/media/${trackKey}`]);
});
