import {
  isParticipantRole,
  MEETUP_PAGE_SIZE,
  type Meetup,
  type MeetupQuery,
  type MeetupRequest,
} from '@hiking/api/meetups';
import { getMeetupPhase, isActivePhase } from '@hiking/domain/meetup';
import { listMountainsByIds, listTrailSummariesByIds } from '../catalog/repository';
import { listBlockedUsers } from '../moderation/repository';
import type { MeetupDependencies } from './dependencies';
import {
  createMeetupNotFoundError,
  getRole,
  listParticipantIds,
  type MeetupState,
} from './meetup-access';
import * as repository from './meetup-repository';
import { listRequests } from './request-repository';

type ListingState = repository.MeetupListing & MeetupState;

interface Viewer {
  userId: string;
  blockedUserIds: ReadonlySet<string>;
}

/** Who went where is not public, so a visitor sees a meetup only while it is active. */
function isVisible(meetup: MeetupState, userId: string): boolean {
  return isActivePhase(meetup.phase) || getRole(meetup, userId) !== 'visitor';
}

function listVisibleRequests(
  meetup: MeetupState,
  { userId, blockedUserIds }: Viewer,
): MeetupRequest[] {
  const role = getRole(meetup, userId);
  return meetup.requests.filter((request) =>
    request.state === 'approved'
      ? isParticipantRole(role)
      : role === 'host' && !blockedUserIds.has(request.userId),
  );
}

function describeMeetup(
  meetup: ListingState,
  viewer: Viewer,
  nowMs: number,
): Omit<Meetup, 'mountain' | 'trail'> {
  const { meetingLat: lat, meetingLon: lon } = meetup;
  const role = getRole(meetup, viewer.userId);
  return {
    ...meetup,
    role,
    hostName: meetup.hostName ?? '',
    hasStarted: nowMs >= meetup.date,
    meetingPosition: lat === null || lon === null ? null : { lat, lon },
    participantCount: listParticipantIds(meetup).length,
    requests: listVisibleRequests(meetup, viewer),
    crewId: meetup.isCrewActive && isParticipantRole(role) ? meetup.crewId : null,
  };
}

/** Reads meetups as one user may see them. */
export class MeetupReader {
  constructor(private readonly dependencies: MeetupDependencies) {}

  async listMeetups(userId: string, query: MeetupQuery) {
    const { clock, database } = this.dependencies;
    const options = { nowMs: clock.getTimeMs(), limit: MEETUP_PAGE_SIZE + 1 };
    const rows = await repository.listMeetups(database, userId, query, options);
    const states = await this.loadStates(rows.slice(0, MEETUP_PAGE_SIZE));
    return {
      meetups: await this.describeMeetups(userId, states),
      hasMore: rows.length > MEETUP_PAGE_SIZE,
    };
  }

  async findMeetup(userId: string, meetupId: string): Promise<Meetup | undefined> {
    const state = await this.findState(meetupId);
    return state && (await this.describeMeetups(userId, [state]))[0];
  }

  /** Throws the same notFound for a missing meetup and for one that `userId` may not see. */
  async getMeetup(userId: string, meetupId: string): Promise<Meetup> {
    const meetup = await this.findMeetup(userId, meetupId);
    if (meetup === undefined) throw createMeetupNotFoundError(meetupId);
    return meetup;
  }

  async findState(meetupId: string): Promise<ListingState | undefined> {
    const row = await repository.findMeetup(this.dependencies.database, meetupId);
    return row && (await this.loadStates([row]))[0];
  }

  private async loadStates(rows: repository.MeetupListing[]): Promise<ListingState[]> {
    const { clock, database } = this.dependencies;
    const requests = await listRequests(
      database,
      rows.map(({ id }) => id),
    );
    return rows.map((row) => ({
      ...row,
      phase: getMeetupPhase(row, clock.getTimeMs()),
      requests: requests.filter(({ meetupId }) => meetupId === row.id),
    }));
  }

  private async describeMeetups(userId: string, states: ListingState[]): Promise<Meetup[]> {
    const { clock, database } = this.dependencies;
    const [mountains, trails, blockedUsers] = await Promise.all([
      listMountainsByIds(
        database,
        states.map(({ mountainId }) => mountainId),
      ),
      listTrailSummariesByIds(
        database,
        states.flatMap(({ trailId }) => trailId ?? []),
      ),
      listBlockedUsers(database, userId),
    ]);
    const viewer = { userId, blockedUserIds: new Set(blockedUsers.map(({ id }) => id)) };

    return states.flatMap((state) => {
      const mountain = mountains.find(({ id }) => id === state.mountainId);
      const trail = trails.find(({ id }) => id === state.trailId) ?? null;
      if (mountain === undefined || !isVisible(state, userId)) return [];
      return { ...describeMeetup(state, viewer, clock.getTimeMs()), mountain, trail };
    });
  }
}
