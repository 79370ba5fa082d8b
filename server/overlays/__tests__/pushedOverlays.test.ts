import { describe, expect, test } from 'vitest';

import { listUserFiles } from '../../test-utils/mediaFiles';
import { createImage, createOverlayClient, OVERLAY_BOUNDS } from '../../test-utils/overlays';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient, JPEG_BYTES } from '../../test-utils/testClient';

const { server } = await setUpTestServer();
const ID = '7d444840-9dc0-41d1-b245-5ffdce74fad2';
const IMAGE_KEY = `overlay-${ID}.jpg`;

function buildOverlayRecord(changes = {}) {
  const createdAt = '2027-01-02T10:00:00.000Z';
  const fields = { name: 'Tithe map', imageKey: IMAGE_KEY, bounds: OVERLAY_BOUNDS, opacity: 0.7 };
  const payload = { ...fields, createdAt, ...changes };
  return { entity: 'overlay', id: ID, updatedAt: createdAt, deletedAt: null, payload };
}

describe('a pushed overlay', () => {
  test('is rejected for a user who has never had Pro', async () => {
    const client = await createUserClient(server);

    const { rejectedRecords } = await client.pushRecords([buildOverlayRecord()]);

    expect(rejectedRecords).toMatchObject([{ code: 'pro_required' }]);
  });

  test.each([
    ['name', '  '],
    ['opacity', 0],
    ['bounds', OVERLAY_BOUNDS.toReversed()],
    ['imageKey', `overlay-${crypto.randomUUID()}.jpg`],
  ])('is rejected with a %s that the portal refuses', async (field, value) => {
    const client = await createOverlayClient(server);

    const { rejectedRecords } = await client.pushRecords([buildOverlayRecord({ [field]: value })]);

    expect(rejectedRecords).toMatchObject([{ field: `payload.${field}` }]);
  });
});

describe("a phone's upload of an overlay image", () => {
  test('is refused when no overlay names it', async () => {
    const client = await createOverlayClient(server);

    await client.uploadPhoto(IMAGE_KEY, await createImage().jpeg().toBuffer()).expect(404);

    expect(listUserFiles(server, client.user.id)).toEqual([]);
  });

  test.each([
    ['too_many_pixels', () => createImage(4097, 1).jpeg().toBuffer()],
    ['unsupported_media_type', () => JPEG_BYTES],
  ])('is refused with %s', async (code, createBytes) => {
    const client = await createOverlayClient(server);
    await client.pushRecords([buildOverlayRecord()]);

    const { body } = await client.uploadPhoto(IMAGE_KEY, await createBytes());

    expect([body.error.code, listUserFiles(server, client.user.id)]).toEqual([code, []]);
  });
});
