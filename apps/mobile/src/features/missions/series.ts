import type { MissionOverview, MissionStatus } from '@hiking/api/missions';
import type { MissionSeries } from '@hiking/domain/mission';

export function isEarned(mission: MissionStatus): boolean {
  return mission.badgeAt !== null;
}

export function selectSeries({ missions }: MissionOverview, series: MissionSeries) {
  const tiers = missions.filter((mission) => mission.series === series);
  return {
    tiers,
    /** The highest earned tier, else the first. */
    currentMission: tiers.findLast(isEarned) ?? tiers[0]!,
    /** The lowest tier that is not earned, else the last. */
    nextMission: tiers.find((mission) => !isEarned(mission)) ?? tiers.at(-1)!,
  };
}
