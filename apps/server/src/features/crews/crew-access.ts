import { crewChannel } from '@hiking/api/crew-events';
import { ApiError } from '@hiking/api/errors';
import type { Database } from '../../database/database';
import { lockCrew, updateCrew } from './crew-repository';
import type { CrewDependencies } from './dependencies';
import { findMember } from './member-repository';
import type { CrewRow, MemberKey } from './tables';

type CrewChange = (transaction: Database, crew: CrewRow) => Promise<unknown>;

/** A user cannot tell a crew that they are not a member of from one that does not exist. */
export function createCrewNotFoundError(): ApiError {
  return new ApiError('notFound', 'The crew does not exist');
}

export function checkActiveMember(member: { isCrewActive: boolean } | undefined): void {
  if (member === undefined) throw createCrewNotFoundError();
  if (!member.isCrewActive) throw new ApiError('gone', 'The crew has ended');
}

/** Runs `change` with the crew locked, and then tells its members to fetch it again. */
export async function changeCrew(
  { clock, database, realtime }: CrewDependencies,
  crewId: string,
  change: CrewChange,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const crew = await lockCrew(transaction, crewId);
    if (crew === undefined) throw createCrewNotFoundError();
    await change(transaction, crew);
    await updateCrew(transaction, crewId, { changedAt: clock.getTimeMs() });
    await realtime.publishEvent(crewChannel, crewId, { type: 'changed' }, transaction);
  });
}

export function changeCrewAsLeader(
  dependencies: CrewDependencies,
  leader: MemberKey,
  change: CrewChange,
): Promise<void> {
  return changeCrew(dependencies, leader.crewId, async (transaction, crew) => {
    checkActiveMember(await findMember(transaction, leader));
    if (crew.ownerId !== leader.userId) {
      throw new ApiError('forbidden', `The user is not the leader of crew ${crew.id}`);
    }
    await change(transaction, crew);
  });
}
