import type { LatLon } from '@hiking/domain/geo';
import { projectToView } from '../../map/camera-math';
import type { MemberView } from '../state/member-views';

/** About the diameter of a marker, in points. */
const CLUSTER_RADIUS = 32;
const ZERO_SIZE = { width: 0, height: 0 };

export interface MemberCluster {
  /** The first member in the order of the input. */
  member: MemberView;
  position: LatLon;
  otherMemberCount: number;
}

function isOverlapping(first: LatLon, second: LatLon, zoom: number): boolean {
  const { x, y } = projectToView(first, { center: second, zoom }, ZERO_SIZE);
  return Math.hypot(x, y) < CLUSTER_RADIUS;
}

/**
 * Merges the other members whose markers overlap at `zoom` and have the same status. The sender of
 * an SOS is never merged.
 */
export function clusterMembers(members: readonly MemberView[], zoom: number): MemberCluster[] {
  const clusters: MemberCluster[] = [];
  for (const member of members) {
    const { fix, isSelf, status } = member;
    if (fix === null || isSelf) continue;
    const cluster = clusters.find(
      (candidate) =>
        candidate.member.status === status && isOverlapping(candidate.position, fix, zoom),
    );
    if (cluster && status !== 'sos') cluster.otherMemberCount += 1;
    else clusters.push({ member, position: fix, otherMemberCount: 0 });
  }
  return clusters;
}
