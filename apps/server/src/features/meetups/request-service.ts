import { ApiError } from '@hiking/api/errors';
import type { RequestDecision } from '@hiking/api/meetups';
import { HOUR_MS } from '@hiking/domain/time';
import type { Database } from '../../database/database';
import type { AttemptLimit } from '../attempts/attempt-limiter';
import { findCrew } from '../crews/crew-repository';
import { deleteMemberRow, insertInvitations } from '../crews/member-repository';
import { deleteSharedRecords } from '../shared-records/repository';
import type { MeetupDependencies } from './dependencies';
import {
  changeMeetup,
  checkActive,
  checkHost,
  getRole,
  listParticipantIds,
  listRequesterIds,
  type MeetupState,
} from './meetup-access';
import { notifyHikers, notifyHost } from './meetup-pushes';
import { deleteRequest, upsertRequest } from './request-repository';
import type { MeetupUserKey } from './tables';

const MAX_PENDING_REQUESTS = 200;

export const JOIN_REQUEST_LIMIT: AttemptLimit = {
  name: 'meetupRequests',
  maxAttempts: 20,
  windowMs: HOUR_MS,
};

function checkFreeCapacity(meetup: MeetupState): void {
  if (listParticipantIds(meetup).length >= meetup.capacity) {
    throw new ApiError('meetupFull', `Meetup ${meetup.id} is at capacity ${meetup.capacity}`);
  }
}

/** Requests to join. Each method is idempotent, and a repeat sends no push. */
export class RequestService {
  constructor(private readonly dependencies: MeetupDependencies) {}

  async sendRequest(hiker: MeetupUserKey): Promise<void> {
    const { attemptLimiter, clock } = this.dependencies;
    const { meetupId, userId } = hiker;
    await attemptLimiter.consumeAttempt(JOIN_REQUEST_LIMIT, userId);
    await changeMeetup(this.dependencies, meetupId, async (transaction, meetup) => {
      if (getRole(meetup, userId) !== 'visitor') return;
      checkActive(meetup);
      if (clock.getTimeMs() >= meetup.date) {
        throw new ApiError('gone', `Meetup ${meetupId} has started`);
      }
      checkFreeCapacity(meetup);
      if (listRequesterIds(meetup, ['pending']).length >= MAX_PENDING_REQUESTS) {
        throw new ApiError(
          'meetupFull',
          `Meetup ${meetupId} has MAX_PENDING_REQUESTS (${MAX_PENDING_REQUESTS})`,
        );
      }
      await upsertRequest(transaction, hiker, 'pending');
      await notifyHost(transaction, meetup, 'requested', userId);
    });
  }

  /** A rejected request stays, so that its author cannot ask again. */
  async withdrawRequest(hiker: MeetupUserKey): Promise<void> {
    const { meetupId, userId } = hiker;
    await changeMeetup(this.dependencies, meetupId, async (transaction, meetup) => {
      const role = getRole(meetup, userId);
      if (role === 'host') throw new ApiError('invalidRequest', 'The host has no request');
      if (role === 'visitor' || role === 'rejected') return;
      checkActive(meetup);
      await deleteRequest(transaction, hiker);
      await this.revokeParticipation(transaction, meetup, userId);
      await notifyHost(transaction, meetup, 'withdrew', userId);
    });
    await this.dependencies.albums.deleteUserPhotos(userId, meetupId);
  }

  /** The host can reverse either decision while the meetup is active. */
  async decideRequest(
    hostId: string,
    hiker: MeetupUserKey,
    decision: RequestDecision,
  ): Promise<void> {
    const { meetupId, userId } = hiker;
    await changeMeetup(this.dependencies, meetupId, async (transaction, meetup) => {
      checkHost(meetup, hostId);
      const request = meetup.requests.find((candidate) => candidate.userId === userId);
      if (request === undefined) {
        throw new ApiError('notFound', `Meetup ${meetupId} has no request of user ${userId}`);
      }
      if (request.state === decision) return;
      checkActive(meetup);

      if (decision === 'approved') await this.grantParticipation(transaction, meetup, userId);
      else await this.revokeParticipation(transaction, meetup, userId);
      await upsertRequest(transaction, hiker, decision);
      await notifyHikers(transaction, meetup, decision, [userId]);
    });
    if (decision === 'rejected') await this.dependencies.albums.deleteUserPhotos(userId, meetupId);
  }

  private async grantParticipation(
    transaction: Database,
    meetup: MeetupState,
    userId: string,
  ): Promise<void> {
    checkFreeCapacity(meetup);
    const crew = meetup.crewId === null ? undefined : await findCrew(transaction, meetup.crewId);
    if (crew?.active && !crew.members.some((member) => member.userId === userId)) {
      await insertInvitations(transaction, crew.id, [userId]);
    }
  }

  /** Also removes the hiker's records, which they could no longer reach. */
  private async revokeParticipation(
    transaction: Database,
    { id, crewId }: MeetupState,
    userId: string,
  ): Promise<void> {
    await deleteSharedRecords(transaction, { threadId: id, userId });
    if (crewId !== null) await deleteMemberRow(transaction, 'crewInvitations', { crewId, userId });
    await this.dependencies.messages.endSubscriptions(transaction, id, userId);
  }
}
