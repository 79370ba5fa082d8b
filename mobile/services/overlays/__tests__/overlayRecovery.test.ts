import { expect, test } from 'vitest';

import { backUpUser } from '../../../../server/test-utils/backUpUser';
import { createImage, createOverlayClient } from '../../../../server/test-utils/overlays';
import { getStatus, readMedia, setUpSyncServer, syncPhones } from '../../../test-utils/syncedApps';

const { server, signInPhone } = await setUpSyncServer();

/** Restores a backup from before `changeOverlays`, whose result one phone has synced. */
async function loseInRestore(portal, changeOverlays) {
  const restoreBackup = await backUpUser(server, portal.user.id);
  const result = await changeOverlays();
  const phone = await signInPhone(portal.user.email);
  await restoreBackup();
  await syncPhones(phone);
  return { phone, result };
}

async function listOverlays(portal) {
  return (await portal.http.get('/overlays')).body.overlays;
}

test('returns an overlay that the backup lacks to the portal', async () => {
  const portal = await createOverlayClient(server);

  const { result: overlay } = await loseInRestore(portal, portal.createOverlay);

  expect(await listOverlays(portal)).toEqual([overlay]);
});

test.each([
  ['JPEG', 1],
  ['PNG', 0.5],
])('returns its %s to a new phone', async (_format, alpha) => {
  const portal = await createOverlayClient(server);
  const { phone, result: imageKey } = await loseInRestore(portal, async () => {
    const { body } = await portal.uploadImage(await createImage(40, 30, alpha).png().toBuffer());
    await portal.saveOverlay(body);
    return body.imageKey;
  });

  const image = await readMedia(await signInPhone(phone.email), imageKey);

  expect(image).toBe(await readMedia(phone, imageKey));
});

test('returns an overlay after Pro has lapsed', async () => {
  const portal = await createOverlayClient(server);

  const { phone } = await loseInRestore(portal, async () => {
    await portal.createOverlay();
    await portal.setProState('lapsed');
  });

  expect(await portal.getStoredRecords()).toMatchObject([{ payload: { name: 'Tithe map' } }]);
  expect(getStatus(phone)).toBe('synced');
});

test('repeats an edit that the backup lacks', async () => {
  const portal = await createOverlayClient(server);
  const overlay = await portal.createOverlay();

  await loseInRestore(portal, () => portal.saveOverlay(overlay, { opacity: 0.3 }));

  expect(await listOverlays(portal)).toMatchObject([{ opacity: 0.3 }]);
});

test('repeats a deletion that the backup lacks', async () => {
  const portal = await createOverlayClient(server);
  const { id } = await portal.createOverlay();

  await loseInRestore(portal, () => portal.http.delete(`/overlays/${id}`));

  expect(await listOverlays(portal)).toEqual([]);
});
