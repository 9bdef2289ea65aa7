import {
  addGalleryPhotoEndpoint,
  deleteGalleryPhotoEndpoint,
  listGalleryPhotosEndpoint,
} from '@hiking/api/gallery';
import { deleteRecordEndpoint } from '@hiking/api/records';
import { expect } from 'vitest';
import { UNATTACHED_PHOTO_TTL_MS } from '../src/features/photos/service';
import { test as serverTest } from './support/fixtures';
import { saveRecord } from './support/populate-account';
import { uploadPhoto } from './support/upload-photo';

async function signInHiker(server) {
  const { api, user } = await server.signIn();
  const attachPhoto = (photoId, fields) =>
    api.request(addGalleryPhotoEndpoint, {
      params: { photoId },
      body: { recordId: null, createdAt: 1000, ...fields },
    });

  return {
    user,
    attachPhoto,
    async addPhoto(fields) {
      const photo = await uploadPhoto(server, api);
      await attachPhoto(photo.id, fields);
      return photo;
    },
    listPhotos: async () => (await api.request(listGalleryPhotosEndpoint)).photos,
    deletePhoto: (photoId) => api.request(deleteGalleryPhotoEndpoint, { params: { photoId } }),
    getDownloadStatus: async (photo) => (await fetch(server.url + photo.photoUrl)).status,
    saveRecord: () => saveRecord(server, api),
    deleteRecord: (recordId) => api.request(deleteRecordEndpoint, { params: { recordId } }),
  };
}

const test = serverTest.extend({
  hiker: async ({ sharedServer }, use) => use(await signInHiker(sharedServer)),
  otherHiker: async ({ sharedServer }, use) => use(await signInHiker(sharedServer)),
});

test('lists proof photos and AR photos, newest first', async ({ hiker }) => {
  const recordId = await hiker.saveRecord();
  const arPhoto = await hiker.addPhoto();
  const proofPhoto = await hiker.addPhoto({ recordId, createdAt: 2000 });

  expect(await hiker.listPhotos()).toEqual([
    { id: proofPhoto.id, recordId, createdAt: 2000 },
    { id: arPhoto.id, recordId: null, createdAt: 1000 },
  ]);
});

test('a repeated request adds no second photo', async ({ hiker }) => {
  const photo = await hiker.addPhoto();

  await hiker.attachPhoto(photo.id);

  expect(await hiker.listPhotos()).toHaveLength(1);
});

test('a photo outlives the deletion of unattached photos', async ({ server }) => {
  const hiker = await signInHiker(server);
  await hiker.addPhoto();
  server.clock.advanceTime(2 * UNATTACHED_PHOTO_TTL_MS);

  await server.services.photos.deleteUnattachedPhotos();

  expect(await server.services.gallery.listPhotos(hiker.user.id)).toHaveLength(1);
});

test('deleting a photo invalidates its signed URL', async ({ hiker }) => {
  const photo = await hiker.addPhoto();

  await hiker.deletePhoto(photo.id);

  expect(await hiker.getDownloadStatus(photo)).toBe(404);
});

test('deleting a record deletes its proof photos only', async ({ hiker }) => {
  const recordId = await hiker.saveRecord();
  const arPhoto = await hiker.addPhoto();
  const proofPhoto = await hiker.addPhoto({ recordId });

  await hiker.deleteRecord(recordId);

  expect(await hiker.listPhotos()).toMatchObject([{ id: arPhoto.id }]);
  expect(await hiker.getDownloadStatus(proofPhoto)).toBe(404);
});

test('refuses a proof photo of a deleted record', async ({ hiker }) => {
  const recordId = await hiker.saveRecord();
  await hiker.deleteRecord(recordId);

  await expect(hiker.addPhoto({ recordId })).rejects.toMatchObject({ code: 'gone' });
});

test('another user does not see a photo', async ({ hiker, otherHiker }) => {
  await hiker.addPhoto();

  expect(await otherHiker.listPhotos()).toEqual([]);
});

test('another user cannot delete a photo', async ({ hiker, otherHiker }) => {
  const photo = await hiker.addPhoto();

  await otherHiker.deletePhoto(photo.id);

  expect(await hiker.getDownloadStatus(photo)).toBe(200);
});

test('another user cannot attach a photo', async ({ hiker, otherHiker }) => {
  const photo = await hiker.addPhoto();

  await expect(otherHiker.attachPhoto(photo.id)).rejects.toMatchObject({ code: 'notFound' });
});

test('another user cannot add a photo to a record', async ({ hiker, otherHiker }) => {
  const recordId = await hiker.saveRecord();

  await expect(otherHiker.addPhoto({ recordId })).rejects.toMatchObject({ code: 'notFound' });
});
