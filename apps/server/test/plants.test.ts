import { randomUUID } from 'node:crypto';
import { ApiError } from '@hiking/api/errors';
import { getOwnPhotoEndpoint, storePhotoEndpoint } from '@hiking/api/photos';
import {
  deletePlantEndpoint,
  identifyPlantEndpoint,
  listPlantChangesEndpoint,
  savePlantEndpoint,
  updatePlantEndpoint,
} from '@hiking/api/plants';
import { getQuotaStatusEndpoint } from '@hiking/api/quotas';
import { PLANT_DISCLAIMER } from '@hiking/domain/plant';
import { buildPlantIdentification } from '@hiking/domain/test/plant';
import sharp from 'sharp';
import { describe, expect, onTestFinished } from 'vitest';
import { createSamplePlantIdentifier } from '../dev/sample-plant-identifier';
import { createLiteRtPlantIdentifier } from '../src/adapters/plant-classifier/litert-plant-identifier';
import { UNATTACHED_PHOTO_TTL_MS } from '../src/features/photos/service';
import { SCAN_LIMIT } from '../src/features/plants/scan-service';
import { MAX_CHANGES_PER_PAGE } from '../src/features/records/change-repository';
import { test } from './support/fixtures';
import { createTestServer } from './support/test-server';
import { uploadMedia } from './support/upload-media';

const PLANT_INPUT = {
  ...buildPlantIdentification('Allium ursinum', { runnerUpGenera: ['Convallaria'] }),
  customName: '',
  note: "By the stream'); --",
  recordId: randomUUID(),
  createdAt: Date.UTC(2026, 9, 17),
};

async function signInHiker(server, profile = {}) {
  const { api, user } = await server.signIn(profile);
  const hiker = {
    api,
    user,
    async storePhoto({ photoId = randomUUID(), background = 'green' } = {}) {
      const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background } })
        .jpeg()
        .toBuffer();
      const media = {
        id: photoId,
        userId: user.id,
        contentType: 'image/jpeg',
        byteCount: jpeg.length,
      };
      await server.services.mediaStore.storeMedia(media, [jpeg]);
      await api.request(storePhotoEndpoint, { params: { photoId } });
      return photoId;
    },
    identifyPhoto: (photoId) => api.request(identifyPlantEndpoint, { body: { photoId } }),
    scanPlant: async () => hiker.identifyPhoto(await hiker.storePhoto()),
    getScanCount: async () => (await api.request(getQuotaStatusEndpoint)).balances.plant.count,
    savePlant: (plantId) =>
      api.request(savePlantEndpoint, { params: { plantId }, body: PLANT_INPUT }),
    async addPlant() {
      const plantId = await hiker.storePhoto();
      await hiker.savePlant(plantId);
      return plantId;
    },
    updatePlant: (plantId, body) => api.request(updatePlantEndpoint, { params: { plantId }, body }),
    deletePlant: (plantId) => api.request(deletePlantEndpoint, { params: { plantId } }),
    listChanges: (cursor = 0) => api.request(listPlantChangesEndpoint, { query: { cursor } }),
  };
  return hiker;
}

async function signInWithIdentifier(plantIdentifier) {
  const server = await createTestServer({ plantIdentifier });
  onTestFinished(() => server.close());
  return signInHiker(server);
}

function expectErrorCode(promise, code) {
  return expect(promise).rejects.toMatchObject({ code });
}

describe('scans', () => {
  test("return the species, features, toxicity and confidence in the account's language", async ({
    sharedServer,
  }) => {
    const hiker = await signInHiker(sharedServer, { lang: 'ko' });

    expect(await hiker.scanPlant()).toMatchObject({
      species: 'Ranunculus acris',
      features: expect.stringContaining('노란 꽃잎'),
      toxicity: expect.stringContaining(PLANT_DISCLAIMER.ko),
      confidence: 1,
    });
  });

  test('refuse the fourth of four concurrent scans of a free user', async ({ sharedServer }) => {
    const hiker = await signInHiker(sharedServer);

    const results = await Promise.allSettled(Array.from({ length: 4 }, hiker.scanPlant));

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['quotaExceeded']);
  });

  test('count a repeated request once', async ({ sharedServer }) => {
    const hiker = await signInHiker(sharedServer);
    const photoId = await hiker.storePhoto();

    await hiker.identifyPhoto(photoId);
    await hiker.identifyPhoto(photoId);

    expect(await hiker.getScanCount()).toBe(1);
  });

  test('count another image that reuses the id of a deleted photo', async ({ sharedServer }) => {
    const hiker = await signInHiker(sharedServer);
    const photoId = await hiker.addPlant();
    await hiker.identifyPhoto(photoId);
    await hiker.deletePlant(photoId);

    await hiker.identifyPhoto(await hiker.storePhoto({ photoId, background: 'red' }));

    expect(await hiker.getScanCount()).toBe(2);
  });

  test('do not count a photo that is not identified', async () => {
    const hiker = await signInWithIdentifier({
      ...createSamplePlantIdentifier(),
      identifyPlant: () => Promise.reject(new ApiError('plantNotIdentified', 'No match')),
    });

    await expectErrorCode(hiker.scanPlant(), 'plantNotIdentified');

    expect(await hiker.getScanCount()).toBe(0);
  });

  test('report a missing model without its path, at no cost', async () => {
    const hiker = await signInWithIdentifier(
      createLiteRtPlantIdentifier({ dataDirectory: import.meta.dirname }),
    );

    await expect(hiker.scanPlant()).rejects.toMatchObject({
      code: 'plantModelUnavailable',
      message: 'The server has no usable plant model',
    });
    expect(await hiker.getScanCount()).toBe(0);
  });

  test('are rate limited', async ({ sharedServer }) => {
    const hiker = await signInHiker(sharedServer);
    const consumeAttempt = () =>
      sharedServer.services.attemptLimiter.consumeAttempt(SCAN_LIMIT, hiker.user.id);
    await Promise.all(Array.from({ length: SCAN_LIMIT.maxAttempts }, consumeAttempt));

    await expectErrorCode(hiker.scanPlant(), 'rateLimited');
  });

  test('never receive an upload that is not an image', async ({ sharedServer }) => {
    const { api, identifyPhoto } = await signInHiker(sharedServer);
    const photoId = await uploadMedia(sharedServer, api, Buffer.from('Not an image'), 'image/jpeg');

    await expectErrorCode(
      api.request(storePhotoEndpoint, { params: { photoId } }),
      'unsupportedMediaType',
    );
    await expectErrorCode(identifyPhoto(photoId), 'notFound');
  });

  test('refuse the photo of another user', async ({ sharedServer }) => {
    const photoId = await (await signInHiker(sharedServer)).storePhoto();
    const otherHiker = await signInHiker(sharedServer);

    await expectErrorCode(otherHiker.identifyPhoto(photoId), 'notFound');
  });
});

describe('the collection', () => {
  test('returns a saved plant with a URL of its photo', async ({ sharedServer }) => {
    const hiker = await signInHiker(sharedServer);
    const id = await hiker.addPlant();

    const { plants } = await hiker.listChanges();

    expect(plants).toEqual([{ ...PLANT_INPUT, id, photoUrl: expect.any(String) }]);
    expect((await fetch(sharedServer.url + plants[0].photoUrl)).headers.get('content-type')).toBe(
      'image/jpeg',
    );
  });

  test('keeps an edit when the save is repeated', async ({ sharedServer }) => {
    const hiker = await signInHiker(sharedServer);
    const plantId = await hiker.addPlant();
    await hiker.updatePlant(plantId, { customName: 'Wild garlic' });

    await hiker.savePlant(plantId);

    expect((await hiker.listChanges()).plants).toMatchObject([
      { customName: 'Wild garlic', note: PLANT_INPUT.note },
    ]);
  });

  test.for([{}, { customName: 'a'.repeat(81) }, { note: '\u0000' }])(
    'refuses invalid edit %#',
    async (edits, { sharedServer }) => {
      const hiker = await signInHiker(sharedServer);

      await expectErrorCode(hiker.updatePlant(await hiker.addPlant(), edits), 'invalidRequest');
    },
  );

  test('lists only the changes after the cursor', async ({ sharedServer }) => {
    const hiker = await signInHiker(sharedServer);
    const [, editedId, deletedId] = await Promise.all(Array.from({ length: 3 }, hiker.addPlant));
    const { cursor } = await hiker.listChanges();

    await hiker.updatePlant(editedId, { note: '' });
    await hiker.deletePlant(deletedId);

    expect(await hiker.listChanges(cursor)).toMatchObject({
      plants: [{ id: editedId }],
      deletedPlantIds: [deletedId],
    });
  });

  test('continues the changes on a second page', async ({ sharedServer }) => {
    const hiker = await signInHiker(sharedServer);
    const deletePlant = () =>
      sharedServer.services.plantCollection.deletePlant({
        userId: hiker.user.id,
        plantId: randomUUID(),
      });
    for (let index = 0; index < MAX_CHANGES_PER_PAGE; index++) await deletePlant();
    const id = await hiker.addPlant();

    const firstPage = await hiker.listChanges();

    expect(firstPage.hasMore).toBe(true);
    expect(await hiker.listChanges(firstPage.cursor)).toMatchObject({
      plants: [{ id }],
      hasMore: false,
    });
  });

  test('deletes the photo with its plant', async ({ sharedServer }) => {
    const hiker = await signInHiker(sharedServer);
    const photoId = await hiker.addPlant();

    await hiker.deletePlant(photoId);

    await expectErrorCode(
      hiker.api.request(getOwnPhotoEndpoint, { params: { photoId } }),
      'notFound',
    );
  });

  test('refuses a save that arrives after the deletion', async ({ sharedServer }) => {
    const hiker = await signInHiker(sharedServer);
    const plantId = await hiker.storePhoto();
    await hiker.deletePlant(plantId);

    await expectErrorCode(hiker.savePlant(plantId), 'gone');
  });

  test('refuses an edit of a deleted plant', async ({ sharedServer }) => {
    const hiker = await signInHiker(sharedServer);
    const plantId = await hiker.addPlant();
    await hiker.deletePlant(plantId);

    await expectErrorCode(hiker.updatePlant(plantId, { note: 'Late edit' }), 'gone');
  });

  test('gives another user no access to a plant', async ({ sharedServer }) => {
    const [owner, otherHiker] = [await signInHiker(sharedServer), await signInHiker(sharedServer)];
    const plantId = await owner.addPlant();

    await expectErrorCode(otherHiker.savePlant(plantId), 'notFound');
    await expectErrorCode(otherHiker.updatePlant(plantId, { note: 'Changed' }), 'notFound');
    // The first deletion leaves a tombstone, which must not make the second one reach the plant.
    await otherHiker.deletePlant(plantId);
    await otherHiker.deletePlant(plantId);

    expect((await otherHiker.listChanges()).plants).toEqual([]);
    expect((await owner.listChanges()).plants).toMatchObject([PLANT_INPUT]);
  });

  test('keeps a saved plant when unattached photos expire', async ({ server }) => {
    const hiker = await signInHiker(server);
    const id = await hiker.addPlant();

    server.clock.advanceTime(UNATTACHED_PHOTO_TTL_MS + 1);
    await server.services.photos.deleteUnattachedPhotos();

    expect((await hiker.listChanges()).plants).toMatchObject([{ id }]);
  });
});
