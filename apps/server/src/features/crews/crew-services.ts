import { crewChannel } from '@hiking/api/crew-events';
import * as v from 'valibot';
import { createJobHandler, defineJob } from '../../jobs/job';
import { AlertService } from './alert-service';
import { createCrewNotFoundError } from './crew-access';
import { CrewReader } from './crew-reader';
import { findCrew } from './crew-repository';
import type { CrewDependencies } from './dependencies';
import { LifecycleService } from './lifecycle-service';
import { findMember } from './member-repository';
import { MembershipService } from './membership-service';
import { PositionBroadcaster } from './position-broadcaster';
import { PositionWriter } from './position-writer';

export const endIdleCrewsJob = defineJob({
  name: 'endIdleCrews',
  runner: 'standard',
  maxAttempts: 1,
  payloadSchema: v.object({}),
  cronSchedule: '*/10 * * * *',
});

export type CrewServices = ReturnType<typeof createCrewServices>;

/** Also registers the crews' channel and their kind of thread. A crew's thread has the crew's id. */
export function createCrewServices(dependencies: CrewDependencies) {
  const { database, messages, realtime } = dependencies;
  const reader = new CrewReader(dependencies);
  const lifecycle = new LifecycleService({ ...dependencies, reader });
  const positionWriter = new PositionWriter(dependencies);

  realtime.registerChannel(crewChannel, {
    canSubscribe: async (userId, crewId) =>
      (await findMember(database, { crewId, userId }))?.isCrewActive ?? false,
    handleCommand: (userId, crewId, report) =>
      positionWriter.storePosition({ crewId, userId }, report),
  });
  messages.registerThreadKind('crew', {
    hasAccess: async (userId, crewId) =>
      (await findMember(database, { crewId, userId })) !== undefined,
    async getAudience(crewId) {
      const crew = await findCrew(database, crewId);
      if (crew === undefined) throw createCrewNotFoundError();
      const userIds = crew.members.map(({ userId }) => userId);
      return { getTitle: () => crew.name, userIds, link: { type: 'crewChat', id: crewId } };
    },
  });

  return {
    alerts: new AlertService(dependencies),
    idleCrewsHandler: createJobHandler(endIdleCrewsJob, () => lifecycle.endIdleCrews()),
    lifecycle,
    membership: new MembershipService({ ...dependencies, reader }),
    positionBroadcaster: new PositionBroadcaster(dependencies),
    positionWriter,
    reader,
  };
}
