import { crewChannel } from '@hiking/api/crew-events';
import type { CrewSnapshot, RouteSource } from '@hiking/api/crews';
import { CREW_IDLE_TIMEOUT_MS, PIN_TTL_MS } from '@hiking/domain/crew';
import type { Database } from '../../database/database';
import { enqueuePush } from '../push/push-queue';
import { changeCrewAsLeader } from './crew-access';
import { createInvitationPush } from './crew-pushes';
import type { CrewReader } from './crew-reader';
import * as repository from './crew-repository';
import type { CrewDependencies } from './dependencies';
import { insertInvitations } from './member-repository';
import { addMember } from './membership-service';
import { replaceRoute } from './route-repository';
import type { CrewRow, MemberKey } from './tables';

interface NewCrew {
  name: string;
  trailId?: string | null;
  /** These users get a push, and can join without the PIN. */
  invitedUserIds?: readonly string[];
}

/** Creates, configures and ends crews. */
export class LifecycleService {
  constructor(private readonly dependencies: CrewDependencies & { reader: CrewReader }) {}

  async createCrew(ownerId: string, crewId: string, newCrew: NewCrew): Promise<CrewSnapshot> {
    const { database, reader } = this.dependencies;
    const leader = { crewId, userId: ownerId };
    await database
      .transaction()
      .execute((transaction) => this.insertCrew(transaction, leader, newCrew));
    return reader.getSnapshot(leader);
  }

  /** A repeat with the same `crewId` changes nothing. */
  async insertCrew(transaction: Database, leader: MemberKey, newCrew: NewCrew): Promise<void> {
    const { clock, messages } = this.dependencies;
    const { crewId, userId: ownerId } = leader;
    const { name, trailId, invitedUserIds = [] } = newCrew;
    const createdAt = clock.getTimeMs();
    const pin = await repository.reservePin(transaction);
    const crew = { id: crewId, name, pin, ownerId, createdAt, expiresAt: createdAt + PIN_TTL_MS };
    if (!(await repository.insertCrew(transaction, crew))) return;

    await addMember(transaction, leader);
    await messages.createThread(transaction, crewId, 'crew');
    if (trailId) await replaceRoute(transaction, crewId, { type: 'trail', trailId });
    await insertInvitations(transaction, crewId, invitedUserIds);
    await enqueuePush(transaction, createInvitationPush(crew, invitedUserIds));
  }

  setRoute(leader: MemberKey, source: RouteSource | null): Promise<void> {
    return changeCrewAsLeader(this.dependencies, leader, (transaction) =>
      replaceRoute(transaction, leader.crewId, source),
    );
  }

  renewPin(leader: MemberKey): Promise<void> {
    return changeCrewAsLeader(this.dependencies, leader, async (transaction) =>
      repository.updateCrew(transaction, leader.crewId, {
        pin: await repository.reservePin(transaction),
        expiresAt: this.dependencies.clock.getTimeMs() + PIN_TTL_MS,
      }),
    );
  }

  endCrew(leader: MemberKey): Promise<void> {
    return changeCrewAsLeader(this.dependencies, leader, (transaction, crew) =>
      this.deactivateCrew(transaction, crew),
    );
  }

  async endIdleCrews(): Promise<void> {
    const { clock, database } = this.dependencies;
    const sinceMs = clock.getTimeMs() - CREW_IDLE_TIMEOUT_MS;
    for (const { id } of await repository.listIdleCrews(database, sinceMs)) {
      await database.transaction().execute(async (transaction) => {
        const crew = await repository.lockCrew(transaction, id);
        const isStillIdle = (await repository.listIdleCrews(transaction, sinceMs, id)).length > 0;
        if (crew && isStillIdle) await this.deactivateCrew(transaction, crew);
      });
    }
  }

  private async deactivateCrew(transaction: Database, { id, ownerId }: CrewRow): Promise<void> {
    const { messages, realtime } = this.dependencies;
    await repository.deactivateCrew(transaction, id);
    if (ownerId !== null) await messages.addSystemMessage(transaction, id, ownerId, 'crewEnded');
    await realtime.revokeAccess(transaction, crewChannel, id);
  }
}
