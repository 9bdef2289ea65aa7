import { sortHikes, type MissionHike } from './hike';
import { MISSIONS, type MissionSeries } from './missions';
import { mergeRanges, type Range } from './ranges';
import { COMPLETE_SECTION_SHARE, computeWalkedShare } from './section-coverage';
import { computeCountedDistancesM } from './walked-distance';

export type HikeReference = Pick<MissionHike, 'recordId' | 'hikedAt' | 'timeZone'>;

/** What the mission values count. Summits and countries refer to their first hike, oldest first. */
export interface MissionDetails {
  summits: (HikeReference & { mountainId: string })[];
  countries: (HikeReference & { countryCode: string })[];
  sections: { trailId: string; share: number }[];
}

export interface Achievements {
  values: Record<MissionSeries, number>;
  /** For each mission whose target is reached, the hike that reached it. */
  completingHikes: Record<string, HikeReference>;
  details: MissionDetails;
}

export function computeAchievements(
  hikes: readonly MissionHike[],
  top100Ids: ReadonlySet<string>,
): Achievements {
  const summitHikes = new Map<string, HikeReference>();
  const countryHikes = new Map<string, HikeReference>();
  const sectionRanges = new Map<string, Range[]>();
  const reachedTop100Ids = new Set<string>();
  const completeSectionIds = new Set<string>();
  const completingHikes: Achievements['completingHikes'] = {};
  let totalDistanceM = 0;

  const getValues = () => ({
    distance: totalDistanceM,
    summit: summitHikes.size,
    top100: reachedTop100Ids.size,
    forestTrail: completeSectionIds.size,
    global: countryHikes.size,
  });

  for (const [hike, distanceM] of computeCountedDistancesM(sortHikes(hikes))) {
    const reference = { recordId: hike.recordId, hikedAt: hike.hikedAt, timeZone: hike.timeZone };
    totalDistanceM += distanceM;
    for (const summitId of hike.summitIds) {
      if (!summitHikes.has(summitId)) summitHikes.set(summitId, reference);
      if (top100Ids.has(summitId)) reachedTop100Ids.add(summitId);
    }
    for (const countryCode of hike.countryCodes) {
      if (!countryHikes.has(countryCode)) countryHikes.set(countryCode, reference);
    }
    for (const { trailId, ranges } of hike.sections) {
      const walkedRanges = mergeRanges([...(sectionRanges.get(trailId) ?? []), ...ranges]);
      sectionRanges.set(trailId, walkedRanges);
      if (computeWalkedShare(walkedRanges) >= COMPLETE_SECTION_SHARE)
        completeSectionIds.add(trailId);
    }
    const values = getValues();
    for (const { id, series, target } of MISSIONS) {
      if (values[series] >= target) completingHikes[id] ??= reference;
    }
  }

  return {
    values: getValues(),
    completingHikes,
    details: {
      summits: [...summitHikes].map(([mountainId, hike]) => ({ mountainId, ...hike })),
      countries: [...countryHikes].map(([countryCode, hike]) => ({ countryCode, ...hike })),
      sections: [...sectionRanges].map(([trailId, ranges]) => ({
        trailId,
        share: computeWalkedShare(ranges),
      })),
    },
  };
}
