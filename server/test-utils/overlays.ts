import sharp from 'sharp';

import { setProState } from '../../dev/server/setProState';
import { createUserClient } from './testClient';

export const OVERLAY_BOUNDS = [
  [-1.4, 51.98],
  [-1.38, 51.98],
  [-1.38, 51.97],
  [-1.4, 51.97],
];

export function createImage(width = 40, height = 30, alpha = 1) {
  return sharp({
    create: { width, height, channels: 4, background: { r: 200, g: 150, b: 100, alpha } },
  });
}

export async function createOverlayClient(server, proState = 'active') {
  const client = await createUserClient(server);
  const { http, user } = client;
  const setState = (state) => setProState(server.dependencies, user.id, state);
  await setState(proState);

  const uploadImage = (bytes) =>
    http.post('/overlays/images').type('application/octet-stream').send(bytes);
  const uploadSample = async () =>
    (await uploadImage(await createImage().jpeg().toBuffer()).expect(201)).body;
  const saveOverlay = ({ id, imageKey }, changes = {}) =>
    http
      .put(`/overlays/${id}`)
      .send({ name: 'Tithe map', imageKey, bounds: OVERLAY_BOUNDS, opacity: 0.7, ...changes });
  const createOverlay = async (changes = {}) =>
    (await saveOverlay(await uploadSample(), changes).expect(200)).body;

  return {
    ...client,
    setProState: setState,
    uploadImage,
    uploadSample,
    saveOverlay,
    createOverlay,
  };
}
