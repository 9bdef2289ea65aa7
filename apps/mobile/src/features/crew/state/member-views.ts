import type { CrewMember } from '@hiking/api/crews';
import {
  getAlertFix,
  getCrewStatus,
  type CrewAlert,
  type CrewFix,
  type RouteFlags,
} from '@hiking/domain/crew';
import { listActiveSos } from './crew-state';
import type { CrewState } from './crew-store';

const STATUSES_BY_URGENCY = ['sos', 'stale', 'offRoute', 'lagging', 'noPosition', 'ok'] as const;

export type MemberStatus = (typeof STATUSES_BY_URGENCY)[number];

export interface MemberView extends CrewMember {
  isSelf: boolean;
  isLeader: boolean;
  status: MemberStatus;
  /** Dated on the server's clock. */
  fix: CrewFix | null;
  batteryPercent: number | null;
  flags: RouteFlags | undefined;
  sos: CrewAlert | undefined;
}

function selectLatestFix(first: CrewFix | null, second: CrewFix | null): CrewFix | null {
  if (first === null || second === null) return first ?? second;
  return first.t >= second.t ? first : second;
}

/** Among members of one status, the one with the highest value is the most urgent. */
function getSeverity({ status, fix, flags }: MemberView): number {
  switch (status) {
    case 'stale':
      return -(fix?.t ?? 0);
    case 'offRoute':
      return flags?.offsetM ?? 0;
    case 'lagging':
      return flags?.behindLeaderM ?? 0;
    default:
      return 0;
  }
}

/** Returns the most urgent member first, and the user last among equals. */
export function listMemberViews(
  state: CrewState,
  ownId: string,
  serverNowMs: number,
): MemberView[] {
  if (state.snapshot === null) return [];
  const { members, ownerId } = state.snapshot.crew;
  const positionsByUserId = new Map(state.positions.map((position) => [position.userId, position]));
  const leaderFix = ownerId === null ? undefined : positionsByUserId.get(ownerId);
  const alerts = listActiveSos(state);

  function buildView(member: CrewMember): MemberView {
    const position = positionsByUserId.get(member.userId);
    const sos = alerts.find(({ fromUserId }) => fromUserId === member.userId);
    const fix = selectLatestFix(position ?? null, sos ? getAlertFix(sos) : null);
    const flags = state.routeFlags.get(member.userId);
    const status = fix ? getCrewStatus({ fix, flags, leaderFix }, serverNowMs) : 'noPosition';
    return {
      ...member,
      isSelf: member.userId === ownId,
      isLeader: member.userId === ownerId,
      status: sos ? 'sos' : status,
      fix,
      batteryPercent: position?.batteryPercent ?? null,
      flags,
      sos,
    };
  }

  const getRank = ({ status }: MemberView) => STATUSES_BY_URGENCY.indexOf(status);
  return members
    .map(buildView)
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        getSeverity(second) - getSeverity(first) ||
        Number(first.isSelf) - Number(second.isSelf),
    );
}

/** Returns the statuses that at least one member has, the most urgent first. */
export function countStatuses(members: readonly MemberView[]) {
  return STATUSES_BY_URGENCY.map((status) => ({
    status,
    count: members.filter((member) => member.status === status).length,
  })).filter(({ count }) => count > 0);
}

export function countNeedingAttention(members: readonly MemberView[]): number {
  return members.filter(({ status }) => status !== 'ok' && status !== 'noPosition').length;
}
