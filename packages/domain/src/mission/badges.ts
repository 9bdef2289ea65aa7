import type { Achievements } from './achievements';
import { MISSIONS } from './missions';

export interface MissionProgress {
  missionId: string;
  value: number;
  badgeAt: number | null;
  /** The hike that earned the badge. It may since have been deleted. */
  recordId: string | null;
  /** True once a rule change has put `value` below the target of an earned badge. */
  isBadgePermanent: boolean;
}

/**
 * Returns the progress of every mission. `valuesBeforeEdits` are the values under the current rules
 * without the hiker's latest deletions and edits, which alone can remove a badge.
 */
export function updateProgress(
  previousProgress: readonly MissionProgress[],
  { values, completingHikes }: Achievements,
  valuesBeforeEdits: Achievements['values'],
): MissionProgress[] {
  return MISSIONS.map(({ id: missionId, series, target }) => {
    const value = values[series];
    const previous = previousProgress.find((progress) => progress.missionId === missionId);
    if (previous !== undefined && previous.badgeAt !== null) {
      const isBadgePermanent = previous.isBadgePermanent || valuesBeforeEdits[series] < target;
      if (isBadgePermanent || value >= target) return { ...previous, value, isBadgePermanent };
    }
    const hike = completingHikes[missionId];
    return {
      missionId,
      value,
      badgeAt: hike?.hikedAt ?? null,
      recordId: hike?.recordId ?? null,
      isBadgePermanent: false,
    };
  });
}
