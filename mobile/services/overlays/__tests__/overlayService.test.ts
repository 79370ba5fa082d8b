import { expect, test } from 'vitest';

import { createOverlayClient, OVERLAY_BOUNDS } from '../../../../server/test-utils/overlays';
import {
  dropConnections,
  readMedia,
  restartPhone,
  setUpSyncServer,
  syncPhones,
} from '../../../test-utils/syncedApps';
import { buildOverlaySources } from '../../../utils/overlays/overlaySources';

const { server, signInPhone } = await setUpSyncServer();
const FIELD_AREA = [-1.393, 51.971, -1.391, 51.973];

async function setUpOverlay() {
  const portal = await createOverlayClient(server);
  const phone = await signInPhone(portal.user.email);
  return { portal, phone, overlay: await portal.createOverlay() };
}

function getSources({ account }, area = FIELD_AREA) {
  const overlays = account.stores.overlay.getState().getAll();
  return buildOverlaySources(overlays, account.overlayService.store.getState(), area);
}

test('draws a synced overlay from a local file', async () => {
  const { phone } = await setUpOverlay();

  await syncPhones(phone);

  expect(getSources(phone)).toMatchObject([
    { uri: expect.stringMatching(/^file:/), corners: OVERLAY_BOUNDS, opacity: 0.7 },
  ]);
});

test('draws nothing until the image has arrived', async () => {
  const { phone } = await setUpOverlay();
  phone.adapters.apiClient.beforeRequest = dropConnections('/media');

  await syncPhones(phone);

  expect(getSources(phone)).toEqual([]);
});

test('finds the stored image after a restart', async () => {
  const { phone } = await setUpOverlay();
  await syncPhones(phone);

  const restartedPhone = await restartPhone(phone);

  expect(getSources(restartedPhone)).toHaveLength(1);
});

test('keeps one overlay hidden across a restart, and draws the other', async () => {
  const { portal, phone, overlay } = await setUpOverlay();
  const otherOverlay = await portal.createOverlay();
  await syncPhones(phone);

  await phone.account.overlayService.setOverlayVisibility(overlay.id, false);

  expect(getSources(await restartPhone(phone))).toMatchObject([
    { id: `overlay-${otherOverlay.id}` },
  ]);
});

test('leaves out an overlay that is far from the viewport', async () => {
  const { phone } = await setUpOverlay();

  await syncPhones(phone);

  expect(getSources(phone, [0, 50, 0.01, 50.01])).toEqual([]);
});

test('reuses the source of an unchanged overlay', async () => {
  const { phone } = await setUpOverlay();
  await syncPhones(phone);
  const [source] = getSources(phone);

  await syncPhones(phone);

  expect(getSources(phone)[0]).toBe(source);
});

test('follows an edit in the portal', async () => {
  const { portal, phone, overlay } = await setUpOverlay();
  await syncPhones(phone);

  await portal.saveOverlay(overlay, { opacity: 0.3 });
  await syncPhones(phone);

  expect(getSources(phone)).toMatchObject([{ opacity: 0.3 }]);
});

test('erases the image of an overlay that was deleted in the portal', async () => {
  const { portal, phone, overlay } = await setUpOverlay();
  await syncPhones(phone);

  await portal.http.delete(`/overlays/${overlay.id}`);
  await syncPhones(phone);

  expect(await readMedia(phone, overlay.imageKey)).toBeNull();
});
