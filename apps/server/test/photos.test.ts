import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { getMediaEndpoint } from '@hiking/api/media';
import { getOwnPhotoEndpoint, storePhotoEndpoint } from '@hiking/api/photos';
import sharp from 'sharp';
import { expect } from 'vitest';
import { THUMBNAIL_SIZE_PX } from '../src/features/photos/process-photo';
import { UNATTACHED_PHOTO_TTL_MS } from '../src/features/photos/service';
import { test } from './support/fixtures';
import { uploadMedia } from './support/upload-media';
import { createImage, uploadPhoto } from './support/upload-photo';

async function downloadBytes(server, url) {
  return Buffer.from(await (await fetch(server.url + url)).arrayBuffer());
}

/** Returns a small JPEG whose header declares `sizePx` for both dimensions. */
async function createJpegWithDeclaredSize(sizePx) {
  const jpeg = await createImage().jpeg().toBuffer();
  const frameHeaderIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(sizePx, frameHeaderIndex + 5);
  jpeg.writeUInt16BE(sizePx, frameHeaderIndex + 7);
  return jpeg;
}

test.for(['photoUrl', 'thumbnailUrl'])(
  '%s has no GPS tags, XMP or appended data',
  async (urlField, { sharedServer: server }) => {
    const jpeg = await createImage()
      .withExif({
        IFD0: { Artist: 'PRIVATE' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 39/1 0/1' },
      })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">PRIVATE</x:xmpmeta>')
      .jpeg()
      .toBuffer();
    const { api } = await server.signIn();

    const photo = await uploadPhoto(server, api, Buffer.concat([jpeg, Buffer.from('PRIVATE')]));

    const bytes = await downloadBytes(server, photo[urlField]);
    expect(await sharp(bytes).metadata()).not.toHaveProperty('exif');
    expect(bytes.includes('PRIVATE')).toBe(false);
  },
);

test('deletes the upload, which has the metadata', async ({ sharedServer: server }) => {
  const { api } = await server.signIn();

  const { id } = await uploadPhoto(server, api);

  await expect(api.request(getMediaEndpoint, { params: { mediaId: id } })).rejects.toMatchObject({
    code: 'notFound',
  });
});

test('stores an upright original at full resolution, and a thumbnail', async ({
  sharedServer: server,
}) => {
  const jpeg = await createImage(2000, 1000).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const photo = await uploadPhoto(server, (await server.signIn()).api, jpeg);

  const readMetadata = async (url) => sharp(await downloadBytes(server, url)).metadata();
  expect(photo).toMatchObject({ widthPx: 1000, heightPx: 2000 });
  expect(await readMetadata(photo.photoUrl)).toMatchObject({ width: 1000, height: 2000 });
  expect(await readMetadata(photo.thumbnailUrl)).toMatchObject({ height: THUMBNAIL_SIZE_PX });
});

test.for([
  ['an SVG', 'unsupportedMediaType', async () => Buffer.from('<svg width="1" height="1"/>')],
  [
    'a truncated JPEG',
    'unsupportedMediaType',
    async () => (await createImage(800, 800).jpeg().toBuffer()).subarray(0, 1000),
  ],
  ['a 400-megapixel JPEG', 'payloadTooLarge', () => createJpegWithDeclaredSize(20_000)],
])('refuses %s with %s', async ([, code, createBytes], { sharedServer: server }) => {
  const { api } = await server.signIn();

  await expect(uploadPhoto(server, api, await createBytes())).rejects.toMatchObject({ code });
});

test('stores one photo for concurrent requests', async ({ sharedServer: server }) => {
  const { api } = await server.signIn();
  const photoId = await uploadMedia(
    server,
    api,
    await createImage().jpeg().toBuffer(),
    'image/jpeg',
  );
  const storePhoto = () => api.request(storePhotoEndpoint, { params: { photoId } });

  const [first, second] = await Promise.all([storePhoto(), storePhoto()]);

  expect(second).toEqual(first);
});

test.for([getOwnPhotoEndpoint, storePhotoEndpoint])(
  '$method gives another user no URL',
  async (endpoint, { sharedServer: server }) => {
    const photo = await uploadPhoto(server, (await server.signIn()).api);
    const { api } = await server.signIn();

    await expect(api.request(endpoint, { params: { photoId: photo.id } })).rejects.toMatchObject({
      code: 'notFound',
    });
  },
);

test('removes the files of a deleted photo', async ({ sharedServer: server }) => {
  const { api, user } = await server.signIn();
  const photo = await uploadPhoto(server, api);

  await server.services.photos.deletePhotos(server.database, [photo.id]);
  await server.runPendingJobs();

  const userDirectory = join(server.config.storageDirectory, 'media', user.id.slice(0, 2), user.id);
  expect(await readdir(userDirectory)).toEqual([]);
});

test('deletes only unattached photos after UNATTACHED_PHOTO_TTL_MS', async ({
  sharedServer: server,
}) => {
  const { photos } = server.services;
  const { api, user } = await server.signIn();
  const [attached, unattached] = [await uploadPhoto(server, api), await uploadPhoto(server, api)];
  await photos.attachPhoto(server.database, user.id, attached.id);

  server.clock.advanceTime(UNATTACHED_PHOTO_TTL_MS + 1);
  await photos.deleteUnattachedPhotos();

  expect([...(await photos.signPhotos([attached.id, unattached.id])).keys()]).toEqual([
    attached.id,
  ]);
});
