import { MAX_CREW_ROUTE_POINT_COUNT, PIN_DIGIT_COUNT } from '@hiking/domain/crew';
import * as v from 'valibot';
import { catalogIdSchema } from './catalog';
import {
  createNameSchema,
  idSchema,
  localizedNamesSchema,
  polylineSchema,
  timeMsSchema,
  uuidSchema,
} from './common';
import { alertSchema, crewParamsSchema, crewPositionSchema } from './crew-events';
import { defineEndpoint } from './endpoint';
import { recordTitleSchema } from './records';

export const MAX_CREW_NAME_LENGTH = 40;

export const newCrewSchema = v.object({ name: createNameSchema(MAX_CREW_NAME_LENGTH) });

const routeSummarySchema = v.object({
  /** Increases each time the leader sets a route. */
  version: v.number(),
  name: v.string(),
  names: localizedNamesSchema,
  distanceM: v.number(),
  /** See `encodeOutline`. */
  outline: v.array(v.number()),
});

export const routeGeometrySchema = v.object({
  crewId: uuidSchema,
  version: v.number(),
  polyline: v.pipe(polylineSchema, v.nonEmpty()),
});

const routeSourceSchema = v.variant('type', [
  v.object({ type: v.literal('trail'), trailId: catalogIdSchema }),
  v.object({
    type: v.literal('track'),
    name: recordTitleSchema,
    polyline: v.pipe(polylineSchema, v.minLength(2), v.maxLength(MAX_CREW_ROUTE_POINT_COUNT)),
  }),
]);

const memberSchema = v.object({ userId: uuidSchema, displayName: v.string() });

const crewSchema = v.object({
  id: uuidSchema,
  name: v.string(),
  pin: v.string(),
  /** The leader. Null only in an ended crew that its leader has left. */
  ownerId: v.nullable(uuidSchema),
  /** In the order in which they joined. */
  members: v.array(memberSchema),
  active: v.boolean(),
  /** When `pin` stops admitting hikers. The crew itself continues. */
  expiresAt: timeMsSchema,
  createdAt: timeMsSchema,
  route: v.nullable(routeSummarySchema),
});

const crewSummarySchema = v.object({
  ...v.pick(crewSchema, ['id', 'name', 'createdAt', 'route']).entries,
  memberCount: v.number(),
});

export const crewSnapshotSchema = v.object({
  crew: crewSchema,
  positions: v.array(crewPositionSchema),
  /** The latest alert of each type from each member. */
  alerts: v.array(alertSchema),
  serverTime: timeMsSchema,
});

export type Crew = v.InferOutput<typeof crewSchema>;
export type CrewMember = v.InferOutput<typeof memberSchema>;
export type CrewSummary = v.InferOutput<typeof crewSummarySchema>;
export type CrewSnapshot = v.InferOutput<typeof crewSnapshotSchema>;
export type RouteSummary = v.InferOutput<typeof routeSummarySchema>;
export type RouteGeometry = v.InferOutput<typeof routeGeometrySchema>;
export type RouteSource = v.InferOutput<typeof routeSourceSchema>;

export const getActiveCrewEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/active-crew',
  summary: 'Get the one active crew of the user, with its positions and alerts',
  response: v.object({ snapshot: v.nullable(crewSnapshotSchema) }),
});

export const listCrewsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/crews',
  summary: 'List the crews that invite the user, and the ended crews of the user, newest first',
  response: v.object({
    invitingCrews: v.array(crewSummarySchema),
    endedCrews: v.array(crewSummarySchema),
  }),
});

export const getCrewEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/crews/:crewId',
  summary: 'Get an active or ended crew of the user',
  params: crewParamsSchema,
  response: crewSchema,
});

/** Fails with `alreadyInCrew` when the user has another active crew. */
export const createCrewEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/crews/:crewId',
  summary: 'Create a crew that the user leads; a repeat returns the same crew',
  params: crewParamsSchema,
  body: newCrewSchema,
  response: crewSnapshotSchema,
});

/** Fails with `notFound` for a wrong or expired PIN, `crewFull` or `alreadyInCrew`. */
export const joinCrewEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/crew-memberships',
  summary: 'Join the crew that has a PIN',
  body: v.object({ pin: v.pipe(v.string(), v.digits(), v.length(PIN_DIGIT_COUNT)) }),
  response: crewSnapshotSchema,
});

export const acceptCrewInvitationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/crews/:crewId/invitation/acceptance',
  summary: 'Join a crew that invites the user',
  params: crewParamsSchema,
  response: crewSnapshotSchema,
});

export const declineCrewInvitationEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/crews/:crewId/invitation',
  summary: 'Decline an invitation to a crew',
  params: crewParamsSchema,
});

export const leaveCrewEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/crews/:crewId/membership',
  summary: 'Leave a crew; the member who joined first succeeds a leader',
  params: crewParamsSchema,
});

export const removeCrewMemberEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/crews/:crewId/members/:memberId',
  summary: 'As the leader, remove a member and replace the PIN that they know',
  params: v.object({ ...crewParamsSchema.entries, memberId: idSchema }),
});

export const setCrewLeaderEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/crews/:crewId/leader',
  summary: 'As the leader, make another member the leader',
  params: crewParamsSchema,
  body: v.object({ memberId: idSchema }),
});

export const renewCrewPinEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/crews/:crewId/pin',
  summary: 'As the leader, replace the PIN with one that is valid for 24 hours',
  params: crewParamsSchema,
});

export const endCrewEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/crews/:crewId/end',
  summary: 'As the leader, end the crew and delete its positions and alerts',
  params: crewParamsSchema,
});

export const setCrewRouteEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/crews/:crewId/route',
  summary: 'As the leader, set or clear the route',
  params: crewParamsSchema,
  body: v.object({ source: v.nullable(routeSourceSchema) }),
});

export const getCrewRouteEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/crews/:crewId/route',
  summary: 'Get the line of the route',
  params: crewParamsSchema,
  response: routeGeometrySchema,
});
