import { MAX_CREW_SIZE } from '@hiking/domain/crew';
import { isLocalDateTime, MEETUP_PHASES } from '@hiking/domain/meetup';
import * as v from 'valibot';
import { catalogIdSchema, mountainSchema, trailSummarySchema } from './catalog';
import {
  createTextSchema,
  idSchema,
  latSchema,
  lonSchema,
  timeMsSchema,
  urlNumberSchema,
  uuidSchema,
} from './common';
import { MAX_CREW_NAME_LENGTH } from './crews';
import { defineEndpoint } from './endpoint';
import { defineChannelKind } from './realtime';

// A meetup becomes a crew with the same name and hikers.
export const MAX_MEETUP_TITLE_LENGTH = MAX_CREW_NAME_LENGTH;
export const MAX_MEETUP_CAPACITY = MAX_CREW_SIZE;
export const MIN_MEETUP_CAPACITY = 2;
export const MAX_MEETUP_DESCRIPTION_LENGTH = 2000;
export const MAX_MEETING_POINT_LENGTH = 100;
export const MEETUP_PAGE_SIZE = 20;
export const NEARBY_RADIUS_M = 100_000;

const positionSchema = v.object({ lat: latSchema, lon: lonSchema });
const hikerSchema = v.object({ userId: uuidSchema, displayName: v.string() });
const decisionSchema = v.picklist(['approved', 'rejected']);

const requestSchema = v.object({
  ...hikerSchema.entries,
  state: v.picklist(['pending', ...decisionSchema.options]),
});

export const meetupInputSchema = v.object({
  mountainId: catalogIdSchema,
  trailId: v.nullable(catalogIdSchema),
  /** An empty title is displayed as the mountain's name. */
  title: createTextSchema(0, MAX_MEETUP_TITLE_LENGTH),
  /** The wall-clock time at the mountain. */
  localStart: v.pipe(v.string(), v.check(isLocalDateTime, 'Expected a time as YYYY-MM-DDTHH:mm')),
  /** Includes the host. */
  capacity: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(MIN_MEETUP_CAPACITY),
    v.maxValue(MAX_MEETUP_CAPACITY),
  ),
  description: createTextSchema(0, MAX_MEETUP_DESCRIPTION_LENGTH),
  meetingPoint: createTextSchema(0, MAX_MEETING_POINT_LENGTH),
  meetingPosition: v.nullable(positionSchema),
});

const meetupSchema = v.object({
  id: uuidSchema,
  /** Null once the host's account is deleted. */
  hostId: v.nullable(uuidSchema),
  hostName: v.string(),
  mountain: mountainSchema,
  trail: v.nullable(trailSummarySchema),
  title: v.string(),
  /** The start. */
  date: timeMsSchema,
  timeZone: v.string(),
  capacity: v.number(),
  description: v.string(),
  meetingPoint: v.string(),
  meetingPosition: v.nullable(positionSchema),
  /** Increases with each edit. */
  revision: v.number(),
  phase: v.picklist(MEETUP_PHASES),
  hasStarted: v.boolean(),
  /** The host and the approved hikers. */
  participantCount: v.number(),
  /** The relation of the requesting user to the meetup. */
  role: v.picklist(['host', 'visitor', ...requestSchema.entries.state.options]),
  /** All for the host, the approved ones for an approved hiker, and none for other users. */
  requests: v.array(requestSchema),
  /** The active crew that the host started. Null for users who are not participants. */
  crewId: v.nullable(uuidSchema),
});

/** The `date` and `id` of the last meetup of the previous page. */
const cursorEntries = {
  afterDate: v.optional(v.pipe(urlNumberSchema, timeMsSchema)),
  afterId: v.optional(uuidSchema),
};

const meetupQuerySchema = v.pipe(
  v.object({
    /** `mine` and `past` list the user's own meetups; `upcoming` lists everyone's. */
    scope: v.picklist(['upcoming', 'mine', 'past']),
    mountainId: v.optional(catalogIdSchema),
    /** Limits the list to NEARBY_RADIUS_M around a position. */
    lat: v.optional(v.pipe(urlNumberSchema, latSchema)),
    lon: v.optional(v.pipe(urlNumberSchema, lonSchema)),
    ...cursorEntries,
  }),
  v.check(
    ({ lat, lon }) => (lat === undefined) === (lon === undefined),
    'Expected both lat and lon, or neither',
  ),
  v.check(
    ({ afterDate, afterId }) => (afterDate === undefined) === (afterId === undefined),
    'Expected both afterDate and afterId, or neither',
  ),
);

export type Meetup = v.InferOutput<typeof meetupSchema>;
export type MeetupInput = v.InferOutput<typeof meetupInputSchema>;
export type MeetupQuery = v.InferOutput<typeof meetupQuerySchema>;
export type MeetupRequest = v.InferOutput<typeof requestSchema>;
export type RequestDecision = v.InferOutput<typeof decisionSchema>;

export function isParticipantRole(role: Meetup['role']): boolean {
  return role === 'host' || role === 'approved';
}

/** An event carries no data; it tells subscribers to fetch the meetup again. */
export const meetupChannel = defineChannelKind({
  name: 'meetup',
  eventSchema: v.literal('changed'),
});

const meetupParamsSchema = v.object({ meetupId: idSchema });

export const listMeetupsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/meetups',
  summary: 'List a page of meetups, the closest to the present first',
  query: meetupQuerySchema,
  response: v.object({ meetups: v.array(meetupSchema), hasMore: v.boolean() }),
});

export const getMeetupEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/meetups/:meetupId',
  summary: 'Get a meetup',
  params: meetupParamsSchema,
  response: meetupSchema,
});

/** Fails with `meetupFull` when `capacity` is below the number of participants. */
export const saveMeetupEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/meetups/:meetupId',
  summary: 'Create a meetup, or edit one that the user hosts',
  params: meetupParamsSchema,
  body: meetupInputSchema,
  response: meetupSchema,
});

export const cancelMeetupEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/meetups/:meetupId/cancellation',
  summary: 'Cancel a meetup that the user hosts',
  params: meetupParamsSchema,
  response: meetupSchema,
});

export const sendJoinRequestEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/meetups/:meetupId/request',
  summary: 'Ask to join a meetup',
  params: meetupParamsSchema,
  response: meetupSchema,
});

export const withdrawJoinRequestEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/meetups/:meetupId/request',
  summary: "Withdraw the user's pending or approved request",
  params: meetupParamsSchema,
  response: meetupSchema,
});

export const decideJoinRequestEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/meetups/:meetupId/requests/:userId',
  summary: 'Approve or reject a request to a meetup that the user hosts',
  params: v.object({ meetupId: idSchema, userId: idSchema }),
  body: v.object({ state: decisionSchema }),
  response: meetupSchema,
});

/** Fails with `conflict` before the meetup's day. A repeat creates no second crew. */
export const startMeetupCrewEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/meetups/:meetupId/crew',
  summary: "Create a crew on the meetup's trail and invite its approved hikers",
  params: meetupParamsSchema,
  response: meetupSchema,
});
