import { randomUUID } from 'node:crypto';
import { ApiError } from '@hiking/api/errors';
import { createUploadEndpoint } from '@hiking/api/media';
import { storePhotoEndpoint } from '@hiking/api/photos';
import { FakeApiServer } from '../../../test/fakes/api-server';
import { startMessaging } from '../../../test/messaging/start-messaging';
import { createTestServices } from '../../../test/test-services';

const SIGNED_PHOTO = {
  id: randomUUID(),
  widthPx: 4,
  heightPx: 3,
  photoUrl: '/file',
  thumbnailUrl: '/file',
};

/** The server keeps one file at /file, and refuses /expired. */
async function launchPhone() {
  const server = new FakeApiServer();
  const transferMethods = [];
  server.setHandler(createUploadEndpoint, () => ({ uploadPath: '/file' }));
  server.setHandler(storePhotoEndpoint, () =>
    transferMethods.includes('PUT') ? SIGNED_PHOTO : new ApiError('notFound', 'No upload exists'),
  );
  async function fetch(url, init = {}) {
    if (url.endsWith('/expired')) return new Response(null, { status: 403 });
    if (!url.endsWith('/file')) return server.fetch(url, init);
    transferMethods.push(init.method ?? 'GET');
    return init.method === 'PUT' ? new Response(null, { status: 204 }) : new Response('downloaded');
  }
  const { photos, services } = await startMessaging(createTestServices({ fetch }));
  const { fileSystem } = services;
  const pickedPhoto = {
    path: `${fileSystem.cacheDirectory}/a.jpg`,
    byteCount: 6,
    widthPx: 4,
    heightPx: 3,
  };
  await fileSystem.writeText(pickedPhoto.path, 'picked');
  const readPhoto = async (photo, refreshPhoto) =>
    fileSystem.readText(await photos.getPhotoPath(photo, 'thumbnail', refreshPhoto));
  return { fileSystem, photos, pickedPhoto, readPhoto, transferMethods };
}

test('keeps a picked photo after the system purges its temporary file', async () => {
  const { fileSystem, photos, pickedPhoto, readPhoto } = await launchPhone();
  const photo = await photos.keepPhoto(pickedPhoto);

  await fileSystem.removePath(pickedPhoto.path);

  expect(await readPhoto(photo)).toBe('picked');
});

test('refuses to keep a photo that is too large to upload', async () => {
  const { photos, pickedPhoto } = await launchPhone();

  await expect(photos.keepPhoto({ ...pickedPhoto, byteCount: 40e6 })).rejects.toMatchObject({
    code: 'payloadTooLarge',
  });
});

test('sends the bytes once for a repeated upload', async () => {
  const { photos, pickedPhoto, transferMethods } = await launchPhone();
  const photo = await photos.keepPhoto(pickedPhoto);

  await photos.uploadPhoto(photo);
  await photos.uploadPhoto(photo);

  expect(transferMethods).toEqual(['PUT']);
});

test('shows a released photo without downloading it', async () => {
  const { photos, pickedPhoto, readPhoto } = await launchPhone();
  const photo = await photos.keepPhoto(pickedPhoto);

  await photos.releasePhoto(photo.id);

  expect(await readPhoto(photo)).toBe('picked');
});

test('downloads a photo once', async () => {
  const { readPhoto, transferMethods } = await launchPhone();

  await readPhoto(SIGNED_PHOTO);
  await readPhoto(SIGNED_PHOTO);

  expect(transferMethods).toEqual(['GET']);
});

test('replaces an expired URL', async () => {
  const { readPhoto } = await launchPhone();

  expect(
    await readPhoto({ ...SIGNED_PHOTO, thumbnailUrl: '/expired' }, async () => SIGNED_PHOTO),
  ).toBe('downloaded');
});
