import { ApiError } from '@hiking/api/errors';
import {
  addGalleryPhotoEndpoint,
  deleteGalleryPhotoEndpoint,
  listGalleryPhotosEndpoint,
} from '@hiking/api/gallery';
import { storePhotoEndpoint } from '@hiking/api/photos';
import { saveRecordEndpoint } from '@hiking/api/records';
import { launchRecordPhone } from '../../../test/record-phone';
import { galleryPhotosTable } from './tables';

const OTHER_PHONE_PHOTO = {
  id: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
  recordId: null,
  createdAt: 1,
};

async function launchPhone(existingServices) {
  const phone = await launchRecordPhone(existingServices);
  const { database, runtime, server, services } = phone;
  const { gallery, photos } = runtime.accountStore.getState().account;
  server.setHandler(storePhotoEndpoint, () => ({
    id: OTHER_PHONE_PHOTO.id,
    widthPx: 1,
    heightPx: 1,
    photoUrl: '/',
    thumbnailUrl: '/',
  }));
  server.setHandler(addGalleryPhotoEndpoint, () => undefined);
  server.setHandler(deleteGalleryPhotoEndpoint, () => undefined);
  const listPhotos = () => database.fetchRows(galleryPhotosTable);

  return {
    ...phone,
    gallery,
    photos,
    listPhotos,
    async addPhoto(recordId = null) {
      await gallery.addPhoto(await services.viewCapture.captureView(), recordId);
      return (await listPhotos()).at(-1);
    },
    pullPhotos(listServerPhotos) {
      server.isReachable = true;
      server.setHandler(listGalleryPhotosEndpoint, async () => ({
        photos: await listServerPhotos(),
      }));
      return gallery.pullPhotos();
    },
  };
}

test('a photo that was taken offline is sent after a restart', async () => {
  const firstLaunch = await launchPhone();
  const { createdAt } = await firstLaunch.addPhoto();
  await firstLaunch.outbox.flush();
  firstLaunch.runtime.stop();
  const phone = await launchPhone(firstLaunch.services);

  await phone.connect();

  expect(phone.server.getRequests(addGalleryPhotoEndpoint)).toMatchObject([
    { body: { recordId: null, createdAt } },
  ]);
});

test('a proof photo stays pending until its record is uploaded', async () => {
  const phone = await launchPhone();
  const photo = await phone.addPhoto((await phone.importTrack()).id);
  phone.server.setHandler(saveRecordEndpoint, () => new ApiError('unavailable', 'Overloaded'));

  await phone.connect();
  await phone.connect();

  expect(phone.server.getRequests(addGalleryPhotoEndpoint)).toEqual([]);
  expect(await phone.outbox.getEntries(photo.id)).toMatchObject([{ state: 'pending' }]);
});

test('an unsent proof photo is removed, not uploaded, after its record is deleted', async () => {
  const phone = await launchPhone();
  const record = await phone.importTrack();
  await phone.addPhoto(record.id);
  await phone.recordRepository.deleteRecord(record.id);

  await phone.connect();

  expect(phone.server.getRequests(storePhotoEndpoint)).toEqual([]);
  expect(await phone.listPhotos()).toEqual([]);
});

test('a photo that is deleted offline is never uploaded', async () => {
  const phone = await launchPhone();
  await phone.gallery.deletePhoto((await phone.addPhoto()).id);

  await phone.connect();

  expect(phone.server.getRequests(storePhotoEndpoint)).toEqual([]);
});

test('deleting a photo removes its file', async () => {
  const phone = await launchPhone();
  const photo = await phone.addPhoto();
  const path = await phone.photos.getPhotoPath(photo, 'original');

  await phone.gallery.deletePhoto(photo.id);

  expect(await phone.services.fileSystem.exists(path)).toBe(false);
});

describe('pullPhotos', () => {
  test('adds the photos of another phone', async () => {
    const phone = await launchPhone();

    await phone.pullPhotos(() => [OTHER_PHONE_PHOTO]);

    expect(await phone.listPhotos()).toEqual([OTHER_PHONE_PHOTO]);
  });

  test('removes a photo that another phone deleted', async () => {
    const phone = await launchPhone();
    await phone.addPhoto();
    await phone.connect();

    await phone.pullPhotos(() => []);

    expect(await phone.listPhotos()).toEqual([]);
  });

  test('keeps a photo whose upload was rejected', async () => {
    const phone = await launchPhone();
    phone.server.setHandler(addGalleryPhotoEndpoint, () => new ApiError('payloadTooLarge', 'Full'));
    const photo = await phone.addPhoto();
    await phone.connect();

    await phone.pullPhotos(() => []);

    expect(await phone.listPhotos()).toEqual([photo]);
  });

  test('keeps a photo that is uploaded while the request runs', async () => {
    const phone = await launchPhone();
    const photo = await phone.addPhoto();
    await phone.outbox.flush();

    await phone.pullPhotos(() => phone.connect().then(() => []));

    expect(await phone.listPhotos()).toEqual([photo]);
  });

  test('does not restore a photo that is deleted while the request runs', async () => {
    const phone = await launchPhone();
    const photo = await phone.addPhoto();
    await phone.connect();

    await phone.pullPhotos(async () => {
      await phone.gallery.deletePhoto(photo.id);
      await phone.outbox.flush();
      return [photo];
    });

    expect(await phone.listPhotos()).toEqual([]);
  });
});
