import { listMeetupsEndpoint, sendJoinRequestEndpoint } from '@hiking/api/meetups';
import type { Application } from '../../src/app';
import type { Database } from '../../src/database/database';
import { getRole, listParticipantIds } from '../../src/features/meetups/meetup-access';
import { upsertRequest } from '../../src/features/meetups/request-repository';
import { PAST_SAMPLE, UPCOMING_SAMPLES } from './samples';

/** Acts for the sample hosts, so that one account can try every screen of a meetup. */
export function simulateSampleHosts({ app, services }: Application, database: Database): void {
  const { reader, requests } = services.meetups;

  async function approvePendingRequests(userId: string): Promise<void> {
    for (const { id: meetupId } of UPCOMING_SAMPLES) {
      const meetup = await reader.findState(meetupId);
      if (!meetup?.hostId || getRole(meetup, userId) !== 'pending') continue;
      await requests.decideRequest(meetup.hostId, { meetupId, userId }, 'approved');
    }
  }

  async function addToPastSample(userId: string): Promise<void> {
    const meetup = await reader.findState(PAST_SAMPLE.id);
    if (meetup === undefined || listParticipantIds(meetup).length >= meetup.capacity) return;
    if (getRole(meetup, userId) !== 'visitor') return;
    await upsertRequest(database, { meetupId: meetup.id, userId }, 'approved');
  }

  app.addHook('onResponse', async ({ routeOptions, session }) => {
    if (session && routeOptions.config.endpoint === sendJoinRequestEndpoint) {
      await approvePendingRequests(session.userId);
    }
  });
  app.addHook<{ Querystring: { scope?: string } }>(
    'preHandler',
    async ({ query, routeOptions, session }) => {
      if (
        session &&
        routeOptions.config.endpoint === listMeetupsEndpoint &&
        query.scope === 'past'
      ) {
        await addToPastSample(session.userId);
      }
    },
  );
}
