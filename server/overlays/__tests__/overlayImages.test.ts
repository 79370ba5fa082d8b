import { crc32 } from 'node:zlib';

import { MS_PER_DAY } from '@furrow/core';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';

import { eraseReleasedMedia } from '../../media/releasedMedia';
import { listUserFiles } from '../../test-utils/mediaFiles';
import { createImage, createOverlayClient } from '../../test-utils/overlays';
import { setUpTestServer } from '../../test-utils/setUpTestServer';

const { server, clock } = await setUpTestServer();

async function storeImage(image) {
  const client = await createOverlayClient(server);
  const { body } = await client.uploadImage(await image.toBuffer()).expect(201);
  return sharp((await client.http.get(`/overlays/images/${body.imageKey}`).expect(200)).body);
}

function eraseMediaAfterDays(dayCount) {
  const getNowMs = () => clock.getNowMs() + dayCount * MS_PER_DAY;
  return eraseReleasedMedia({ ...server.dependencies, clock: { getNowMs } });
}

test.each(['jpeg', 'png', 'webp', 'tiff'])('stores an opaque %s as a JPEG', async (format) => {
  const stored = await storeImage(createImage().toFormat(format));

  expect(await stored.metadata()).toMatchObject({ format: 'jpeg', width: 40, height: 30 });
});

test.each(['rgb16', 'cmyk'])('keeps the colors of a scan in %s', async (colorSpace) => {
  const scan = createImage().removeAlpha().toColourspace(colorSpace).tiff({ compression: 'lzw' });

  const [red, green, blue] = await (await storeImage(scan)).raw().toBuffer();

  expect([red, green, blue]).toEqual([200, 150, 100].map((value) => expect.closeTo(value, -1.4)));
});

test('keeps transparency', async () => {
  const stored = await storeImage(createImage(40, 30, 0.2).png());

  expect([...(await stored.raw().toBuffer()).subarray(0, 4)]).toEqual([200, 150, 100, 51]);
});

test('turns a photo upright', async () => {
  const stored = await storeImage(createImage().withMetadata({ orientation: 6 }).jpeg());

  expect(await stored.metadata()).toMatchObject({ width: 30, height: 40 });
});

test('removes the position at which a photo was taken', async () => {
  const stored = await storeImage(
    createImage()
      .withExif({ IFD3: { GPSLatitude: '51/1 58/1 17/1' } })
      .jpeg(),
  );

  expect((await stored.metadata()).exif).toBeUndefined();
});

test('scales the longer side down to 4,096 pixels', async () => {
  const stored = await storeImage(createImage(8192, 100).png());

  expect(await stored.metadata()).toMatchObject({ width: 4096, height: 50 });
});

test.each([
  ['a PDF', Buffer.from('%PDF-1.7')],
  ['an empty file', Buffer.alloc(0)],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['half of a JPEG', (await createImage(800, 800).jpeg().toBuffer()).subarray(0, 2000)],
])('refuses %s and stores nothing', async (_description, bytes) => {
  const client = await createOverlayClient(server);

  const { body } = await client.uploadImage(bytes).expect(415);

  expect(body.error.code).toBe('unsupported_media_type');
  expect(listUserFiles(server, client.user.id)).toEqual([]);
});

test('refuses an SVG without parsing it', async () => {
  const client = await createOverlayClient(server);
  const readMetadata = vi.spyOn(sharp.prototype, 'metadata');

  await client.uploadImage(Buffer.from('<svg width="9" height="9"/>')).expect(415);

  expect(readMetadata).not.toHaveBeenCalled();
});

test.each([
  ['an interlaced', true, 9000, 9000],
  ['a very wide', false, 1_000_000, 100],
])('refuses %s 16-bit PNG from its header alone', async (_name, progressive, width, height) => {
  const client = await createOverlayClient(server);
  const png = await createImage().toColourspace('rgb16').png({ progressive }).toBuffer();
  const headerChunk = png.subarray(png.indexOf('IHDR'));
  headerChunk.writeUInt32BE(width, 4);
  headerChunk.writeUInt32BE(height, 8);
  headerChunk.writeUInt32BE(crc32(headerChunk.subarray(0, 17)), 17);

  const { body } = await client.uploadImage(png).expect(413);

  expect(body.error.code).toBe('image_too_complex');
});

test('refuses a file over 40 MB', async () => {
  const client = await createOverlayClient(server);

  const { body } = await client.uploadImage(Buffer.alloc(1)).set('Content-Length', '41943041');

  expect(body.error.code).toBe('payload_too_large');
});

test('refuses an image over 100 megapixels from its header alone', async () => {
  const client = await createOverlayClient(server);
  const jpeg = await createImage().jpeg().toBuffer();
  const frameHeaderIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(10_000, frameHeaderIndex + 5);
  jpeg.writeUInt16BE(10_001, frameHeaderIndex + 7);

  const { body } = await client.uploadImage(jpeg).expect(413);

  expect(body.error).toEqual({
    code: 'too_many_pixels',
    message: 'The limit is 100000000 pixels, got 10001 × 10000',
  });
});

test('keeps the stored image when /media refuses an unreadable one', async () => {
  const client = await createOverlayClient(server);
  const { imageKey } = await client.createOverlay();

  await client.uploadPhoto(imageKey).expect(415);

  const { body } = await client.http.get(`/media/${imageKey}`);
  expect(await sharp(body).metadata()).toMatchObject({ width: 40, height: 30 });
});

test.each(['/media', '/overlays/images', '/overlays/thumbnails'])(
  'serves an image under %s to its owner only',
  async (prefix) => {
    const owner = await createOverlayClient(server);
    const otherUser = await createOverlayClient(server);
    const path = `${prefix}/${(await owner.createOverlay()).imageKey}`;

    const responses = [await owner.http.get(path), await otherUser.http.get(path)];

    expect(responses.map(({ status }) => status)).toEqual([200, 404]);
  },
);

test('erases after 30 days only the images that were never saved', async () => {
  const client = await createOverlayClient(server);
  await client.uploadSample();
  const { imageKey } = await client.createOverlay();

  await eraseMediaAfterDays(30);

  expect(listUserFiles(server, client.user.id)).toEqual([imageKey]);
});
