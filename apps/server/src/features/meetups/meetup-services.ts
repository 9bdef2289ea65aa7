import { meetupChannel } from '@hiking/api/meetups';
import { findMountain } from '../catalog/repository';
import type { ThreadPolicy } from '../messages/thread-directory';
import type { ContentPolicy } from '../moderation/service';
import type { MeetupDependencies } from './dependencies';
import { HostingService } from './hosting-service';
import { createMeetupNotFoundError, listParticipantIds } from './meetup-access';
import { formatTitle } from './meetup-pushes';
import { MeetupReader } from './meetup-reader';
import { RemovalService } from './removal-service';
import { RequestService } from './request-service';

export type MeetupServices = ReturnType<typeof createMeetupServices>;

/** Comments hold phone numbers and car pools, so only participants read them. */
function createThreadPolicy({ database }: MeetupDependencies, reader: MeetupReader): ThreadPolicy {
  return {
    async hasAccess(userId, meetupId) {
      const meetup = await reader.findState(meetupId);
      return meetup !== undefined && listParticipantIds(meetup).includes(userId);
    },
    async getAudience(meetupId) {
      const meetup = await reader.findState(meetupId);
      const mountain = meetup && (await findMountain(database, meetup.mountainId));
      if (!meetup || !mountain) throw createMeetupNotFoundError(meetupId);
      return {
        getTitle: (language) => formatTitle(meetup, mountain, language),
        userIds: listParticipantIds(meetup),
        link: { type: 'meetupComments', id: meetupId },
      };
    },
  };
}

function createContentPolicy(reader: MeetupReader, removal: RemovalService): ContentPolicy {
  return {
    async findContent(viewerId, meetupId) {
      const meetup = await reader.findMeetup(viewerId, meetupId);
      if (!meetup?.hostId) return null;
      const text = [meetup.title, meetup.meetingPoint, meetup.description]
        .filter(Boolean)
        .join('\n');
      return { authorId: meetup.hostId, text, photoId: null };
    },
    async removeContent(meetupId) {
      if (await reader.findState(meetupId)) await removal.removeMeetup(meetupId);
    },
  };
}

/** Also registers the meetups' channel, their kind of thread and their content type. */
export function createMeetupServices(dependencies: MeetupDependencies) {
  const { messages, moderation, realtime } = dependencies;
  const reader = new MeetupReader(dependencies);
  const removal = new RemovalService(dependencies);

  realtime.registerChannel(meetupChannel, {
    canSubscribe: async (userId, meetupId) =>
      (await reader.findMeetup(userId, meetupId)) !== undefined,
  });
  messages.registerThreadKind('meetup', createThreadPolicy(dependencies, reader));
  moderation.registerContentType('meetup', createContentPolicy(reader, removal));

  return {
    hosting: new HostingService(dependencies),
    reader,
    removal,
    requests: new RequestService(dependencies),
  };
}
