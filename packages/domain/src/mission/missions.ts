/** Increment on any change to a target or to what counts: stored progress is then derived again. */
export const MISSION_RULE_VERSION = 1;

export const MISSION_TYPES = ['distance', 'summit', 'forestTrail', 'global'] as const;
type MissionType = (typeof MISSION_TYPES)[number];

/** The missions of a series share one value, and each tier has a higher target. */
export const MISSION_SERIES = ['distance', 'summit', 'top100', 'forestTrail', 'global'] as const;
export type MissionSeries = (typeof MISSION_SERIES)[number];

export const MISSION_TIERS = ['green', 'bronze', 'silver', 'gold', 'diamond'] as const;
export type MissionTier = (typeof MISSION_TIERS)[number];

interface Mission {
  /** Independent of `target`, so that a badge outlives a change of its target. */
  id: string;
  type: MissionType;
  series: MissionSeries;
  tier: MissionTier;
  /** Meters for the distance series, and a count for the others. */
  target: number;
}

const SERIES_DEFINITIONS: Record<MissionSeries, { type: MissionType; targets: number[] }> = {
  distance: { type: 'distance', targets: [10_000, 50_000, 200_000, 500_000, 1_000_000] },
  summit: { type: 'summit', targets: [1, 5, 20, 50, 150] },
  top100: { type: 'summit', targets: [3, 10, 25, 50, 100] },
  forestTrail: { type: 'forestTrail', targets: [1, 3, 10, 25, 50] },
  global: { type: 'global', targets: [2, 3, 5, 10, 20] },
};

export const MISSIONS: readonly Mission[] = MISSION_SERIES.flatMap((series) => {
  const { type, targets } = SERIES_DEFINITIONS[series];
  return MISSION_TIERS.map((tier, tierIndex) => ({
    id: `${series}-${tier}`,
    type,
    series,
    tier,
    target: targets[tierIndex]!,
  }));
});
