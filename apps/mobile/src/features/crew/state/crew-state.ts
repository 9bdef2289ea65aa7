import { crewFixSchema, type CrewEvent } from '@hiking/api/crew-events';
import { crewSnapshotSchema, type CrewSnapshot } from '@hiking/api/crews';
import {
  isActiveSos,
  mergeAlerts,
  mergePositions,
  STALE_AGE_MS,
  type CrewAlert,
  type CrewFix,
  type RouteTracking,
} from '@hiking/domain/crew';
import * as v from 'valibot';

export interface AlertKey {
  crewId: string;
  alertId: string;
}

/** Its times are on the phone's clock. */
export interface QueuedAlert extends AlertKey {
  createdAt: number;
  fix: CrewFix | null;
}

export const storedStateSchema = v.object({
  /** Null without an active crew. Its `serverTime` is the time of the latest data. */
  snapshot: v.nullable(crewSnapshotSchema),
  /** The server's time minus the phone's. */
  clockOffsetMs: v.number(),
  consent: v.picklist(['undecided', 'granted', 'refused']),
  /** The latest reliable fix, dated on the phone's clock. */
  ownFix: v.nullable(crewFixSchema),
  /** The latest fix of any accuracy, dated on the phone's clock. */
  unconfirmedFix: v.nullable(crewFixSchema),
  tracking: v.nullable(v.custom<RouteTracking>((value) => typeof value === 'object')),
  dismissedAlertIds: v.array(v.string()),
  /** Set when the membership ended without the user's action. Older files have no `crewId`. */
  departure: v.nullable(
    v.object({ crewId: v.optional(v.string()), name: v.string(), hadSos: v.boolean() }),
  ),
});

export type StoredState = v.InferOutput<typeof storedStateSchema>;

export const INITIAL_STATE: StoredState = {
  snapshot: null,
  clockOffsetMs: 0,
  consent: 'undecided',
  ownFix: null,
  unconfirmedFix: null,
  tracking: null,
  dismissedAlertIds: [],
  departure: null,
};

/** Consent and fixes never carry over to another crew. */
export function applySnapshot(
  state: StoredState,
  snapshot: CrewSnapshot,
  nowMs: number,
): Partial<StoredState> {
  const isSameCrew = state.snapshot?.crew.id === snapshot.crew.id;
  return {
    ...(!isSameCrew && INITIAL_STATE),
    snapshot,
    clockOffsetMs: snapshot.serverTime - nowMs,
  };
}

export function applyEvent(snapshot: CrewSnapshot, event: CrewEvent): CrewSnapshot {
  if (event.type === 'changed') return snapshot;
  if (event.type === 'alert') {
    return { ...snapshot, alerts: mergeAlerts([...snapshot.alerts, event.alert]) };
  }
  const positions = mergePositions([...snapshot.positions, ...event.positions]);
  return { ...snapshot, positions, serverTime: Math.max(snapshot.serverTime, event.serverTime) };
}

export function applyDeparture(state: StoredState, userId: string): Partial<StoredState> {
  if (state.snapshot === null) return {};
  const { id: crewId, name } = state.snapshot.crew;
  const hadSos = listActiveSos(state).some(({ fromUserId }) => fromUserId === userId);
  return { snapshot: null, departure: { crewId, name, hadSos } };
}

/** Returns the reliable fix, or an imprecise one when that is all that the receiver gives. */
export function getBestFix({ ownFix, unconfirmedFix }: StoredState): CrewFix | null {
  if (ownFix === null || unconfirmedFix === null) return ownFix ?? unconfirmedFix;
  return unconfirmedFix.t - ownFix.t >= STALE_AGE_MS ? unconfirmedFix : ownFix;
}

/** Returns the oldest first, so that a further SOS never displaces the one on the screen. */
export function listActiveSos({ snapshot }: StoredState): CrewAlert[] {
  return (snapshot?.alerts ?? [])
    .filter(isActiveSos)
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

/** Returns the SOS alerts of other members that `userId` has not acknowledged. */
export function listUnseenSos(state: StoredState, userId: string): CrewAlert[] {
  return listActiveSos(state).filter(
    ({ id, fromUserId, seenByUserIds }) =>
      fromUserId !== userId &&
      !seenByUserIds.includes(userId) &&
      !state.dismissedAlertIds.includes(id),
  );
}

export function findMemberName({ snapshot }: StoredState, userId: string): string | undefined {
  return snapshot?.crew.members.find((member) => member.userId === userId)?.displayName;
}
