import {
  computeAchievements,
  computeRankingScores,
  updateProgress,
  type MissionDetails,
  type MissionHike,
  type MissionProgress,
  type RankingScore,
} from '@hiking/domain/mission';

export interface TotalsTask {
  storedHikes: { recordId: string; hikeJson: string | null; isDeleted: boolean }[];
  measuredRecords: { id: string; hikeJson: string | null; isEdited: boolean }[];
  previousProgress: MissionProgress[];
  top100Ids: Set<string>;
}

export interface Totals {
  progress: MissionProgress[];
  details: MissionDetails;
  scores: RankingScore[];
}

/** Applies uploads and rule changes first, and then the hiker's own edits and deletions. */
export default function computeTotals({
  storedHikes,
  measuredRecords,
  previousProgress,
  top100Ids,
}: TotalsTask): Totals {
  const hikesById = new Map<string, MissionHike>();
  function setHike(recordId: string, hikeJson: string | null): void {
    if (hikeJson === null) hikesById.delete(recordId);
    else hikesById.set(recordId, JSON.parse(hikeJson));
  }

  for (const { recordId, hikeJson } of storedHikes) setHike(recordId, hikeJson);
  for (const { id, hikeJson, isEdited } of measuredRecords) if (!isEdited) setHike(id, hikeJson);
  const valuesBeforeEdits = computeAchievements([...hikesById.values()], top100Ids).values;

  for (const { id, hikeJson, isEdited } of measuredRecords) if (isEdited) setHike(id, hikeJson);
  for (const { recordId, isDeleted } of storedHikes) if (isDeleted) hikesById.delete(recordId);
  const hikes = [...hikesById.values()];
  const achievements = computeAchievements(hikes, top100Ids);

  return {
    progress: updateProgress(previousProgress, achievements, valuesBeforeEdits),
    details: achievements.details,
    scores: computeRankingScores(hikes),
  };
}
