import type { Crew, CrewSnapshot, RouteGeometry } from '@hiking/api/crews';
import { ApiError } from '@hiking/api/errors';
import { readSnapshot } from '../../database/database';
import { listLatestAlerts } from './alert-repository';
import { checkActiveMember, createCrewNotFoundError } from './crew-access';
import { findCrew, listEndedCrews, listInvitingCrews } from './crew-repository';
import type { CrewDependencies } from './dependencies';
import { findActiveCrewId, findMember } from './member-repository';
import { listPositions } from './position-repository';
import { findRoute } from './route-repository';
import type { MemberKey } from './tables';

export class CrewReader {
  constructor(private readonly dependencies: CrewDependencies) {}

  /** Throws notFound for a user who is not a member, and gone for an ended crew. */
  async checkAccess(member: MemberKey): Promise<void> {
    checkActiveMember(await findMember(this.dependencies.database, member));
  }

  async getCrew({ crewId, userId }: MemberKey): Promise<Crew> {
    const crew = await findCrew(this.dependencies.database, crewId);
    if (!crew?.members.some((member) => member.userId === userId)) throw createCrewNotFoundError();
    return crew;
  }

  async listCrews(userId: string) {
    const { database } = this.dependencies;
    return {
      invitingCrews: await listInvitingCrews(database, userId),
      endedCrews: await listEndedCrews(database, userId),
    };
  }

  async findActiveSnapshot(userId: string): Promise<CrewSnapshot | null> {
    const { clock, database } = this.dependencies;
    return readSnapshot(database, async (transaction) => {
      const crewId = await findActiveCrewId(transaction, userId);
      const crew = crewId === undefined ? undefined : await findCrew(transaction, crewId);
      if (crew === undefined) return null;
      return {
        crew,
        positions: await listPositions(transaction, crew.id),
        alerts: await listLatestAlerts(transaction, crew.id),
        serverTime: clock.getTimeMs(),
      };
    });
  }

  /** Throws gone unless `crewId` is the user's active crew. */
  async getSnapshot({ crewId, userId }: MemberKey): Promise<CrewSnapshot> {
    const snapshot = await this.findActiveSnapshot(userId);
    if (snapshot?.crew.id !== crewId) {
      throw new ApiError('gone', `Crew ${crewId} is not the user's active crew`);
    }
    return snapshot;
  }

  async getRoute(member: MemberKey): Promise<RouteGeometry> {
    await this.checkAccess(member);
    const route = await findRoute(this.dependencies.database, member.crewId);
    if (route === undefined) throw new ApiError('notFound', `Crew ${member.crewId} has no route`);
    return route;
  }
}
