import { ApiError } from '@hiking/api/errors';
import { meetupChannel, type Meetup, type MeetupRequest } from '@hiking/api/meetups';
import { getMeetupPhase, isActivePhase, type MeetupPhase } from '@hiking/domain/meetup';
import type { Database } from '../../database/database';
import type { MeetupDependencies } from './dependencies';
import { lockMeetup } from './meetup-repository';
import { listRequests } from './request-repository';
import type { MeetupRow } from './tables';

/** A meetup with every request, before it is filtered for a viewer. */
export type MeetupState = MeetupRow & { phase: MeetupPhase; requests: readonly MeetupRequest[] };

export function createMeetupNotFoundError(meetupId: string): ApiError {
  return new ApiError('notFound', `Meetup ${meetupId} does not exist`);
}

export function getRole({ hostId, requests }: MeetupState, userId: string): Meetup['role'] {
  if (hostId === userId) return 'host';
  return requests.find((request) => request.userId === userId)?.state ?? 'visitor';
}

export function listRequesterIds(
  { requests }: MeetupState,
  states: readonly MeetupRequest['state'][],
): string[] {
  return requests.filter(({ state }) => states.includes(state)).map(({ userId }) => userId);
}

export function listParticipantIds(meetup: MeetupState): string[] {
  const approvedIds = listRequesterIds(meetup, ['approved']);
  return meetup.hostId === null ? approvedIds : [meetup.hostId, ...approvedIds];
}

export function checkHost({ id, hostId }: Pick<MeetupRow, 'id' | 'hostId'>, userId: string): void {
  if (hostId !== userId) throw new ApiError('forbidden', `The user does not host meetup ${id}`);
}

export function checkActive({ id, phase }: Pick<MeetupState, 'id' | 'phase'>): void {
  if (!isActivePhase(phase)) throw new ApiError('gone', `Meetup ${id} has phase ${phase}`);
}

/**
 * Runs `applyChange` under the meetup's row lock, which serializes approvals and edits so that the
 * capacity holds, and then notifies the subscribers.
 */
export async function changeMeetup(
  { clock, database, realtime }: MeetupDependencies,
  meetupId: string,
  applyChange: (transaction: Database, meetup: MeetupState) => Promise<void>,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const row = await lockMeetup(transaction, meetupId);
    if (row === undefined) throw createMeetupNotFoundError(meetupId);
    const requests = await listRequests(transaction, [meetupId]);
    const phase = getMeetupPhase(row, clock.getTimeMs());
    await applyChange(transaction, { ...row, phase, requests });
  });
  await realtime.publishEvent(meetupChannel, meetupId, 'changed');
}
