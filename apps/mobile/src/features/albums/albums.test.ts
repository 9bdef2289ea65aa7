import { randomUUID } from 'node:crypto';
import {
  addAlbumPhotoEndpoint,
  deleteAlbumPhotoEndpoint,
  listAlbumPhotosEndpoint,
} from '@hiking/api/albums';
import { ApiError } from '@hiking/api/errors';
import { storePhotoEndpoint } from '@hiking/api/photos';
import { FakeApiServer } from '../../../test/fakes/api-server';
import { startMessaging } from '../../../test/messaging/start-messaging';
import { createTestServices } from '../../../test/test-services';
import { listAlbumItems } from './album-items';
import { AlbumStore } from './album-store';
import { albumsTable } from './tables';

const threadId = randomUUID();

function buildAlbumPhoto(overrides = {}) {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    displayName: 'Hiker B',
    addedAt: 0,
    widthPx: 40,
    heightPx: 30,
    photoUrl: '/original',
    thumbnailUrl: '/thumbnail',
    ...overrides,
  };
}

async function startAlbumStore() {
  const server = new FakeApiServer();
  const services = createTestServices({ fetch: server.fetch });
  const account = await startMessaging(services);
  const { database, outbox, userId } = account;
  const buildSentPhoto = () =>
    buildAlbumPhoto({ id: outbox.store.getState().entries[0].payload.photoId, userId });
  server.setHandler(storePhotoEndpoint, buildSentPhoto);
  server.setHandler(addAlbumPhotoEndpoint, buildSentPhoto);
  server.setHandler(deleteAlbumPhotoEndpoint, () => undefined);

  return {
    ...account,
    server,
    buildSentPhoto,
    albums: new AlbumStore(account),
    async pickPhoto(overrides) {
      const path = `${services.fileSystem.cacheDirectory}/${randomUUID()}.jpg`;
      await services.fileSystem.writeText(path, 'jpeg');
      return { path, byteCount: 4, widthPx: 40, heightPx: 30, ...overrides };
    },
    async listItems(blockedUserIds = []) {
      const photos = (await database.findRow(albumsTable, threadId))?.photos ?? [];
      return listAlbumItems(photos, outbox.store.getState().entries, {
        userId,
        blockedUserIds: new Set(blockedUserIds),
      });
    },
  };
}

test('lists a photo at once while the server is unreachable', async () => {
  const { albums, listItems, pickPhoto, server } = await startAlbumStore();
  server.isReachable = false;

  await albums.addPhotos(threadId, [await pickPhoto()]);

  expect(await listItems()).toMatchObject([{ uploadEntry: { state: 'pending' } }]);
});

test('replaces an upload with the accepted photo', async () => {
  const { albums, listItems, outbox, pickPhoto } = await startAlbumStore();

  await albums.addPhotos(threadId, [await pickPhoto()]);
  await outbox.flush();

  expect(await listItems()).toMatchObject([{ photoUrl: '/original' }]);
});

test('queues the other photos of a selection when one is too large', async () => {
  const { albums, listItems, pickPhoto, server } = await startAlbumStore();
  server.isReachable = false;

  const addition = albums.addPhotos(threadId, [
    await pickPhoto({ byteCount: 1e9 }),
    await pickPhoto(),
  ]);

  await expect(addition).rejects.toMatchObject({ code: 'payloadTooLarge' });
  expect(await listItems()).toHaveLength(1);
});

test('keeps a refused photo with the cause', async () => {
  const { albums, listItems, outbox, pickPhoto, server } = await startAlbumStore();
  server.setHandler(addAlbumPhotoEndpoint, () => new ApiError('conflict', 'Album limit'));

  await albums.addPhotos(threadId, [await pickPhoto()]);
  await outbox.flush();

  expect(await listItems()).toMatchObject([
    { uploadEntry: { state: 'rejected', errorCode: 'conflict' } },
  ]);
});

test('discards all uploads after the first refusal when access has ended', async () => {
  const { albums, outbox, pickPhoto, server } = await startAlbumStore();
  server.isReachable = false;
  await albums.addPhotos(threadId, [await pickPhoto(), await pickPhoto()]);
  for (const endpoint of [addAlbumPhotoEndpoint, listAlbumPhotosEndpoint]) {
    server.setHandler(endpoint, () => new ApiError('notFound', 'No access'));
  }

  server.isReachable = true;
  await outbox.resume();

  expect(outbox.store.getState().entries).toEqual([]);
  expect(server.getRequests(addAlbumPhotoEndpoint)).toHaveLength(1);
});

test('deletes a photo whose upload is in flight', async () => {
  const { albums, buildSentPhoto, listItems, outbox, pickPhoto, server } = await startAlbumStore();
  server.setHandler(addAlbumPhotoEndpoint, async () => {
    const photo = buildSentPhoto();
    await albums.deletePhoto({ threadId, photoId: photo.id });
    return photo;
  });

  await albums.addPhotos(threadId, [await pickPhoto()]);
  await outbox.flush();

  expect(server.getRequests(deleteAlbumPhotoEndpoint)).toHaveLength(1);
  expect(await listItems()).toEqual([]);
});

describe('a stored album', () => {
  async function startWithPhoto(photo = buildAlbumPhoto()) {
    const phone = await startAlbumStore();
    phone.server.setHandler(listAlbumPhotosEndpoint, () => ({ photos: [photo] }));
    await phone.albums.refreshAlbum(threadId);
    return phone;
  }

  test('stays when the server is unreachable', async () => {
    const { albums, listItems, server } = await startWithPhoto();
    server.isReachable = false;

    await expect(albums.refreshAlbum(threadId)).rejects.toThrow();

    expect(await listItems()).toHaveLength(1);
  });

  test('is emptied when access is refused', async () => {
    const { albums, listItems, server } = await startWithPhoto();
    server.setHandler(listAlbumPhotosEndpoint, () => new ApiError('notFound', 'No access'));

    await expect(albums.refreshAlbum(threadId)).rejects.toThrow();

    expect(await listItems()).toEqual([]);
  });

  test('hides the photos of a blocked user', async () => {
    const photo = buildAlbumPhoto();
    const { listItems } = await startWithPhoto(photo);

    expect(await listItems([photo.userId])).toEqual([]);
  });
});
