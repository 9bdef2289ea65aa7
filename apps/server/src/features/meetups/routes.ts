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
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import type { MeetupServices } from './meetup-services';

export function registerMeetupRoutes(
  app: FastifyInstance,
  { hosting, reader, requests }: MeetupServices,
): void {
  registerEndpoint(app, listMeetupsEndpoint, ({ userId, query }) =>
    reader.listMeetups(userId, query),
  );
  registerEndpoint(app, getMeetupEndpoint, ({ userId, params }) =>
    reader.getMeetup(userId, params.meetupId),
  );
  registerEndpoint(app, saveMeetupEndpoint, async ({ userId, params, body }) => {
    await hosting.saveMeetup({ userId, ...params }, body);
    return reader.getMeetup(userId, params.meetupId);
  });
  registerEndpoint(app, cancelMeetupEndpoint, async ({ userId, params }) => {
    await hosting.cancelMeetup({ userId, ...params });
    return reader.getMeetup(userId, params.meetupId);
  });
  registerEndpoint(app, startMeetupCrewEndpoint, async ({ userId, params }) => {
    await hosting.startCrew({ userId, ...params });
    return reader.getMeetup(userId, params.meetupId);
  });
  registerEndpoint(app, sendJoinRequestEndpoint, async ({ userId, params }) => {
    await requests.sendRequest({ userId, ...params });
    return reader.getMeetup(userId, params.meetupId);
  });
  registerEndpoint(app, withdrawJoinRequestEndpoint, async ({ userId, params }) => {
    await requests.withdrawRequest({ userId, ...params });
    return reader.getMeetup(userId, params.meetupId);
  });
  registerEndpoint(app, decideJoinRequestEndpoint, async ({ userId, params, body }) => {
    await requests.decideRequest(userId, params, body.state);
    return reader.getMeetup(userId, params.meetupId);
  });
}
