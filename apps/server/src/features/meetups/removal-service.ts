import { isActivePhase } from '@hiking/domain/meetup';
import type { Database } from '../../database/database';
import type { MeetupDependencies } from './dependencies';
import { markMeetupCanceled } from './hosting-service';
import { changeMeetup, getRole, type MeetupState } from './meetup-access';
import { notifyHost } from './meetup-pushes';
import { listHostedMeetupIds, updateMeetup } from './meetup-repository';
import { deleteRequest, listRequestedMeetupIds } from './request-repository';

const ERASED_CONTENT = {
  title: '',
  description: '',
  meetingPoint: '',
  meetingLat: null,
  meetingLon: null,
};

/** The row stays, because the album and the comments belong to the other participants too. */
async function eraseContent(transaction: Database, meetup: MeetupState): Promise<void> {
  await updateMeetup(transaction, meetup.id, ERASED_CONTENT);
  if (isActivePhase(meetup.phase)) {
    await markMeetupCanceled(transaction, { ...meetup, ...ERASED_CONTENT });
  }
}

/** Removes content for the operator and for account deletion. Each method is idempotent. */
export class RemovalService {
  constructor(private readonly dependencies: MeetupDependencies) {}

  /** Erases what the host wrote, and cancels an active meetup. */
  removeMeetup(meetupId: string): Promise<void> {
    return changeMeetup(this.dependencies, meetupId, eraseContent);
  }

  /** Must precede the deletion of the user. A meetup that nobody else can see is deleted. */
  async removeUser(userId: string): Promise<void> {
    const { database, messages } = this.dependencies;
    const hostedIds = await listHostedMeetupIds(database, userId);
    const requestedIds = await listRequestedMeetupIds(database, userId);

    for (const meetupId of [...hostedIds, ...requestedIds]) {
      await changeMeetup(this.dependencies, meetupId, async (transaction, meetup) => {
        const userIds = [meetup.hostId, ...meetup.requests.map((request) => request.userId)];
        if (userIds.every((id) => id === null || id === userId)) {
          await messages.deleteThread(transaction, meetupId);
        } else if (meetup.hostId === userId) {
          await eraseContent(transaction, meetup);
          await updateMeetup(transaction, meetupId, { hostId: null });
        } else {
          await deleteRequest(transaction, { meetupId, userId });
          const isExpected = isActivePhase(meetup.phase) && getRole(meetup, userId) === 'approved';
          if (isExpected) await notifyHost(transaction, meetup, 'withdrew', userId);
        }
      });
    }
  }
}
