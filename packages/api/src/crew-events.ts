import { ALERT_TYPES, type CrewAlert, type CrewFix, type CrewPosition } from '@hiking/domain/crew';
import { DAY_MS } from '@hiking/domain/time';
import * as v from 'valibot';
import { idSchema, latSchema, lonSchema, timeMsSchema, uuidSchema } from './common';
import { defineEndpoint } from './endpoint';
import { defineChannelKind } from './realtime';

const MAX_AGE_MS = 30 * DAY_MS;

export const crewParamsSchema = v.object({ crewId: idSchema });
const alertParamsSchema = v.object({ crewId: idSchema, alertId: idSchema });

/** A phone's clock can be wrong, so it sends ages and the server derives the times. */
const ageMsSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_AGE_MS));
const distanceMSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
const fixEntries = { lat: latSchema, lon: lonSchema, accM: distanceMSchema };

export const crewFixSchema = v.object({ ...fixEntries, t: v.number() });

const crewProgressSchema = v.object({
  routeVersion: v.pipe(v.number(), v.safeInteger()),
  alongM: v.nullable(distanceMSchema),
  offsetM: distanceMSchema,
  isReversed: v.boolean(),
  hasReachedEnd: v.boolean(),
});

const positionEntries = {
  ...fixEntries,
  batteryPercent: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100))),
  progress: v.nullable(crewProgressSchema),
};

const positionReportSchema = v.object({ ...positionEntries, ageMs: ageMsSchema });

export const crewPositionSchema: v.GenericSchema<CrewPosition> = v.object({
  userId: uuidSchema,
  ...positionEntries,
  t: timeMsSchema,
});

const alertReportSchema = v.object({
  type: v.picklist(ALERT_TYPES),
  /** The time since the sender pressed the button. */
  ageMs: ageMsSchema,
  fix: v.nullable(v.object({ ...fixEntries, ageMs: ageMsSchema })),
});

export const alertSchema: v.GenericSchema<CrewAlert> = v.object({
  id: uuidSchema,
  crewId: uuidSchema,
  fromUserId: uuidSchema,
  type: v.picklist(ALERT_TYPES),
  lat: v.nullable(latSchema),
  lon: v.nullable(lonSchema),
  accM: v.nullable(distanceMSchema),
  fixedAt: v.nullable(timeMsSchema),
  t: timeMsSchema,
  sequenceNumber: v.number(),
  withdrawnAt: v.nullable(timeMsSchema),
  seenByUserIds: v.array(uuidSchema),
});

const crewEventSchema = v.variant('type', [
  v.object({
    type: v.literal('positions'),
    positions: v.array(crewPositionSchema),
    serverTime: timeMsSchema,
  }),
  v.object({ type: v.literal('alert'), alert: alertSchema }),
  /** The members, the leader, the PIN or the route changed, or a position was deleted. */
  v.object({ type: v.literal('changed') }),
]);

export type PositionReport = v.InferOutput<typeof positionReportSchema>;
export type AlertReport = v.InferOutput<typeof alertReportSchema>;
export type CrewEvent = v.InferOutput<typeof crewEventSchema>;

/** Returns a valid `ageMs`, even when the phone's clock was changed after `timeMs`. */
export function computeAgeMs(timeMs: number, nowMs: number): number {
  return Math.min(Math.max(Math.round(nowMs - timeMs), 0), MAX_AGE_MS);
}

export function toFixReport({ lat, lon, accM, t }: CrewFix, nowMs: number) {
  return { lat, lon, accM, ageMs: computeAgeMs(t, nowMs) };
}

/** A command is equivalent to `reportPositionEndpoint`. */
export const crewChannel = defineChannelKind({
  name: 'crew',
  eventSchema: crewEventSchema,
  commandSchema: positionReportSchema,
});

export const reportPositionEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/crews/:crewId/position',
  summary: "Store the user's position, unless a later fix is stored",
  params: crewParamsSchema,
  body: positionReportSchema,
});

export const deletePositionEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/crews/:crewId/position',
  summary: "Delete the user's position when they stop sharing it",
  params: crewParamsSchema,
});

/** Fails with `notFound` for a user who is not a member, and with `gone` for an ended crew. */
export const sendAlertEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/crews/:crewId/alerts/:alertId',
  summary: 'Send an SOS or a position alert to the crew; a repeat returns the stored alert',
  params: alertParamsSchema,
  body: alertReportSchema,
  response: alertSchema,
});

export const withdrawSosEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/crews/:crewId/alerts/:alertId/withdrawal',
  summary: "Withdraw the user's SOS, even before the server has received it",
  params: alertParamsSchema,
  response: alertSchema,
});

export const acknowledgeAlertEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/crews/:crewId/alerts/:alertId/receipt',
  summary: "Tell the crew that the user has seen another member's alert",
  params: alertParamsSchema,
});
