import type { MeetupRequest } from '@hiking/api/meetups';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

/** A meetup and a user: the one who acts on it, or the author of a request. */
export interface MeetupUserKey {
  meetupId: string;
  userId: string;
}

/** The columns that follow from the host's input. */
export interface MeetupFields {
  mountainId: string;
  trailId: string | null;
  /** `lat` and `lon` repeat the summit's position, for the index of the nearby list. */
  lat: number;
  lon: number;
  date: number;
  endsAt: number;
  timeZone: string;
  capacity: number;
  title: string;
  description: string;
  meetingPoint: string;
  meetingLat: number | null;
  meetingLon: number | null;
}

export interface MeetupTables {
  meetups: MeetupFields & {
    /** Also the id of the meetup's thread. */
    id: string;
    hostId: string | null;
    crewId: string | null;
    revision: Generated<number>;
    isCanceled: Generated<boolean>;
  };
  meetupRequests: MeetupUserKey & {
    state: MeetupRequest['state'];
    sequenceNumber: GeneratedAlways<number>;
  };
}

export type MeetupRow = Selectable<MeetupTables['meetups']>;
