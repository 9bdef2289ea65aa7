import { randomUUID } from 'node:crypto';
import {
  addAlbumPhotoEndpoint,
  deleteAlbumPhotoEndpoint,
  listAlbumPhotosEndpoint,
} from '@hiking/api/albums';
import {
  cancelMeetupEndpoint,
  decideJoinRequestEndpoint,
  getMeetupEndpoint,
  listMeetupsEndpoint,
  saveMeetupEndpoint,
  sendJoinRequestEndpoint,
  startMeetupCrewEndpoint,
  withdrawJoinRequestEndpoint,
} from '@hiking/api/meetups';
import { buildMountain, buildTrail } from '@hiking/domain/test/catalog';
import { insertCatalog } from './insert-catalog';
import { registerPushToken } from './register-push-token';
import { uploadPhoto } from './upload-photo';

export const START_MS = Date.parse('2026-10-24T07:30+09:00');

const MEETUP_INPUT = {
  mountainId: 'test-mountain',
  trailId: 'test-trail',
  title: 'Autumn ridge',
  localStart: '2026-10-24T07:30',
  capacity: 4,
  description: 'Bring two liters of water',
  meetingPoint: 'Visitor center',
  meetingPosition: { lat: 37.65, lon: 126.95 },
};

export function insertMeetupCatalog(database) {
  const mountains = [
    buildMountain({ lat: 37.66, lon: 126.98, names: { ko: '시험산' } }),
    buildMountain({ id: 'alpine-mountain', lat: 46.6, lon: 7.9 }),
    buildMountain({ id: 'pacific-mountain', lat: -16.8, lon: -179.95 }),
  ];
  return insertCatalog(database, { mountains, trails: [buildTrail()] });
}

/** Signs in a user with a push token, whose methods act on `meetupId`. */
export async function createMeetupHiker(
  server,
  meetupId,
  { hasAcceptedTerms = true, ...profile } = {},
) {
  const account = await server.signIn(profile);
  const { api, user } = account;
  const pushToken = await registerPushToken(api);
  const params = { meetupId };
  const threadId = meetupId;
  if (hasAcceptedTerms) await server.services.moderation.acceptTerms(user.id);

  return {
    ...account,
    saveMeetup: (overrides, id = meetupId) =>
      api.request(saveMeetupEndpoint, {
        params: { meetupId: id },
        body: { ...MEETUP_INPUT, ...overrides },
      }),
    createOtherMeetup(overrides) {
      return this.saveMeetup(overrides, randomUUID());
    },
    getMeetup: () => api.request(getMeetupEndpoint, { params }),
    listMeetups: (query) => api.request(listMeetupsEndpoint, { query }),
    async listTitles(query) {
      return (await this.listMeetups(query)).meetups.map(({ title }) => title);
    },
    cancelMeetup: () => api.request(cancelMeetupEndpoint, { params }),
    startCrew: () => api.request(startMeetupCrewEndpoint, { params }),
    sendRequest: () => api.request(sendJoinRequestEndpoint, { params }),
    withdrawRequest: () => api.request(withdrawJoinRequestEndpoint, { params }),
    decideRequest: (hiker, state) =>
      api.request(decideJoinRequestEndpoint, {
        params: { meetupId, userId: hiker.user.id },
        body: { state },
      }),
    async addPhoto(photo) {
      const { id: photoId } = photo ?? (await uploadPhoto(server, api));
      return api.request(addAlbumPhotoEndpoint, { params: { threadId, photoId } });
    },
    deletePhoto: ({ id }) =>
      api.request(deleteAlbumPhotoEndpoint, { params: { threadId, photoId: id } }),
    listPhotos: async () =>
      (await api.request(listAlbumPhotosEndpoint, { params: { threadId } })).photos,
    async listPushes() {
      await server.runPendingJobs();
      return server.pushSender.listPushes(pushToken);
    },
    async listPushBodies() {
      return (await this.listPushes()).map(({ body }) => body);
    },
  };
}
