import { randomUUID } from 'node:crypto';
import { albumChannel, getAlbumPhotoEndpoint, MAX_ALBUM_PHOTOS_PER_USER } from '@hiking/api/albums';
import { createCrewEndpoint, endCrewEndpoint, leaveCrewEndpoint } from '@hiking/api/crews';
import { reportContentEndpoint } from '@hiking/api/moderation';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { insertEntry } from '../src/features/albums/repository';
import { listReports } from '../src/features/moderation/repository';
import { insertPhoto } from '../src/features/photos/repository';
import { test } from './support/meetup-fixtures';
import { openTestSocket } from './support/test-socket';
import { createImage, uploadPhoto } from './support/upload-photo';

const NOT_FOUND = { code: 'notFound' };

const fetchStatus = async (server, { photoUrl }) => (await fetch(server.url + photoUrl)).status;
const reportPhoto = ({ api }, { id }) =>
  api.request(reportContentEndpoint, {
    body: { contentType: 'albumPhoto', contentId: id, reason: 'other' },
  });

/** Adds a photo without files, which is far faster than an upload. */
async function insertAlbumRows({ database }, threadId, userId) {
  const id = randomUUID();
  await database
    .insertInto('media')
    .values({ id, userId, contentType: 'image/jpeg', byteCount: 1, createdAt: new Date(0) })
    .execute();
  await insertPhoto(
    database,
    { id, userId, originalMediaId: id, thumbnailMediaId: id, widthPx: 1, heightPx: 1 },
    0,
  );
  await insertEntry(database, { threadId, photoId: id, userId }, 0);
}

describe('adding', () => {
  test("lists the participants' photos, newest first", async ({ host, participant }) => {
    await host.addPhoto();
    await participant.addPhoto();

    expect(await host.listPhotos()).toMatchObject([
      { displayName: 'Hiker D' },
      { displayName: 'Hiker A' },
    ]);
  });

  test('serves the full resolution without GPS tags', async ({ server, host }) => {
    const jpeg = await createImage(2400, 1600)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 39/1 0/1' } })
      .jpeg()
      .toBuffer();

    const { photoUrl } = await host.addPhoto(await uploadPhoto(server, host.api, jpeg));

    const { width, exif } = await sharp(
      await (await fetch(server.url + photoUrl)).arrayBuffer(),
    ).metadata();
    expect({ width, exif }).toEqual({ width: 2400, exif: undefined });
  });

  test('stores a repeated photo once', async ({ host }) => {
    await host.addPhoto(await host.addPhoto());

    expect(await host.listPhotos()).toHaveLength(1);
  });

  test('announces a photo on the channel', async ({ server, host, participant, meetupId }) => {
    const socket = await openTestSocket(server, host.sessionToken);
    await socket.subscribe(albumChannel, meetupId);

    const { id } = await participant.addPhoto();

    expect(await socket.waitForEvent()).toEqual({ addedPhotoId: id });
  });

  test('requires the content terms', async ({ host, createHiker }) => {
    const hiker = await createHiker({ hasAcceptedTerms: false });
    await hiker.sendRequest();
    await host.decideRequest(hiker, 'approved');

    await expect(hiker.addPhoto()).rejects.toMatchObject({ code: 'termsNotAccepted' });
  });

  test('refuses a photo past the limit of a user', async ({ server, host, meetupId }) => {
    await Promise.all(
      Array.from({ length: MAX_ALBUM_PHOTOS_PER_USER }, () =>
        insertAlbumRows(server, meetupId, host.user.id),
      ),
    );

    await expect(host.addPhoto()).rejects.toMatchObject({ code: 'conflict' });
  });
});

describe('access', () => {
  test('hides the album from another user', async ({ applicant }) => {
    await expect(applicant.listPhotos()).rejects.toMatchObject(NOT_FOUND);
  });

  test('refuses signed URLs to another user', async ({ host, applicant, meetupId }) => {
    const params = { threadId: meetupId, photoId: (await host.addPhoto()).id };

    await expect(applicant.api.request(getAlbumPhotoEndpoint, { params })).rejects.toMatchObject(
      NOT_FOUND,
    );
  });

  test('refuses signed URLs through the album of another user', async ({ host, visitor }) => {
    const params = {
      threadId: (await visitor.createOtherMeetup()).id,
      photoId: (await host.addPhoto()).id,
    };

    await expect(visitor.api.request(getAlbumPhotoEndpoint, { params })).rejects.toMatchObject(
      NOT_FOUND,
    );
  });

  test('refuses an addition by another user', async ({ applicant }) => {
    await expect(applicant.addPhoto()).rejects.toMatchObject(NOT_FOUND);
  });

  test('refuses to add a photo of another user', async ({ server, host, visitor }) => {
    await expect(host.addPhoto(await uploadPhoto(server, visitor.api))).rejects.toMatchObject(
      NOT_FOUND,
    );
  });

  test('refuses to delete a photo of another user', async ({ host, participant }) => {
    await expect(host.deletePhoto(await participant.addPhoto())).rejects.toMatchObject(NOT_FOUND);
  });

  test('refuses a report by another user', async ({ host, visitor }) => {
    await expect(reportPhoto(visitor, await host.addPhoto())).rejects.toMatchObject(NOT_FOUND);
  });
});

describe('deleting', () => {
  test('invalidates the signed URL of a deleted photo', async ({ server, host }) => {
    const photo = await host.addPhoto();

    await host.deletePhoto(photo);

    expect(await fetchStatus(server, photo)).toBe(404);
  });

  test('deletes only the photos of a hiker who leaves', async ({ host, participant }) => {
    const { id } = await host.addPhoto();
    await participant.addPhoto();

    await participant.withdrawRequest();

    expect(await host.listPhotos()).toMatchObject([{ id }]);
  });

  test('deletes a reported photo on removal', async ({ server, host, participant }) => {
    await reportPhoto(host, await participant.addPhoto());
    const [report] = await listReports(server.database);

    await server.services.moderation.resolveReport(report.id, 'remove');

    expect(await host.listPhotos()).toEqual([]);
  });
});

describe('of an ended crew', () => {
  async function createEndedCrew(createHiker, crewId) {
    const leader = await createHiker();
    await leader.api.request(createCrewEndpoint, { params: { crewId }, body: { name: 'Crew A' } });
    await leader.api.request(endCrewEndpoint, { params: { crewId } });
    return leader;
  }

  test('accepts photos of its members', async ({ createHiker, meetupId: crewId }) => {
    const leader = await createEndedCrew(createHiker, crewId);

    const { id } = await leader.addPhoto();

    expect(await leader.listPhotos()).toMatchObject([{ id }]);
  });

  test('is deleted after the last member has left', async ({
    server,
    createHiker,
    meetupId: crewId,
  }) => {
    const leader = await createEndedCrew(createHiker, crewId);
    const photo = await leader.addPhoto();
    await leader.api.request(leaveCrewEndpoint, { params: { crewId } });

    await server.services.albums.deleteOrphanedPhotos();

    expect(await fetchStatus(server, photo)).toBe(404);
  });
});

test('deleteOrphanedPhotos keeps the photos of existing albums', async ({ server, host }) => {
  await host.addPhoto();

  await server.services.albums.deleteOrphanedPhotos();

  expect(await host.listPhotos()).toHaveLength(1);
});
