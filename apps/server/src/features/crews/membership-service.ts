import { crewChannel } from '@hiking/api/crew-events';
import type { CrewSnapshot } from '@hiking/api/crews';
import { ApiError, hasErrorCode } from '@hiking/api/errors';
import { MAX_CREW_SIZE } from '@hiking/domain/crew';
import { MINUTE_MS } from '@hiking/domain/time';
import type { Database } from '../../database/database';
import type { AttemptLimit } from '../attempts/attempt-limiter';
import { deleteSharedRecords } from '../shared-records/repository';
import { changeCrew, changeCrewAsLeader, createCrewNotFoundError } from './crew-access';
import type { CrewReader } from './crew-reader';
import { deleteCrew, findActiveCrewByPin, reservePin, updateCrew } from './crew-repository';
import type { CrewDependencies } from './dependencies';
import * as repository from './member-repository';
import type { CrewRow, MemberKey } from './tables';

export const USER_PIN_LIMIT: AttemptLimit = {
  name: 'crewPinByUser',
  maxAttempts: 10,
  windowMs: 15 * MINUTE_MS,
};

/** A bus of hikers shares one address. */
export const ADDRESS_PIN_LIMIT: AttemptLimit = {
  name: 'crewPinByAddress',
  maxAttempts: 100,
  windowMs: 15 * MINUTE_MS,
};

/** The crew must be locked, or else new in `transaction`. */
export async function addMember(transaction: Database, member: MemberKey): Promise<void> {
  const members = await repository.listMembers(transaction, member.crewId);
  if (members.length >= MAX_CREW_SIZE) {
    throw new ApiError('crewFull', `The crew has MAX_CREW_SIZE (${MAX_CREW_SIZE}) members`);
  }
  if (!(await repository.insertMember(transaction, member))) {
    throw new ApiError('alreadyInCrew', 'The user is a member of another active crew');
  }
}

export class MembershipService {
  constructor(private readonly dependencies: CrewDependencies & { reader: CrewReader }) {}

  async joinWithPin(userId: string, pin: string, clientAddress: string): Promise<CrewSnapshot> {
    const { attemptLimiter, clock, database, reader } = this.dependencies;
    await attemptLimiter.consumeAttempt(USER_PIN_LIMIT, userId);
    await attemptLimiter.consumeAttempt(ADDRESS_PIN_LIMIT, clientAddress);
    const match = await findActiveCrewByPin(database, pin);
    if (match === undefined || match.expiresAt <= clock.getTimeMs()) {
      throw createCrewNotFoundError();
    }
    await attemptLimiter.refundAttempt(USER_PIN_LIMIT, userId);
    await attemptLimiter.refundAttempt(ADDRESS_PIN_LIMIT, clientAddress);

    const member = { crewId: match.id, userId };
    await changeCrew(this.dependencies, match.id, async (transaction, crew) => {
      if (!crew.active || crew.pin !== pin) throw createCrewNotFoundError();
      await repository.deleteMemberRow(transaction, 'crewInvitations', member);
      if (!(await repository.findMember(transaction, member))) {
        await this.admitMember(transaction, member);
      }
    });
    return reader.getSnapshot(member);
  }

  async acceptInvitation(member: MemberKey): Promise<CrewSnapshot> {
    await changeCrew(this.dependencies, member.crewId, async (transaction, crew) => {
      if (await repository.findMember(transaction, member)) return;
      const isInvited = await repository.deleteMemberRow(transaction, 'crewInvitations', member);
      // A meetup's approval can add an invitation while the crew is ending.
      if (!isInvited || !crew.active) throw createCrewNotFoundError();
      await this.admitMember(transaction, member);
    });
    return this.dependencies.reader.getSnapshot(member);
  }

  async declineInvitation(invitation: MemberKey): Promise<void> {
    await repository.deleteMemberRow(this.dependencies.database, 'crewInvitations', invitation);
  }

  leaveCrew(member: MemberKey): Promise<void> {
    return changeCrew(this.dependencies, member.crewId, async (transaction, crew) => {
      await this.deleteMember(transaction, member);
      await this.handleDeparture(transaction, crew, member.userId);
    });
  }

  /** Must precede the deletion of the user, so that each of their crews keeps a leader. */
  async leaveAllCrews(userId: string): Promise<void> {
    for (const member of await repository.listMemberships(this.dependencies.database, userId)) {
      await this.leaveCrew(member).catch((error: unknown) => {
        if (!hasErrorCode(error, 'notFound')) throw error;
      });
    }
  }

  removeMember(leader: MemberKey, memberId: string): Promise<void> {
    const { crewId } = leader;
    return changeCrewAsLeader(this.dependencies, leader, async (transaction) => {
      if (memberId === leader.userId) {
        throw new ApiError('invalidRequest', 'memberId must not be the leader');
      }
      await this.deleteMember(transaction, { crewId, userId: memberId });
      await updateCrew(transaction, crewId, { pin: await reservePin(transaction) });
      await this.dependencies.messages.addSystemMessage(transaction, crewId, memberId, 'removed');
    });
  }

  transferLeadership(leader: MemberKey, memberId: string): Promise<void> {
    const successor = { crewId: leader.crewId, userId: memberId };
    return changeCrewAsLeader(this.dependencies, leader, async (transaction) => {
      if ((await repository.findMember(transaction, successor)) === undefined) {
        throw new ApiError('notFound', `The crew has no member ${memberId}`);
      }
      await this.appointLeader(transaction, successor);
    });
  }

  deletePosition(member: MemberKey): Promise<void> {
    return changeCrew(this.dependencies, member.crewId, async (transaction) => {
      if (!(await repository.findMember(transaction, member))) throw createCrewNotFoundError();
      await repository.deleteMemberRow(transaction, 'crewPositions', member);
    });
  }

  private async admitMember(transaction: Database, member: MemberKey): Promise<void> {
    const { crewId, userId } = member;
    await addMember(transaction, member);
    await this.dependencies.messages.addSystemMessage(transaction, crewId, userId, 'joined');
  }

  private async appointLeader(transaction: Database, { crewId, userId }: MemberKey): Promise<void> {
    await updateCrew(transaction, crewId, { ownerId: userId });
    await this.dependencies.messages.addSystemMessage(transaction, crewId, userId, 'becameLeader');
  }

  private async deleteMember(transaction: Database, member: MemberKey): Promise<void> {
    const { messages, realtime } = this.dependencies;
    const { crewId, userId } = member;
    if (!(await repository.deleteMemberRow(transaction, 'crewMembers', member))) {
      throw createCrewNotFoundError();
    }
    // A former member could no longer withdraw them.
    await deleteSharedRecords(transaction, { threadId: crewId, userId });
    await realtime.revokeAccess(transaction, crewChannel, crewId, userId);
    await messages.endSubscriptions(transaction, crewId, userId);
  }

  private async handleDeparture(transaction: Database, crew: CrewRow, userId: string) {
    const { messages } = this.dependencies;
    const [firstMember] = await repository.listMembers(transaction, crew.id);
    if (firstMember === undefined) {
      await deleteCrew(transaction, crew.id);
      return messages.deleteThread(transaction, crew.id);
    }

    await messages.addSystemMessage(transaction, crew.id, userId, 'left');
    if (crew.ownerId !== userId) return;
    if (!crew.active) return updateCrew(transaction, crew.id, { ownerId: null });
    await this.appointLeader(transaction, { crewId: crew.id, userId: firstMember.userId });
  }
}
